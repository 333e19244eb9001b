// Paints the drawn dancer's head, facing the camera or in profile.
import type { Point } from "@/core/geometry/point";
import {
  fillOutline,
  type Brush,
  setGradient,
  fillEllipse,
  type Shading,
} from "./brush";

export const SKIN: Shading = ["#C48E70", "#EFC3A4", "#D6A081"];
const HAIR = "#3A241A";
const LIPS = "#B5535A";

/** Outlines here are in hundredths of her height, from the middle of the head. */
function outline(...xy: readonly number[]): Point[] {
  return xy.flatMap((x, i) => (i % 2 ? [] : [{ x, y: xy[i + 1] }]));
}

function drawEye(brush: Brush, x: number, width: number) {
  fillEllipse(brush, "#FBF6F1", [x, -0.2, width, 0.5]);
  fillEllipse(brush, "#2F1F19", [x, -0.25, 0.5, 0.52]);
  fillEllipse(brush, HAIR, [x, -0.68, width * 1.1, 0.17]);
  fillEllipse(brush, "#5A3A2A", [x, -1.65, width * 1.2, 0.2]);
}

function drawFacing(brush: Brush) {
  fillEllipse(brush, HAIR, [0, -7.2, 2.9, 2.4]);
  fillEllipse(brush, HAIR, [0, -1.7, 5.1, 5.2]);
  for (const side of [-1, 1])
    fillEllipse(brush, SKIN[2], [side * 4.5, 0.6, 0.8, 1.3]);
  setGradient(brush, { x: -5, y: 0 }, { x: 5, y: 0 }, SKIN);
  fillOutline(
    brush,
    outline(0, -5.6, 4.4, -3, 4.5, 2.4, 2, 6.2, -2, 6.2, -4.5, 2.4, -4.4, -3),
  );
  for (const side of [-1, 1]) {
    drawEye(brush, side * 1.9, 0.95);
    fillEllipse(brush, "rgba(214, 110, 105, 0.22)", [side * 2.6, 2, 1.1, 0.8]);
  }
  fillEllipse(brush, SKIN[0], [0, 2, 0.7, 0.32]);
  fillEllipse(brush, LIPS, [0, 3.7, 1.3, 0.48]);
}

function drawProfile(brush: Brush) {
  fillEllipse(brush, HAIR, [-5.2, -4.4, 2.7, 2.7]);
  setGradient(brush, { x: -5, y: 0 }, { x: 7, y: 0 }, SKIN);
  // prettier-ignore
  fillOutline(brush, outline(0, -6, 4.6, -4.6, 4.9, -1, 4.8, 0, 6.4, 2, 4.8, 2.4, 5.1, 3.8, 4.6, 6.6, 0, 5, -4, 2, -4, -4));
  brush.fillStyle = HAIR;
  // prettier-ignore
  fillOutline(brush, outline(4.5, -3.8, 4.5, -3.8, 2.6, -7, -3.6, -7, -6.2, -1.6, -3.4, 3.8, -1.4, 0, 1, -0.8, 1.8, -3.4));
  fillEllipse(brush, SKIN[0], [-0.7, 0.8, 0.85, 1.35]);
  drawEye(brush, 3.5, 0.7);
  fillEllipse(brush, "rgba(214, 110, 105, 0.22)", [2.6, 2.1, 1.1, 0.8]);
  fillEllipse(brush, LIPS, [4.5, 3.7, 0.7, 0.42]);
}

export function drawHead(
  brush: Brush,
  centre: Point,
  tiltDeg: number,
  inProfile: boolean,
): void {
  brush.save();
  brush.translate(centre.x, centre.y);
  brush.rotate((tiltDeg * Math.PI) / 180);
  brush.scale(0.01, 0.01);
  (inProfile ? drawProfile : drawFacing)(brush);
  brush.restore();
}
