// Finds when the dancer is in the picture, from the frames that counted.
import type { LegPair } from "./body-extent";
import type { OverlayTrack, Span, TrackFrame } from "./track";

export interface CountedFrame extends TrackFrame {
  readonly legs: LegPair;
  readonly angleDeg: number;
}

/** One unbroken stretch of time in which she is in the picture. */
export interface Appearance extends Span {
  readonly frames: readonly CountedFrame[];
}

/** A briefer run is the model taking furniture, or a torso at the lens, for legs. */
const RUN = { shortestSec: 0.3, gapSec: 1 };
/** The model can be unsure of her this long in a turn or a deep lunge. */
const LONGEST_DROPOUT_SEC = 2.5;

export const isCounted = (frame: TrackFrame): frame is CountedFrame =>
  frame.legs !== null && frame.angleDeg !== null;

/** Splits items, which are in time order, wherever two are over `gapSec` apart. */
export function splitAtGaps<Item extends { readonly atSec: number }>(
  items: readonly Item[],
  gapSec: number,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || item.atSec - items[index - 1].atSec > gapSec) {
      runs.push([]);
    }
    runs[runs.length - 1].push(item);
  });
  return runs;
}

/** At most 300 of the items, evenly spread, which is enough for a mean or a median. */
export function sampleOf<Item>(items: readonly Item[]): Item[] {
  const step = Math.ceil(items.length / 300);
  return items.filter((_, index) => index % step === 0);
}

export const spanOf = (run: readonly { readonly atSec: number }[]): Span => ({
  start: run[0].atSec,
  end: run[run.length - 1].atSec,
});

export const isWithin = (span: Span, seconds: number, slackSec = 0) =>
  seconds >= span.start - slackSec && seconds <= span.end + slackSec;

function appearancesIn(track: OverlayTrack): Appearance[] {
  const seen = splitAtGaps(track.frames.filter(isCounted), RUN.gapSec).filter(
    (run) => spanOf(run).end - spanOf(run).start >= RUN.shortestSec,
  );
  return splitAtGaps(seen.flat(), LONGEST_DROPOUT_SEC).map((frames) => ({
    ...spanOf(frames),
    frames,
  }));
}

const cache = new WeakMap<OverlayTrack, readonly Appearance[]>();

/** Computed once a track, as both spans and the overlay start from it. */
export function findAppearances(track: OverlayTrack): readonly Appearance[] {
  const appearances = cache.get(track) ?? appearancesIn(track);
  cache.set(track, appearances);
  return appearances;
}
