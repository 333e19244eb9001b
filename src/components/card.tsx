import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, space } from "@/theme/tokens";
import { Touchable } from "./touchable";

interface CardProps {
  readonly children: ReactNode;
  /** Makes the whole card a button, named by its text. */
  readonly onPress?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps) {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
