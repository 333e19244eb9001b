import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { opacity, sizes } from "@/theme/tokens";
import { acceptPress } from "./tap-shield";
import { useHasBeenSeen } from "./use-has-been-seen";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control, a button by default. It is large enough for a
 * thumb, shows the press and ignores stray taps.
 */
export function Touchable({
  style,
  disabled,
  onPress,
  ...rest
}: TouchableProps) {
  const seen = useHasBeenSeen(rest["aria-label"]);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => acceptPress(event) && onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
        !seen && styles.inert,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
  inert: { pointerEvents: "none" },
});
