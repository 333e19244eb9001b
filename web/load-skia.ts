// Loads CanvasKit, Skia's browser build, with a software surface where WebGL is missing.
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { logError } from "@/core/log/error-log";

// Safari lacks this symbol. mediabunny would add it as it loads, after Skia's
// classes had been declared without it, and then none of them could be disposed.
(Symbol as { dispose?: symbol }).dispose ??= Symbol("Symbol.dispose");

function softwareSurface(canvas: HTMLCanvasElement | OffscreenCanvas | string) {
  const surface = CanvasKit.MakeSWCanvasSurface(canvas);
  if (!surface) return null;
  // Skia's view calls `delete`, but only `dispose` frees the pixels as well.
  const deleteSurface = surface.delete.bind(surface);
  surface.delete = () => {
    surface.delete = deleteSurface;
    surface.dispose();
  };
  return surface;
}

export async function loadSkia(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (file) => file });
  const webGlSurface = CanvasKit.MakeWebGLCanvasSurface.bind(CanvasKit);
  CanvasKit.MakeWebGLCanvasSurface = (canvas) => {
    try {
      return webGlSurface(canvas);
    } catch (error) {
      logError("drawing.webgl", error);
      return softwareSurface(canvas);
    }
  };
}
