import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SheetHost } from "@/components/sheet-host";
import { files } from "@/core/device/files";
import { loggedErrors } from "@/core/log/error-log";
import { openRecords } from "@/core/records/all-records";
import { settings } from "@/core/records/settings";
import { takes } from "@/core/records/takes";
import { sizeText } from "@/features/settings/domain/size-text";
import { disk } from "@/testing/phone/fake-disk";
import { phone, PHONE_MODELS } from "@/testing/phone/fake-phone";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { aTake } from "@/testing/records";
import { watchToasts } from "@/testing/storage";
import { SettingsScreen } from "../settings-screen";

jest.useFakeTimers();

const toasts = watchToasts();
const lastToast = () => toasts().at(-1);
const PATHS = [
  "exports/a/clip.mp4",
  "share/a/clip.mp4",
  "thumbs/a.8000.jpg",
  "videos/a.mp4",
];
const DELETE_VIDEOS = "Delete all videos, keep results";

async function press(name, { role = "button" } = {}) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(async () => {
  await openRecords();
  await takes.put(aTake({ id: "a", videoPath: "videos/a.mp4" }));
  for (const path of PATHS) await files.write(path, new Uint8Array(400_000));
  render(
    <>
      <SettingsScreen />
      <SheetHost />
    </>,
    { wrapper: NavigationContainer },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
});

test("each choice is stored", async () => {
  await press("Back", { role: "radio" });
  await press("Keep session videos", { role: "switch" });
  await press("Show skeleton", { role: "switch" });
  await press("0 (92°)", { role: "radio" });
  await act(openRecords);
  expect(settings.current()).toMatchObject({
    defaultMode: "back",
    keepVideos: false,
    showSkeleton: false,
    decimals: 0,
  });
});

test.each(PHONE_MODELS)("%s offers its own store's link", async (model) => {
  phone.become(model);
  await press("Share this app");
  expect(new URL(fakeShareSheet.offers[0].text).host).toBe(
    model === "ios" ? "appstore.com" : "play.google.com",
  );
});

test.each([[["Cancel"]], [["Delete", "Cancel"]]])(
  "answering %j deletes nothing",
  async (answers) => {
    for (const name of ["Delete all data", ...answers]) await press(name);
    expect(takes.all()).toHaveLength(1);
    expect(disk.appPaths()).toEqual(PATHS);
    expect(lastToast()).toBeUndefined();
    expect(screen.getByLabelText("Delete all data")).toBeEnabled();
  },
);

test("a double tap does not answer the second question", async () => {
  const tapAt = { nativeEvent: { pageX: 200, pageY: 700 } };
  await press("Delete all data");
  for (const name of ["Delete", "Delete everything"]) {
    fireEvent.press(screen.getByRole("button", { name }), tapAt);
    await act(() => jest.advanceTimersByTimeAsync(400));
  }
  await press("Cancel");
  expect(takes.all()).toHaveLength(1);
});

test("a deletion that fails says so, and the next try finishes it", async () => {
  const steps = ["Delete all data", "Delete", "Delete everything"];
  phone.faultAt = (step) => (/unlink.*exports/.test(step) ? "fail" : undefined);
  for (const name of steps) await press(name);
  expect(lastToast()).toBe("Some data could not be deleted. Try again.");

  phone.revive();
  for (const name of steps) await press(name);
  expect(lastToast()).toBe("All data deleted");
  expect([...disk.appPaths(), ...disk.values.keys()]).toEqual([]);
  expect(loggedErrors()).toEqual([]);
  expect(screen.getByText("0 MB")).toBeOnTheScreen();
});

test("the space used is shown, and falls when the videos are deleted", async () => {
  expect(screen.getByText("Videos and their copies: 2 MB")).toBeOnTheScreen();
  expect(screen.queryByText(/This browser/)).toBeNull();
  for (const name of [DELETE_VIDEOS, "Cancel"]) await press(name);
  expect(disk.appPaths()).toEqual(PATHS);

  for (const name of [DELETE_VIDEOS, "Delete videos"]) await press(name);
  expect(lastToast()).toBe("Videos deleted. Your results are kept.");
  expect(disk.appPaths()).toEqual(["thumbs/a.8000.jpg"]);
  expect(takes.all()).toMatchObject([
    { holds: [{ angleDeg: 92.5 }], videoPath: null },
  ]);
  expect(screen.getByText("1 MB")).toBeOnTheScreen();
  expect(screen.getByLabelText(DELETE_VIDEOS)).toBeDisabled();
});

test("a video that cannot be removed is not reported as deleted", async () => {
  phone.faultAt = (step) => (/unlink.*videos/.test(step) ? "fail" : undefined);
  for (const name of [DELETE_VIDEOS, "Delete videos"]) await press(name);
  expect(lastToast()).toBe("Some videos could not be deleted. Try again.");
  phone.revive();
  for (const name of [DELETE_VIDEOS, "Delete videos"]) await press(name);
  expect(disk.appPaths()).toEqual(["thumbs/a.8000.jpg"]);
});

test("sizes are rounded up to a megabyte, and long ones read in gigabytes", () => {
  expect([0, 1, 999e6, 999.5e6, 27.04e9, 1.26e9].map(sizeText)).toEqual([
    "0 MB",
    "1 MB",
    "999 MB",
    "1 GB",
    "27 GB",
    "1.3 GB",
  ]);
});
