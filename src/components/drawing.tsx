// A Skia canvas, redrawn by recording a picture.
import {
  Skia,
  SkiaPictureView,
  type SkCanvas,
  type SkPicture,
} from "@shopify/react-native-skia";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "@/core/geometry/point";
import { useSize } from "./use-size";

interface DrawingProps {
  /** Called again whenever it or the size changes, so memoise it. */
  readonly draw: (canvas: SkCanvas, size: Size) => void;
}

function record(draw: DrawingProps["draw"], size: Size): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording({ x: 0, y: 0, ...size }), size);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function PictureView({ draw, size }: DrawingProps & { readonly size: Size }) {
  const picture = useMemo(() => record(draw, size), [draw, size]);
  const [undisposed] = useState(() => new Set<SkPicture>());

  // A browser never collects Skia's objects. The view has taken the new picture
  // by now, as a child's effects run first, so the earlier ones can go.
  useEffect(() => {
    for (const earlier of undisposed) {
      if (earlier !== picture) earlier.dispose();
    }
    undisposed.clear();
    undisposed.add(picture);
  }, [picture, undisposed]);
  useEffect(
    () => () => {
      undisposed.forEach((last) => last.dispose());
      undisposed.clear();
    },
    [undisposed],
  );

  return <SkiaPictureView picture={picture} style={size} />;
}

/** A Skia canvas that fills its parent and lets touches through. */
export function Drawing({ draw }: DrawingProps) {
  const [size, onLayout] = useSize();
  return (
    <View
      pointerEvents="none"
      onLayout={onLayout}
      style={StyleSheet.absoluteFill}
    >
      {size && <PictureView draw={draw} size={size} />}
    </View>
  );
}
