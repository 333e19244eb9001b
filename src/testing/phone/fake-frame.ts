// Camera frames as VisionCamera 5 delivers them.
import { createCanvas } from "@napi-rs/canvas";
import type { Frame } from "react-native-vision-camera";
import type { RgbaImage } from "@/core/pose/pose-frame";
import { phone } from "./fake-phone";

const ROW_PADDING = 64;
const CAMERA_CLOCK_MS = 7_200_000;

/** Frames and images that have not been disposed. One leaked frame stalls a camera. */
export const undisposed = new Set<object>();
phone.onReset(() => undisposed.clear());

function canvasOf({ rgba, width, height }: RgbaImage) {
  const canvas = createCanvas(width, height);
  const pixels = canvas.getContext("2d").createImageData(width, height);
  pixels.data.set(rgba);
  canvas.getContext("2d").putImageData(pixels, 0, 0);
  return canvas;
}

/** A react-native-nitro-image. It draws nothing until it is encoded. */
export class FakeImage {
  constructor(
    private readonly picture: RgbaImage,
    private readonly mirrored: boolean,
  ) {
    undisposed.add(this);
  }

  private check() {
    if (!undisposed.has(this)) throw new Error("The bitmap has been recycled");
  }

  toEncodedImageData(_format: "jpg", quality: number) {
    this.check();
    const { width, height } = this.picture;
    const canvas = createCanvas(width, height);
    const context = canvas.getContext("2d");
    if (this.mirrored) context.setTransform(-1, 0, 0, 1, width, 0);
    context.drawImage(canvasOf(this.picture), 0, 0, width, height);
    const { buffer } = new Uint8Array(canvas.toBuffer("image/jpeg", quality));
    return { buffer, width, height, imageFormat: "jpg" };
  }

  dispose() {
    undisposed.delete(this);
  }
}

function paddedRows(
  { rgba, width, height }: RgbaImage,
  ios: boolean,
  mirrored: boolean,
) {
  const source = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  const stride = width + ROW_PADDING / 4;
  const words = new Int32Array(stride * height).fill(-1);
  for (let y = 0; y < height; y++) {
    const row = words.subarray(y * stride, y * stride + width);
    row.set(source.subarray(y * width, (y + 1) * width));
    if (ios && mirrored) row.reverse();
    for (let x = 0; ios && x < width; x++) {
      const word = row[x];
      row[x] =
        (word & 0xff00ff00) | ((word >> 16) & 0xff) | ((word & 0xff) << 16);
    }
  }
  return words;
}

/** As the sensor of an upright phone lies: a quarter turn anticlockwise. */
function onItsSide({ rgba, width, height }: RgbaImage): RgbaImage {
  const source = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  const turned = source.map(
    (_, at) =>
      source[(at % height) * width + width - 1 - Math.floor(at / height)],
  );
  return { rgba: new Uint8Array(turned.buffer), width: height, height: width };
}

/** In the camera's own format, which JavaScript cannot read. */
export const unreadableFrame = () =>
  ({ pixelFormat: "yuv-420-8-bit-full", dispose() {} }) as Frame;

/**
 * What the camera makes of a scene on the current fake phone. For the front
 * camera, iOS mirrors its BGRA pixels, and Android only flags its RGBA ones.
 */
export function fakeFrame(
  view: RgbaImage,
  { mirrored = false, upright = true } = {},
): Frame {
  const ios = phone.os === "ios";
  const scene = upright ? view : onItsSide(view);
  const words = paddedRows(scene, ios, mirrored);
  const bytesPerRow = scene.width * 4 + ROW_PADDING;
  const whileValid =
    <T>(get: () => T) =>
    () => {
      if (!undisposed.has(frame))
        throw new Error("The Frame has been disposed");
      return get();
    };
  const plane = { bytesPerRow, getPixelBuffer: whileValid(() => words.buffer) };
  const frame: object = {
    width: scene.width,
    height: scene.height,
    bytesPerRow,
    pixelFormat: ios ? "rgb-bgra-8-bit" : "rgb-rgba-8-bit",
    // Seconds on iOS and nanoseconds on Android, from an origin of its own.
    timestamp: (performance.now() + CAMERA_CLOCK_MS) * (ios ? 1e-3 : 1e6),
    orientation: upright ? "up" : "left",
    isMirrored: mirrored && !ios,
    getPlanes: whileValid(() => (ios ? [] : [plane])),
    getPixelBuffer: whileValid(() => (ios ? words.buffer : new ArrayBuffer(0))),
    toFakeImage: whileValid(() => new FakeImage(scene, mirrored)),
    dispose() {
      words.fill(0);
      undisposed.delete(frame);
    },
  };
  undisposed.add(frame);
  return frame as Frame;
}
