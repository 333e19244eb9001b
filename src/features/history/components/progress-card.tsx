import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import type { Mode } from "@/core/pose/live-sample";
import { useAngleText } from "@/core/records/angle-text";
import { kindName } from "@/core/takes/kind-name";
import type { Session } from "@/core/takes/sessions";
import { chartSpan } from "@/features/history/domain/chart-layout";
import {
  peakOf,
  seriesOf,
  type Series,
} from "@/features/history/domain/daily-bests";
import { daysBetween, type Day } from "@/features/history/domain/days";
import {
  spanOfRange,
  type HistoryFilter,
} from "@/features/history/domain/history-filter";
import { trendOf } from "@/features/history/domain/trend";
import { formatAngle, formatDate } from "@/i18n/format";
import { colors, radii, space } from "@/theme/tokens";
import { BestChart } from "./best-chart";
import { seriesColors } from "./chart-shapes";

const MAX_DAYS_WITHOUT_YEAR = 300;

interface SeriesKeyProps extends Series {
  readonly name: string | undefined;
}

/** Labels a line, and gives its highest point in figures. */
function SeriesKey({ name, split, bests }: SeriesKeyProps) {
  const { t } = useTranslation("history");
  const angleText = useAngleText();
  const { angleDeg, day } = peakOf(bests);
  const peak = t("chart.peak", {
    angle: angleText(angleDeg),
    date: formatDate(day),
  });
  const ink = seriesColors(split);
  return (
    <View style={styles.key}>
      <View style={[styles.keyLine, { backgroundColor: ink.line }]}>
        <View style={[styles.peakDot, { backgroundColor: ink.peak }]} />
      </View>
      <View style={styles.keyText}>
        {name && (
          <AppText variant="label" color={ink.peak}>
            {name}
          </AppText>
        )}
        <AppText variant="caption" color={colors.secondText}>
          {peak}
        </AppText>
      </View>
    </View>
  );
}

interface TrendProps {
  readonly mode: Mode;
  readonly series: readonly Series[];
}

/** Of the mode's extensions, or of its split if only that has enough days. */
function Trend({ mode, series }: TrendProps) {
  const { t } = useTranslation("history");
  const [sentence] = series.flatMap(({ split, bests }) => {
    const trend = trendOf(bests);
    if (!trend) return [];
    return t(`trend.${trend.verdict}`, {
      kind: kindName({ mode, split }),
      angle: formatAngle(trend.byDeg, 0),
    });
  });
  return sentence ? <AppText>{sentence}</AppText> : null;
}

interface ProgressCardProps {
  /** At least one, all within the filter. */
  readonly sessions: readonly Session[];
  readonly filter: HistoryFilter;
  readonly today: Day;
}

/** The chart with its key and, for one mode, how it has changed. */
export const ProgressCard = memo(function ProgressCard({
  sessions,
  filter: { mode, range },
  today,
}: ProgressCardProps) {
  const { t } = useTranslation("history");
  const series = useMemo(() => seriesOf(sessions), [sessions]);
  const span = useMemo(
    () => chartSpan(series, spanOfRange(range, today)),
    [series, range, today],
  );
  const withYear = daysBetween(span.first, today) > MAX_DAYS_WITHOUT_YEAR;
  const names = series.some(({ split }) => split)
    ? series.map(({ split }) => t(split ? "chart.splits" : "chart.extensions"))
    : [];
  return (
    <Card>
      <View>
        <AppText variant="heading">{t("chart.title")}</AppText>
        {series.map((each, index) => (
          <SeriesKey key={index} {...each} name={names[index]} />
        ))}
      </View>
      <BestChart
        series={series}
        names={names}
        span={span}
        withYear={withYear}
      />
      {mode !== "all" && <Trend mode={mode} series={series} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  key: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginTop: space.xs,
  },
  keyLine: {
    width: 22,
    height: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  peakDot: { width: 11, height: 11, borderRadius: radii.round },
  keyText: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.sm,
  },
});
