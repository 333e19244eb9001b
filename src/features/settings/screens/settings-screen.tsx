import { useNavigation } from "@react-navigation/native";
import Info from "lucide-react-native/icons/info";
import Lock from "lucide-react-native/icons/lock";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { describeSystem } from "@/core/device/diagnostics";
import { shareLink } from "@/core/sharing/share";
import { MeasuringSettings } from "@/features/settings/components/measuring-settings";
import { SettingsGroup } from "@/features/settings/components/settings-group";
import { StorageSettings } from "@/features/settings/components/storage-settings";
import { ValueRow } from "@/features/settings/components/value-row";
import { storeLinkFor } from "@/features/settings/domain/store-link";
import { useBulkDeletion } from "@/features/settings/hooks/use-bulk-deletion";
import { useStorageUse } from "@/features/settings/hooks/use-storage-use";
import { colors, sizes, space } from "@/theme/tokens";

export function SettingsScreen() {
  const { t } = useTranslation(["settings", "common", "diagnostics"]);
  const navigation = useNavigation();
  const [storageUse, measureStorage] = useStorageUse();
  const deletion = useBulkDeletion(measureStorage);
  return (
    <Page title={t("common:tabs.Settings")}>
      <MeasuringSettings />

      <StorageSettings usage={storageUse} deletion={deletion} />

      <SettingsGroup title={t("groups.app")}>
        <ValueRow
          label={t("language.label")}
          value={t("language.name")}
          detail={t("language.detail")}
        />
        <Button
          label={t("shareApp")}
          icon={Share2}
          look="outlined"
          onPress={() => void shareLink(storeLinkFor(describeSystem()))}
        />
        <Button
          label={t("diagnostics:title")}
          icon={Info}
          look="outlined"
          onPress={() => navigation.navigate("TechnicalDetails")}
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
          busy={deletion.running === "deleteAll"}
          disabled={deletion.running !== null}
          onPress={() => void deletion.deleteAll()}
        />
      </SettingsGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: "row", alignItems: "center", gap: space.md },
  privacyText: { flex: 1 },
});
