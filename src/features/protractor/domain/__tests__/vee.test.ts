import fc from "fast-check";
import { distance } from "@/core/geometry/point";
import { layOutLabel } from "@/core/overlay/shapes";
import { floorTrials } from "@/testing/floor-trials";
import { magnifierAt } from "../magnifier";
import { clampToSize, plainView, photoPointAt } from "../photo-view";
import { initialVee, measureAngle } from "../vee";
import { outlineShapes } from "../vee-shapes";
import { placementOf, applyZoom, FIT_TO_STAGE } from "../zoom";

const view = plainView({ width: 900, height: 1600 });

/** Arms at these angles, counter-clockwise from the right as seen on screen. */
function veeAt(aDeg, bDeg, { length = 300, reflex = false } = {}) {
  const end = (degrees) => ({
    x: (450 + length * Math.cos((degrees * Math.PI) / 180)) / 900,
    y: (800 - length * Math.sin((degrees * Math.PI) / 180)) / 1600,
  });
  return {
    vertex: { x: 0.5, y: 0.5 },
    armA: end(aDeg),
    armB: end(bDeg),
    reflex,
  };
}

test("reads counter-clockwise from A to B, in pixels, and flips to the rest", () => {
  const degrees = fc.integer({ min: 0, max: 359 });
  fc.assert(
    fc.property(degrees, degrees, (start, angle) => {
      expect(measureAngle(veeAt(start, start + angle), view)).toBe(angle);
      const flipped = veeAt(start, start + angle, { reflex: true });
      expect(measureAngle(flipped, view)).toBe(360 - angle);
    }),
    {
      examples: [
        [33, 0],
        [0, 45],
        [0, 135],
        [71, 180],
      ],
    },
  );
});

test("opens at exactly 90° on a photo of any shape", () => {
  const side = fc.integer({ min: 50, max: 2048 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const plain = plainView({ width, height });
      expect(measureAngle(initialVee(plain.size), plain)).toBe(90);
    }),
  );
});

test("arms under 20 px give no reading", () => {
  expect(measureAngle(veeAt(0, 60, { length: 19.9 }), view)).toBeNull();
  expect(measureAngle(veeAt(0, 60, { length: 20.1 }), view)).toBe(60);
});

test("a handle stops at the photo's edge", () => {
  expect(photoPointAt(view, { x: -50, y: 9000 })).toEqual({ x: 0, y: 1 });
});

test("on a small phone the magnifier is whole, and a fingertip clear of the handle", () => {
  const size = { width: 320, height: 210 };
  const at = fc.record({ x: fc.nat(size.width), y: fc.nat(size.height) });
  fc.assert(
    fc.property(at, (handle) => {
      const { rect, rx } = magnifierAt(handle, plainView(size)).outline;
      const { x, y } = { x: rect.x + rx, y: rect.y + rx };
      expect(Math.min(x, y, size.width - x, size.height - y)).toBeGreaterThan(
        rx - 0.01,
      );
      expect(distance(handle, { x, y }) - rx).toBeGreaterThan(35);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a side's length lies clear of every handle", () => {
  // A photo of 277×369 points, with room all round.
  const size = { width: 1000, height: 1000 };
  const target = {
    size,
    toPixels: [277, 0, 300, 0, 369, 300, 0, 0, 1],
    unit: 3.4,
  };
  const style = { valid: true, sideLabels: ["(1) 180.5", "(2) 60.5"] };
  for (const { corners } of floorTrials(1, 50)) {
    const labels = outlineShapes(corners, style, target).filter(
      ({ text }) => text,
    );
    expect(labels).toHaveLength(2);
    for (const { pill } of labels.map((label) => layOutLabel(label, 54))) {
      for (const { x, y } of corners) {
        const handle = { x: 300 + 277 * x - pill.x, y: 300 + 369 * y - pill.y };
        expect(distance(handle, clampToSize(handle, pill))).toBeGreaterThan(15);
      }
    }
  }
});

describe("zoom", () => {
  const layout = { content: view.size, stage: { width: 390, height: 430 } };
  const under = (zoom, { x, y }) => {
    const placed = placementOf(zoom, layout);
    return [(x - placed.x) / placed.scale, (y - placed.y) / placed.scale];
  };

  test("keeps what is under the fingers there", () => {
    const at = { x: 230, y: 150 };
    const zoom = applyZoom(FIT_TO_STAGE, layout, { by: 4, from: at, to: at });
    expect(under(zoom, at)).toEqual(
      under(FIT_TO_STAGE, at).map((value) => expect.closeTo(value)),
    );
  });

  test("never loses the picture, whatever is done", () => {
    const point = fc.record({ x: fc.nat(2000), y: fc.nat(2000) });
    const by = fc.double({ min: 0.01, max: 50, noNaN: true });
    fc.assert(
      fc.property(
        fc.array(fc.record({ by, from: point, to: point })),
        (all) => {
          const zoom = all.reduce(
            (z, step) => applyZoom(z, layout, step),
            FIT_TO_STAGE,
          );
          const [x, y] = under(zoom, { x: 195, y: 215 });
          expect(Math.min(x, y, 900 - x, 1600 - y)).toBeGreaterThan(0);
        },
      ),
    );
  });
});
