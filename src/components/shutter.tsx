// The round button that takes a photo, or starts or stops a recording.
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "@/theme/tokens";
import { Touchable } from "./touchable";

interface ShutterProps {
  readonly label: string;
  readonly job: "photo" | "record" | "stop";
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

export function Shutter({ label, job, disabled, onPress }: ShutterProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.ring}
    >
      <View
        style={[
          styles.disc,
          job === "photo" && styles.photo,
          job === "stop" && styles.stop,
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.shutter,
    height: sizes.shutter,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.onRoom,
  },
  disc: {
    width: 58,
    height: 58,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
  photo: { backgroundColor: colors.bright },
  stop: { width: 30, height: 30, borderRadius: 6 },
});
