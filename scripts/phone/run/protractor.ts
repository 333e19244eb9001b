// The protractor's native parts: the photo camera, the tilt, gestures and the picker.
import assert from "node:assert/strict";
import { createCanvas } from "@napi-rs/canvas";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { phone } from "@/testing/phone/fake-phone";
import { fakePicker } from "@/testing/phone/fake-picker";
import { fakeTilt } from "@/testing/phone/fake-tilt";
import { save } from "./practice";
import type { User } from "./user";

const photo = (width: number, height: number) =>
  createCanvas(width, height).toBuffer("image/jpeg");

const finger = (x: number, y: number) => ({
  x,
  y,
  absoluteX: x,
  absoluteY: y,
  translationX: 0,
  translationY: 0,
  numberOfPointers: 1,
});

async function placeOf(user: User, handle: string) {
  const { node } = await user.find(handle);
  const { left, top, width, height } = node.props as Record<string, number>;
  return { x: left + width / 2, y: top + height / 2 };
}

export async function takePhoto(user: User): Promise<void> {
  fakeCamera.photo = photo(480, 640);
  fakeTilt.hold({ pitchDeg: 30, rollDeg: 0 });
  await user.tap("Protractor", "tab");
  await user.tap("Take photo");
}

/** It claims 121 megapixels, so that Android subsamples it with the image editor. */
function hugePhoto(): Buffer {
  const jpeg = photo(640, 480);
  const frameHeader = jpeg.indexOf("ffc00011", "hex");
  jpeg.writeUInt16BE(11_000, frameHeader + 5);
  jpeg.writeUInt16BE(11_000, frameHeader + 7);
  return jpeg;
}

export async function choosePhoto(user: User): Promise<void> {
  fakePicker.choice = {
    bytes: phone.os === "android" ? hugePhoto() : photo(640, 480),
  };
  await user.tap("Protractor", "tab");
  await user.tap("Choose from gallery");
}

export async function measurePhotos(user: User): Promise<void> {
  await takePhoto(user);
  await user.tap("Take photo");
  const before = await user.read(/°$/);
  const { x, y } = await placeOf(user, "Arm A");
  await user.gesture("Pan", finger(x, y), finger(x + 20, y + 20));
  assert.notEqual(
    await user.read(/°$/),
    before,
    "Dragging an arm changes no angle",
  );

  const dragged = await placeOf(user, "Arm A");
  const pinch = { focalX: 0, focalY: 0, numberOfPointers: 2 };
  await user.gesture("Pinch", { ...pinch, scale: 1 }, { ...pinch, scale: 1.2 });
  assert.notDeepEqual(
    await placeOf(user, "Arm A"),
    dragged,
    "Pinching does not zoom",
  );

  await user.tap(/^Top-down fix/, "switch");
  await user.read(/phone’s tilt/);
  assert.equal((await save(user, "Save to gallery")).kind, "photo");
  await user.tap("Save");

  await choosePhoto(user);
  await user.tap("Save");
  await user.until(
    "two measurements",
    () => user.controls(/°/, "button").length === 2,
  );
}
