import fc from "fast-check";
import { plainView, photoPointAt } from "../photo-view";
import { initialVee, measureAngle } from "../vee";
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
