// A take of several lifts, through Summary and Detail.
import { screen, waitFor } from "@testing-library/react-native";
import { files } from "@/core/device/files";
import { takes } from "@/core/records/takes";
import { settings } from "@/core/records/settings";
import { developpe } from "@/testing/dancer/timeline";
import { disk } from "@/testing/phone/fake-disk";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { fakePlayer } from "@/testing/phone/fake-player";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { fakeWebView } from "@/testing/phone/fake-web-view";
import { aTake } from "@/testing/records";
import { dancerFrames } from "@/testing/tracks";
import { fakeVideoBytes } from "@/testing/video-bytes";
import {
  choose,
  currentScreen,
  history,
  holdNames,
  inReview,
  isChosen,
  openDetail,
  openSummary,
  press,
  recorded,
} from "./session-fixture";

const holds = [
  { id: "degage", atSec: 3, angleDeg: 38, mode: "side" },
  { id: "arabesque", atSec: 8, angleDeg: 109, mode: "back" },
  { id: "weaker", atSec: 13, angleDeg: 85, mode: "back" },
  { id: "straddle", atSec: 16, angleDeg: 171, mode: "side", split: true },
];
const PRACTICE = { holds, trackHolds: holds };
const HISTORY = ["Side 38", "Back 109", "Straddle 171"].map(
  (session) => `${session} with video`,
);

const results = () =>
  screen
    .getAllByRole("button", { name: /°\. (?!Correct)/ })
    .map(({ props }) => props.accessibilityLabel);

async function correct(answer, role) {
  await press(/Correct$/);
  await press(answer, role);
}

test("Summary lists every lift and session, and opens on her highest extension", async () => {
  const yesterday = [
    { mode: "back", angleDeg: 107 },
    { split: true, angleDeg: 160 },
  ];
  await takes.put(
    aTake({ startedAt: "2027-01-05T18:00:00+09:00", holds: yesterday }),
  );
  await inReview(PRACTICE);
  await openSummary();
  expect(holdNames()).toEqual([
    "Side, 38.0°, 0:03, best",
    "Back, 109.0°, 0:08, best",
    "Back, 85.0°, 0:13",
    "Straddle, 171.0°, 0:16, best",
  ]);
  isChosen("Back, 109.0°");
  expect(results()).toEqual([
    "Side, 38.0°. Your first in this mode",
    "Back, 109.0°. About the same",
    "Straddle, 171.0°. Personal best, up 11.0°",
  ]);
  await press(/^Straddle/);
  isChosen("Straddle");
  isChosen("Best moment");
  await press("How this is measured");
  screen.getByText(/midpoint of your hips/);
});

test("in three taps she picks her weaker leg, watches it and sends it", async () => {
  let job;
  fakeWebView.page = async (host) => {
    job = await host.job();
    const clip = await fakeVideoBytes({
      seconds: Math.round(job.span.end - job.span.start),
    });
    await host.truncate();
    await host.write(0, Buffer.from(clip).toString("base64"));
    await host.end({ kind: "written", hasSound: true });
  };
  await inReview(PRACTICE);
  await openSummary();

  await choose("Back, 85.0°");
  isChosen("This lift");
  await waitFor(() => expect(fakePlayer.atSec).toBe(13));
  await press("Play");
  const watchedFrom = fakePlayer.atSec;
  expect(watchedFrom).toBeLessThan(12);
  await press("Share");
  await waitFor(() => expect(fakeShareSheet.offers).toHaveLength(1));

  expect(fakeShareSheet.offers[0].file).toMatch(/_back_85deg.*\.mp4$/);
  expect(job.span.start).toBe(watchedFrom);
  expect(settings.current().videoVersion).toBe("original");
});

test("without a video each hold has its own picture and Saved mark", async () => {
  await recorded({ holds, videoPath: null });
  await openDetail("arabesque");
  await press("Save picture");
  await screen.findByRole("button", { name: "Saved" });
  await choose("Back, 85.0°");
  await press("Save picture");
  await screen.findByRole("button", { name: "Saved" });
  await choose("Back, 109.0°");
  screen.getByRole("button", { name: "Saved" });
  expect(fakeGallery.items.map(({ name }) => name)).toEqual([
    expect.stringContaining("_back_109deg"),
    expect.stringContaining("_back_85deg"),
  ]);
});

