import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { files } from "@/core/device/files";
import { decodeImage } from "@/core/overlay/decode-image";
import { loggedErrors } from "@/core/log/error-log";
import { openRecords } from "@/core/records/all-records";
import { takes } from "@/core/records/takes";
import { settings } from "@/core/records/settings";
import { disk } from "@/testing/phone/fake-disk";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { fakeWebView } from "@/testing/phone/fake-web-view";
import {
  chipNames,
  choose,
  currentScreen,
  history,
  openDetail,
  posterFiles,
  press,
  recorded,
  settle,
  storeBestFrame,
} from "./session-fixture";

test("a note is stored as it is typed, with room to type it", async () => {
  await recorded();
  await openDetail();
  const keyboard = (event) => act(() => DeviceEventEmitter.emit(event, {}));
  const field = screen.getByLabelText("Note");
  keyboard("keyboardDidShow");
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
  fireEvent.changeText(field, "<b>Left</b> leg 🩰");
  keyboard("keyboardDidHide");
  screen.getByRole("button", { name: "Share" });
  expect(screen.getByLabelText("Note")).toBe(field);

  await settle();
  screen.unmount();
  await openRecords();
  expect(takes.find("take").note).toBe("<b>Left</b> leg 🩰");
});

test("a session from 0.1.0, which kept no frame, opens without an error", async () => {
  await recorded({ holds: [{ framePath: "frames/take.jpg" }] });
  await files.remove("frames");
  await openDetail();
  await settle();
  expect(loggedErrors()).toEqual([]);
});

test("a version saved on an earlier visit asks before it is saved again", async () => {
  await recorded({ savedVersions: ["original"] });
  await openDetail();
  await press("Saved");
  expect(fakeGallery.items).toEqual([]);
  await press("Save again");
  await waitFor(() => expect(fakeGallery.items).toHaveLength(1));
  await settle();
  expect(takes.find("take").savedVersions).toEqual(["original"]);
});

describe("the picture of a version 1 session, which stored no frame", () => {
  const savedVersions = ["picture", "withAngle"];

  test("comes from its video, once, and is not the thumbnail that was saved", async () => {
    await recorded({ savedVersions });
    await openDetail();
    // This export is trimmed and captioned, so it is not the file that was saved.
    await choose("With angle");
    screen.getByRole("button", { name: "Save video to gallery" });
    await choose("Picture");
    await press("Save picture");
    await screen.findByRole("button", { name: "Saved" });
    const picture = decodeImage(fakeGallery.items[0].bytes);
    expect([picture.width(), picture.height()]).toEqual([720, 1280]);
    expect(posterFiles()).toHaveLength(2);

    screen.unmount();
    await openDetail();
    await choose("Picture");
    await waitFor(() => expect(posterFiles()).toHaveLength(2));
    expect(fakeWebView.loads).toBe(1);
    expect(disk.appPaths().join()).not.toContain("scratch/");
  });

  test("is the thumbnail when the video cannot be decoded", async () => {
    fakeWebView.page = (host) =>
      host.end({ kind: "failed", fault: "unsupported", cause: "No decoder" });
    await recorded({ savedVersions });
    await openDetail();
    await choose("Picture");
    await press("Save picture");
    await waitFor(() =>
      expect(fakeGallery.items).toMatchObject([
        { bytes: Buffer.from("a picture") },
      ]),
    );
    expect(
      loggedErrors()
        .map(({ message }) => message)
        .join(),
    ).toContain("No decoder");
  });

  test("does not hold up a deletion while it is being taken", async () => {
    fakeWebView.page = () => {};
    await recorded();
    await openDetail();
    await choose("Picture");
    await waitFor(() => expect(fakeWebView.loads).toBe(1));
    await press("Delete");
    await press("Delete");
    await waitFor(() => expect(disk.appPaths()).toEqual([]), {
      timeout: 10_000,
    });
  });
});

test("after a change of decimals, the picture is no longer Saved", async () => {
  await recorded({ videoPath: null });
  await storeBestFrame();
  await openDetail();
  await press("Save picture");
  await screen.findByRole("button", { name: "Saved" });
  await act(async () => settings.change({ decimals: 0 }));
  await settle();
  screen.getByRole("button", { name: "Save picture" });
});

