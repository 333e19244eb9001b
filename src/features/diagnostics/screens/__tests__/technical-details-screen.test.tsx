import { screen } from "@testing-library/react-native";
import { recordFrame, recordVerifyTime } from "@/core/device/pose-feed/status";
import { logError } from "@/core/log/error-log";
import { phone } from "@/testing/phone/fake-phone";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { mountApp, tap } from "@/testing/phone/mount-app";

async function openDetails() {
  await mountApp();
  await tap("Settings", "tab");
  await tap(/Technical details/);
}

test("before any measuring or error, it says so", async () => {
  await openDetails();
  expect(screen.getByText("iOS 18.0")).toBeTruthy();
  expect(screen.getAllByText("Not measured yet")).toHaveLength(3);
  expect(screen.getByText("No errors have been recorded.")).toBeTruthy();
});

test("it shows the figures and errors, and shares them only when asked", async () => {
  phone.become("android14");
  for (let frame = 0; frame < 10; frame++)
    recordFrame({ width: 720, height: 1280 }, frame * 80, true);
  recordVerifyTime(431.4);
  logError("camera.failed", new Error("No lens"));
  logError("gallery.add", "Refused");
  logError("gallery.add", "Refused");

  await openDetails();
  for (const text of ["720 × 1280", "13", "431", "Error: No lens"])
    expect(screen.getByText(text)).toBeTruthy();
  expect(fakeShareSheet.offers).toEqual([]);

  await tap("Share");
  const [{ text: message }] = fakeShareSheet.offers;
  expect(
    message
      .replace(/^.* UTC /gm, "")
      .split("\n")
      .slice(2),
  ).toEqual([
    "System: Android 14 (API 34), Acme One",
    "Camera size: 720 × 1280",
    "Frames a second: 13",
    "Second model (ms): 431",
    "Errors: 2",
    "",
    "gallery.add ×2",
    "Refused",
    "",
    "camera.failed",
    "Error: No lens",
  ]);
});
