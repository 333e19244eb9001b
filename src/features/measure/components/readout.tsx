// The large figures, legible from 3 m: the live angle or the last hold, and the
// best so far. The whole panel lights up for a new best.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "@/components/app-text";
import { useSize } from "@/components/use-size";
import { useAngleText } from "@/core/records/angle-text";
import { kindName } from "@/core/takes/kind-name";
import { readingOf } from "@/features/measure/domain/reading";
import { useBests } from "@/features/measure/hooks/use-bests";
import type { ScreenProps } from "@/features/measure/hooks/use-measure-screen";
import { colors, radii, space } from "@/theme/tokens";

const NO_ANGLE = "–";

/** The largest at which three digits stay clear of the best beside them. */
const FIGURE_SIZE = { regular: 96, besideChips: 86, compact: 72 };

/** At the regular size, capitals are about 5 minutes of arc high from 3 m. */
const STATUS_SIZE = { regular: 38, compact: 28, quiet: 22 };

/** A generous width for a line of text. Korean and Japanese letters are square. */
const widthInEms = (text: string) =>
  [...text].reduce((sum, letter) => sum + (letter > "\u3000" ? 1 : 0.56), 0);

/** iOS keeps a font's whole descent and cuts the top of a line lower than this. */
const LINE_HEIGHT_EM = 1.11;

/** The part of that line which is empty under the digits on every platform. */
const EMPTY_DESCENT_EM = 0.14;

const fontStyle = (fontSize: number) => ({
  fontSize,
  lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM),
});

interface FigureProps {
  readonly label: string;
  readonly text: string;
  readonly size: number;
  readonly color: string;
}

/** Small tenths leave the width to the digits that she can read from afar. */
function Figure({ label, text, size, color }: FigureProps) {
  const { lineHeight: height } = fontStyle(size);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${text}`}
      style={[
        styles.figure,
        { height, marginBottom: -size * EMPTY_DESCENT_EM },
      ]}
    >
      {text.split(/([.,]\d)/).map((part, index) => (
        <AppText
          key={index}
          variant="figure"
          color={color}
          allowFontScaling={false}
          style={fontStyle(index === 1 ? Math.round(size * 0.42) : size)}
        >
          {part}
        </AppText>
      ))}
    </View>
  );
}

export function Readout({ screen }: ScreenProps) {
  const { t } = useTranslation(["common", "measure"]);
  const angleText = useAngleText();
  const { compact, landscape, inTake } = screen;
  const { best, latest } = useBests(screen);
  const [line, onLineLayout] = useSize();
  const { status, angleDeg, showsHold, isUnsure, isNewBest } = useStore(
    screen.controller.liveView,
    useShallow((view) => readingOf(view, latest)),
  );

  const stacked = landscape && inTake;
  const layout = landscape && !inTake ? "besideChips" : "regular";
  const size = FIGURE_SIZE[compact ? "compact" : layout];
  const textColor = (color: string) => (isNewBest ? colors.room : color);
  const textOf = (degrees: number | null) =>
    degrees === null ? NO_ANGLE : angleText(degrees);
  const bestLabel = t(isNewBest ? "measure:newBest" : "best");
  const isQuiet = status === "waiting" || status === "live";
  const highlighted = !isQuiet && status !== "lastHeld";
  const statusText = t(`measure:status.${status}`, {
    kind: latest && kindName(latest),
  });
  // The line grows into the room that the set-up advice leaves.
  const largest = screen.settingUp
    ? STATUS_SIZE.quiet
    : STATUS_SIZE[compact ? "compact" : "regular"];
  const statusSize = Math.min(
    isQuiet ? STATUS_SIZE.quiet : largest,
    (line?.width || Infinity) / widthInEms(statusText),
  );
  const bestText = textOf(best?.bestAngleDeg ?? null);

  return (
    <View
      testID={isNewBest ? "new-best" : undefined}
      style={[styles.readout, isNewBest && styles.newBest]}
    >
      <AppText
        variant="button"
        role="status"
        numberOfLines={1}
        color={textColor(highlighted ? colors.arc : colors.onRoomQuiet)}
        allowFontScaling={false}
        style={[
          styles.status,
          { fontSize: statusSize, lineHeight: largest * 1.25 },
        ]}
      >
        {statusText}
      </AppText>
      <View onLayout={onLineLayout}>
        <Figure
          label={showsHold ? statusText : t("measure:status.live")}
          text={textOf(angleDeg)}
          size={size}
          color={textColor(isUnsure ? colors.greyLine : colors.onRoom)}
        />
        <View
          accessible
          role="img"
          aria-label={`${t("bestAngle")} ${bestText}`}
          style={stacked ? styles.bestBelow : styles.bestBeside}
        >
          <AppText
            variant="label"
            color={textColor(colors.onRoomQuiet)}
            maxFontSizeMultiplier={1.2}
            style={styles.bestLabel}
          >
            {best?.split ? `${bestLabel}\n${t("measure:split")}` : bestLabel}
          </AppText>
          <AppText
            variant="figure"
            color={textColor(colors.bright)}
            allowFontScaling={false}
            style={fontStyle(Math.round(size * 0.37))}
          >
            {bestText}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    // Android drops the radius of a background that is set later, unless it clips.
    overflow: "hidden",
  },
  newBest: { backgroundColor: colors.arc },
  status: { marginBottom: -space.sm },
  figure: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "baseline",
  },
  // Out of the flow, so that a second line of label does not move the picture.
  bestBeside: {
    position: "absolute",
    right: 0,
    bottom: 0,
    alignItems: "flex-end",
  },
  bestBelow: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  bestLabel: { textAlign: "right" },
});
