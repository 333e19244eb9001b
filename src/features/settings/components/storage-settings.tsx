import VideoOff from "lucide-react-native/icons/video-off";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { sizeText } from "@/features/settings/domain/size-text";
import { useDeleteVideos } from "@/features/settings/hooks/use-delete-videos";
import type { StorageUse } from "@/features/settings/hooks/use-storage-use";
import { colors } from "@/theme/tokens";
import { SettingsGroup } from "./settings-group";
import { ValueRow } from "./value-row";

interface StorageSettingsProps {
  readonly use: StorageUse;
  readonly onChange: () => void;
}

/** The space that the app takes, and the way to free most of it. */
export function StorageSettings({ use, onChange }: StorageSettingsProps) {
  const { t } = useTranslation("settings");
  const { deleting, deleteVideos } = useDeleteVideos(onChange);
  const known = use.kind === "measured" ? use : null;
  const unknown = use.kind === "failed" ? t("storage.unknown") : "…";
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
        busy={deleting}
        disabled={!known?.videoBytes}
        onPress={() => void deleteVideos(videoSize)}
      />
    </SettingsGroup>
  );
}
