import type { LucideIcon } from "lucide-react-native";
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { colors, radii, sizes, space } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

export const BUTTON_LOOKS = {
  filled: { fill: colors.action, border: colors.action, text: colors.onAction },
  outlined: { fill: colors.card, border: colors.outline, text: colors.action },
  danger: { fill: colors.card, border: colors.danger, text: colors.danger },
  link: { fill: colors.clear, border: colors.clear, text: colors.action },
  room: { fill: colors.roomControl, border: colors.clear, text: colors.onRoom },
};

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly look?: keyof typeof BUTTON_LOOKS;
  readonly icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  readonly busy?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = "filled",
  icon: Icon,
  busy = false,
  disabled = false,
  style,
}: ButtonProps) {
  const { fill, border, text } = BUTTON_LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={text} />
      ) : (
        Icon && <Icon color={text} size={20} style={styles.icon} />
      )}
      <AppText variant="button" color={text} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
