import { ClipOp, type SkCanvas } from "@shopify/react-native-skia";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Drawing } from "@/components/drawing";
import { useSize } from "@/components/use-size";
import {
  inTurn,
  mapPoint,
  scaling,
  shifting,
} from "@/core/geometry/homography";
import { distance, type Point, type Size } from "@/core/geometry/point";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import type { Shape } from "@/core/overlay/shapes";
import { paintPhoto } from "@/features/protractor/data/paint-photo";
import {
  spotAt,
  within,
  type Picture,
} from "@/features/protractor/domain/picture";
import type { Easel } from "@/features/protractor/domain/vee-shapes";
import { usePhotoImage } from "@/features/protractor/hooks/use-photo-image";
import { useZoom } from "@/features/protractor/hooks/use-zoom";
import { colors, sizes } from "@/theme/tokens";
import { Handle } from "./handle";

export interface MovableSpot {
  readonly name: string;
  readonly mark?: string;
  readonly spot: Point;
  readonly onMove: (spot: Point) => void;
}

interface StageProps {
  readonly jpeg: Uint8Array;
  readonly picture: Picture;
  readonly shapesOn: (easel: Easel) => readonly Shape[];
  readonly spots: readonly MovableSpot[];
}

/** Lines and text keep their size on screen at any zoom. */
const UNIT = 3.4;

function SizedStage(props: StageProps & { readonly size: Size }) {
  const { jpeg, picture, shapesOn, spots, size } = props;
  const { t } = useTranslation("protractor");
  const image = usePhotoImage(jpeg);
  const { placement, gesture, wheelRef } = useZoom(
    useMemo(() => ({ picture: picture.size, stage: size }), [picture, size]),
  );
  const { x, y, scale } = placement;
  const fromSpot = useMemo(
    () => inTurn(picture.fromSpot, scaling(scale), shifting(x, y)),
    [picture, x, y, scale],
  );

  const drawPhoto = useCallback(
    (canvas: SkCanvas) => {
      canvas.clipRect(placement, ClipOp.Intersect, false);
      if (image) paintPhoto(canvas, image, fromSpot);
    },
    [image, placement, fromSpot],
  );
  const drawShapes = useCallback(
    (canvas: SkCanvas) =>
      paintWithSkia(canvas, shapesOn({ size, fromSpot, unit: UNIT })),
    [shapesOn, size, fromSpot],
  );

  function move({ onMove }: MovableSpot, to: Point) {
    const onStage = within(to, size);
    const spot = spotAt(picture, {
      x: (onStage.x - x) / scale,
      y: (onStage.y - y) / scale,
    });
    if (spot) onMove(spot);
  }

  return (
    <View ref={wheelRef} style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={t("photo")} style={styles.fill}>
          <Drawing draw={drawPhoto} />
          <Drawing draw={drawShapes} />
        </View>
      </GestureDetector>
      {spots.map((movable) => {
        const at = mapPoint(fromSpot, movable.spot);
        // One that was zoomed out of sight must not take the focus.
        if (distance(at, within(at, size)) > sizes.touch / 2) return null;
        const { name, mark } = movable;
        return (
          <Handle
            key={name}
            name={name}
            mark={mark}
            at={at}
            onMove={(to) => move(movable, to)}
          />
        );
      })}
    </View>
  );
}

/** The zoomable picture, what is drawn on it, and the handles. Fills its parent. */
export function Stage(props: StageProps) {
  const [size, onLayout] = useSize();
  return (
    <View testID="stage" onLayout={onLayout} style={styles.stage}>
      {size && <SizedStage {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden", backgroundColor: colors.viewfinder },
  fill: { flex: 1 },
});
