import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { files } from "@/core/device/files";
import { drafts } from "@/core/records/drafts";
import { sessions } from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { changeMode } from "@/core/sessions/lookup";
import { exportKey } from "@/features/video/export/export-plan";
import { disk } from "@/testing/phone/fake-disk";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { aSession } from "@/testing/records";
import { fakeVideoBytes } from "@/testing/video-bytes";
import {
  chipNames,
  choose,
  currentScreen,
  navigation,
  openScreen,
  press,
  recorded,
  settle,
} from "./session-fixture";

const SAVE = "Save video to gallery";
const WARNING = /The video is deleted when you leave/;

async function inReview(change) {
  const stored = await recorded(change);
  await drafts.put({ ...stored.session, stage: "review", earlierId: null });
  return stored;
}
const openSummary = () => openScreen("SessionSummary");
const chosenVersion = (name) =>
  screen.getByRole("radio", { name: new RegExp(`^${name}`), checked: true });
const nativeScreen = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.onDismissed).at(-1).props;
const LEAVE = "Delete video and leave";

test("shows the result, and Done leads to History with the video kept", async () => {
  await inReview();
  await openSummary();
  screen.getByText("Duration 0:20");
  screen.getByText("Your first session in this mode");
  for (const label of ["Best angle 92.5°", "Mode: Side. Change"])
    screen.getByLabelText(label);
  screen.getByRole("img", { name: "Picture of your best angle" });
  expect(screen.queryByText(WARNING)).toBeNull();

  await press("Done");
  expect(navigation.getRootState().routes).toMatchObject([
    { name: "Tabs", params: { screen: "History" } },
  ]);
  expect(drafts.all()).toEqual([]);
  expect(disk.appPaths()).toContain(sessions.find("take").videoPath);
});

test("a swipe closes it too, as that deletes nothing", async () => {
  await inReview();
  await openSummary();
  expect(nativeScreen().gestureEnabled).not.toBe(false);
  await act(async () =>
    nativeScreen().onDismissed({ nativeEvent: { dismissCount: 1 } }),
  );
  await waitFor(() => expect(drafts.all()).toEqual([]));
});

test("a note typed here is in History afterwards", async () => {
  await inReview();
  await openSummary();
  fireEvent.changeText(screen.getByLabelText("Note"), "Right leg");
  await press("Done");
  expect(sessions.all()).toMatchObject([{ note: "Right leg" }]);
});

test("Discard asks once, then removes the take with its files and closes", async () => {
  settings.change({ keepVideos: false });
  await inReview();
  await openSummary();
  await press("Discard");
  await press("Cancel");
  expect(sessions.all()).toHaveLength(1);

  await press("Discard");
  await press("Discard");
  await waitFor(() => expect(disk.appPaths()).toEqual([]));
  expect([sessions.all(), drafts.all()]).toEqual([[], []]);
  expect(currentScreen()).toBe("Tabs");
});

describe("an offer that was open at Stop", () => {
  beforeEach(async () => {
    const startedAt = "2027-01-05T18:00:00+09:00";
    await sessions.put(aSession({ startedAt, bestAngleDeg: 100 }));
    await sessions.put(aSession({ startedAt, bestAngleDeg: 90, mode: "back" }));
    await inReview({ suggestedMode: "back" });
    await openSummary();
    screen.getByText("7.5° lower than last time");
  });

  test.each([
    ["Switch to Back", "back", "Personal best, up 2.5°"],
    ["Keep in Side", "side", "7.5° lower than last time"],
  ])("returns, and “%s” answers it", async (answer, mode, comparison) => {
    screen.getByText(/looked like an arabesque, 92.5°/);
    await press(answer);
    expect(screen.queryByText(/looked like/)).toBeNull();
    screen.getByText(comparison);
    await press("Done");
    expect(sessions.find("take").mode).toBe(mode);
  });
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
      expect(drafts.all()).toMatchObject([{ stage: "review" }]);

      await leave();
      await press(LEAVE);
      expect(currentScreen()).toBe("Tabs");
      await waitFor(() => expect(disk.appPaths()).toEqual(["thumbs/take.jpg"]));
      expect(sessions.all()).toMatchObject([{ videoPath: null }]);
      expect(drafts.all()).toEqual([]);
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
    screen.getByRole("button", { name: LEAVE });
    await press("Cancel");
  });

  test.each([
    ["bestMoment", "SessionSummary"],
    ["withAngle", "Tabs"],
  ])("after saving and sharing %s, Done ends on %s", async (version, ends) => {
    settings.change({ videoVersion: version });
    const { session, video } = await inReview();
    await files.write(`exports/take/${exportKey(session, version)}.mp4`, video);
    await openSummary();
    await press("Share");
    await press(SAVE);
    await screen.findByRole("button", { name: "Saved" });
    await press("Done");
    expect(currentScreen()).toBe(ends);
    if (ends !== "Tabs") await press(LEAVE);
    await waitFor(() => expect(drafts.all()).toEqual([]));
  });

  test("being torn down is not closing: the take and its video wait", async () => {
    await inReview();
    await openSummary();
    screen.unmount();
    await settle();
    expect(drafts.all()).toMatchObject([{ stage: "review" }]);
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
    expect(drafts.all()).toMatchObject([{ stage: "review" }]);

    fakeGallery.delay = null;
    await press(SAVE);
    await screen.findByRole("button", { name: "Saved" });
    await press("Done");
    expect(fakeGallery.items).toMatchObject([{ bytes: video }]);
    expect(drafts.all()).toEqual([]);
  });

  test("a shared video outlives the screen, as the warning says", async () => {
    const { video } = await inReview();
    await openSummary();
    screen.getByText(/copy of what you save or share may stay for a day/);
    await press("Share");
    await press("Done");
    await waitFor(() =>
      expect(disk.appPaths()).not.toContain("videos/take.mp4"),
    );
    expect(disk.files.get(fakeShareSheet.offers[0].file)).toEqual(video);
  });
});

