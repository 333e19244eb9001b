// Works out how the camera saw the floor, from the lens, the tilt, the corners and
// their shape. Any of these may be off, so the camera is fitted by least squares
// under several hypotheses, and each is weighed by how well it explains the corners.
import {
  compose,
  inverse,
  mapPoint,
  unitSquareToQuad,
  type Homography,
  type Quad,
} from "@/core/geometry/homography";
import {
  fitLeastSquares,
  sum,
  type LeastSquaresFit,
} from "@/core/geometry/least-squares";
import type { Point } from "@/core/geometry/point";
import { tiltFromGravity } from "@/core/geometry/tilt";
import { clockwise, statedAspect, type TopDownFix } from "./corners";
import type { PhotoInfo } from "./photo";
import { nominalLens, rectifyByTilt, toRays } from "./rectification";

export interface CameraFit {
  /** The best estimate that keeps to the shape that the user stated. */
  readonly toFloor: Homography;
  /** The corners are more likely another shape's. */
  readonly contradictsShape: boolean;
  /** One for each hypothesis. */
  readonly candidates: readonly {
    readonly probability: number;
    readonly toFloor: Homography;
    /** `toFloor`, off by one standard deviation in each independent way. */
    readonly deviations: readonly Homography[];
  }[];
}

interface Hypothesis {
  /** What the photo is of the camera's frame. */
  readonly frame: "whole" | "zoomed" | "cropped";
  readonly keepsShape: boolean;
  readonly usesTilt?: true;
  /** How likely it is before the corners are seen. */
  readonly prior: number;
}

const FROM_GALLERY: readonly Hypothesis[] = [
  { frame: "whole", keepsShape: true, prior: 0.7 },
  { frame: "zoomed", keepsShape: true, prior: 0.12 },
  { frame: "cropped", keepsShape: true, prior: 0.13 },
  { frame: "whole", keepsShape: false, prior: 0.045 },
  { frame: "cropped", keepsShape: false, prior: 0.005 },
];

const WITH_TILT: readonly Hypothesis[] = [
  { frame: "whole", keepsShape: true, usesTilt: true, prior: 0.9 },
  { frame: "zoomed", keepsShape: true, usesTilt: true, prior: 0.03 },
  // The phone was moving, or the shape is not on the floor.
  { frame: "whole", keepsShape: true, prior: 0.02 },
  { frame: "whole", keepsShape: false, usesTilt: true, prior: 0.045 },
  // This fits any corners, so it wins when one of them is misplaced.
  { frame: "cropped", keepsShape: false, prior: 0.005 },
];

/** Standard deviations. A lens's and an aspect's are of their logarithms. */
const SIGMA = {
  /** Of a finger that slips by up to 2 screen points each way. */
  fingerPoints: 2 / Math.sqrt(3),
  /** What no zoom removes, such as grout and lens distortion, in long sides. */
  corner: 0.001,
  tiltDeg: { sensed: 1, unknown: 40 },
  lens: 0.04,
  centre: { whole: 0.005, zoomed: 0.005, cropped: 0.2 },
  aspect: { stated: 0.003, unknown: 0.7 },
};

/** How a zoom or crop lengthens the lens. An unnamed one may also be an ultra-wide. */
const LOG_MAGNIFICATION = {
  named: { mean: 0.35, sigma: 0.3 },
  unnamed: { mean: 0.1, sigma: 0.5 },
};

/** The mean and deviation of the pitch, roll, lens and centre, before any corner. */
function cameraPriors(photo: PhotoInfo, { frame, usesTilt }: Hypothesis) {
  const tilt = usesTilt && photo.tilt;
  const tiltSigma = SIGMA.tiltDeg[tilt ? "sensed" : "unknown"];
  const lens =
    frame === "whole"
      ? { mean: 0, sigma: SIGMA.lens }
      : LOG_MAGNIFICATION[photo.focal35Mm ? "named" : "unnamed"];
  const { focal35Mm, centre } = nominalLens(photo);
  return [
    [tilt?.pitchDeg ?? 0, tiltSigma],
    [tilt?.rollDeg ?? 0, tiltSigma],
    [Math.log(focal35Mm) + lens.mean, lens.sigma],
    [centre.x, SIGMA.centre[frame]],
    [centre.y, SIGMA.centre[frame]],
  ];
}

const toFloorBy = (
  { size }: PhotoInfo,
  [pitchDeg, rollDeg, logLens, x, y]: readonly number[],
) =>
  rectifyByTilt(
    { size, focal35Mm: Math.exp(logLens), centre: { x, y } },
    { pitchDeg, rollDeg },
  );

/** Clockwise from `a`, with `c` opposite, and its first side `aspect` times its second. */
function rectangleOn(a: Point, c: Point, aspect: number): Quad {
  const [dx, dy] = [c.x - a.x, c.y - a.y];
  const k = aspect / (1 + aspect ** 2);
  const [x, y] = [k * (aspect * dx + dy), k * (aspect * dy - dx)];
  return [a, { x: a.x + x, y: a.y + y }, c, { x: c.x - x, y: c.y - y }];
}

