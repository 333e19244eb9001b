import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { dancerPicture } from "@/testing/dancer/picture";

const ROOT = path.join(__dirname, "../../..");
const folder = mkdtempSync(path.join(tmpdir(), "measure-"));
afterAll(() => rmSync(folder, { recursive: true }));

function image(pose) {
  const { rgba, width, height } = dancerPicture(
    { width: 720, height: 1280 },
    pose,
  );
  return sharp(Buffer.from(rgba), { raw: { width, height, channels: 4 } });
}

test("each file gets a line, however it was saved, and a bad one names its cause", async () => {
  const dancer = () =>
    image({ angleDeg: 110, direction: "side", facing: "right" });
  const inFolder = (name) => path.join(folder, "photos", name);
  mkdirSync(inFolder("more"), { recursive: true });
  await dancer()
    .rotate(270)
    .resize(3000)
    .withMetadata({ orientation: 6 })
    .toFile(inFolder("a turned.JPG"));
  writeFileSync(
    inFolder("b cut.jpg"),
    (await dancer().jpeg().toBuffer()).subarray(0, 9000),
  );
  await dancer().toColourspace("grey16").png().toFile(inFolder("c grey.png"));
  writeFileSync(inFolder("d.mp4"), "");
  await image(null).toFile(inFolder("more/empty.webp"));
  writeFileSync(inFolder("notes.txt"), "");

  const { stdout, status } = spawnSync(
    process.execPath,
    [
      require.resolve("tsx/cli"),
      "scripts/measure.ts",
      "--json",
      "--jobs",
      "1",
      "photos",
    ],
    // An empty PATH hides ffmpeg.
    {
      cwd: ROOT,
      env: { ...process.env, INIT_CWD: folder, PATH: "" },
      encoding: "utf8",
    },
  );

  const read = {
    angleDeg: expect.closeTo(110, -1),
    bestDeg: expect.closeTo(110, -1),
    peakDeg: expect.closeTo(110, -1),
    direction: "side",
    split: false,
  };
  const none = {
    angleDeg: null,
    bestDeg: null,
    peakDeg: null,
    direction: null,
    split: null,
  };
  expect(
    stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { file: "photos/a turned.JPG", ...read },
    {
      file: "photos/b cut.jpg",
      ...none,
      error: expect.stringMatching(/premature end/i),
    },
    { file: "photos/c grey.png", ...read },
    {
      file: "photos/d.mp4",
      ...none,
      error: expect.stringMatching(/needs ffmpeg/),
    },
    { file: "photos/more/empty.webp", ...none },
  ]);
  expect(status).toBe(1);
});
