import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { colors, sizes } from "@/theme/tokens";
import { Touchable } from "./touchable";

interface IconButtonProps {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
  readonly color?: string;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = colors.text,
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon color={color} size={sizes.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
