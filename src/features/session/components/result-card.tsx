import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Sheet } from "@/components/sheet";
import { Touchable } from "@/components/touchable";
import { takes, type Take } from "@/core/records/takes";
import {
  comparedSessions,
  takesBefore,
} from "@/features/session/domain/comparison";
import { formatClock, formatDateAndTime } from "@/i18n/format";
import { colors, space } from "@/theme/tokens";
import { SessionResult } from "./session-result";

const METHOD_LINES = ["vertex", "precision", "place"] as const;

function MethodLink() {
  const { t } = useTranslation(["session", "common"]);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <Touchable onPress={() => setOpen(true)} style={styles.link}>
      <AppText variant="label" color={colors.action}>
        {t("method.title")}
      </AppText>
      {open && (
        <Sheet title={t("method.title")} onDismiss={close}>
          {METHOD_LINES.map((line) => (
            <AppText key={line} color={colors.secondText}>
              {t(`method.${line}`)}
            </AppText>
          ))}
          <Button label={t("common:close")} look="outlined" onPress={close} />
        </Sheet>
      )}
    </Touchable>
  );
}

interface ResultCardProps {
  readonly take: Take;
  readonly disabled: boolean;
  readonly onChoose: (holdId: string) => void;
}

/**
 * The whole practice: each of a take's sessions, with its date and duration. It
 * reads all of History, which a tap on a hold must not wait for.
 */
export const ResultCard = memo(function ResultCard(props: ResultCardProps) {
  const { take, disabled, onChoose } = props;
  const { t } = useTranslation("session");
  const [before] = useState(() => takesBefore(take, takes.all()));
  const results = comparedSessions(take, before);
  const emptyCause = take.holds.length > 0 ? "allStruck" : "noAngle";
  return (
    <Card style={styles.card}>
      {results.length === 0 && (
        <View>
          <AppText variant="heading">{t(`${emptyCause}.title`)}</AppText>
          <AppText variant="caption" color={colors.secondText}>
            {t(`${emptyCause}.body`)}
          </AppText>
        </View>
      )}
      <View style={[styles.row, styles.results]}>
        {results.map((result) => (
          <SessionResult
            key={result.session.id}
            {...result}
            disabled={disabled}
            onPress={() => onChoose(result.session.id)}
          />
        ))}
      </View>
      <View style={[styles.row, styles.footer]}>
        <AppText variant="caption" color={colors.quietText}>
          {formatDateAndTime(take.startedAt)}
          {`\n${t("duration")} ${formatClock(take.durationSec)}`}
        </AppText>
        <MethodLink />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  results: { rowGap: space.xs },
  footer: {
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.field,
  },
  link: { flexShrink: 1, justifyContent: "center" },
});
