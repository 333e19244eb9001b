import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { useFileUri } from "@/components/use-file-uri";
import { VideoSurface } from "@/core/device/player";
import type { OverlayTrack } from "@/core/overlay/track";
import { usePlayback } from "@/features/video/hooks/use-playback";
import { formatClock } from "@/i18n/format";
import { colors, radii, space } from "@/theme/tokens";
import { PlayerOverlay } from "./player-overlay";
import { SeekBar } from "./seek-bar";

interface SessionPlayerProps {
  readonly path: string;
  readonly durationSec: number;
  readonly bestAtSec: number;
  readonly track: OverlayTrack | null;
  /** Shown until the video is. It gives the picture its height. */
  readonly poster: ReactNode;
  /** Stops playback, such as while the video is being exported. */
  readonly suspended: boolean;
  readonly enlarged: boolean;
  readonly onEnlarge: (enlarged: boolean) => void;
}

/** To the nearest second, as a session's duration is. */
const clock = (seconds: number) => formatClock(Math.round(seconds));

export function SessionPlayer({
  path,
  durationSec,
  bestAtSec,
  track,
  poster,
  suspended,
  enlarged,
  onEnlarge,
}: SessionPlayerProps) {
  const { t } = useTranslation("video");
  const file = useFileUri(path);
  const playback = usePlayback(durationSec, suspended);
  const { stage, playing, atSec } = playback;
  return (
    <View style={styles.player}>
      <View>
        {poster}
        {file.kind === "open" && (stage === "loading" || stage === "ready") && (
          <View style={[styles.screen, stage === "ready" && styles.opaque]}>
            <VideoSurface uri={file.uri} {...playback.surfaceProps} />
            {track && stage === "ready" && (
              <PlayerOverlay track={track} atSec={atSec} />
            )}
          </View>
        )}
        <View style={styles.corner}>
          <IconButton
            label={t(enlarged ? "player.shrink" : "player.enlarge")}
            icon={enlarged ? Minimize2 : Maximize2}
            color={colors.onRoom}
            onPress={() => onEnlarge(!enlarged)}
          />
        </View>
      </View>
      {stage === "failed" && (
        <AppText role="alert" color={colors.roomDanger} style={styles.failure}>
          {t("player.failed")}
        </AppText>
      )}
      <View style={styles.controls}>
        <IconButton
          label={t(playing ? "player.pause" : "player.play")}
          icon={playing ? Pause : Play}
          color={colors.onRoom}
          onPress={() => playback.toggle()}
        />
        <SeekBar
          atSec={atSec}
          durationSec={durationSec}
          bestAtSec={bestAtSec}
          onSeek={playback.seek}
        />
        <AppText variant="caption" color={colors.onRoomQuiet}>
          {`${clock(atSec)} / ${clock(durationSec)}`}
        </AppText>
        <IconButton
          label={t("player.jumpToBest")}
          icon={Star}
          color={colors.arc}
          onPress={() => playback.pauseAt(bestAtSec)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.viewfinder,
  },
  screen: { position: "absolute", width: "100%", height: "100%" },
  opaque: { backgroundColor: colors.viewfinder },
  corner: {
    position: "absolute",
    top: space.xs,
    right: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  failure: { padding: space.md },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
    backgroundColor: colors.room,
  },
});
