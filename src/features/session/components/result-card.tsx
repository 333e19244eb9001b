import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { useAngleText } from "@/core/records/angle-text";
import { holdsAngle, type Session } from "@/core/records/sessions";
import { formatClock, formatDateAndTime } from "@/i18n/format";
import { colors, space } from "@/theme/tokens";
import { GraduatedTrack } from "./graduated-track";
import { ModeButton } from "./mode-button";

interface ResultCardProps {
  readonly session: Session;
  /** `compact` leaves out the scale, and `minimal` all but the angle and the mode. */
  readonly size: "full" | "compact" | "minimal";
  /** The mode must not change during a save, whose caption shows it. */
  readonly modeLocked: boolean;
  /** Shown under the angle, in place of "Best angle". */
  readonly subtitle: ReactNode;
}

/** A session's best angle, with its mode, date and duration. */
export function ResultCard({
  session,
  size,
  modeLocked,
  subtitle,
}: ResultCardProps) {
  const { t } = useTranslation(["common", "session"]);
  const angleText = useAngleText();
  const angle = angleText(session.bestAngleDeg);
  const minimal = size === "minimal";
  const defaultSubtitle = (
    <AppText aria-hidden variant="label" color={colors.secondText}>
      {t("bestAngle")}
    </AppText>
  );
  return (
    <Card style={[styles.card, minimal && styles.minimalCard]}>
      {holdsAngle(session) ? (
        <>
          <View style={styles.row}>
            <AppText
              testID="session-angle"
              aria-label={`${t("bestAngle")} ${angle}`}
              variant="figure"
              style={size !== "full" && styles.smallFigure}
            >
              {angle}
            </AppText>
            <ModeButton session={session} disabled={modeLocked} />
          </View>
          {!minimal && (subtitle ?? defaultSubtitle)}
          {size === "full" && <GraduatedTrack degrees={session.bestAngleDeg} />}
        </>
      ) : (
        <View style={styles.noAngle}>
          <AppText variant="heading">{t("session:noAngle.title")}</AppText>
          <AppText variant="caption" color={colors.secondText}>
            {t("session:noAngle.body")}
          </AppText>
        </View>
      )}
      {!minimal && (
        <View style={styles.row}>
          <AppText variant="caption" color={colors.quietText}>
            {formatDateAndTime(session.startedAt)}
          </AppText>
          <AppText variant="caption" color={colors.quietText}>
            {`${t("session:duration")} ${formatClock(session.durationSec)}`}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.md },
  minimalCard: { paddingBottom: space.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  smallFigure: { fontSize: 44, lineHeight: 52 },
  noAngle: { gap: space.xs, paddingTop: space.sm },
});
