// Every hold of a take in time order, as a row of radio buttons. It is a
// virtualised list, so only the pictures near the screen are loaded.
import Star from "lucide-react-native/icons/star";
import { memo, useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { StoredImage } from "@/components/stored-image";
import { Touchable } from "@/components/touchable";
import { useSize } from "@/components/use-size";
import type { OverlayTrack } from "@/core/overlay/track";
import { useAngleText } from "@/core/records/angle-text";
import type { Hold } from "@/core/records/takes";
import { kindName } from "@/core/takes/kind-name";
import { tileCrop } from "@/features/video/domain/tile-crop";
import type { TakeSharing } from "@/features/video/hooks/use-take-sharing";
import { formatClock } from "@/i18n/format";
import { colors, opacity, radii, space } from "@/theme/tokens";
import { HoldPicture } from "./hold-picture";

const PICTURE_SIDE = 72;
const RING = 2;
const TILE_WIDTH = PICTURE_SIDE + 4 * RING;

interface HoldTileProps {
  readonly hold: Hold;
  readonly track: OverlayTrack | undefined;
  readonly checked: boolean;
  readonly best: boolean;
  readonly disabled: boolean;
  readonly onChoose: (id: string) => void;
  /** The picture of a hold that has no thumbnail. */
  readonly fallback: ReactNode;
}

const HoldTile = memo(function HoldTile(props: HoldTileProps) {
  const { hold, checked, best } = props;
  const { t } = useTranslation("video");
  const angleText = useAngleText();
  const [kind, angle] = [kindName(hold), angleText(hold.angleDeg)];
  const view = props.track?.at(hold.atSec);
  const state = best ? t("holds.best") : hold.struck && t("holds.struck");
  return (
    <Touchable
      role="radio"
      aria-label={[kind, angle, formatClock(hold.atSec), state]
        .filter(Boolean)
        .join(", ")}
      aria-checked={checked}
      disabled={props.disabled}
      onPress={() => props.onChoose(hold.id)}
      style={styles.tile}
    >
      <View style={[styles.ring, checked && styles.checked]}>
        <View style={[styles.picture, hold.struck && styles.faded]}>
          <View style={view ? tileCrop(view, PICTURE_SIDE) : styles.fill}>
            {hold.thumbnailPath ? (
              <StoredImage path={hold.thumbnailPath} style={styles.fill} />
            ) : (
              props.fallback
            )}
          </View>
        </View>
      </View>
      <View style={styles.angle}>
        {best && <Star color={colors.action} fill={colors.action} size={12} />}
        <AppText
          variant="label"
          maxFontSizeMultiplier={1.3}
          style={hold.struck && styles.struck}
        >
          {angle}
        </AppText>
      </View>
      <AppText
        variant="caption"
        color={colors.secondText}
        centered
        maxFontSizeMultiplier={1.15}
        style={styles.kind}
      >
        {kind}
      </AppText>
    </Touchable>
  );
});

export function HoldStrip({ sharing }: { readonly sharing: TakeSharing }) {
  const { t } = useTranslation("video");
  const { take, hold } = sharing.request;
  const index = take.holds.findIndex((each) => each === hold);
  const list = useRef<FlatList<Hold>>(null);
  const [size, onLayout] = useSize();
  const width = size?.width;
  const scrolled = useRef(0);
  // Only a tile that is not wholly in sight moves, so none slides from under a tap.
  useEffect(() => {
    const left = index * TILE_WIDTH - scrolled.current;
    if (!width || (left >= 0 && left + TILE_WIDTH <= width)) return;
    const offset = Math.max(0, (index + 0.5) * TILE_WIDTH - width / 2);
    list.current?.scrollToOffset({ offset, animated: Math.abs(left) < width });
  }, [index, width]);

  return (
    <View role="radiogroup" aria-label={t("holds.label")} onLayout={onLayout}>
      <FlatList
        ref={list}
        horizontal
        data={take.holds}
        renderItem={({ item }) => (
          <HoldTile
            hold={item}
            track={sharing.video.track}
            checked={item === hold}
            best={sharing.bests.includes(item)}
            disabled={sharing.busy !== null}
            onChoose={sharing.chooseHold}
            fallback={
              !item.thumbnailPath && (
                <HoldPicture sharing={sharing} hold={item} />
              )
            }
          />
        )}
        getItemLayout={(_, at) => ({
          index: at,
          length: TILE_WIDTH,
          offset: at * TILE_WIDTH,
        })}
        onScroll={({ nativeEvent }) => {
          scrolled.current = nativeEvent.contentOffset.x;
        }}
        initialNumToRender={5}
        windowSize={3}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH },
  ring: {
    padding: RING,
    borderWidth: RING,
    borderRadius: radii.card,
    borderColor: colors.clear,
  },
  checked: { borderColor: colors.action },
  picture: {
    height: PICTURE_SIDE,
    overflow: "hidden",
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  fill: { flex: 1, borderRadius: 0 },
  faded: { opacity: opacity.disabled },
  angle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
  struck: { textDecorationLine: "line-through" },
  kind: { fontSize: 12, lineHeight: 14 },
});
