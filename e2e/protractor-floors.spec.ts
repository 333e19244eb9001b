import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "./support/app";
import { measureByCorners } from "./support/protractor";

// Optional. FLOORS names a folder of floor photos with a truth.json: for each, its
// file, turnoutDeg, the V's points and four corners (each [x, y], from 0 to 1), and
// whether they are a square's. Otherwise they are a 2:1 mat's, a long side first.
const folder = process.env.FLOORS;

test("every photo in FLOORS measures within 3° through the screens", async ({
  openApp,
}) => {
  test.skip(!folder, "FLOORS is not set");
  test.slow();
  const page = await openApp({ context: { deviceScaleFactor: 3 } });
  const point = ([x, y]) => ({ x, y });
  for (const truth of JSON.parse(readFileSync(join(folder, "truth.json")))) {
    const result = await measureByCorners(page, join(folder, truth.file), {
      vertex: point(truth.vertex),
      armA: point(truth.armA),
      armB: point(truth.armB),
      corners: truth.corners.map(point),
      aspect: truth.square ? 1 : 2,
    });
    console.log(truth.file, `true ${truth.turnoutDeg}°`, result);
    expect.soft(Math.abs(result.degrees - truth.turnoutDeg)).toBeLessThan(3);
  }
});
