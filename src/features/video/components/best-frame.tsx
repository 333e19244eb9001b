import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { StoredImage } from "@/components/stored-image";
import { logError } from "@/core/log/error-log";
import { colors } from "@/theme/tokens";

interface PictureProps {
  readonly thumbnailPath: string;
  readonly renderPicture: () => Promise<string>;
}

interface BestFrameProps extends PictureProps {
  /** The picture's export key, or null to show the thumbnail alone. */
  readonly pictureKey: string | null;
}

/** Renders the picture once, when it mounts. */
function RenderedPicture({ thumbnailPath, renderPicture }: PictureProps) {
  const [path, setPath] = useState(thumbnailPath);
  const render = useEffectEvent(renderPicture);
  useEffect(() => {
    // On a failure the thumbnail stays. Save and Share try again, and report it.
    render().then(setPath, (error: unknown) =>
      logError("preview.picture", error),
    );
  }, []);
  return (
    path !== thumbnailPath && (
      <StoredImage path={path} fit="contain" style={styles.layer} />
    )
  );
}

/** The best frame, uncropped: the thumbnail, and over it the picture that would be sent. */
export function BestFrame({ pictureKey, ...picture }: BestFrameProps) {
  const { t } = useTranslation("video");
  return (
    <>
      <StoredImage
        path={picture.thumbnailPath}
        label={t("bestFrame.label")}
        fit="contain"
        style={styles.layer}
      />
      {pictureKey !== null && <RenderedPicture key={pictureKey} {...picture} />}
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