test("the picture is still previewed after the video has been deleted", async () => {
  await recorded();
  await storeBestFrame();
  await openDetail();
  await choose("Picture");
  await waitFor(() => expect(posterFiles()).toHaveLength(2));
  await press("Delete video, keep result");
  await press("Delete");
  await waitFor(() => expect(disk.appPaths()).not.toContain("videos/take.mp4"));
  await settle();
  await waitFor(() => expect(posterFiles()).toHaveLength(2));
  expect(posterFiles().filter((path) => !disk.files.has(path))).toEqual([]);
});

test("Delete asks, then removes the record and every file, but not what was saved", async () => {
  await recorded();
  await openDetail();
  await press("Save video to gallery");
  await screen.findByRole("button", { name: "Saved" });
  await press("Share");
  await press("Delete");
  await press("Cancel");
  expect(takes.all()).toHaveLength(1);

  await press("Delete");
  await press("Delete");
  await waitFor(() => expect(disk.appPaths()).toEqual([]));
  expect(history()).toEqual([]);
  expect(currentScreen()).toBe("Tabs");
  expect(fakeGallery.items).toHaveLength(1);
});

test("a missing video is named, and the session can still be deleted", async () => {
  await recorded();
  await files.remove("videos");
  await openDetail();
  await screen.findByText("The video is missing or damaged.");
  screen.getByRole("button", { name: "Save picture" });
  expect(screen.queryByRole("button", { name: "Play" })).toBeNull();
  await press("Delete");
  await press("Delete");
  expect(history()).toEqual([]);
});

test("“Delete video, keep result” asks, then leaves the angle, note and picture", async () => {
  await recorded({ note: "Left leg" });
  await storeBestFrame();
  await openDetail();
  await press("Share");
  await press("Delete video, keep result");
  await press("Cancel");
  expect(disk.appPaths()).toContain("videos/take.mp4");

  await press("Delete video, keep result");
  await press("Delete");
  await screen.findByText("This session has no video.");
  await waitFor(() =>
    expect(disk.appPaths().filter((path) => !path.endsWith(".jpg"))).toEqual(
      [],
    ),
  );
  expect(takes.all()).toMatchObject([
    { holds: [{ angleDeg: 92.5 }], note: "Left leg", videoPath: null },
  ]);
  expect(screen.queryByRole("button", { name: /Play|keep result/ })).toBeNull();
  await press("Save picture");
  await screen.findByRole("button", { name: "Saved" });
});

test("a video that the parser does not understand is saved and shared as it is", async () => {
  settings.change({ videoVersion: "withAngle" });
  const { video } = await recorded();
  const unparsed = video.slice(0, video.length / 2);
  await files.write("videos/take.mp4", unparsed);
  await openDetail();
  await screen.findByText(/cannot read this video’s format/);
  expect(chipNames()).toEqual(["Original, 0:20", "Picture"]);
  await press("Save video to gallery");
  await screen.findByRole("button", { name: "Saved" });
  await press("Share");
  expect(fakeGallery.items).toMatchObject([{ bytes: unparsed }]);
  expect(disk.files.get(fakeShareSheet.offers[0].file)).toEqual(unparsed);
});

test("a session with a video offers its picture too, at the camera's size", async () => {
  await recorded();
  await storeBestFrame();
  await openDetail();
  await choose("Picture");
  await press("Save picture");
  await screen.findByRole("button", { name: "Saved" });
  const picture = decodeImage(fakeGallery.items[0].bytes);
  expect([picture.width(), picture.height()]).toEqual([720, 1280]);
  expect(settings.current().videoVersion).toBe("original");
});

test("the mode can be corrected, and names the next file", async () => {
  await recorded();
  await openDetail();
  await press("Share");
  await press("Side, 92.5°. Correct");
  await press("Back", "radio");
  screen.getByRole("button", { name: "Back, 92.5°. Correct" });
  expect(history()).toEqual(["Back 92.5 with video"]);
  await press("Share");
  expect(fakeShareSheet.offers.map(({ file }) => file)).toEqual([
    expect.stringContaining("_side_93deg"),
    expect.stringContaining("_back_93deg"),
  ]);
});
