// Shows exactly what Save and Share would send. A trimmed or drawn version is
// played from the recorded file, with the export's own span and shapes.
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { useSize } from "@/components/use-size";
import type { OverlayStyle } from "@/core/overlay/video-shapes";
import { holdsAngle, type Session } from "@/core/records/sessions";
import type { ShareOption } from "@/features/video/domain/share-options";
import { overlayStyleOf } from "@/features/video/export/export-plan";
import { usePlayback } from "@/features/video/hooks/use-playback";
import type { SessionSharing } from "@/features/video/hooks/use-session-sharing";
import { colors, radii, space } from "@/theme/tokens";
import { BestFrame } from "./best-frame";
import { PlayerControls } from "./player-controls";
import { PlayerOverlay } from "./player-overlay";
import { PreviewScreen } from "./preview-screen";
import { VariantChips } from "./variant-chips";

interface VariantPreviewProps {
  readonly session: Session;
  readonly sharing: SessionSharing;
  readonly maxHeight: number;
  /** Releases the player, such as while the video is being exported. */
  readonly suspended: boolean;
  readonly enlarged: boolean;
  readonly onEnlarge: (enlarged: boolean) => void;
}

/** It renders for every video frame, so the parts that do not change come as props. */
interface PlayerProps {
  readonly sharing: SessionSharing;
  readonly chosen: ShareOption;
  readonly bestAtSec: number | null;
  readonly overlayStyle: OverlayStyle;
  readonly suspended: boolean;
  readonly screenHeight: number;
  readonly poster: ReactNode;
  readonly beside: ReactNode;
  readonly enlargeButton: ReactNode;
}

const NO_SPAN = { start: 0, end: 0 };

function Player({
  sharing: { video, lastChoice },
  chosen: { variant, span },
  bestAtSec,
  overlayStyle,
  suspended,
  screenHeight,
  poster,
  beside,
  enlargeButton,
}: PlayerProps) {
  const { t } = useTranslation("video");
  const playback = usePlayback(span ?? NO_SPAN, lastChoice, suspended);
  const track = video.kind === "playable" ? video.track : null;
  const drawn = span !== null && variant !== "original";
  const angleDeg = drawn ? track?.at(playback.atSec).angleDeg : null;
  return (
    <>
      <View style={[styles.main, { height: screenHeight }]}>
        <PreviewScreen
          videoPath={"path" in video ? video.path : null}
          playback={playback}
          playable={span !== null}
          poster={poster}
          overlay={
            track && (
              <PlayerOverlay
                track={track}
                span={span ?? NO_SPAN}
                style={overlayStyle}
                atSec={drawn && playback.showsVideo ? playback.atSec : null}
              />
            )
          }
        />
        {beside}
      </View>
      <View style={styles.controls}>
        {span ? (
          <PlayerControls
            playback={playback}
            span={span}
            bestAtSec={bestAtSec}
            reading={angleDeg ? overlayStyle.angleText(angleDeg) : null}
          />
        ) : (
          <AppText variant="label" color={colors.onRoom} style={styles.title}>
            {t("bestFrame.badge")}
          </AppText>
        )}
        {enlargeButton}
      </View>
    </>
  );
}

export function VariantPreview({
  session,
  sharing,
  maxHeight,
  suspended,
  enlarged,
  onEnlarge,
}: VariantPreviewProps) {
  const { t } = useTranslation("video");
  const [card, onLayout] = useSize();
  const { video, chosen, options } = sharing;
  if (!chosen) return null;

  const frame = video.kind === "playable" ? video.track?.size : undefined;
  const upright = frame !== undefined && frame.height > frame.width;
  const fitsWidth = frame && card && !upright && !enlarged;
  const held = holdsAngle(session);
  const bestShows = held && session.bestAtSec <= (chosen.span?.end ?? 0);

  const chips = !enlarged &&
    video.kind !== "inspecting" &&
    options.length > 1 && (
      <VariantChips
        options={options}
        chosen={chosen.variant}
        onChoose={sharing.choose}
        vertical={upright}
        disabled={sharing.busy !== null}
      />
    );
  return (
    <View onLayout={onLayout} style={[styles.card, { maxHeight }]}>
      <Player
        sharing={sharing}
        chosen={chosen}
        bestAtSec={bestShows ? session.bestAtSec : null}
        overlayStyle={overlayStyleOf(session)}
        suspended={suspended}
        screenHeight={
          fitsWidth ? (card.width * frame.height) / frame.width : maxHeight
        }
        poster={
          held && (
            <BestFrame
              session={session}
              pictureKey={chosen.span ? null : sharing.contentKey}
            />
          )
        }
        beside={upright && chips}
        enlargeButton={
          <IconButton
            label={t(enlarged ? "player.shrink" : "player.enlarge")}
            icon={enlarged ? Minimize2 : Maximize2}
            color={colors.onRoom}
            onPress={() => onEnlarge(!enlarged)}
          />
        }
      />
      {!upright && chips}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.viewfinder,
  },
  main: { flexDirection: "row", flexShrink: 1 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, paddingHorizontal: space.md },
});
