import fc from "fast-check";
import { fitLeastSquares } from "../least-squares";

test("follows Rosenbrock's curved valley to its minimum", () => {
  const { best } = fitLeastSquares(
    ([x, y]) => [100 * (y - x * x), 10 * (1 - x)],
    [-1.2, 1],
  );
  expect(best).toEqual([expect.closeTo(1), expect.closeTo(1)]);
});

test("n readings give their mean, to within σ/√n", () => {
  const readings = fc.array(fc.integer({ min: -99, max: 99 }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(readings, (all) => {
      const { best, sigmaPoints } = fitLeastSquares(
        ([x]) => all.map((value) => (x - value) / 2),
        [500],
      );
      expect(best[0]).toBeCloseTo(all.reduce((a, b) => a + b) / all.length);
      expect(sigmaPoints[0][0] - best[0]).toBeCloseTo(
        2 / Math.sqrt(all.length),
      );
    }),
    { seed: 1 },
  );
});

test("the evidence is the likelihood's peak times its width", () => {
  // The determinant is 2, and one residual of 3 remains.
  const { logEvidence } = fitLeastSquares(
    ([x, y]) => [x + y, 2 * y, 3],
    [5, 7],
  );
  expect(logEvidence).toBeCloseTo(-4.5 - Math.log(2));
});
