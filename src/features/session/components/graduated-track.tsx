import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { colors, radii, space } from "@/theme/tokens";

const FULL_DEG = 180;
const MARKS = [0, 45, 90, 135, FULL_DEG];
const MARK_WIDTH = 32;

/** Marks an angle on a bar from 0° to 180°. */
export function GraduatedTrack({ degrees }: { readonly degrees: number }) {
  const reached = `${(100 * degrees) / FULL_DEG}%` as const;
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.bar}>
        <View style={[styles.reached, { width: reached }]} />
        <View style={[styles.needle, { left: reached }]} />
      </View>
      <View style={styles.marks}>
        {MARKS.map((mark) => (
          <View key={mark} style={styles.mark}>
            <View style={styles.tick} />
            <AppText
              variant="caption"
              color={colors.quietText}
              maxFontSizeMultiplier={1.2}
            >
              {mark}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { paddingHorizontal: space.sm, paddingTop: space.xs },
  bar: {
    height: 8,
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.field,
  },
  reached: {
    height: "100%",
    borderRadius: radii.round,
    backgroundColor: colors.bright,
  },
  needle: {
    position: "absolute",
    width: 4,
    height: 18,
    marginLeft: -2,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
  marks: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginHorizontal: -MARK_WIDTH / 2,
    marginTop: 2,
  },
  mark: { width: MARK_WIDTH, alignItems: "center" },
  tick: { width: 1, height: 4, backgroundColor: colors.quietText },
});
