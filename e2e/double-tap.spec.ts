// Every control on every screen is double-tapped, 60 to 400 ms apart. Each must
// act once, and the test fails if it meets a control that it leaves out.
import { button, expect, test } from "./support/app";
import { dancerVideo } from "./support/dancer-video";
import { doubleTapper } from "./support/double-tap";
import {
  bestAngle,
  holding,
  timeline,
  waitForTimer,
} from "./support/measuring";
import {
  dragHandle,
  editorOpens,
  middleOf,
  reading,
} from "./support/protractor";
import { removeFolder, storedPaths, storedRecords } from "./support/storage";
import { storedSession } from "./support/stored-session";

test("a double tap acts once and loses nothing", async ({ openApp }) => {
  test.slow();
  const { doubleTap, neverTapped } = doubleTapper();
  let page;
  const downloads = [];
  const control = (role, name) =>
    page.getByRole(role, { name, exact: true }).last();
  const tap = (name, role = "button") => doubleTap(control(role, name));
  const shows = (text) =>
    expect(
      page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
  const isOn = (title) => expect(control("heading", title)).toBeVisible();
  const hasStored = (name, count) =>
    expect.poll(() => storedRecords(page, name)).toHaveLength(count);
  const videos = async () =>
    (await storedPaths(page)).filter((path) => /^videos.*mp4$/.test(path));
  async function choose(...names) {
    for (const name of names) {
      await tap(name, "radio");
      await expect(control("radio", name)).toBeChecked();
    }
  }
  async function open(options) {
    page = await openApp(options);
    page.on("download", (file) => downloads.push(file.suggestedFilename()));
  }

  await test.step("Measure and Summary", async () => {
    // The first hint shows only until she holds an angle.
    await open({
      camera: dancerVideo(timeline([{ kind: "away", seconds: 1 }])).path,
    });
    await tap("Got it");
    await open({
      camera: holding(100).path,
      records: { settings: { firstRunDone: true } },
    });
    await tap("Flip camera");
    await expect
      .poll(() => storedRecords(page, "settings"))
      .toMatchObject({ facing: "back" });
    // Her side extension moves the chip back, so it may not stay checked.
    for (const name of ["Front", "Back", "Side"]) await tap(name, "radio");
    await bestAngle(page);
    await tap("Reset best");
    await tap("Undo");

    await tap("Record");
    await waitForTimer(page, 2);
    await bestAngle(page);
    await tap("Stop");
    await isOn("Session summary");
    await tap(/Your first in this mode$/);
    await tap("Discard");
    await isOn("Discard this take?");
    await tap("Cancel");
    await tap("Done");
    await isOn("History");
    expect(await videos()).toHaveLength(1);
  });

  await test.step("the protractor", async () => {
    await tap("Protractor", "tab");
    const chooser = page.waitForEvent("filechooser");
    await tap("Choose from gallery");
    await (await chooser).setFiles([]);
    await tap("Take photo");
    await shows("For turnout");
    await tap("Take photo");
    await editorOpens(page);
    await hasStored("measurements", 0);
    await tap("Flip");
    await expect(reading(page)).toHaveText("270.0°");

    await tap("Top-down fix", "switch");
    await choose("Rectangle", "Square");
    for (const number of [1, 2, 3, 4]) {
      const { x, y } = await middleOf(button(page, `Corner ${number}`));
      await dragHandle(page, `Corner ${number}`, { x: x + 9, y: y + 9 });
    }
    await tap("Straighten");
    await tap("Straighten anyway");
    await shows("Straightened by four corners");
    await tap("Move the corners");
    await tap("Cancel");
    await hasStored("measurements", 0);
    await tap("Go back");
    await isOn("Leave without saving?");
    await tap("Cancel");
    await tap("Save to gallery");
    await expect.poll(() => downloads).toHaveLength(1);
    await tap("Save");
    await isOn("Protractor");
    await hasStored("measurements", 1);
    await tap(/°/);
    await tap("Delete");
    await isOn("Delete this measurement?");
    await tap("Delete");
    await hasStored("measurements", 0);
  });

  await test.step("History and Detail", async () => {
    // The seed replaces the records, and the first take would be recovered.
    await removeFolder(page, "videos");
    const { take, files } = storedSession();
    const other = storedSession({ id: "other", angleDeg: 70 });
    await open({
      records: { takes: [take, other.take] },
      files: { ...files, ...other.files },
    });
    downloads.length = 0;
    await tap("Open Settings");
    await tap("History", "tab");
    await choose("90 days", "30 days", "Back");
    await tap("Show all sessions");
    await choose("Side", "All modes", "30 days", "All time");
    await tap(/92\.5°/);
    await isOn("Session");

    await tap("Play");
    await tap("Pause");
    await tap(/^Side, 92\.5°/, "radio");
    await tap(/Personal best/);
    await tap("How this is measured");
    await tap("Close");
    await tap("Enlarge");
    await tap("Shrink");
    await tap(/^Side.*Correct$/);
    await tap("Front", "radio");
    await tap(/^Front.*Correct$/);
    await tap("Straddle", "radio");
    await tap(/^Straddle.*Correct$/);
    await tap("Front split", "radio");
    await tap(/^Front split.*Correct$/);
    await tap("Don’t count this");
    await tap(/not counted$/, "radio");
    await choose(/^This lift/);
    await tap(/Correct$/);
    await tap("Count this again");
    await choose(/^With angle/);
    await tap("Save video to gallery");
    await isOn("Adding the angle to your video");
    await tap("Cancel");
    await isOn("Session");
    await choose(/^Best moment/);
    await tap("Share");
    await expect.poll(() => downloads, { timeout: 90_000 }).toHaveLength(1);
    await choose("Picture");
    await tap("Save picture");
    await expect.poll(() => downloads).toHaveLength(2);
    await choose(/^Original/);
    await tap("Save video to gallery");
    await expect.poll(() => downloads).toHaveLength(3);
    await tap("Saved");
    await isOn("Save another copy?");
    await tap("Save again");
    await expect.poll(() => downloads).toHaveLength(4);

    await tap("Delete video, keep result");
    await isOn("Delete this video?");
    expect(await videos()).toHaveLength(2);
    await tap("Delete");
    await expect.poll(videos).toEqual([other.take.videoPath]);
    await tap("Delete");
    await isOn("Delete this session?");
    await hasStored("takes", 2);
    await tap("Delete");
    await isOn("History");
    await hasStored("takes", 1);
  });

  await test.step("Settings", async () => {
    await tap("Settings", "tab");
    await choose(/^0 /, /^1 /);
    await tap("Keep session videos", "switch");
    await tap("Show skeleton", "switch");
    await expect
      .poll(() => storedRecords(page, "settings"))
      .toMatchObject({ keepVideos: false, showSkeleton: false });
    await tap("Share this app");
    await tap("Technical details");
    await tap("Go back");
    await tap("Delete all videos, keep results");
    await isOn("Delete all videos?");
    expect(await videos()).toHaveLength(1);
    await tap("Delete videos");
    await expect.poll(videos).toEqual([]);
    await tap("History", "tab");
    await tap(/70\.0°/);
    await isOn("Session");
    await tap("Go back");
    await tap("Settings", "tab");
    await tap("Delete all data");
    await tap("Delete");
    await isOn("Are you sure?");
    await hasStored("takes", 1);
    await tap("Delete everything");
    await hasStored("takes", 0);
    await tap("Measure", "tab");
  });

  await test.step("no camera, and an export that fails", async () => {
    const { take, files } = storedSession();
    await open({
      camera: "none",
      initScript: "delete VideoEncoder",
      records: { takes: [take] },
      files,
    });
    await tap("Try again");
    await tap("Open Protractor");
    await isOn("Protractor");
    await tap("History", "tab");
    await tap(/92\.5°/);
    await choose(/^With angle/);
    await tap("Share");
    await tap("Details");
    await tap("Use the original video");
    await expect.poll(() => downloads).toHaveLength(5);
    await tap("Share");
    await tap("Use the picture");
    await expect.poll(() => downloads).toHaveLength(6);
  });

  expect(downloads).toHaveLength(6);
  const isDragHandle = (name) => /^(Vertex|Arm|Corner)/.test(name);
  expect(neverTapped().filter((name) => !isDragHandle(name))).toEqual([]);
});
