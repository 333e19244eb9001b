// The editor's canvas: a zoomable photo with overlay shapes and draggable handles.
import { ClipOp, type SkCanvas } from "@shopify/react-native-skia";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { Drawing } from "@/components/drawing";
import { useSize } from "@/components/use-size";
import {
  compose,
  mapPoint,
  scaling,
  translation,
} from "@/core/geometry/homography";
import { distance, type Point, type Size } from "@/core/geometry/point";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import type { Shape } from "@/core/overlay/shapes";
import {
  paintMagnifier,
  paintPhoto,
} from "@/features/protractor/data/paint-photo";
import { magnifierAt } from "@/features/protractor/domain/magnifier";
import {
  clampToSize,
  photoPointAt,
  type PhotoView,
} from "@/features/protractor/domain/photo-view";
import type { DrawTarget } from "@/features/protractor/domain/vee-shapes";
import { useHandleDrag } from "@/features/protractor/hooks/use-handle-drag";
import { usePhotoImage } from "@/features/protractor/hooks/use-photo-image";
import { useZoom } from "@/features/protractor/hooks/use-zoom";
import { colors, sizes } from "@/theme/tokens";
import { Handle } from "./handle";

/** A point with a handle, in normalized photo coordinates. */
export interface ControlPoint {
  readonly name: string;
  readonly letter?: string;
  readonly point: Point;
  /** `zoom` is the view's long side on screen, in points. */
  readonly onMove: (to: Point, zoom: number) => void;
}

interface StageProps {
  readonly jpeg: Uint8Array;
  readonly view: PhotoView;
  readonly shapesFor: (target: DrawTarget) => readonly Shape[];
  readonly controlPoints: readonly ControlPoint[];
}

/** Lines and text keep their size on screen at any zoom. */
const UNIT = 3.4;

function SizedStage(props: StageProps & { readonly size: Size }) {
  const { jpeg, view, shapesFor, controlPoints, size } = props;
  const { t } = useTranslation("protractor");
  const image = usePhotoImage(jpeg);
  const isDragging = useSharedValue(false);
  const { placement, pinch, pan, wheelRef } = useZoom(view, size, isDragging);
  const { x, y, scale } = placement;
  const toPixels = useMemo(
    () => compose(view.toPixels, scaling(scale), translation(x, y)),
    [view, x, y, scale],
  );

  const drawPhoto = useCallback(
    (canvas: SkCanvas) => {
      canvas.clipRect(placement, ClipOp.Intersect, false);
      if (image) paintPhoto(canvas, image, toPixels);
    },
    [image, placement, toPixels],
  );

  const handles = controlPoints.map(({ name, letter, point, onMove }) => {
    const at = mapPoint(toPixels, point);
    const offStage = distance(at, clampToSize(at, size)) > sizes.touch / 2;
    function moveTo(to: Point) {
      const onStage = clampToSize(to, size);
      const moved = photoPointAt(view, {
        x: (onStage.x - x) / scale,
        y: (onStage.y - y) / scale,
      });
      if (moved) onMove(moved, Math.max(placement.width, placement.height));
    }
    return { name, letter, at, offStage, moveTo };
  });

  const { config, heldAt } = useHandleDrag(handles, isDragging);
  const target = { size, toPixels, unit: UNIT };
  const magnifier = heldAt && magnifierAt(heldAt, target);
  function drawOverlay(canvas: SkCanvas) {
    paintWithSkia(canvas, shapesFor(target));
    if (image && magnifier) paintMagnifier(canvas, image, magnifier);
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture(pinch),
    usePanGesture(pan),
    usePanGesture(config),
  );

  return (
    <View ref={wheelRef} style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <View
            accessible
            role="img"
            aria-label={t("photo")}
            style={styles.fill}
          >
            <Drawing draw={drawPhoto} />
            <Drawing draw={drawOverlay} />
          </View>
          {handles.map((handle) => (
            <Handle
              key={handle.name}
              {...handle}
              covered={magnifier?.covers(handle.at)}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

/** Fills its parent. */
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
