import { distance } from "@/core/geometry/point";
import type { LegView } from "@/core/pose/live-sample";

/** Leaves room for the feet beyond the ankles, and for the head. */
const MARGIN = 1.2;
/** How far her face is above her hips, in thigh lengths. */
const TORSO = 1.6;

/** Along one side of the picture: where she is, and how much of it she needs. */
function extent(places: number[], length: number) {
  const [low, high] = [Math.min(...places), Math.max(...places)];
  const needed = Math.min(MARGIN * (high - low), length);
  return { middle: (low + high) / 2, needed, length };
}

/**
 * Where a hold's picture lies in a square tile, so that it fills as much of it
 * as shows her whole. Without legs, all of the picture shows.
 */
export function tileCrop({ size, legs }: LegView, tileSide: number) {
  const { width, height } = size;
  const body = legs?.flatMap(({ hip, knee, ankle }) => [
    hip,
    knee,
    ankle,
    { x: hip.x, y: hip.y - TORSO * distance(hip, knee) },
  ]);
  const across = extent(body?.map(({ x }) => x) ?? [0, width], width);
  const down = extent(body?.map(({ y }) => y) ?? [0, height], height);
  const side = Math.max(Math.min(width, height), across.needed, down.needed);
  const scale = tileSide / side;
  const startOf = ({ middle, length }: typeof across) =>
    length < side
      ? (length - side) / 2
      : Math.max(0, Math.min(middle - side / 2, length - side));
  return {
    left: -startOf(across) * scale,
    top: -startOf(down) * scale,
    width: width * scale,
    height: height * scale,
  };
}
