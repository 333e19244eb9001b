// The video with its overlay and controls. It renders for every video frame, so
// the parts that do not change with the frame come as props.
import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import type { ShapesAt } from "@/core/overlay/video-shapes";
import { angleText } from "@/core/records/angle-text";
import { usePlayback } from "@/features/video/hooks/use-playback";
import type { TakeSharing } from "@/features/video/hooks/use-take-sharing";
import { space } from "@/theme/tokens";
import { HoldPicture } from "./hold-picture";
import { PlayerControls } from "./player-controls";
import { PlayerLayers } from "./player-layers";
import { PlayerOverlay } from "./player-overlay";
import type { Mark } from "./seek-bar";

interface PlayerProps {
  readonly sharing: TakeSharing;
  readonly shapesAt: ShapesAt | null;
  readonly marks: readonly Mark[];
  readonly suspended: boolean;
  readonly frameHeight: number;
  readonly sidePanel: ReactNode;
  readonly enlargeButton: ReactNode;
}

const NO_SPAN = { start: 0, end: 0 };

export function Player({
  sharing,
  shapesAt,
  marks,
  suspended,
  frameHeight,
  sidePanel,
  enlargeButton,
}: PlayerProps) {
  const { video, frameUri, cue } = sharing;
  const { hold, version } = sharing.request;
  const span = sharing.chosen?.span ?? null;
  const holdSec = hold?.atSec ?? span?.start ?? 0;
  const playback = usePlayback(span ?? NO_SPAN, holdSec, cue, suspended);
  const atSec = playback.showsVideo ? playback.atSec : holdSec;
  const hasFrame = playback.surface === "ready" || frameUri !== null;
  const drawn = span !== null && version !== "original";
  // Over any poster the lines are painted, if only unseen. That compiles their
  // shaders, which would otherwise delay the first hold chosen.
  const painted = hasFrame && (drawn || !playback.showsVideo);
  const angleDeg = drawn && video.track?.at(playback.atSec).angleDeg;

  // The video rests on the same frame, but a stored one needs no seek.
  const cleanFrame = frameUri && (
    <Image
      source={{ uri: frameUri }}
      resizeMode="contain"
      style={styles.fill}
    />
  );
  return (
    <>
      <View style={[styles.main, { height: frameHeight }]}>
        <PlayerLayers
          videoPath={"path" in video ? video.path : null}
          playback={playback}
          playable={span !== null}
          poster={
            hold && (
              <>
                {span ? (
                  cleanFrame
                ) : (
                  <HoldPicture sharing={sharing} hold={hold} />
                )}
              </>
            )
          }
          overlay={
            video.track && (
              <PlayerOverlay
                shapesAt={painted ? shapesAt : null}
                visible={drawn}
                atSec={atSec}
              />
            )
          }
        />
        {sidePanel}
      </View>
      <View style={styles.controls}>
        {span && (
          <PlayerControls
            playback={playback}
            span={span}
            marks={marks}
            reading={angleDeg ? angleText(angleDeg) : null}
          />
        )}
        {enlargeButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: "row", flexShrink: 1 },
  fill: { flex: 1 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: space.xs,
  },
});
