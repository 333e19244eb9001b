// Rendered floors as image files, and a way to find their marks in any image.
import sharp, { type Sharp } from "sharp";
import type { Point } from "@/core/geometry/point";
import { MARK_COLOURS, renderFloor, type FloorScene, type Mark } from "./floor";

/** A 60° V on a 2:1 mat, seen at 40° through a phone's main lens. */
export function aScene({
  tiltDeg = 40,
  spinDeg = 8,
  focal35Mm = 26,
  size = { width: 768, height: 1024 },
  ...rest
}: Partial<FloorScene & FloorScene["camera"]> = {}): FloorScene {
  const camera = { tiltDeg, spinDeg, focal35Mm, size };
  const feet = { x: -0.02, y: -0.12 };
  return { camera, angleDeg: 60, turnDeg: 25, aspect: 2, feet, ...rest };
}

/** With the lens and a GPS position in its metadata, as a phone writes them. */
export function floorPhoto(scene: FloorScene): Sharp {
  const { size, focal35Mm } = scene.camera;
  return sharp(renderFloor(scene), { raw: { ...size, channels: 3 } }).withExif({
    IFD2: { FocalLengthIn35mmFilm: String(focal35Mm) },
    IFD3: { GPSLatitudeRef: "N", GPSLatitude: "48/1 52/1 19/1" },
  });
}

/** By EXIF orientation: how the stored pixels differ from the upright ones. */
const STORED = [
  { mirrored: false, turnDeg: 0 },
  { mirrored: true, turnDeg: 0 },
  { mirrored: false, turnDeg: 180 },
  { mirrored: true, turnDeg: 180 },
  { mirrored: true, turnDeg: 270 },
  { mirrored: false, turnDeg: 270 },
  { mirrored: true, turnDeg: 90 },
  { mirrored: false, turnDeg: 90 },
];

/** A JPEG that is upright only once its orientation, 1 to 8, is applied. */
export function withExifOrientation(photo: Sharp, orientation: number) {
  const { mirrored, turnDeg } = STORED[orientation - 1];
  return photo
    .clone()
    .flop(mirrored)
    .rotate(turnDeg)
    .withMetadata({ orientation })
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** The middle of each mark's pixels, from 0 to 1. NaN for one that is not there. */
export async function findMarks(image: Uint8Array) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { abs, floor } = Math;
  const middleOf = ([red, green, blue]: readonly number[]): Point => {
    let [x, y, count] = [0, 0, 0];
    for (let at = 0; at < data.length; at += 3) {
      const off =
        abs(data[at] - red) +
        abs(data[at + 1] - green) +
        abs(data[at + 2] - blue);
      if (off > 70) continue;
      x += ((at / 3) % info.width) + 0.5;
      y += floor(at / 3 / info.width) + 0.5;
      count++;
    }
    return { x: x / count / info.width, y: y / count / info.height };
  };
  return Object.fromEntries(
    Object.entries(MARK_COLOURS).map(([mark, rgb]) => [mark, middleOf(rgb)]),
  ) as Record<Mark, Point>;
}

/** A HEIC file's outer boxes, complete but with no picture in them. */
export const EMPTY_HEIC = Buffer.from(
  "\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\x08meta\0\0\0\x08mdat",
  "latin1",
);
