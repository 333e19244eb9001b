import type { LegView } from "@/core/pose/live-sample";

/** Leaves room for the feet beyond the ankles. */
const MARGIN = 1.3;

/**
 * Where a hold's picture lies in a square tile, so that it fills as much of it
 * as shows both legs whole. Without legs, all of the picture shows.
 */
export function tileCrop({ size, legs }: LegView, tileSide: number) {
  const joints = legs?.flatMap(({ hip, knee, ankle }) => [hip, knee, ankle]);
  const xs = joints?.map(({ x }) => x) ?? [0, size.width];
  const ys = joints?.map(({ y }) => y) ?? [0, size.height];
  const spread = (values: number[]) =>
    Math.max(...values) - Math.min(...values);
  const side = Math.max(
    Math.min(size.width, size.height),
    Math.min(MARGIN * spread(xs), size.width),
    Math.min(MARGIN * spread(ys), size.height),
  );
  const scale = tileSide / side;
  /** A picture that is shorter than the square is centred in it. */
  const offset = (start: number, length: number) =>
    -scale *
    (length < side
      ? (length - side) / 2
      : Math.max(0, Math.min(start, length - side)));
  // The spare height goes above her legs, where the rest of her is.
  const below = (side - side / MARGIN) / 2;
  return {
    left: offset(Math.min(...xs) - (side - spread(xs)) / 2, size.width),
    top: offset(Math.max(...ys) + below - side, size.height),
    width: size.width * scale,
    height: size.height * scale,
  };
}
