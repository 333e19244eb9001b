// The progress chart: drawn with Skia, with its axis labels as text over it.
import type { SkCanvas } from "@shopify/react-native-skia";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextStyle } from "react-native";
import { AppText } from "@/components/app-text";
import { Drawing } from "@/components/drawing";
import { useSize } from "@/components/use-size";
import type { Size } from "@/core/geometry/point";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import { useAngleText } from "@/core/records/angle-text";
import {
  layOutChart,
  PLOT_INSET,
} from "@/features/history/domain/chart-layout";
import type { Series } from "@/features/history/domain/daily-bests";
import type { DaySpan } from "@/features/history/domain/history-filter";
import { formatDate, formatDayAndMonth, formatAngle } from "@/i18n/format";
import { colors, space } from "@/theme/tokens";
import { chartShapes } from "./chart-shapes";

/** A screen reader cannot skip through a label, so it names only these days. */
const MAX_NAMED_DAYS = 30;
const LABEL_HEIGHT = 16;

const DAY_LABELS = {
  short: { format: formatDayAndMonth, width: 60, room: 84 },
  withYear: { format: formatDate, width: 104, room: 150 },
};

interface BestChartProps {
  /** At least one. */
  readonly series: readonly Series[];
  /** Their names, unless extensions are all there is. */
  readonly names: readonly string[];
  readonly span: DaySpan;
  readonly withYear: boolean;
}

function AxisLabel(props: { readonly text: string; readonly at: TextStyle }) {
  return (
    <AppText
      variant="caption"
      color={colors.quietText}
      maxFontSizeMultiplier={1.15}
      style={[styles.label, props.at]}
    >
      {props.text}
    </AppText>
  );
}

function Plot(props: BestChartProps & { readonly size: Size }) {
  const { series, span, size } = props;
  const { format, width, room } =
    DAY_LABELS[props.withYear ? "withYear" : "short"];
  const layout = useMemo(
    () => layOutChart(series, span, size, room),
    [series, span, size, room],
  );
  const draw = useCallback(
    (canvas: SkCanvas) => paintWithSkia(canvas, chartShapes(layout)),
    [layout],
  );
  const underDay = (x: number): TextStyle =>
    x + width / 2 > size.width
      ? { bottom: 0, right: 0 }
      : { bottom: 0, left: x - width / 2, width, textAlign: "center" };
  return (
    <>
      <Drawing draw={draw} />
      {layout.angleTicks.map(({ angleDeg, y }) => (
        <AxisLabel
          key={angleDeg}
          text={formatAngle(angleDeg, 0)}
          at={{
            top: y - LABEL_HEIGHT / 2,
            right: size.width - PLOT_INSET.left + space.md,
          }}
        />
      ))}
      {layout.dayTicks.map(({ day, x }) => (
        <AxisLabel key={day} text={format(day)} at={underDay(x)} />
      ))}
    </>
  );
}

/** Each day's best over time. To a screen reader it is a list of those days. */
export function BestChart(props: BestChartProps) {
  const { t } = useTranslation("history");
  const angleText = useAngleText();
  const [size, onLayout] = useSize();
  const lines = props.series.flatMap(({ bests }, index) => {
    const points = bests
      .slice(-MAX_NAMED_DAYS)
      .map(({ day, angleDeg }) => `${formatDate(day)}: ${angleText(angleDeg)}`)
      .join("; ");
    const days = { named: MAX_NAMED_DAYS, total: bests.length };
    const cut = days.total > days.named && t("chart.latestDays", days);
    return [props.names[index], cut, points].filter(Boolean);
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t("chart.points", { points: lines.join(". ") })}
      onLayout={onLayout}
      style={styles.chart}
    >
      {size && <Plot {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: 168 },
  label: { position: "absolute", fontSize: 12, lineHeight: LABEL_HEIGHT },
});
