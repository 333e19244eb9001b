import { openRecords } from "@/core/records/all-records";
import { outgoingName } from "@/core/sharing/outgoing-file";
import { i18n } from "@/i18n/i18n";
import { aTake } from "@/testing/records";
import { exportKey, overlayStyleOf } from "../export-plan";
import { versionFile } from "../version-file";

const take = aTake({
  holds: [
    { mode: "back", angleDeg: 85 },
    { mode: "back", angleDeg: 109 },
    { mode: "back", angleDeg: 150, struck: true },
    { split: true, angleDeg: 173 },
  ],
});
const [lower, best, struck, straddle] = take.holds;

beforeEach(async () => {
  await openRecords();
  await i18n.changeLanguage("en");
});

test.each([
  ["bestMoment", "back_109deg_best-moment", best],
  ["bestMoment", "back_85deg_lift", lower],
  ["bestMoment", "practice_lift", struck],
  ["picture", "straddle_173deg", straddle],
  ["withAngle", "practice_with-angle", best],
  ["original", "practice", best],
])("%s is named %s", (version, name, hold) => {
  const file = versionFile({ take, hold, version }, "a.mp4");
  expect(outgoingName(file, "")).toBe(`Ballet_2027-01-06_18-30-00_${name}.mp4`);
});

test("With angle names every hold but the struck one", () => {
  const { caption } = overlayStyleOf({
    take,
    hold: best,
    version: "withAngle",
  });
  expect(caption.lifts.map(({ parts }) => parts.join(" · "))).toEqual([
    "Back · held 85.0° · Jan 6",
    "Back · held 109.0° · Jan 6",
    "Jan 6",
    "Straddle · held 173.0° · Jan 6",
  ]);
});

test.each([
  ["original", 1, false],
  ["withAngle", 1, true],
  ["bestMoment", 4, false],
  ["picture", 4, false],
])(
  "%s has %d Saved marks for four holds; another hold's correction clears one: %s",
  (version, count, clears) => {
    const keys = take.holds.map((hold) => exportKey({ take, hold, version }));
    expect(new Set(keys).size).toBe(count);
    const holds = [lower, best, struck, { ...straddle, split: false }];
    const after = exportKey({ take: { ...take, holds }, hold: lower, version });
    expect(after !== keys[0]).toBe(clears);
  },
);

test.each([
  ["original", "videos/old.mp4", true],
  ["withAngle-en-1-legs-side-925-8000", "videos/old.mp4", true],
  ["bestMoment-en-1-legs-side-925-8000", "videos/old.mp4", true],
  ["picture-en-1-legs-side-925-8000", null, true],
  ["picture", null, true],
  ["picture", "videos/old.mp4", false],
])(
  "0.2.0's mark %s, with the video %s, still means Saved: %s",
  (key, videoPath, isSaved) => {
    const old = aTake({
      id: "old",
      videoPath,
      savedVersions: [key],
      holds: [{ id: "old" }],
    });
    const [version] = key.split("-");
    expect(exportKey({ take: old, hold: old.holds[0], version }) === key).toBe(
      isSaved,
    );
  },
);
