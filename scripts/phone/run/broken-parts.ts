// A failed native part costs only itself: its screen says so, and the rest works.
import { openBestSession, save, shareFromSettings } from "./practice";
import { choosePhoto, takePhoto } from "./protractor";
import type { User } from "./user";

interface BrokenPart {
  readonly name: string;
  /** Matches a module or Nitro object that is missing, or `Name.member` for calls that fail. */
  readonly broken: RegExp;
  /** Goes where the part is needed. */
  readonly meet: (user: User) => Promise<unknown>;
  readonly says: RegExp;
}

const measure = (user: User) => user.tap("Measure", "tab");

async function exportVideo(user: User) {
  await openBestSession(user);
  await user.tap(/^With angle/, "radio");
  await user.tap(/^Save video/);
}

async function photograph(user: User) {
  await takePhoto(user);
  await user.tap("Take photo");
  await user.tap(/^Top-down fix/, "switch");
}

const part = (
  name: string,
  broken: RegExp,
  meet: BrokenPart["meet"],
  says: RegExp,
) => ({ name, broken, meet, says });

const NO_DRAWING = /drawing could not be shown/;
const NO_MODEL = /pose model did not load/;
const NO_PLAYER = /video could not be played/;
const NO_EXPORT = /could not be made/;
const NO_PICKER = /could not be (opened|read)/;

export const BROKEN_PARTS: BrokenPart[] = [
  part("Skia", /^RNSkiaModule$/, measure, NO_DRAWING),
  part("Skia's fonts", /MakeFreeTypeFace/, measure, NO_DRAWING),
  part("the camera library", /^CameraFactory$/, measure, /"CameraFactory"/),
  part(
    "the camera's session",
    /^CameraFactory.createCameraSession/,
    measure,
    /Camera unavailable/,
  ),
  part("the model runtime", /^TfliteModule$/, measure, NO_MODEL),
  part("a model's file", /^AssetLoader.loadAsset/, measure, NO_MODEL),
  part("a model's runs", /^TfliteModel.run/, measure, NO_MODEL),
  part("the player", /^RCTVideo$/, openBestSession, NO_PLAYER),
  part("the player's decoder", /^RCTVideo.src/, openBestSession, NO_PLAYER),
  part("the WebView", /^RNCWebViewModule$/, exportVideo, NO_EXPORT),
  part("the WebView's page", /^RNCWebView.source/, exportVideo, NO_EXPORT),
  part("the sensor's library", /^ReanimatedModule$/, takePhoto, /Reanimated/),
  part("the gravity sensor", /registerSensor/, photograph, /four points/),
  part("the picker", /^ImagePicker$/, choosePhoto, NO_PICKER),
  part("the picker's sheet", /^ImagePicker.launch/, choosePhoto, NO_PICKER),
];

async function returnToTabs(user: User) {
  const offers = (name: string, role = "button") =>
    user.controls(name, role).length > 0;
  for (let taps = 0; taps < 5 && !offers("History", "tab"); taps++) {
    const exits = ["Discard", "Cancel", "Go back"];
    await user.tap(
      await user.until("a way back", () => exits.find((exit) => offers(exit))),
    );
    await user.wait(500);
  }
}

/** Needs the session that `practise` leaves. */
export async function carryOnWithout(
  { meet, says }: BrokenPart,
  user: User,
): Promise<void> {
  await meet(user);
  await user.read(says);
  await returnToTabs(user);

  await openBestSession(user);
  await user.tap(/^Original/, "radio");
  await user.tap("Saved");
  await save(user, "Save again");
  await user.tap("Go back");
  await shareFromSettings(user);
}
