// A Skia canvas, redrawn by recording a picture.
import {
  Skia,
  SkiaPictureView,
  type SkCanvas,
  type SkPicture,
} from "@shopify/react-native-skia";
import { useEffect, useMemo, useState } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppInFront } from "@/core/device/app-state";
import type { Size } from "@/core/geometry/point";
import { logError } from "@/core/log/error-log";
import {
  isSkiaPainterReady,
  prepareSkiaPainter,
} from "@/core/overlay/paint-skia";
import { colors, space } from "@/theme/tokens";
import { AlertText } from "./alert-text";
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

function Canvas({ draw }: DrawingProps) {
  const [size, onLayout] = useSize();
  const [ready, setReady] = useState(isSkiaPainterReady);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    if (!ready) prepareSkiaPainter().then(() => setReady(true), showBoundary);
  }, [ready, showBoundary]);
  return (
    <View
      pointerEvents="none"
      onLayout={onLayout}
      style={StyleSheet.absoluteFill}
    >
      {ready && size && <PictureView draw={draw} size={size} />}
    </View>
  );
}

function DrawingFailed() {
  const { t } = useTranslation();
  return (
    <AlertText
      variant="label"
      color={colors.onRoom}
      centered
      style={styles.failed}
    >
      {t("drawingFailed")}
    </AlertText>
  );
}

/**
 * A Skia canvas that fills its parent and lets touches through. If Skia or its
 * fonts fail, it says so, and the rest of the screen goes on.
 */
export function Drawing({ draw }: DrawingProps) {
  return (
    <ErrorBoundary
      FallbackComponent={DrawingFailed}
      onError={(error) => logError("drawing", error)}
      // A tab stays mounted, so a passing failure would otherwise last until a restart.
      resetKeys={[useAppInFront()]}
    >
      <Canvas draw={draw} />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  failed: {
    position: "absolute",
    top: 0,
    zIndex: 1,
    width: "100%",
    padding: space.sm,
    pointerEvents: "none",
    backgroundColor: colors.pill,
  },
});
