import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { colors, space } from "@/theme/tokens";

interface SettingsGroupProps {
  readonly title: string;
  /** One row each. */
  readonly children: ReactNode;
}

/** A heading over a card of ruled rows. */
export function SettingsGroup({ title, children }: SettingsGroupProps) {
  return (
    <View style={styles.group}>
      <AppText variant="heading">{title}</AppText>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={[styles.row, index > 0 && styles.ruled]}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm, marginBottom: space.sm },
  card: { gap: 0, paddingVertical: space.xs },
  row: { gap: space.sm, paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderColor: colors.tint },
});
