import type { SkCanvas } from "@shopify/react-native-skia";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Drawing } from "@/components/drawing";
import type { Size } from "@/core/geometry/point";
import { legShapes } from "@/core/overlay/leg-shapes";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import type { OverlayTrack } from "@/core/overlay/track";
import { useAngleText } from "@/core/records/angle-text";
import { useSettings } from "@/core/records/settings";
import { colors, radii, space } from "@/theme/tokens";

interface PlayerOverlayProps {
  readonly track: OverlayTrack;
  readonly atSec: number;
}

const NO_READING = "–°";

/** The lines, the reading and the best so far, as they were at that moment. */
export function PlayerOverlay({ track, atSec }: PlayerOverlayProps) {
  const { t } = useTranslation();
  const angleText = useAngleText();
  const showSkeleton = useSettings((state) => state.showSkeleton);
  const { view, bestDeg } = useMemo(() => track.at(atSec), [track, atSec]);
  const draw = useCallback(
    (canvas: SkCanvas, target: Size) =>
      paintWithSkia(
        canvas,
        legShapes(view, { target, showSkeleton, angleText }),
      ),
    [view, showSkeleton, angleText],
  );
  return (
    <>
      <Drawing draw={draw} />
      <View pointerEvents="none" style={styles.figures}>
        <AppText
          testID="player-reading"
          variant="strong"
          color={view.angleDeg === null ? colors.greyLine : colors.onRoom}
          style={styles.pill}
        >
          {view.angleDeg === null ? NO_READING : angleText(view.angleDeg)}
        </AppText>
        {bestDeg !== null && (
          <AppText variant="label" color={colors.arc} style={styles.pill}>
            {`${t("best")} ${angleText(bestDeg)}`}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    alignItems: "flex-start",
    gap: space.xs,
  },
  pill: {
    overflow: "hidden",
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.field,
    backgroundColor: colors.pill,
  },
});
