// Frame differencing on a coarse grid: has anything moved in a part of the picture?
import type { Crop, Pixels } from "@/core/pose/crop";

export interface BrightnessGrid {
  readonly area: Crop;
  readonly cells: readonly number[];
}

const GRID = 32;
const MIN_BRIGHTNESS_CHANGE = 28;
const MIN_CHANGED_CELLS = 6;

/** Each cell is the mean green of two pixels, which evens out sensor noise. */
export function sampleGrid(frame: Pixels, area: Crop): BrightnessGrid {
  "worklet";
  const { words, stride } = frame;
  const left = Math.max(0, area.x - area.side / 2);
  const top = Math.max(0, area.y - area.side / 2);
  const width = Math.min(frame.width - 1, area.x + area.side / 2) - left;
  const height = Math.min(frame.height - 1, area.y + area.side / 2) - top;
  const cells = [];
  for (let row = 0; row < GRID; row++) {
    const y = Math.floor(top + ((row + 0.5) * height) / GRID);
    for (let column = 0; column < GRID; column++) {
      const at =
        y * stride + Math.floor(left + ((column + 0.5) * width) / GRID);
      cells.push(((words[at] & 0xfe00) + (words[at + 1] & 0xfe00)) >> 9);
    }
  }
  return { area, cells };
}

export function hasChanged(before: BrightnessGrid, frame: Pixels): boolean {
  "worklet";
  const changed = sampleGrid(frame, before.area).cells.filter(
    (cell, i) => Math.abs(cell - before.cells[i]) > MIN_BRIGHTNESS_CHANGE,
  );
  return changed.length >= MIN_CHANGED_CELLS;
}
