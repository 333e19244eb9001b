import Video from "lucide-react-native/icons/video";
import VideoOff from "lucide-react-native/icons/video-off";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { colors } from "@/theme/tokens";

/** A row's video icon, struck through when the file is missing or empty. */
export function VideoMark({ path }: { readonly path: string }) {
  const { t } = useTranslation("history");
  const [missing, setMissing] = useState(false);
  useEffect(() => {
    files.size(path).then(
      (bytes) => setMissing(!bytes),
      (error: unknown) => logError("history.findVideo", error),
    );
  }, [path]);

  const Icon = missing ? VideoOff : Video;
  return (
    <View role="img" aria-label={t(missing ? "videoMissing" : "hasVideo")}>
      <Icon color={missing ? colors.quietText : colors.action} size={18} />
    </View>
  );
}
