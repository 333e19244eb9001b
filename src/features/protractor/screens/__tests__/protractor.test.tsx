import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import sharp from "sharp";
import { SheetHost } from "@/components/sheet-host";
import { loggedErrors } from "@/core/log/error-log";
import { files } from "@/core/device/files";
import { useOpenQuestion } from "@/core/notices/confirm";
import { notify } from "@/core/notices/notify";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { openRecords } from "@/core/records/all-records";
import version1 from "@/core/records/migration/__tests__/version-1.json";
import { measurements } from "@/core/records/measurements";
import { aScene, floorPhoto, EMPTY_HEIC } from "@/testing/floor-photos";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { disk } from "@/testing/phone/fake-disk";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone } from "@/testing/phone/fake-phone";
import { fakePicker } from "@/testing/phone/fake-picker";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { fakeTilt } from "@/testing/phone/fake-tilt";
import { EditorScreen } from "../editor-screen";
import { PhotoScreen } from "../photo-screen";
import { ProtractorScreen } from "../protractor-screen";

jest.mock("@/core/notices/notify");

const Stack = createNativeStackNavigator();
const LONG_WAIT = { timeout: 8_000 };

let jpeg;
beforeAll(async () => {
  const scene = aScene({ focal35Mm: 24, size: { width: 480, height: 640 } });
  jpeg = await floorPhoto(scene).jpeg().toBuffer();
});

beforeEach(async () => {
  notify.mockClear();
  await Promise.all([openRecords(), prepareSkiaPainter()]);
  render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={ProtractorScreen} />
          <Stack.Screen name="PhotoCapture" component={PhotoScreen} />
          <Stack.Screen name="ProtractorEditor" component={EditorScreen} />
        </Stack.Navigator>
      </NavigationContainer>
      <SheetHost />
    </GestureHandlerRootView>,
  );
});

const find = (name, role = "button") =>
  screen.findByRole(role, { name, disabled: false }, LONG_WAIT);
async function press(name, role) {
  const control = await find(name, role);
  await act(async () => fireEvent.press(control));
}
const until = (check) => waitFor(check, LONG_WAIT);
const toldThat = (words) =>
  until(() => expect(notify.mock.lastCall?.[0].text).toContain(words));
const backAtList = () => find("Choose from gallery");

async function editorOpens() {
  const stage = await screen.findByTestId("stage", {}, LONG_WAIT);
  const layout = { width: 324, height: 424 };
  await act(async () =>
    fireEvent(stage, "layout", { nativeEvent: { layout } }),
  );
}

async function choose(choice = { bytes: jpeg }) {
  fakePicker.choice = choice;
  await press("Choose from gallery");
}

async function shoot() {
  fakePermissions.status.set("CAMERA", "granted");
  fakeCamera.photo = jpeg;
  await press("Take photo");
  await screen.findByTestId("camera");
  await press("Take photo");
}

/** Puts a finger on a handle, and moves it by each offset in turn. */
async function drag(name, moves) {
  const { left, top } = StyleSheet.flatten((await find(name)).props.style);
  const at = ({ dx = 0, dy = 0, numberOfPointers = 1 }) => {
    const [x, y] = [left + 22 + dx, top + 22 + dy];
    return { x, y, absoluteX: x, absoluteY: y + 50, numberOfPointers };
  };
  const events = [{}, ...moves, moves.at(-1)].map(at);
  await act(async () =>
    fireGestureHandler(getByGestureTestId("handle-drag"), events),
  );
}

async function placeCorners() {
  await drag("Corner 1", [{ dx: 20, dy: 5 }]);
  await drag("Corner 2", [{ dx: -20, dy: 5 }]);
  await drag("Corner 3", [{ dx: 5 }]);
  await drag("Corner 4", [{ dx: -5 }]);
}

async function saved() {
  await press("Save");
  await backAtList();
  return measurements.all().at(-1);
}

