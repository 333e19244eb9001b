import Lock from "lucide-react-native/icons/lock";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { shareLink } from "@/core/sharing/share";
import { MeasuringSettings } from "@/features/settings/components/measuring-settings";
import { SettingsGroup } from "@/features/settings/components/settings-group";
import { STORE_LINK } from "@/features/settings/domain/store-link";
import { useDeleteAll } from "@/features/settings/hooks/use-delete-all";
import { colors, sizes, space } from "@/theme/tokens";

export function SettingsScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const { deleting, deleteAll } = useDeleteAll();
  return (
    <Page title={t("common:tabs.Settings")}>
      <MeasuringSettings />

      <SettingsGroup title={t("groups.app")}>
        <View accessible>
          <View style={styles.language}>
            <AppText variant="strong">{t("language.label")}</AppText>
            <AppText color={colors.secondText}>{t("language.name")}</AppText>
          </View>
          <AppText variant="caption" color={colors.quietText}>
            {t("language.detail")}
          </AppText>
        </View>
        <Button
          label={t("shareApp")}
          icon={Share2}
          look="outlined"
          onPress={() => void shareLink(STORE_LINK)}
        />
      </SettingsGroup>

      <SettingsGroup title={t("groups.data")}>
        <View style={styles.privacy}>
          <Lock color={colors.action} size={sizes.icon} />
          <AppText color={colors.secondText} style={styles.privacyText}>
            {t("onDevice")}
          </AppText>
        </View>
        <Button
          label={t("deleteAll.label")}
          icon={Trash}
          look="danger"
          busy={deleting}
          onPress={() => void deleteAll()}
        />
      </SettingsGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  language: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  privacy: { flexDirection: "row", alignItems: "center", gap: space.md },
  privacyText: { flex: 1 },
});
