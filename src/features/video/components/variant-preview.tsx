// Shows exactly what Save and Share would send. A trimmed or drawn version is
// played from the recorded file, with the export's own span and shapes.
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/icon-button";
import { useSize } from "@/components/use-size";
import { holdsAngle, type Session } from "@/core/records/sessions";
import { overlayStyleOf } from "@/features/video/export/export-plan";
import type { SessionSharing } from "@/features/video/hooks/use-session-sharing";
import { colors, radii } from "@/theme/tokens";
import { BestFrame } from "./best-frame";
import { Player } from "./player";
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
  const bestInSpan = held && session.bestAtSec <= (chosen.span?.end ?? 0);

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
        bestAtSec={bestInSpan ? session.bestAtSec : null}
        overlayStyle={overlayStyleOf(session)}
        suspended={suspended}
        frameHeight={
          fitsWidth ? (card.width * frame.height) / frame.width : maxHeight
        }
        poster={
          held && (
            <BestFrame
              thumbnailPath={session.thumbnailPath}
              renderPicture={sharing.renderPicture}
              pictureKey={chosen.span ? null : sharing.contentKey}
            />
          )
        }
        sideChips={upright && chips}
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
});
