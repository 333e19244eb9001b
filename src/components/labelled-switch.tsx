import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

interface LabelledSwitchProps {
  readonly label: string;
  readonly detail?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its target is never small. */
export function LabelledSwitch({
  label,
  detail,
  value,
  onChange,
}: LabelledSwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="strong">{label}</AppText>
        {detail ? (
          <AppText variant="caption" color={colors.quietText}>
            {detail}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.quietText,
    backgroundColor: colors.field,
  },
  trackOn: {
    alignItems: "flex-end",
    borderColor: colors.action,
    backgroundColor: colors.action,
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.quietText,
  },
  knobOn: { backgroundColor: colors.onAction },
});
