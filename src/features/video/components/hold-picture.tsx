import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { StoredImage } from "@/components/stored-image";
import { logError } from "@/core/log/error-log";
import type { Hold } from "@/core/records/takes";
import { exportKey } from "@/features/video/export/export-plan";
import type { TakeSharing } from "@/features/video/hooks/use-take-sharing";
import { colors } from "@/theme/tokens";

interface HoldPictureProps {
  readonly sharing: TakeSharing;
  readonly hold: Hold;
}

/** A hold's thumbnail, and over it the picture that would be sent. It fills its parent. */
export function HoldPicture({ sharing, hold }: HoldPictureProps) {
  const { take } = sharing.request;
  const key = exportKey({ take, hold, version: "picture" });
  const [rendered, setRendered] = useState<Record<string, string | null>>({});
  const render = useEffectEvent(() => sharing.renderPicture(take, hold));
  useEffect(() => {
    // The latest choice is drawn first, so an earlier one can end after it.
    let isChosen = true;
    // On a failure the thumbnail stays. Save and Share try again, and report it.
    render().then(
      (path) => isChosen && setRendered({ [key]: path }),
      (error: unknown) => logError("preview.picture", error),
    );
    return () => void (isChosen = false);
  }, [key]);
  return [...new Set([hold.thumbnailPath, rendered[key]])].map(
    (path) =>
      path && <StoredImage key={path} path={path} style={styles.layer} />,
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