test("deleting the warm-up leaves the others their video, which goes with the last", async () => {
  await recorded({ holds: holds.slice(0, 2) });
  await openDetail("degage");
  isChosen("Side, 38.0°");
  await press("Delete");
  screen.getByText("Delete the Side session?");
  screen.getByText(/The whole video and the note stay/);
  await press("Delete");
  await waitFor(() => expect(currentScreen()).toBe("Tabs"));
  expect(history()).toEqual(["Back 109 with video"]);
  expect(disk.appPaths()).toContain("videos/take.mp4");

  screen.unmount();
  await openDetail("arabesque");
  await press("Delete");
  screen.getByText(/any video are removed from the app for good/);
  await press("Delete");
  await waitFor(() => expect(disk.appPaths()).toEqual([]));
});

test("after a correction, what Summary shows is what is stored", async () => {
  await inReview(PRACTICE);
  await openSummary();
  await correct("Front", "radio");
  expect(results().map((result) => result.split("°")[0])).toEqual([
    "Side, 38.0",
    "Front, 109.0",
    "Back, 85.0",
    "Straddle, 171.0",
  ]);
  await press("Done");
  expect(history()).toEqual([
    "Side 38 with video",
    "Front 109 with video",
    "Back 85 with video",
    "Straddle 171 with video",
  ]);
});

test("when she strikes out a wrong best the next stands, and she can undo that", async () => {
  await inReview(PRACTICE);
  await openSummary();
  await correct("Don’t count this");
  expect(holdNames().slice(1, 3)).toEqual([
    "Back, 109.0°, 0:08, not counted",
    "Back, 85.0°, 0:13, best",
  ]);
  await choose("Back, 85.0°");
  isChosen("Best moment");
  await press("Done");
  expect(history()).toContain("Back 85 with video");

  screen.unmount();
  await openDetail("weaker");
  await choose("Back, 109.0°");
  await correct("Count this again");
  expect(history()).toEqual(HISTORY);
});

test("with its last hold struck out, Detail warns and asks before the video goes", async () => {
  await recorded();
  await openDetail();
  await correct("Don’t count this");
  screen.getByText("The video is deleted when you leave.");
  await press("Go back");
  await press("Cancel");
  expect(disk.appPaths()).toContain("videos/take.mp4");
  await press("Go back");
  await press("Delete video and leave");
  await waitFor(() => expect([takes.all(), disk.appPaths()]).toEqual([[], []]));
});

test.each([
  [30, 0],
  [60, 1],
])(
  "the clip of a %s s adagio is called cut %s times",
  async (seconds, times) => {
    const { steps, ...stance } = developpe(92.5);
    const adagio = {
      ...stance,
      steps: steps.with(2, { kind: "hold", seconds }),
    };
    await recorded({ durationSec: seconds + 7 });
    await files.write("videos/take.track", Buffer.concat(dancerFrames(adagio)));
    await openDetail();
    await choose("Best moment");
    expect(screen.queryAllByText(/keeps its rise and its best/)).toHaveLength(
      times,
    );
  },
);

describe("a take from an earlier release", () => {
  const old = {
    migrated: true,
    holds: [{ id: "take", atSec: 16, angleDeg: 171 }],
  };

  test("offers the lifts in its track, which leave History as it is", async () => {
    await recorded({ ...old, trackHolds: holds });
    await openDetail("take");
    await choose("Back, 85.0°");
    expect(holdNames()).toEqual([
      "Side, 38.0°, 0:03",
      "Back, 109.0°, 0:08",
      "Back, 85.0°, 0:13",
      "Side, 171.0°, 0:16, best",
    ]);
    expect(screen.queryByRole("button", { name: /Correct$/ })).toBeNull();
    await choose("Picture");
    await press("Save picture");
    await screen.findByRole("button", { name: "Saved" });
    expect(fakeGallery.items[0].name).toContain("_back_85deg");
    await press("Go back");
    expect(history()).toEqual(["Side 171 with video"]);
  });

  test("from 0.1.0 has one lift, whose straddle can be refiled", async () => {
    await recorded(old);
    await openDetail("take");
    await correct("Straddle", "radio");
    expect(holdNames()).toEqual(["Straddle, 171.0°, 0:16, best"]);
    expect(history()).toEqual(["Straddle 171 with video"]);
  });
});
