// Shows versions, the camera's latest figures and the error log, with Share.
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Page } from "@/components/page";
import { shareText } from "@/core/sharing/share";
import {
  currentReport,
  errorTime,
  errorTitle,
  reportText,
} from "@/features/diagnostics/domain/report";
import { colors, space } from "@/theme/tokens";

export function TechnicalDetailsScreen() {
  const { t } = useTranslation(["diagnostics", "common"]);
  // Taken once, so that what is shared is exactly what was shown.
  const [{ facts, errors }] = useState(currentReport);
  return (
    <Page
      title={t("title")}
      pushed
      actions={
        <Button
          label={t("common:share")}
          icon={Share2}
          onPress={() => void shareText(reportText({ facts, errors }))}
        />
      }
    >
      <AppText color={colors.secondText}>{t("privacy")}</AppText>
      <Card>
        {facts.map(([name, value]) => (
          <View key={name} accessible style={styles.fact}>
            <AppText variant="strong">{t(`facts.${name}`)}</AppText>
            <AppText selectable color={colors.secondText} style={styles.value}>
              {value ?? t("notMeasured")}
            </AppText>
          </View>
        ))}
      </Card>

      <AppText variant="heading">{t("errors")}</AppText>
      {errors.length === 0 && (
        <AppText color={colors.secondText}>{t("noErrors")}</AppText>
      )}
      {errors.map((error) => (
        <Card key={`${error.source} ${error.message}`} style={styles.error}>
          <AppText variant="strong">{errorTitle(error)}</AppText>
          <AppText selectable color={colors.secondText}>
            {error.message}
          </AppText>
          <AppText variant="caption" color={colors.quietText}>
            {errorTime(error)}
          </AppText>
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  value: { flexShrink: 1 },
  error: { gap: space.xs },
});
