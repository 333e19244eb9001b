import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { AlertText } from "@/components/alert-text";
import { acceptPress } from "@/components/tap-shield";
import { useFileUri } from "@/components/use-file-uri";
import { VideoSurface } from "@/core/device/player";
import type { PlaybackControls } from "@/features/video/hooks/use-playback";
import { colors, space } from "@/theme/tokens";

interface VideoLayerProps {
  readonly path: string;
  readonly playback: PlaybackControls;
}

function VideoLayer({ path, playback }: VideoLayerProps) {
  const file = useFileUri(path);
  return (
    file.kind === "open" && (
      <VideoSurface uri={file.uri} {...playback.surfaceProps} />
    )
  );
}

interface PlayerLayersProps {
  readonly videoPath: string | null;
  readonly playback: PlaybackControls;
  /** Whether a video is chosen, and not the picture. */
  readonly playable: boolean;
  readonly overlay: ReactNode;
  /** Covers the video until it plays. It may be empty. */
  readonly poster: ReactNode;
}

/** The preview's picture area: the video, its poster and its overlay, in layers. */
export function PlayerLayers({
  videoPath,
  playback,
  playable,
  overlay,
  poster,
}: PlayerLayersProps) {
  const { t } = useTranslation("video");
  const { surface, showsVideo } = playback;
  const holdsPlayer = surface === "loading" || surface === "ready";
  return (
    // A tap here does what the Play button does, so screen readers skip it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={(event) => playable && acceptPress(event) && playback.toggle()}
      style={styles.frame}
    >
      {videoPath !== null && holdsPlayer && (
        <VideoLayer path={videoPath} playback={playback} />
      )}
      {poster && (
        <View
          accessible
          role="img"
          aria-label={t("holds.picture")}
          aria-hidden={showsVideo}
          style={[StyleSheet.absoluteFill, showsVideo && styles.hidden]}
        >
          {poster}
        </View>
      )}
      {overlay}
      {playable && surface === "failed" && (
        <AlertText
          variant="label"
          color={colors.roomDanger}
          centered
          style={styles.failure}
        >
          {t("player.failed")}
        </AlertText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: "flex-end",
    overflow: "hidden",
    backgroundColor: colors.viewfinder,
  },
  hidden: { opacity: 0 },
  failure: { padding: space.md, backgroundColor: colors.pill },
});
