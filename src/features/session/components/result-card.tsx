import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { useAngleText } from "@/core/records/angle-text";
import { holdsAngle, type Session } from "@/core/records/sessions";
import { formatClock, formatDateAndTime } from "@/i18n/format";
import { colors, space } from "@/theme/tokens";
import { GraduatedTrack } from "./graduated-track";

function Fact({ name, value }: Readonly<Record<"name" | "value", string>>) {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="caption" color={colors.quietText}>
        {name}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

/** A session's best angle, with its mode, duration and date. */
export function ResultCard({ session }: { readonly session: Session }) {
  const { t } = useTranslation(["common", "session"]);
  const angleText = useAngleText();
  return (
    <Card style={styles.card}>
      {holdsAngle(session) ? (
        <View>
          <View accessible style={styles.headline}>
            <AppText variant="label" color={colors.secondText}>
              {t("bestAngle")}
            </AppText>
            <AppText testID="session-angle" variant="figure">
              {angleText(session.bestAngleDeg)}
            </AppText>
          </View>
          <GraduatedTrack degrees={session.bestAngleDeg} />
        </View>
      ) : (
        <View style={styles.noAngle}>
          <AppText variant="heading">{t("session:noAngle.title")}</AppText>
          <AppText color={colors.secondText}>
            {t("session:noAngle.body")}
          </AppText>
        </View>
      )}
      <View style={styles.facts}>
        <Fact name={t("modeLabel")} value={t(`mode.${session.mode}`)} />
        <Fact
          name={t("session:duration")}
          value={formatClock(session.durationSec)}
        />
        <Fact
          name={t("session:date")}
          value={formatDateAndTime(session.startedAt)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
  noAngle: { gap: space.xs, paddingTop: space.sm },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.lg,
    rowGap: space.sm,
  },
  fact: { maxWidth: "100%" },
});