/** The tilt that puts the horizon where the quad's opposite sides meet. */
function tiltFromQuad(photo: PhotoInfo, quad: Quad) {
  const toRay = compose(unitSquareToQuad(quad), toRays(nominalLens(photo)));
  const [x, y, z] = inverse(toRay).slice(6);
  return tiltFromGravity({ x, y: -y, z: -z }, 0);
}

/**
 * Minimises the corners' reprojection error, with each prior as one more residual.
 * The parameters are the camera's, the aspect, and two opposite corners on the photo.
 */
function fitToCorners(
  photo: PhotoInfo,
  fix: TopDownFix,
  corners: Quad,
  hypothesis: Hypothesis,
) {
  const stated = hypothesis.keepsShape ? statedAspect(fix) : null;
  const priors = [
    ...cameraPriors(photo, hypothesis),
    [Math.log(stated ?? 1), SIGMA.aspect[stated ? "stated" : "unknown"]],
  ];
  const placed = clockwise(corners);
  const { width, height } = photo.size;
  const slipsPx = placed.map((corner) => {
    const slip = SIGMA.fingerPoints / fix.cornerZooms[corners.indexOf(corner)];
    return Math.hypot(slip, SIGMA.corner) * Math.max(width, height);
  });

  function residualsOf(parameters: readonly number[]) {
    const [logAspect, ax, ay, cx, cy] = parameters.slice(priors.length - 1);
    const toFloor = toFloorBy(photo, parameters);
    const toPhoto = inverse(toFloor);
    const misses = rectangleOn(
      mapPoint(toFloor, { x: ax, y: ay }),
      mapPoint(toFloor, { x: cx, y: cy }),
      Math.exp(logAspect),
    ).flatMap((corner, index) => {
      const { x, y } = mapPoint(toPhoto, corner);
      return [
        ((x - placed[index].x) * width) / slipsPx[index],
        ((y - placed[index].y) * height) / slipsPx[index],
      ];
    });
    return misses.concat(
      priors.map(([mean, sigma], index) => (parameters[index] - mean) / sigma),
    );
  }

  const { pitchDeg, rollDeg } = tiltFromQuad(photo, placed);
  const [, , ...means] = priors.map(([mean]) => mean);
  const [a, , c] = placed;
  const start = [pitchDeg, rollDeg, ...means, a.x, a.y, c.x, c.y];
  const fit = fitLeastSquares(residualsOf, start);
  // A wide prior has a low density, so a freer camera wins only where it is needed.
  const logWidth = sum(priors.map(([, sigma]) => Math.log(sigma)));
  return { ...hypothesis, ...fit, logEvidence: fit.logEvidence - logWidth };
}

/** With no corners to fit, the camera is as the sensor and the lens say. */
function fitToTilt(photo: PhotoInfo, hypothesis: Hypothesis) {
  const priors = cameraPriors(photo, hypothesis);
  const best = priors.map(([mean]) => mean);
  const sigmaPoints = priors.map(([, sigma], moved) =>
    best.map((mean, index) => (index === moved ? mean + sigma : mean)),
  );
  return { ...hypothesis, best, sigmaPoints, logEvidence: 0 };
}

/** Bayes' rule. */
function withProbabilities(fits: readonly (Hypothesis & LeastSquaresFit)[]) {
  const most = Math.max(...fits.map((fit) => fit.logEvidence));
  const odds = fits.map((fit) => fit.prior * Math.exp(fit.logEvidence - most));
  return fits.map((fit, at) => ({ ...fit, probability: odds[at] / sum(odds) }));
}

export function fitCamera(photo: PhotoInfo, fix: TopDownFix): CameraFit {
  const corners = fix.topDownMethod === "fourPoint" && fix.corners;
  const hypotheses = photo.tilt ? WITH_TILT : FROM_GALLERY;
  const fits = corners
    ? hypotheses.map((each) => fitToCorners(photo, fix, corners, each))
    : [fitToTilt(photo, hypotheses[0])];
  const all = withProbabilities(fits);
  const otherShapes = all.filter((fit) => !fit.keepsShape);
  const asStated = withProbabilities(fits.filter((fit) => fit.keepsShape));
  const mean = fits[0].best.map((_, index) =>
    sum(asStated.map(({ probability, best }) => probability * best[index])),
  );
  return {
    toFloor: toFloorBy(photo, mean),
    contradictsShape: sum(otherShapes.map((fit) => fit.probability)) > 0.5,
    candidates: all.map(({ probability, best, sigmaPoints }) => ({
      probability,
      toFloor: toFloorBy(photo, best),
      deviations: sigmaPoints.map((point) => toFloorBy(photo, point)),
    })),
  };
}