test.each(["ios", "android14"])(
  "on %s, a gallery photo is measured and saved, and leaves no other copy",
  async (model) => {
    phone.become(model);
    await choose();
    await editorOpens();
    // The V opens with arms of 135 px, so this raises arm A by 45°.
    await drag("Arm A", [{ dy: -10 }, { dy: -135 }]);
    await press("Flip");
    fireEvent.changeText(screen.getByLabelText("Label"), "🩰".repeat(61));

    const record = await saved();
    expect(record).toMatchObject({
      angleDeg: 315,
      reflex: true,
      focal35Mm: 24,
      topDownMethod: "none",
      tiltPitchDeg: null,
      label: "🩰".repeat(60),
    });
    expect(disk.appPaths()).toEqual([record.sourcePath, record.renderedPath]);
  },
);

test("a screen reader can move a handle", async () => {
  await choose();
  await editorOpens();
  fireEvent(await find("Arm A"), "accessibilityAction", {
    nativeEvent: { actionName: "up" },
  });
  expect(screen.getByText("88.3°")).toBeTruthy();
});

test("HEIC opens as the picker's JPEG, and an original offered by path stays", async () => {
  phone.become("android9");
  await choose({ bytes: EMPTY_HEIC, asJpeg: jpeg, path: "/sdcard/a.jpg" });
  await editorOpens();
  expect(disk.appPaths()).toEqual(["/sdcard/a.jpg"]);
});

test("a cancelled picker is silent, and a failed one is not", async () => {
  await choose("cancel");
  await backAtList();
  expect(notify).not.toHaveBeenCalled();
  await choose("fail");
  await toldThat("could not be read");
  expect(loggedErrors()).toContainEqual(
    expect.objectContaining({
      source: "protractor.importPhoto",
      message: "Error: others",
    }),
  );
  await choose({ bytes: new Uint8Array(100e6 + 1) });
  await toldThat("under 120 megapixels and 100 MB");
  expect(disk.appPaths()).toEqual([]);
});

test("a photo taken in the app keeps its tilt, and reopens straightened", async () => {
  fakeTilt.hold({ pitchDeg: 40, rollDeg: -7 });
  await shoot();
  await editorOpens();
  expect(fakeCamera.session).toBeNull();
  await press("Top-down fix", "switch");

  const record = await saved();
  expect(record).toMatchObject({
    topDown: true,
    topDownMethod: "tilt",
    tiltPitchDeg: expect.closeTo(40),
    tiltRollDeg: expect.closeTo(-7),
  });
  expect(record.angleDeg).not.toBe(90);

  await press(/°/);
  await editorOpens();
  expect(await saved()).toEqual({
    ...record,
    renderedPath: expect.not.stringContaining(record.renderedPath),
  });
  expect(disk.appPaths()).toHaveLength(2);
});

test("on a tablet turned on its side, the tilt follows the screen", async () => {
  // Its right edge is up, and the lens is raised 45° from straight down.
  fakeTilt.gravity = { x: -6.94, y: 0, z: -6.94 };
  fakeTilt.screenTurnDeg = 90;
  await shoot();
  await editorOpens();
  expect(await saved()).toMatchObject({
    tiltPitchDeg: expect.closeTo(45),
    tiltRollDeg: expect.closeTo(0),
  });
});

test("without a sensor the fix asks for corners, and leaving asks first", async () => {
  await shoot();
  await editorOpens();
  await press("Top-down fix", "switch");
  await press("Straighten");
  expect(screen.getByRole("alert")).toHaveTextContent(/Drag all four points/);
  await placeCorners();
  expect(screen.getByRole("alert")).toHaveTextContent(/Square or Rectangle/);
  await press("Rectangle", "radio");
  await press("Straighten");
  await find("Move the corners");

  await press("Go back");
  await press("Cancel");
  await press("Go back");
  await press("Discard");
  await backAtList();
  expect(disk.appPaths()).toEqual([]);
});

