import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import type { Span } from "@/core/overlay/track";
import type { PlaybackControls } from "@/features/video/hooks/use-playback";
import { formatClock } from "@/i18n/format";
import { colors, radii } from "@/theme/tokens";
import { SeekBar, type Mark } from "./seek-bar";

interface PlayerControlsProps {
  readonly playback: PlaybackControls;
  readonly span: Span;
  /** In seconds of the take. */
  readonly marks: readonly Mark[];
  /** The angle that is drawn on this frame, for screen readers. */
  readonly reading: string | null;
}

/** Play and seek. Times count from the span's start, as the file's will. */
export function PlayerControls({
  playback,
  span,
  marks,
  reading,
}: PlayerControlsProps) {
  const { t } = useTranslation("video");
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
        span={span}
        atSec={playback.atSec}
        marks={marks}
        reading={reading}
        onSeek={playback.seek}
      />
      <AppText
        aria-hidden
        variant="caption"
        color={colors.onRoomQuiet}
        maxFontSizeMultiplier={1.3}
      >
        {formatClock(playback.atSec - span.start)}
      </AppText>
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
