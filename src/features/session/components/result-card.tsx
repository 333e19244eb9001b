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
  /** Leaves out the graduated track, to give a short screen's room to the video. */
  readonly compact: boolean;
  /** The mode cannot change under a save, whose caption carries it. */
  readonly locked: boolean;
  /** Shown under the angle, in place of its name. */
  readonly remark: ReactNode;
}

/** A session's best angle, with its mode, date and duration. */
export function ResultCard({
  session,
  compact,
  locked,
  remark,
}: ResultCardProps) {
  const { t } = useTranslation(["common", "session"]);
  const angleText = useAngleText();
  const angle = angleText(session.bestAngleDeg);
  return (
    <Card style={styles.card}>
      {holdsAngle(session) ? (
        <>
          <View style={styles.row}>
            <AppText
              testID="session-angle"
              aria-label={`${t("bestAngle")} ${angle}`}
              variant="figure"
              style={compact && styles.smallFigure}
            >
              {angle}
            </AppText>
            <ModeButton session={session} disabled={locked} />
          </View>
          {remark ?? (
            <AppText aria-hidden variant="label" color={colors.secondText}>
              {t("bestAngle")}
            </AppText>
          )}
          {!compact && <GraduatedTrack degrees={session.bestAngleDeg} />}
        </>
      ) : (
        <View style={styles.noAngle}>
          <AppText variant="heading">{t("session:noAngle.title")}</AppText>
          <AppText variant="caption" color={colors.secondText}>
            {t("session:noAngle.body")}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <AppText variant="caption" color={colors.quietText}>
          {formatDateAndTime(session.startedAt)}
        </AppText>
        <AppText variant="caption" color={colors.quietText}>
          {`${t("session:duration")} ${formatClock(session.durationSec)}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.md },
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
