// Square crops of a frame, and resampling them into a model's input.
import type { Point, Size } from "@/core/geometry/point";

/** An upright camera frame, one 32-bit word a pixel. */
export interface Pixels extends Size {
  readonly words: Int32Array;
  /** Words from one row to the next, which can exceed the width. */
  readonly stride: number;
  /** iOS delivers BGRA; everything else RGBA. */
  readonly bgra: boolean;
}

/** A square around its centre, in frame pixels. It may overhang the frame. */
export interface Crop extends Point {
  readonly side: number;
  /** Radians, clockwise. */
  readonly turn: number;
  readonly mirrored: boolean;
}

/** Where a point of the crop, given from 0 to 1, lies in the frame. */
export function toFrame(crop: Crop, across: number, down: number): Point {
  "worklet";
  const u = (across - 0.5) * (crop.mirrored ? -crop.side : crop.side);
  const v = (down - 0.5) * crop.side;
  const cos = Math.cos(crop.turn);
  const sin = Math.sin(crop.turn);
  return { x: crop.x + u * cos - v * sin, y: crop.y + u * sin + v * cos };
}

/**
 * Copies the crop into a square of RGB words, black outside the frame. Each is
 * the mean of two diagonal neighbours, as a dim room's noise misleads MoveNet.
 * Hermes interprets the inner loop, so it holds no bounds test.
 */
export function sampleCrop(frame: Pixels, crop: Crop, out: Int32Array): void {
  "worklet";
  const { words, stride, width, height, bgra } = frame;
  const n = Math.sqrt(out.length);
  const corner = toFrame(crop, 0.5 / n, 0.5 / n);
  const downX = (-Math.sin(crop.turn) * crop.side) / n;
  const downY = (Math.cos(crop.turn) * crop.side) / n;
  const stepX = crop.mirrored ? -downY : downY;
  const stepY = crop.mirrored ? downX : -downX;
  const diagonal = stride + 1;
  out.fill(0);
  for (let row = 0; row < n; row++) {
    let x = corner.x - 0.5 + row * downX;
    let y = corner.y - 0.5 + row * downY;
    // The steps at which this row crosses each edge, kept a hair inside.
    const left = (1e-6 - x) / stepX;
    const right = (width - 1 - 1e-6 - x) / stepX;
    const top = (1e-6 - y) / stepY;
    const bottom = (height - 1 - 1e-6 - y) / stepY;
    const first = Math.ceil(
      Math.max(0, Math.min(left, right), Math.min(top, bottom)),
    );
    const last = Math.floor(
      Math.min(n - 1, Math.max(left, right), Math.max(top, bottom)),
    );
    const end = row * n + last;
    x += first * stepX;
    y += first * stepY;
    for (let at = row * n + first; at <= end; at++, x += stepX, y += stepY) {
      const from = (y | 0) * stride + (x | 0);
      const word =
        ((words[from] & 0xfefefe) + (words[from + diagonal] & 0xfefefe)) >> 1;
      out[at] = bgra ? (word & 0xff00) | (word >> 16) | (word << 16) : word;
    }
  }
}

/** The reverse of `toFrame`. */
export function toCrop(crop: Crop, { x, y }: Point): Point {
  "worklet";
  const cos = Math.cos(crop.turn) / crop.side;
  const sin = Math.sin(crop.turn) / crop.side;
  const u = (x - crop.x) * cos + (y - crop.y) * sin;
  const v = (y - crop.y) * cos - (x - crop.x) * sin;
  return { x: 0.5 + (crop.mirrored ? -u : u), y: 0.5 + v };
}

export function isInside(size: Size, { x, y }: Point): boolean {
  "worklet";
  return x >= 0 && y >= 0 && x < size.width && y < size.height;
}
