// The H.264 encoder settings to try, best first. An older Android's WebView may
// offer only the Baseline profile, only a constant rate, or only 1280×720.
import { canEncodeVideo, Quality, type VideoEncodingConfig } from "mediabunny";
import { fitInside } from "@/core/geometry/fit";
import type { Size } from "@/core/geometry/point";
import { VIDEO_BITS_PER_SECOND } from "@/core/video-file/bit-rate";

export interface EncoderSetting {
  /** For the log and the failure's details. */
  readonly name: string;
  readonly config: VideoEncodingConfig;
  /** Of the encoded frames. */
  readonly size: Size;
  /** The frames are stored on their side, and the file tells players to turn them. */
  readonly isRotated: boolean;
}

const SAFEST_SIZE = { width: 1280, height: 720 };

/** Each profile's part of a codec string. */
const PROFILES = { High: "6400", Baseline: "42e0" };
const RATES = [
  ["High", "variable"],
  ["Baseline", "variable"],
  ["Baseline", "constant"],
] as const;

/** Levels 3.1, 4 and 5.1, which carry 720p, 1080p and 4K at 30 frames a second. */
function levelFor({ width, height }: Size): string {
  if (width * height <= 1280 * 720) return "1f";
  return width * height <= 1920 * 1088 ? "28" : "33";
}

/** H.264 encoders refuse odd sizes. */
export const evenSize = ({ width, height }: Size): Size => ({
  width: Math.round(width) & ~1,
  height: Math.round(height) & ~1,
});

export function encoderSettings(upright: Size): EncoderSetting[] {
  const { width, height } = upright;
  const isRotated = height > width;
  const landscape = isRotated ? { width: height, height: width } : upright;
  const fitted = fitInside(landscape, SAFEST_SIZE);
  const layouts = [{ size: upright, isRotated: false }];
  if (isRotated || fitted.scale < 1) {
    layouts.push({
      size: fitted.scale < 1 ? evenSize(fitted) : landscape,
      isRotated,
    });
  }
  return layouts.flatMap((layout) =>
    RATES.map(([profile, bitrateMode]) => ({
      ...layout,
      name: `H.264 ${profile}, ${bitrateMode} rate, ${layout.size.width}×${layout.size.height}`,
      config: {
        codec: "avc",
        fullCodecString: `avc1.${PROFILES[profile]}${levelFor(layout.size)}`,
        quality: new Quality({ bitrate: VIDEO_BITS_PER_SECOND, bitrateMode }),
      },
    })),
  );
}

export function isSupported({ config, size }: EncoderSetting) {
  const { codec, fullCodecString, quality } = config;
  return canEncodeVideo(codec, { ...size, fullCodecString, quality });
}
