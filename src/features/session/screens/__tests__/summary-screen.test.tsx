import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { files } from "@/core/device/files";
import { takes } from "@/core/records/takes";
import { settings } from "@/core/records/settings";
import { changeHolds } from "@/core/takes/edits";
import { exportKey } from "@/features/video/export/export-plan";
import { disk } from "@/testing/phone/fake-disk";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { fakeVideoBytes } from "@/testing/video-bytes";
import {
  chipNames,
  choose,
  currentScreen,
  history,
  inReview,
  isChosen,
  navigation,
  openSummary,
  poster,
  press,
  settle,
} from "./session-fixture";

const SAVE = "Save video to gallery";
const WARNING = /The video is deleted when you leave/;

const waiting = () => takes.all().filter(({ stage }) => stage !== "closed");
const keyOf = (take, version) =>
  exportKey({ take, hold: take.holds[0], version });
const storeExport = (take, version, bytes) =>
  files.write(`exports/take/${version}.${keyOf(take, version)}.mp4`, bytes);
const nativeScreen = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.onDismissed).at(-1).props;
const LEAVE = "Delete video and leave";

test("shows the result, and Done leads to History with the video kept", async () => {
  await inReview();
  await openSummary();
  screen.getByText(/Duration 0:20/);
  screen.getByLabelText("Side, 92.5°. Your first in this mode");
  expect(poster()).not.toBeNull();
  expect(screen.queryByText(WARNING)).toBeNull();

  await press("Done");
  expect(navigation.getRootState().routes).toMatchObject([
    { name: "Tabs", params: { screen: "History" } },
  ]);
  expect(waiting()).toEqual([]);
  expect(disk.appPaths()).toContain(takes.find("take").videoPath);
});

test("a swipe closes it too, as that deletes nothing", async () => {
  await inReview();
  await openSummary();
  expect(nativeScreen().gestureEnabled).not.toBe(false);
  await act(async () =>
    nativeScreen().onDismissed({ nativeEvent: { dismissCount: 1 } }),
  );
  await waitFor(() => expect(waiting()).toEqual([]));
});

test("a note typed here is in History afterwards", async () => {
  await inReview();
  await openSummary();
  fireEvent.changeText(screen.getByLabelText("Note"), "Right leg");
  await press("Done");
  expect(takes.all()).toMatchObject([{ note: "Right leg" }]);
});

test("Discard asks once, then removes every direction, file and shared copy", async () => {
  settings.change({ keepVideos: false });
  await inReview({ holds: [{}, { mode: "back", angleDeg: 109 }] });
  await openSummary();
  await choose("Picture");
  await press("Share");
  await waitFor(() => expect(fakeShareSheet.offers).toHaveLength(1));
  await press("Discard");
  await press("Cancel");
  expect(history()).toHaveLength(2);

  await press("Discard");
  await press("Discard");
  await waitFor(() => expect(disk.appPaths()).toEqual([]));
  await waitFor(() => expect(takes.all()).toEqual([]));
  expect(currentScreen()).toBe("Tabs");
});

describe("with videos not kept", () => {
  beforeEach(() => settings.change({ keepVideos: false }));

  test.each([
    ["Done", () => press("Done")],
    ["the back button", () => press("Go back")],
    ["the system's back", () => act(async () => navigation.goBack())],
  ])(
    "it warns, and %s asks before it deletes the video alone",
    async (_, leave) => {
      await inReview();
      await openSummary();
      screen.getByText(WARNING);
      await leave();
      await press("Cancel");
      expect(currentScreen()).toBe("SessionSummary");
      expect(waiting()).toMatchObject([{ stage: "review" }]);

      await leave();
      await press(LEAVE);
      expect(currentScreen()).toBe("Tabs");
      await waitFor(() =>
        expect(disk.appPaths()).toEqual(["thumbs/take.8000.jpg"]),
      );
      expect(takes.all()).toMatchObject([{ videoPath: null }]);
      expect(waiting()).toEqual([]);
    },
  );

  test("no swipe closes it", async () => {
    await inReview();
    await openSummary();
    expect(nativeScreen().gestureEnabled).toBe(false);
  });

  test("neither a saved picture nor a cancelled share spares the question", async () => {
    fakeShareSheet.answer = "cancel";
    await inReview();
    await openSummary();
    await press("Share");
    fakeShareSheet.answer = "send";
    await choose("Picture");
    await press("Share");
    await press("Save picture");
    await screen.findByRole("button", { name: "Saved" });
    await press("Done");
    screen.getByText(/leaving deletes it\. .* stays for a day/);
    await press("Cancel");
  });

  test.each([
    ["bestMoment", "SessionSummary"],
    ["withAngle", "Tabs"],
  ])("after saving and sharing %s, Done ends on %s", async (version, ends) => {
    settings.change({ videoVersion: version });
    const { take, video } = await inReview();
    await storeExport(take, version, video);
    await openSummary();
    await press("Share");
    await press(SAVE);
    await screen.findByRole("button", { name: "Saved" });
    await press("Done");
    expect(currentScreen()).toBe(ends);
    if (ends !== "Tabs") await press(LEAVE);
    await waitFor(() => expect(waiting()).toEqual([]));
  });

  test("being torn down is not closing: the take and its video wait", async () => {
    await inReview();
    await openSummary();
    screen.unmount();
    await settle();
    expect(waiting()).toMatchObject([{ stage: "review" }]);
    expect(disk.appPaths()).toContain("videos/take.mp4");
  });

  test("it stays open under a save, so one that fails can be tried again", async () => {
    const { video } = await inReview();
    await openSummary();
    let fail;
    fakeGallery.delay = new Promise((_, reject) => (fail = reject));
    await press(SAVE);
    await press("Go back");
    await press("Done");
    await act(async () => fail(new Error("Photos is busy")));
    await settle();
    expect(waiting()).toMatchObject([{ stage: "review" }]);

    fakeGallery.delay = null;
    await press(SAVE);
    await screen.findByRole("button", { name: "Saved" });
    await press("Done");
    expect(fakeGallery.items).toMatchObject([{ bytes: video }]);
    expect(waiting()).toEqual([]);
  });

  test("a shared video outlives the screen, as the warning says", async () => {
    const { video } = await inReview();
    await openSummary();
    await press("Share");
    await screen.findByText(/copy of what you saved or shared stays for a day/);
    await press("Done");
    await waitFor(() =>
      expect(disk.appPaths()).not.toContain("videos/take.mp4"),
    );
    expect(disk.files.get(fakeShareSheet.offers[0].file)).toEqual(video);
  });
});

