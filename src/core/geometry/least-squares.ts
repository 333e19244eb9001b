// Non-linear least squares by Gauss-Newton, for a handful of parameters.

type Values = readonly number[];

/** Each residual is in units of its own standard deviation. */
type Residuals = (parameters: Values) => Values;

export interface LeastSquaresFit {
  readonly best: Values;
  /** `best`, moved by one standard deviation in each independent direction. */
  readonly sigmaPoints: readonly Values[];
  /** The likelihood's integral, by Laplace's approximation, up to a constant. */
  readonly logEvidence: number;
}

const MAX_STEPS = 40;
const STEP_FRACTIONS = [1, 0.5, 0.2, 0.05, 0.01];
/** A step must lower the sum of squares by this much. */
const MIN_GAIN = 1e-4;
const DIFFERENCE = 1e-6;

export const sum = (values: Values) => values.reduce((a, b) => a + b, 0);
const dot = (a: Values, b: Values) =>
  a.reduce((total, value, index) => total + value * b[index], 0);
const addScaled = (a: Values, b: Values, factor: number) =>
  a.map((value, index) => value + factor * b[index]);
const sumOfSquares = (values: Values) => dot(values, values);

/**
 * QR of the Jacobian, by Gram-Schmidt: the moves of the parameters whose effects
 * on the residuals are orthonormal.
 */
function orthonormalAxes(residualsOf: Residuals, at: Values) {
  const residuals = residualsOf(at);
  const axes: { move: Values; effect: Values }[] = [];
  for (const column of at.keys()) {
    let move = at.map((_, row): number => (row === column ? DIFFERENCE : 0));
    let effect = addScaled(residualsOf(addScaled(at, move, 1)), residuals, -1);
    for (const axis of axes) {
      const overlap = dot(effect, axis.effect);
      move = addScaled(move, axis.move, -overlap);
      effect = addScaled(effect, axis.effect, -overlap);
    }
    const length = Math.hypot(...effect);
    axes.push({
      move: move.map((value) => value / length),
      effect: effect.map((value) => value / length),
    });
  }
  return axes;
}

/** Finds the minimum nearest to `start`. The residuals must fix every parameter. */
export function fitLeastSquares(
  residualsOf: Residuals,
  start: Values,
  stepsLeft = MAX_STEPS,
): LeastSquaresFit {
  const residuals = residualsOf(start);
  const cost = sumOfSquares(residuals);
  const axes = orthonormalAxes(residualsOf, start);
  const step = axes.reduce(
    (total, { move, effect }) =>
      addScaled(total, move, -dot(effect, residuals)),
    start.map(() => 0),
  );
  const better = STEP_FRACTIONS.map((part) =>
    addScaled(start, step, part),
  ).find((next) => sumOfSquares(residualsOf(next)) < cost - MIN_GAIN);
  if (better && stepsLeft > 0) {
    return fitLeastSquares(residualsOf, better, stepsLeft - 1);
  }
  return {
    best: start,
    sigmaPoints: axes.map(({ move }) => addScaled(start, move, 1)),
    // The moves form a triangular matrix, so its diagonal gives their volume.
    logEvidence:
      sum(axes.map(({ move }, index) => Math.log(move[index]))) - cost / 2,
  };
}
