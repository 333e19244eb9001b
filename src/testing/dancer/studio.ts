// Paints the room behind the drawn dancer.
import type { Size } from "@/core/geometry/point";
import { type Brush, setGradient } from "./brush";
import { floorLineIn, statureIn } from "./skeleton";

function drawWindow(brush: Brush, x: number, sill: number, unit: number) {
  const [width, height, bar] = [0.36 * unit, 0.62 * unit, 0.012 * unit];
  const top = sill - height;
  brush.fillStyle = "#F4F7F6";
  brush.fillRect(x - bar, top - bar, width + 2 * bar, height + 3 * bar);
  setGradient(brush, { x, y: top }, { x, y: sill }, ["#B9DCEB", "#E6F2F1"]);
  brush.fillRect(x, top, width, height);
  brush.fillStyle = "#F4F7F6";
  brush.fillRect(x + (width - bar) / 2, top, bar, height);
  for (const fraction of [1 / 3, 2 / 3]) {
    brush.fillRect(x, top + height * fraction, width, bar * 0.7);
  }
}

function drawFloor(brush: Brush, size: Size, wallFoot: number, unit: number) {
  const { width, height } = size;
  setGradient(brush, { x: 0, y: wallFoot }, { x: 0, y: height }, [
    "#9A7350",
    "#7A5538",
  ]);
  brush.fillRect(0, wallFoot, width, height - wallFoot);
  brush.strokeStyle = "rgba(60, 36, 18, 0.22)";
  brush.lineWidth = 0.003 * unit;
  const spread = 1 + (2.2 * (height - wallFoot)) / unit;
  for (let x = -width / 2; x < width / 2; x += 0.11 * unit) {
    brush.beginPath();
    brush.moveTo(width / 2 + x, wallFoot);
    brush.lineTo(width / 2 + x * spread, height);
    brush.stroke();
  }
  brush.fillStyle = "#E9EEED";
  brush.fillRect(0, wallFoot - 0.04 * unit, width, 0.04 * unit);
}

/** The empty room: a wall with windows and a barre, over a wooden floor. */
export function drawStudio(brush: Brush, size: Size): void {
  const unit = statureIn(size);
  const wallFoot = floorLineIn(size) - 0.13 * unit;
  const barre = wallFoot - 0.5 * unit;
  setGradient(brush, { x: 0, y: 0 }, { x: 0, y: wallFoot }, [
    "#93AEB4",
    "#7C99A1",
  ]);
  brush.fillRect(0, 0, size.width, wallFoot);
  for (const offset of [-1.5, -0.92, 0.56, 1.14]) {
    const x = size.width / 2 + offset * unit;
    drawWindow(brush, x, barre - 0.12 * unit, unit);
    brush.fillStyle = "#56696E";
    brush.fillRect(x + 0.175 * unit, barre, 0.01 * unit, 0.07 * unit);
  }
  const rail = 0.016 * unit;
  setGradient(brush, { x: 0, y: barre }, { x: 0, y: barre + rail }, [
    "#A9835A",
    "#6F4E30",
  ]);
  brush.fillRect(0, barre, size.width, rail);
  drawFloor(brush, size, wallFoot, unit);
}
