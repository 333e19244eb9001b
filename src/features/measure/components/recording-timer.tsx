// A take's running time, on the monotonic clock.
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { formatClock } from "@/i18n/format";
import { colors, radii, space } from "@/theme/tokens";

export function RecordingTimer({ zeroMs }: { readonly zeroMs: number }) {
  const { t } = useTranslation("measure");
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const tick = () =>
      setSeconds(Math.max(0, Math.floor((performance.now() - zeroMs) / 1000)));
    const timer = setInterval(tick, 200);
    return () => clearInterval(timer);
  }, [zeroMs]);
  const clock = formatClock(seconds);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${t("recordingTime")} ${clock}`}
      style={styles.pill}
    >
      <View style={styles.dot} />
      <AppText variant="figure" color={colors.onRoom} style={styles.clock}>
        {clock}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.onRoom,
  },
  clock: { fontSize: 24, lineHeight: 34 },
});
