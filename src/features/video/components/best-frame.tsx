import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { StoredImage } from "@/components/stored-image";
import { logError } from "@/core/log/error-log";
import type { Session } from "@/core/records/sessions";
import { renderPicture } from "@/features/video/export/render-picture";
import { colors } from "@/theme/tokens";

interface BestFrameProps {
  readonly session: Session;
  /** The picture's export key, or null to show the thumbnail alone. */
  readonly pictureKey: string | null;
}

/** The best frame, uncropped: the thumbnail, or the very file that would be sent. */
export function BestFrame({ session, pictureKey }: BestFrameProps) {
  const { t } = useTranslation("video");
  const [rendered, setRendered] = useState<{ key: string; path: string }>();

  const render = useEffectEvent(() => renderPicture(session));
  useEffect(() => {
    if (pictureKey === null) return undefined;
    let wanted = true;
    render().then(
      (path) => wanted && setRendered({ key: pictureKey, path }),
      // The thumbnail stays. Save and Share try again, and tell of a failure.
      (error: unknown) => logError("preview.picture", error),
    );
    return () => void (wanted = false);
  }, [pictureKey]);

  const { thumbnailPath } = session;
  const picturePath = rendered?.key === pictureKey ? rendered.path : null;
  return (
    <>
      <StoredImage
        path={thumbnailPath}
        label={t("bestFrame.label")}
        fit="contain"
        style={styles.layer}
      />
      {picturePath !== null && picturePath !== thumbnailPath && (
        <StoredImage path={picturePath} fit="contain" style={styles.layer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    width: "100%",
    height: "100%",
    borderRadius: 0,
    backgroundColor: colors.clear,
  },
});
