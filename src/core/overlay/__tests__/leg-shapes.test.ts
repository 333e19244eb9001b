import fc from "fast-check";
import { colors } from "@/theme/tokens";
import { legShapes } from "../leg-shapes";
import { layOutLabel } from "../shapes";

const leg = (hipX, knee, ankle) => ({
  hip: { x: hipX, y: 400 },
  knee: { x: knee[0], y: knee[1] },
  ankle: { x: ankle[0], y: ankle[1] },
  end: "ankle",
});
const standing = leg(280, [300, 600], [300, 800]);
const raised = leg(320, [500, 400], [700, 400]);
const view = {
  size: { width: 800, height: 1000 },
  legs: [standing, raised],
  angleDeg: 90,
};
const style = {
  target: { width: 600, height: 500 },
  showSkeleton: true,
  angleText: (d) => `${d}°`,
};

const drawn = (shapes, kind, color) =>
  shapes.filter((shape) => shape.kind === kind && shape.color === color);

test("the arc and its rays start between the hips, in the fitted frame", () => {
  const shapes = legShapes(view, style);
  expect(drawn(shapes, "arc", colors.arc)).toMatchObject([
    { center: { x: 250, y: 200 }, startDeg: 90, sweepDeg: -90 },
  ]);
  expect(drawn(shapes, "line", colors.arc).map(({ to }) => to)).toEqual([
    { x: 250, y: 400 },
    { x: 450, y: 200 },
  ]);
  expect(drawn(shapes, "line", colors.legLine)).toHaveLength(4);
  expect(shapes.at(-1).text).toBe("90°");
});

test("a flipped preview mirrors the lines", () => {
  expect(
    drawn(legShapes(view, { ...style, flipped: true }), "arc", colors.arc),
  ).toMatchObject([{ center: { x: 350, y: 200 }, sweepDeg: 90 }]);
});

test("a frame that does not count has grey lines and no angle", () => {
  const shapes = legShapes({ ...view, angleDeg: null }, style);
  expect(new Set(shapes.map(({ color }) => color))).toEqual(
    new Set([colors.greyLine, colors.lineEdge]),
  );
});

test("a leg measured to its knee is dashed, and its ray ends there", () => {
  const shapes = legShapes(
    { ...view, legs: [standing, { ...raised, end: "knee" }] },
    style,
  );
  expect(drawn(shapes, "line", colors.legLine).length).toBeGreaterThan(8);
  expect(drawn(shapes, "line", colors.arc)[1].to).toEqual({ x: 350, y: 200 });
});

test("without the skeleton, the arc and number stay", () => {
  const shapes = legShapes(view, { ...style, showSkeleton: false });
  expect(shapes.filter(({ color }) => color === colors.legLine)).toEqual([]);
  expect(drawn(shapes, "arc", colors.arc)).toHaveLength(1);
});

test("a label never leaves its picture", () => {
  const anywhere = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(anywhere, anywhere, (x, y) => {
      const { pill } = layOutLabel(
        { center: { x, y }, within: style.target, fontSize: 20 },
        60,
      );
      expect(
        Math.min(
          pill.x,
          pill.y,
          600 - pill.x - pill.width,
          500 - pill.y - pill.height,
        ),
      ).toBeGreaterThan(0);
    }),
  );
});
