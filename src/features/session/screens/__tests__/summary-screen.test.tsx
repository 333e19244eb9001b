import { act, screen, waitFor } from "@testing-library/react-native";
import { files } from "@/core/device/files";
import { sessions } from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { takes } from "@/core/records/takes";
import { disk } from "@/testing/phone/fake-disk";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { fakeVideoBytes } from "@/testing/video-bytes";
import {
  navigation,
  openScreen,
  press,
  recorded,
  settle,
} from "./session-stage";

const SAVE = "Save video to gallery";
const WARNING = /The video is deleted when you leave/;

async function inReview(change) {
  const stored = await recorded(change);
  takes.put({ ...stored.session, stage: "review", earlierId: null });
  return stored;
}
const openSummary = () => openScreen("SessionSummary");
const chosenVersion = (name) =>
  screen.getByRole("radio", { name, checked: true });

test("shows the result, and Done leads to History with the video kept", async () => {
  await inReview();
  await openSummary();
  for (const text of ["92.5°", "Side", "0:20"]) screen.getByText(text);
  screen.getByRole("img", { name: "Picture of your best angle" });
  expect(screen.queryByText(WARNING)).toBeNull();

  await press("Done");
  expect(navigation.getRootState().routes).toMatchObject([
    { name: "Tabs", params: { screen: "History" } },
  ]);
  expect(takes.all()).toEqual([]);
  expect(disk.appPaths()).toContain(sessions.find("take").videoPath);
});

describe("with videos not kept", () => {
  beforeEach(() => settings.change({ keepVideos: false }));

  test.each([
    ["Done", () => press("Done")],
    ["the back button", () => press("Go back")],
    ["the system's back", () => act(async () => navigation.goBack())],
    [
      "a swipe",
      () =>
        act(async () =>
          screen.UNSAFE_root.findAll(({ props }) => props.onDismissed)
            .at(-1)
            .props.onDismissed({ nativeEvent: { dismissCount: 1 } }),
        ),
    ],
  ])("it warns, and %s deletes the video alone", async (_, leave) => {
    await inReview();
    await openSummary();
    screen.getByText(WARNING);
    await leave();
    await waitFor(() => expect(disk.appPaths()).toEqual(["thumbs/take.jpg"]));
    expect(sessions.all()).toMatchObject([{ videoPath: null }]);
    expect(takes.all()).toEqual([]);
  });

  test("being torn down is not closing: the take and its video wait", async () => {
    await inReview();
    await openSummary();
    screen.unmount();
    await settle();
    expect(takes.all()).toMatchObject([{ stage: "review" }]);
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
    expect(takes.all()).toMatchObject([{ stage: "review" }]);

    fakeGallery.delay = null;
    await press(SAVE);
    await screen.findByRole("button", { name: "Saved" });
    await press("Done");
    expect(fakeGallery.items).toMatchObject([{ bytes: video }]);
    expect(takes.all()).toEqual([]);
  });

  test("a shared video outlives the screen", async () => {
    const { video } = await inReview();
    await openSummary();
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
  expect([sessions.all(), takes.all()]).toEqual([[], []]);
  expect(settings.current().videoVersion).toBe("bestMoment");
});

test("without a video it offers the picture, and with neither only Done", async () => {
  await inReview({ videoPath: null });
  await openSummary();
  await press("Save picture");
  await screen.findByRole("button", { name: "Saved" });
  expect(fakeGallery.items).toMatchObject([{ kind: "photo" }]);
  expect(sessions.find("take").savedVersions).toEqual(["picture"]);

  act(() => void sessions.put({ ...sessions.find("take"), bestAngleDeg: 0 }));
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
    await inReview();
    await files.write("exports/take/withAngle-en-US-1-legs.mp4", exported);
    await openSummary();
    chosenVersion("Original");

    await press("With angle", "radio");
    await press(SAVE);
    await screen.findByRole("button", { name: "Saved" });
    expect(fakeGallery.items).toMatchObject([
      { name: expect.stringContaining("_93deg_with-angle_"), bytes: exported },
    ]);
    expect(settings.current().videoVersion).toBe("withAngle");

    await press("Original", "radio");
    screen.getByRole("button", { name: SAVE });
    await press("Done");
    expect(sessions.find("take").savedVersions).toEqual(["withAngle"]);
  });

  test("a damaged track is named, and leaves the original usable", async () => {
    settings.change({ videoVersion: "withAngle" });
    const { video } = await inReview();
    await files.write("videos/take.track", Buffer.alloc(400, 7));
    await openSummary();
    await screen.findByText(/^Original only/);
    expect(screen.queryByRole("radio")).toBeNull();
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
