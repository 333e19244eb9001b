import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import { SheetHost } from "@/components/sheet-host";
import { files } from "@/core/device/files";
import { openRecords } from "@/core/records/all-records";
import { sessions } from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { STORE_LINK } from "@/features/settings/domain/store-link";
import { disk } from "@/testing/phone/fake-disk";
import { phone, PHONE_MODELS } from "@/testing/phone/fake-phone";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { aSession } from "@/testing/records";
import { SettingsScreen } from "../settings-screen";

jest.useFakeTimers();

const toasts = jest.spyOn(Toast, "show");
const lastToast = () => toasts.mock.lastCall?.[0].props.text;
const PATHS = ["exports/a/clip.mp4", "share/a/clip.mp4", "thumbs/a.jpg"];

async function press(name, { role = "button", thenWaitMs = 1000 } = {}) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(thenWaitMs));
}

beforeEach(async () => {
  toasts.mockClear();
  await openRecords();
  sessions.put(aSession({ id: "a" }));
  for (const path of PATHS) await files.write(path, Uint8Array.of(1));
  render(
    <>
      <SettingsScreen />
      <SheetHost />
    </>,
  );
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

test.each(PHONE_MODELS)("%s offers the store link", async (model) => {
  phone.become(model);
  await press("Share this app");
  expect(fakeShareSheet.offers).toMatchObject([{ text: STORE_LINK }]);
});

test.each([[["Cancel"]], [["Delete", "Cancel"]]])(
  "answering %j deletes nothing",
  async (answers) => {
    for (const name of ["Delete all data", ...answers]) await press(name);
    expect(sessions.all()).toHaveLength(1);
    expect(disk.appPaths()).toEqual(PATHS);
    expect(lastToast()).toBeUndefined();
    expect(screen.getByLabelText("Delete all data")).toBeEnabled();
  },
);

test("the second question is not there for a double tap to answer", async () => {
  await press("Delete all data");
  await press("Delete", { thenWaitMs: 400 });
  expect(screen.queryByText("Delete everything")).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(400));
  await press("Cancel");
  expect(sessions.all()).toHaveLength(1);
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
});
