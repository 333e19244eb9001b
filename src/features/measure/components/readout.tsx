import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { useAngleText } from "@/core/records/angle-text";
import { useLiveView } from "@/features/measure/store/live-view";
import { colors, space } from "@/theme/tokens";

const NO_ANGLE = "–";
/** iOS keeps a font's whole descent and cuts the top, so 96 pt figures need this much. */
const HEIGHT = 106;

function LiveReading() {
  const { t } = useTranslation("measure");
  const angleText = useAngleText();
  const waiting = useLiveView(({ sample }) => sample === null);
  const unsure = useLiveView(({ sample }) => sample?.angleDeg === null);
  const degrees = useLiveView(({ counted }) => counted?.angleDeg ?? null);

  if (degrees === null) {
    return (
      <AppText
        variant="button"
        role="status"
        color={waiting ? colors.onRoomQuiet : colors.arc}
        maxFontSizeMultiplier={1.1}
        style={styles.words}
      >
        {t(waiting ? "starting" : "stepIn")}
      </AppText>
    );
  }
  const text = angleText(degrees);
  // Small tenths leave the width to the digits that she can read from afar.
  const parts = text.split(/([.,]\d)/);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t("reading")} ${text}`}
      style={styles.parts}
    >
      {parts.map((part, index) => (
        <AppText
          key={index}
          variant="figure"
          color={unsure ? colors.greyLine : colors.onRoom}
          allowFontScaling={false}
          style={index === 1 ? styles.tenths : styles.reading}
        >
          {part}
        </AppText>
      ))}
    </View>
  );
}

/** The live angle, large enough to read from 3 m, beside the best so far. */
export function Readout({ bestDeg }: { readonly bestDeg: number | null }) {
  const { t } = useTranslation();
  const angleText = useAngleText();
  const best = bestDeg === null ? NO_ANGLE : angleText(bestDeg);
  return (
    <View style={styles.readout}>
      <View style={styles.live}>
        <LiveReading />
      </View>
      <View
        accessible
        role="img"
        aria-label={`${t("bestAngle")} ${best}`}
        style={styles.best}
      >
        <AppText
          variant="label"
          color={colors.onRoomQuiet}
          maxFontSizeMultiplier={1.4}
        >
          {t("best")}
        </AppText>
        <AppText
          variant="figure"
          color={colors.bright}
          allowFontScaling={false}
          style={styles.bestFigure}
        >
          {best}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    height: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
  live: { flex: 1 },
  reading: { fontSize: 96, lineHeight: HEIGHT },
  tenths: { fontSize: 40, lineHeight: 44 },
  parts: { flexDirection: "row", alignItems: "baseline" },
  words: { fontSize: 24, lineHeight: 29 },
  best: { alignItems: "flex-end" },
  bestFigure: { fontSize: 36, lineHeight: 42 },
});
