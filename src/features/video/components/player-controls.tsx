import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import type { Span } from "@/core/overlay/track";
import type { PlaybackControls } from "@/features/video/hooks/use-playback";
import { formatClock } from "@/i18n/format";
import { colors } from "@/theme/tokens";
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
  return (
    <>
      <IconButton
        label={t(playback.playing ? "player.pause" : "player.play")}
        icon={playback.playing ? Pause : Play}
        color={colors.onRoom}
        onPress={playback.toggle}
      />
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
