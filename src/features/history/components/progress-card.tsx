import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { useAngleText } from "@/core/records/angle-text";
import type { Session } from "@/core/takes/sessions";
import { chartSpan } from "@/features/history/domain/chart-layout";
import { dailyBests, peakOf } from "@/features/history/domain/daily-bests";
import { daysBetween, type Day } from "@/features/history/domain/days";
import {
  spanOfRange,
  type HistoryFilter,
} from "@/features/history/domain/history-filter";
import { formatDate } from "@/i18n/format";
import { colors, radii, space } from "@/theme/tokens";
import { BestChart } from "./best-chart";

const MAX_DAYS_WITHOUT_YEAR = 300;

interface ProgressCardProps {
  /** At least one, all within the range. */
  readonly sessions: readonly Session[];
  readonly range: HistoryFilter["range"];
  readonly today: Day;
}

/** The chart, with a key that gives its highest point in figures. */
export const ProgressCard = memo(function ProgressCard({
  sessions,
  range,
  today,
}: ProgressCardProps) {
  const { t } = useTranslation("history");
  const angleText = useAngleText();
  const bests = useMemo(() => dailyBests(sessions), [sessions]);
  const span = useMemo(
    () => chartSpan(bests, spanOfRange(range, today)),
    [bests, range, today],
  );
  const peak = peakOf(bests);
  const withYear = daysBetween(span.first, today) > MAX_DAYS_WITHOUT_YEAR;
  return (
    <Card>
      <View>
        <AppText variant="heading">{t("chart.title")}</AppText>
        <View style={styles.key}>
          <View style={styles.peakDot} />
          <AppText
            variant="caption"
            color={colors.secondText}
            style={styles.keyText}
          >
            {t("chart.peak", {
              angle: angleText(peak.angleDeg),
              date: formatDate(peak.day),
            })}
          </AppText>
        </View>
      </View>
      <BestChart bests={bests} span={span} withYear={withYear} />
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
  peakDot: {
    width: 11,
    height: 11,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  keyText: { flex: 1 },
});