test("a cropped photo's rectangle needs its sides, which are saved with it", async () => {
  const cropped = sharp(jpeg).extract({
    left: 0,
    top: 0,
    width: 300,
    height: 330,
  });
  await choose({ bytes: await cropped.keepExif().toBuffer() });
  await editorOpens();
  await press("Top-down fix", "switch");
  await placeCorners();
  await press("Rectangle", "radio");
  await press("Straighten");
  expect(screen.getByRole("alert")).toHaveTextContent(/Enter sides 1 and 2/);
  fireEvent.changeText(screen.getByLabelText("Side 1"), "0,6");
  fireEvent.changeText(screen.getByLabelText("Side 2"), "1.3");
  await press("Straighten");
  const record = await saved();
  expect(record).toMatchObject({ sideLengths: [0.6, 1.3] });

  await press(/°/);
  await editorOpens();
  await press("Move the corners");
  expect(screen.getByLabelText("Side 1")).toHaveDisplayValue("0.6");
  await press("Cancel");
  expect((await saved()).angleDeg).toBe(record.angleDeg);
});

test("sides that the lens contradicts are asked about, and marked if she insists", async () => {
  await choose();
  await editorOpens();
  await press("Top-down fix", "switch");
  await placeCorners();
  await press("Rectangle", "radio");
  fireEvent.changeText(screen.getByLabelText("Side 1"), "180");
  fireEvent.changeText(screen.getByLabelText("Side 2"), "60");
  await press("Straighten");
  await screen.findByText("Are the sides the right way round?");
  await act(async () => useOpenQuestion.getState().answer(false));
  expect(screen.getByLabelText("Side 1")).toHaveDisplayValue("180");

  await press("Straighten");
  await press("Straighten anyway");
  expect(screen.getByRole("alert")).toHaveTextContent(/Check the corners/);
  expect((await saved()).approximate).toBe(true);
});

test("a measurement reopens with the picture that was saved, though its V moved after the fix", async () => {
  await choose();
  await editorOpens();
  await press("Top-down fix", "switch");
  await placeCorners();
  await press("Rectangle", "radio");
  await press("Straighten");
  await drag("Arm A", [{ dx: -8 }]);
  await drag("Arm B", [{ dy: 12 }]);
  const picture = await files.read((await saved()).renderedPath);
  await press(/°/);
  await editorOpens();
  const again = await files.read((await saved()).renderedPath);
  expect(Buffer.compare(again, picture)).toBe(0);
});

test("a measurement of format version 1 opens, and saves again, with its angle", async () => {
  const [stored] = version1.measurements.data;
  // The angle that version 1 computed from these points.
  const record = { ...stored, angleDeg: 145.8 };
  disk.values.set(
    "measurements",
    JSON.stringify({ version: 1, data: [record] }),
  );
  await files.write(record.sourcePath, jpeg);
  await act(openRecords);
  await press(/En-dehors/);
  await editorOpens();
  expect(await saved()).toMatchObject({
    ...record,
    renderedPath: expect.any(String),
  });
});

test("a steep photo's angle is marked as approximate, also in the list", async () => {
  fakeTilt.hold({ pitchDeg: 65, rollDeg: 0 });
  await shoot();
  await editorOpens();
  await press("Top-down fix", "switch");
  expect(screen.getByRole("alert")).toHaveTextContent(/Too steep/);
  expect(screen.queryByText(/Straightened by/)).toBeNull();
  await find("Use four corners instead");
  await saved();
  await find(/≈/);
});

test("a pinch that starts on a handle leaves it where it was", async () => {
  await choose();
  await editorOpens();
  await drag("Arm A", [
    { dy: -6 },
    { dy: -60, numberOfPointers: 2 },
    { dy: -90 },
  ]);
  expect(screen.getByText("90.0°")).toBeTruthy();
});

