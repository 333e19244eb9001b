import VideoOff from "lucide-react-native/icons/video-off";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { sizeText } from "@/features/settings/domain/size-text";
import type { useBulkDeletion } from "@/features/settings/hooks/use-bulk-deletion";
import type { StorageUse } from "@/features/settings/hooks/use-storage-use";
import { colors } from "@/theme/tokens";
import { SettingsGroup } from "./settings-group";
import { ValueRow } from "./value-row";

interface StorageSettingsProps {
  readonly usage: StorageUse;
  readonly deletion: ReturnType<typeof useBulkDeletion>;
}

/** The space that the app takes, and the way to free most of it. */
export function StorageSettings({ usage, deletion }: StorageSettingsProps) {
  const { t } = useTranslation("settings");
  const known = usage.kind === "measured" ? usage : null;
  const unknown = usage.kind === "failed" ? t("storage.unknown") : "…";
  const videoSize = known ? sizeText(known.videoBytes) : unknown;
  return (
    <SettingsGroup title={t("groups.storage")}>
      <ValueRow
        label={t("storage.used")}
        value={known ? sizeText(known.totalBytes) : unknown}
        detail={t("storage.videos", { size: videoSize })}
      />
      {known?.persistent === false && (
        <AppText variant="caption" color={colors.secondText}>
          {t("storage.notPersistent")}
        </AppText>
      )}
      <Button
        label={t("deleteVideos.label")}
        icon={VideoOff}
        look="danger"
        busy={deletion.running === "deleteVideos"}
        disabled={!known?.videoBytes || deletion.running !== null}
        onPress={() => void deletion.deleteVideos(videoSize)}
      />
    </SettingsGroup>
  );
}
