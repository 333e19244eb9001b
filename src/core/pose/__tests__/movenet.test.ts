import { decodeMoveNet } from "../models/movenet";

const GRID = 48;
const CROP = { x: 24, y: 24, side: GRID, turn: 0, mirrored: false };
const [RIGHT_KNEE, RIGHT_ANKLE] = [14, 16];
/** Each joint's cell in an arabesque on the left leg. */
const ARABESQUE = {
  5: [24, 14],
  6: [24, 14],
  11: [24, 24],
  12: [24, 24],
  13: [24, 32],
  14: [32, 22],
  15: [24, 40],
  16: [40, 20],
};

/** The `lost` joints land on the standing leg, with only faint heat where they really are. */
function raisedLeg(...lost) {
  const [centres, heat, ways, offsets] = [1, 17, 34, 34].map(
    (channels) => new Float32Array(GRID * GRID * channels),
  );
  const centre = 24 * GRID + 24;
  centres[centre] = 1;
  for (const joint of Object.keys(ARABESQUE).map(Number)) {
    const [trueX, trueY] = ARABESQUE[joint];
    const [x, y] = ARABESQUE[lost.includes(joint) ? joint - 1 : joint];
    heat[(trueY * GRID + trueX) * 17 + joint] = 0.2;
    heat[(y * GRID + x) * 17 + joint] = 0.5;
    ways.set([y - 24, x - 24], (centre * 17 + joint) * 2);
  }
  return decodeMoveNet([centres, heat, ways, offsets], CROP).legs[1];
}

test.each([
  ["the whole leg", [RIGHT_KNEE, RIGHT_ANKLE]],
  ["its knee", [RIGHT_KNEE]],
])(
  "a raised leg is found when the model puts %s on the standing one",
  (_name, lost) => {
    expect(raisedLeg(...lost)).toMatchObject({
      knee: { x: 32, y: 22 },
      ankle: { x: 40, y: 20 },
    });
  },
);
