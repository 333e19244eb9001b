// The app's main job, as a dancer does it.
import assert from "node:assert/strict";
import sharp from "sharp";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { disk } from "@/testing/phone/fake-disk";
import { undisposed } from "@/testing/phone/fake-frame";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone } from "@/testing/phone/fake-phone";
import { fakePlayer } from "@/testing/phone/fake-player";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { lift } from "./studio";
import type { User } from "./user";

const WARM_UP_DEG = 60;
const BEST_DEG = 110;
const LOWER_DEG = 85;
const TOLERANCE_DEG = 8;

const PROMPTS = {
  android: ["CAMERA", "RECORD_AUDIO"],
  ios: ["CAMERA", "MICROPHONE", "PHOTO_LIBRARY_ADD_ONLY"],
};

/** Whether a text or a file's name gives an angle close to the drawn one. */
const givesAngle = (text: string, drawnDeg: number) =>
  Math.abs(Number(/([\d.]+)(°|deg)/.exec(text)?.[1]) - drawnDeg) <=
  TOLERANCE_DEG;

const expectAngle = (text: string, drawnDeg: number) =>
  assert(
    givesAngle(text, drawnDeg),
    `"${text}" is not within ${TOLERANCE_DEG}° of ${drawnDeg}°`,
  );

export async function save(
  user: User,
  button: string | RegExp = /^Save (video|picture)/,
) {
  const { length } = fakeGallery.items;
  await user.tap(button);
  const item = await user.until(
    "a new item in the gallery",
    () => fakeGallery.items[length],
  );
  if (item.kind === "photo") {
    const { channels } = await sharp(item.bytes).stats();
    assert(channels[0].stdev > 1, `${item.name} is blank`);
  }
  return item;
}

export async function share(user: User, button = "Share") {
  const { length } = fakeShareSheet.offers;
  await user.tap(button);
  return user.until("the share sheet", () => fakeShareSheet.offers[length]);
}

export async function saveVersion(user: User, version: string) {
  await user.tap(new RegExp(`^${version}`), "radio");
  return save(user);
}

/** From the first launch to a saved and shared take. */
export async function practise(user: User): Promise<void> {
  await user.tap("Allow");
  await user.find("Record");
  await lift(user, WARM_UP_DEG);
  await user.until("her best", () =>
    user.texts.some((text) => givesAngle(text, WARM_UP_DEG)),
  );
  assert(fakeCamera.screenAwake, "The screen may go dark while she dances");

  await user.tap("Record");
  await user.find("Stop");
  await lift(user, BEST_DEG);
  await lift(user, LOWER_DEG);
  const { path, codec, withSound } = fakeCamera.recording!;
  assert.deepEqual({ codec, withSound }, { codec: "h264", withSound: true });
  await user.tap("Stop");

  const original = await saveVersion(user, "Original");
  assert.equal(original.kind, "video");
  assert(
    original.bytes.equals(disk.read(path)),
    "The saved Original is not the recording",
  );
  const { file = "", type } = await share(user);
  assert.equal(type, phone.os === "ios" ? "video/quicktime" : "video/mp4");
  assert.deepEqual(fakePermissions.prompts, PROMPTS[phone.os]);
  assert(
    original.bytes.equals(disk.read(file)),
    "The shared Original is not the recording",
  );
  assert.equal(
    undisposed.size,
    0,
    "Camera frames or their copies were not disposed",
  );

  const lower = user
    .controls(/°/, "radio")
    .find(({ name }) => givesAngle(name, LOWER_DEG));
  assert(lower, `No hold is within ${TOLERANCE_DEG}° of ${LOWER_DEG}°`);
  await user.tap(lower.name, "radio");
  expectAngle((await saveVersion(user, "This lift")).name, LOWER_DEG);
  const picture = await saveVersion(user, "Picture");
  expectAngle(picture.name, LOWER_DEG);
  const { width, height } = await sharp(picture.bytes).metadata();
  assert(height > width, "The picture lies on its side");
  await user.tap("Done");
  await user.find("History", "tab");
}

export async function openBestSession(user: User): Promise<void> {
  await user.tap("History", "tab");
  const { name } = await user.until(
    `a session within ${TOLERANCE_DEG}° of ${BEST_DEG}°`,
    () =>
      user
        .controls(/°/, "button")
        .find((row) => givesAngle(row.name, BEST_DEG)),
  );
  await user.tap(name);
}

/** At the next launch: finds the session, plays it, and saves each version with its angle. */
export async function review(user: User): Promise<void> {
  await openBestSession(user);
  await user.tap("Play");
  const { atSec } = fakePlayer;
  await user.until("the video to play", () => fakePlayer.atSec > atSec + 0.2);
  await user.tap("Pause");

  assert.match((await saveVersion(user, "With angle")).name, /with-angle/);
  for (const version of ["Best moment", "Picture"]) {
    expectAngle((await saveVersion(user, version)).name, BEST_DEG);
  }
}

export async function shareFromSettings(user: User): Promise<void> {
  await user.tap("Settings", "tab");
  assert((await share(user, "Share this app")).text, "No text was shared");
  await user.tap("Technical details");
  assert.match((await share(user)).text ?? "", /Errors: \d/);
}

/** A take on the other camera is cut short by leaving the app. Then she deletes everything. */
export async function leaveAndErase(user: User): Promise<void> {
  await user.tap("Flip camera");
  await user.tap("Record");
  await user.find("Stop");
  await user.wait(2000);
  phone.setAppState("background");
  await user.until("the camera to close", () => !fakeCamera.session);
  phone.setAppState("active");
  assert.equal((await saveVersion(user, "Original")).kind, "video");

  for (const button of ["Discard", "Discard"]) await user.tap(button);
  await user.tap("Settings", "tab");
  for (const button of ["Delete all data", "Delete", "Delete everything"])
    await user.tap(button);
  await user.read("All data deleted");
  assert.deepEqual(disk.appPaths(), []);
}

/** Ends while recording, so that the app is killed in the take. */
export async function beginTake(user: User): Promise<void> {
  for (const button of ["Allow", "Record"]) await user.tap(button);
  await user.find("Stop");
  await lift(user, BEST_DEG);
}

export async function recoverTake(user: User): Promise<void> {
  await user.read(/has been recovered/);
  expectAngle((await saveVersion(user, "Original")).name, BEST_DEG);
}