test("a take with no angle says so, offers its video, and leaves nothing", async () => {
  settings.change({ videoVersion: "bestMoment" });
  await inReview({ holds: [] });
  await openSummary();
  screen.getByText("No angle was held");
  screen.getByText(WARNING);
  expect(chipNames()).toEqual(["Original, 0:20", "With angle, 0:15"]);
  isChosen("Original");
  expect(screen.queryByRole("img")).toBeNull();

  await press(SAVE);
  await screen.findByRole("button", { name: "Saved" });
  expect(fakeGallery.items[0].name).toMatch(/_practice_\w{4}\.mp4$/);
  await press("Done");
  await waitFor(() => expect(disk.appPaths()).toEqual([]));
  await waitFor(() => expect(takes.all()).toEqual([]));
  expect(settings.current().videoVersion).toBe("bestMoment");
});

test("without a video it offers the picture", async () => {
  await inReview({ videoPath: null });
  await openSummary();
  await press("Save picture");
  await screen.findByRole("button", { name: "Saved" });
  expect(fakeGallery.items).toMatchObject([{ kind: "photo" }]);
  expect(takes.find("take").savedVersions).toEqual([
    expect.stringMatching(/^picture/),
  ]);
});

test.each([
  ["could not be stored", { thumbnailPath: null }],
  ["has gone", {}],
])("a picture that %s is not offered", async (_, hold) => {
  await inReview({ videoPath: null, holds: [hold] });
  await files.remove("thumbs");
  await openSummary();
  await screen.findByText(/no picture or video to save/);
  expect(screen.queryByRole("button", { name: /Save|Share/ })).toBeNull();
  await press("Done");
  expect(history()).toEqual(["Side 92.5"]);
});

test("a refused save is not marked as saved", async () => {
  fakePermissions.status.set("PHOTO_LIBRARY_ADD_ONLY", "blocked");
  await inReview();
  await openSummary();
  await press(SAVE);
  await screen.findByRole("button", { name: SAVE, busy: false });
  expect(takes.find("take").savedVersions).toEqual([]);
});

describe("versions", () => {
  test("the choice is remembered, and each is saved and marked by itself", async () => {
    const exported = await fakeVideoBytes({ seconds: 19 });
    const { take } = await inReview();
    await storeExport(take, "withAngle", exported);
    await openSummary();
    isChosen("Original");

    await choose("With angle");
    await press(SAVE);
    await screen.findByRole("button", { name: "Saved" });
    expect(fakeGallery.items).toMatchObject([
      { name: expect.stringContaining("_with-angle_"), bytes: exported },
    ]);
    expect(settings.current().videoVersion).toBe("withAngle");

    await choose("Original");
    screen.getByRole("button", { name: SAVE });
    await press("Done");
    expect(takes.find("take").savedVersions).toEqual([
      keyOf(take, "withAngle"),
    ]);
  });

  test.each([
    ["decimals", () => settings.change({ decimals: 0 })],
    ["skeleton", () => settings.change({ showSkeleton: false })],
    ["mode", () => changeHolds("take", ["a"], { mode: "back" })],
  ])(
    "after a change of %s, only the original is still Saved",
    async (_, change) => {
      settings.change({ videoVersion: "withAngle" });
      const { take } = await inReview({ holds: [{ id: "a" }] });
      const savedVersions = ["original", keyOf(take, "withAngle")];
      await takes.put({ ...take, savedVersions });
      await openSummary();
      screen.getByRole("button", { name: "Saved" });
      await act(async () => change());
      screen.getByRole("button", { name: SAVE });
      await choose("Original");
      screen.getByRole("button", { name: "Saved" });
    },
  );

  test("a damaged track is named, and leaves the original usable", async () => {
    settings.change({ videoVersion: "withAngle" });
    const { video } = await inReview();
    await files.write("videos/take.track", Buffer.alloc(400, 7));
    await openSummary();
    await screen.findByText(/leg lines are missing/);
    expect(chipNames()).toEqual(["Original, 0:20", "Picture"]);
    await press(SAVE);
    await screen.findByRole("button", { name: "Saved" });
    expect(fakeGallery.items).toMatchObject([{ bytes: video }]);
  });

  test.each([
    ["Use the original video", "video/mp4"],
    ["Use the picture", "image/jpeg"],
  ])("after a failed export, “%s” shares that", async (choice, type) => {
    settings.change({ videoVersion: "bestMoment" });
    await inReview();
    await openSummary();
    await files.remove("videos/take.track");
    await press("Share");
    expect(fakeShareSheet.offers).toEqual([]);
    await press(choice);
    await waitFor(() =>
      expect(fakeShareSheet.offers).toMatchObject([{ type }]),
    );
    expect(fakeShareSheet.offers[0].file).not.toContain("best-moment");
  });
});
