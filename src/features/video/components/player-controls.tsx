import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { Touchable } from "@/components/touchable";
import type { Span } from "@/core/overlay/track";
import type { PlaybackControls } from "@/features/video/hooks/use-playback";
import { formatClock } from "@/i18n/format";
import { colors, radii } from "@/theme/tokens";
import { SeekBar } from "./seek-bar";

interface PlayerControlsProps {
  readonly playback: PlaybackControls;
  readonly span: Span;
  /** In seconds of the take; null when the span has no best. */
  readonly bestAtSec: number | null;
  /** The angle that is drawn on this frame, for screen readers. */
  readonly reading: string | null;
}

/** Play, seek and jump to the best. Times count from the span's start, as the file's will. */
export function PlayerControls({
  playback,
  span,
  bestAtSec,
  reading,
}: PlayerControlsProps) {
  const { t } = useTranslation("video");
  const atSec = playback.atSec - span.start;
  const Icon = playback.playing ? Pause : Play;
  return (
    <>
      <Touchable
        aria-label={t(playback.playing ? "player.pause" : "player.play")}
        onPress={playback.toggle}
        style={styles.centered}
      >
        <View style={[styles.centered, styles.disc]}>
          <Icon color={colors.room} fill={colors.room} size={16} />
        </View>
      </Touchable>
      <SeekBar
        atSec={atSec}
        durationSec={span.end - span.start}
        bestAtSec={bestAtSec === null ? null : bestAtSec - span.start}
        reading={reading}
        onSeek={(seconds) => playback.seek(span.start + seconds)}
      />
      <AppText
        aria-hidden
        variant="caption"
        color={colors.onRoomQuiet}
        maxFontSizeMultiplier={1.3}
      >
        {formatClock(atSec)}
      </AppText>
      {bestAtSec !== null && (
        <IconButton
          label={t("player.jumpToBest")}
          icon={Star}
          color={colors.arc}
          onPress={() => playback.pauseAt(bestAtSec)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  disc: {
    width: 34,
    height: 34,
    borderRadius: radii.round,
    backgroundColor: colors.onRoom,
  },
});