test("Android opens a 200 MP photo upright and with its lens; iOS refuses it", async () => {
  // A small file whose header claims 200 MP; the missing pixels decode as grey.
  const bytes = await sharp(jpeg)
    .keepExif()
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const frameHeader = bytes.lastIndexOf(Buffer.from("ffc0001108", "hex"));
  bytes.writeUInt16BE(12_240, frameHeader + 5);
  bytes.writeUInt16BE(16_320, frameHeader + 7);
  phone.become("ios");
  await choose({ bytes });
  await toldThat("under 120 megapixels");

  phone.become("android14");
  await choose({ bytes });
  await editorOpens();
  const record = await saved();
  expect(record).toMatchObject({ focal35Mm: 24 });
  expect(disk.appPaths()).toEqual([record.sourcePath, record.renderedPath]);
  const copy = disk.files.get(`/documents/data/${record.sourcePath}`);
  expect(await sharp(copy).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
}, 60_000);

test("a failed shot or camera is reported, and can be tried again", async () => {
  phone.faultAt = (step) => (step === "camera.photo" ? "fail" : undefined);
  await shoot();
  await toldThat("could not be taken");
  phone.revive();
  act(() => fakeCamera.session.fail());
  await press("Try again");
  await press("Take photo");
  await editorOpens();
});

test("a full disk keeps the editor open, and leaves no half of a save", async () => {
  await choose();
  await editorOpens();
  phone.faultAt = (step) =>
    /writeFile.*renders/.test(step) ? "fail" : undefined;
  await press("Save");
  await toldThat("Could not save");
  expect([measurements.all(), disk.appPaths()]).toEqual([[], []]);
  phone.revive();
  expect((await saved()).angleDeg).toBe(90);
});

test("exports carry no location, and deleting removes every file", async () => {
  await choose();
  await editorOpens();
  await saved();
  await press(/90.0°/);
  await editorOpens();
  await press("Save to gallery");
  await find("Saved");
  await press("Share");
  await until(() => expect(fakeShareSheet.offers).toHaveLength(1));
  const shared = disk.files.get(fakeShareSheet.offers[0].file);
  for (const bytes of [fakeGallery.items[0].bytes, shared]) {
    const { width, exif, xmp } = await sharp(bytes).metadata();
    expect({ width, exif, xmp }).toEqual({ width: 480 });
  }

  await press("Delete");
  await act(async () => useOpenQuestion.getState().answer(true));
  await screen.findByText("No measurements yet", {}, LONG_WAIT);
  await until(() => expect(disk.appPaths()).toEqual([]));
});

async function share() {
  await press("Share");
  await until(() => expect(fakeShareSheet.offers).toHaveLength(1));
  return fakeShareSheet.offers[0].file;
}

test("a photo that was shared and then discarded leaves no copy", async () => {
  await shoot();
  await editorOpens();
  await share();
  await press("Go back");
  await press("Discard");
  await until(() => expect(disk.appPaths()).toEqual([]));
});

test("a saved measurement's shared copy stays, and goes before its record does", async () => {
  await choose();
  await editorOpens();
  const copy = await share();
  await saved();
  await press(/°/);
  await editorOpens();
  expect(disk.files.has(copy)).toBe(true);

  const copyAtWrites = [];
  phone.faultAt = (step) => {
    if (/^mmkv.(set|remove)/.test(step))
      copyAtWrites.push(disk.files.has(copy));
  };
  await press("Delete");
  await act(async () => useOpenQuestion.getState().answer(true));
  await backAtList();
  expect(new Set(copyAtWrites)).toEqual(new Set([false]));
});

test("a measurement whose photo is gone can still be deleted", async () => {
  await choose();
  await editorOpens();
  const { sourcePath } = await saved();
  disk.files.delete(`/documents/data/${sourcePath}`);
  await press(/90.0°/);
  await press("Delete");
  await until(() => expect(disk.appPaths()).toEqual([]));
  expect(measurements.all()).toEqual([]);
});
