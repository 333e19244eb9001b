import { files } from "@/core/device/files";
import { loggedErrors } from "@/core/log/error-log";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { openTrack, startTrack } from "../overlay-track";

const PATH = "videos/a.track";
const ZERO = 1_800_000_000_000;
const leg = (x) => ({
  hip: { x, y: 600 },
  knee: { x, y: 800 },
  ankle: { x, y: 1000 },
  end: "ankle",
});
const sampleAt = (ms) => ({
  timestampMs: ZERO + ms,
  size: { width: 720, height: 1280 },
  legs: [leg(300), leg(400)],
  angleDeg: ms / 100,
});
const holdAt = (ms, liftEndMs = null) => ({
  ...sampleAt(ms),
  id: 7,
  confidence: 0.9,
  direction: "back",
  liftStartMs: ZERO + 500,
  liftEndMs: liftEndMs && ZERO + liftEndMs,
});
const settle = () => new Promise((resolve) => setTimeout(resolve, 0));

async function film(track, fromMs, untilMs) {
  for (let ms = fromMs; ms < untilMs; ms += 50) {
    track.add(sampleAt(ms));
    if (ms % 1000 === 0) await settle();
  }
}

test("a take's lines and holds come back on the video's clock", async () => {
  const track = startTrack(PATH, ZERO);
  await film(track, -100, 2300);
  track.addHold(holdAt(1500));
  track.addHold(holdAt(2000, 2250));
  await track.close();

  const opened = await openTrack(PATH);
  expect(opened.at(0.5).angleDeg).toBe(5);
  expect(opened.at(2.25)).toMatchObject({
    angleDeg: 22.5,
    legs: [leg(300), leg(400)],
  });
  expect(opened.holds).toEqual([
    {
      atSec: 2,
      angleDeg: 20,
      confidence: 0.9,
      direction: "back",
      isSplit: false,
      lift: { start: 0.5, end: 2.25 },
    },
  ]);
});

test("it appends about once a second", async () => {
  let appends = 0;
  phone.faultAt = (step) => void (appends += step.startsWith("fs.append"));
  const track = startTrack(PATH, ZERO);
  await film(track, 0, 10_000);
  await track.close();
  expect(appends).toBe(10);
});

test("a kill keeps the last hold and all but the last second", async () => {
  const track = startTrack(PATH, ZERO);
  await film(track, 0, 3500);
  track.addHold(holdAt(3200));
  await settle();
  const opened = await openTrack(PATH);
  expect(opened.at(3.4).angleDeg).toBe(34);
  expect(opened.holds[0].angleDeg).toBe(32);
});

test("a disk that is full for a while leaves a gap, and its cause in the log", async () => {
  const track = startTrack(PATH, ZERO);
  disk.capacity = 1001;
  await film(track, 0, 4050);
  disk.capacity = 1e9;
  await film(track, 4050, 6000);
  await track.close();

  const opened = await openTrack(PATH);
  expect(opened.at(0.5).angleDeg).toBe(5);
  expect(opened.at(3).legs).toBeNull();
  expect(opened.at(5).angleDeg).toBe(50);
  expect(loggedErrors().at(-1).source).toBe("track.append");
});

test("nothing is written after closing", async () => {
  const track = startTrack(PATH, ZERO);
  await track.close();
  await film(track, 0, 3000);
  expect(disk.appPaths()).toEqual([]);
});

test("a missing, empty or foreign file is no track", async () => {
  expect(await openTrack(PATH)).toBeNull();
  for (const text of ["", "not a track ".repeat(20)]) {
    await files.write(PATH, Buffer.from(text));
    expect(await openTrack(PATH)).toBeNull();
  }
});