test("a take with no angle says so, offers its video, and leaves nothing", async () => {
  settings.change({ videoVersion: "bestMoment" });
  await inReview({ bestAngleDeg: 0 });
  await openSummary();
  screen.getByText("No angle was held");
  screen.getByText(WARNING);
  screen.getByText("“Best moment” needs a held angle.");
  chosenVersion("Original");
  expect(screen.queryByRole("img")).toBeNull();

  await press(SAVE);
  await screen.findByRole("button", { name: "Saved" });
  expect(fakeGallery.items[0].name).toMatch(/_side_\w{4}\.mp4$/);
  await press("Done");
  await waitFor(() => expect(disk.appPaths()).toEqual([]));
  expect([sessions.all(), drafts.all()]).toEqual([[], []]);
  expect(settings.current().videoVersion).toBe("bestMoment");
});

test("without a video it offers the picture, and with neither only Done", async () => {
  await inReview({ videoPath: null });
  await openSummary();
  await press("Save picture");
  await screen.findByRole("button", { name: "Saved" });
  expect(fakeGallery.items).toMatchObject([{ kind: "photo" }]);
  expect(sessions.find("take").savedVersions).toEqual([
    expect.stringMatching(/^picture/),
  ]);

  await act(() => sessions.put({ ...sessions.find("take"), bestAngleDeg: 0 }));
  expect(screen.queryByRole("button", { name: /Save|Share/ })).toBeNull();
  screen.getByRole("button", { name: "Done" });
});

test("a refused save is not marked as saved", async () => {
  fakePermissions.status.set("PHOTO_LIBRARY_ADD_ONLY", "blocked");
  await inReview();
  await openSummary();
  await press(SAVE);
  await screen.findByRole("button", { name: SAVE, busy: false });
  expect(sessions.find("take").savedVersions).toEqual([]);
});

describe("versions", () => {
  test("the choice is remembered, and each is saved and marked by itself", async () => {
    const exported = await fakeVideoBytes({ seconds: 19 });
    const key = exportKey((await inReview()).session, "withAngle");
    await files.write(`exports/take/${key}.mp4`, exported);
    await openSummary();
    chosenVersion("Original");

    await choose("With angle");
    await press(SAVE);
    await screen.findByRole("button", { name: "Saved" });
    expect(fakeGallery.items).toMatchObject([
      { name: expect.stringContaining("_93deg_with-angle_"), bytes: exported },
    ]);
    expect(settings.current().videoVersion).toBe("withAngle");

    await choose("Original");
    screen.getByRole("button", { name: SAVE });
    await press("Done");
    expect(sessions.find("take").savedVersions).toEqual([key]);
  });

  test.each([
    ["decimals", () => settings.change({ decimals: 0 })],
    ["skeleton", () => settings.change({ showSkeleton: false })],
    ["mode", () => changeMode("take", "back")],
  ])(
    "after a change of %s, only the original is still Saved",
    async (_, change) => {
      settings.change({ videoVersion: "withAngle" });
      const key = exportKey(aSession(), "withAngle");
      await inReview({ savedVersions: ["original", key] });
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
    ["Use the best-frame picture", "image/jpeg"],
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
