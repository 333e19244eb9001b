// The samples are what users have stored. They are never edited to make these pass.
import { files } from "@/core/device/files";
import { openRecords } from "@/core/records/all-records";
import { measurements } from "@/core/records/measurements";
import { openTrack } from "@/core/records/overlay-track";
import { probeVideo } from "@/core/records/probe-video";
import { settings } from "@/core/records/settings";
import { takes } from "@/core/records/takes";
import { closeTake, takeInReview } from "@/core/takes/close-take";
import { launch } from "@/navigation/launch";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { allSessions, historyRows, watchToasts } from "@/testing/storage";
import { version1Sample } from "@/testing/version-1";
import version1 from "./version-1.json";

const toasts = watchToasts();

/** The specification's fields. */
const asSpecified = ({ savedVersions, shared, suggestedMode, ...session }) =>
  session;

async function install(sample) {
  for (const [key, text] of sample.values) disk.values.set(key, text);
  for (const [path, bytes] of Object.entries(sample.files)) {
    await files.write(path, bytes);
  }
}

test("every field of format version 1 carries over", async () => {
  for (const [key, value] of Object.entries(version1)) {
    disk.values.set(key, JSON.stringify(value));
  }
  await openRecords();
  await openRecords();
  const [[session], [draft]] = [version1.sessions.data, version1.takes.data];
  expect(allSessions()).toMatchObject([asSpecified(session)]);
  expect(takes.all()).toMatchObject([
    { savedVersions: session.savedVersions },
    { stage: "open", videoPath: draft.videoPath, holds: [] },
  ]);
  expect(measurements.all()).toMatchObject(version1.measurements.data);
  expect(settings.current()).toMatchObject(version1.settings.data);
});

test.each(["0.1.0", "0.2.0"])("what %s stored opens whole", async (release) => {
  const sample = version1Sample(release);
  await install(sample);
  await launch();
  await launch();
  for (const session of sample.records.sessions) {
    const found = allSessions().filter(({ id }) => id === session.id);
    expect(found).toMatchObject([asSpecified(session)]);
    if (!session.videoPath) continue;
    const probe = await probeVideo(session.videoPath);
    expect(probe).toMatchObject({ kind: "playable", hasSound: true });
    expect(Math.round(probe.durationSec)).toBe(session.durationSec);
    const { holds } = await openTrack(`videos/${session.id}.track`);
    expect(holds.map((hold) => hold.angleDeg)).toContain(session.bestAngleDeg);
  }
  const { id, angleDeg, vertex, sourcePath, renderedPath } =
    sample.records.measurements[0];
  expect(measurements.all()).toMatchObject([
    { id, angleDeg, vertex, sourcePath, renderedPath },
  ]);
  expect(settings.current()).toMatchObject(sample.records.settings);
  expect(disk.appPaths()).toEqual(Object.keys(sample.files).sort());
  expect(toasts()).toEqual([]);
});

test("a 0.1.0 session that a kill of its browser lost comes back from its video", async () => {
  const sample = version1Sample();
  const [{ bestAngleDeg, bestAtSec, durationSec, thumbnailPath, videoPath }] =
    sample.records.sessions;
  await install(sample);
  disk.values.delete("sessions");
  await launch();
  expect(allSessions()).toMatchObject([
    {
      bestAngleDeg,
      bestAtSec: expect.closeTo(bestAtSec),
      durationSec,
      thumbnailPath,
      videoPath,
    },
  ]);
});

describe("0.2.0's open Summary", () => {
  const sample = version1Sample("0.2.0");

  test("opens again, and closing it keeps its second direction and drops the warm-up", async () => {
    await install(sample);
    await launch();
    await closeTake(takeInReview().id);
    expect(historyRows()).toEqual([
      "Side 119.6 with video",
      "Side 94.8",
      "Side 119.5 with video",
      "Back 93.6 with video",
    ]);
  });

  test.each(["kill", "fail"])(
    "and all else survive a %s at each step of the migration",
    async (fault) => {
      const kept = () => [
        takes.all().filter((take) => take.holds.length > 0),
        measurements.all(),
        settings.current(),
      ];
      async function migrate(faulty) {
        phone.reset();
        for (const [key, text] of sample.values) disk.values.set(key, text);
        let steps = 0;
        phone.faultAt = () => (steps++ === faulty ? fault : undefined);
        await openRecords().catch(() => {});
        phone.revive();
        await openRecords();
        expect([...disk.values.values()].join()).not.toContain('"version":1');
        return steps;
      }
      const steps = await migrate(null);
      const whole = kept();
      expect(steps).toBeGreaterThan(20);
      for (let faulty = 0; faulty < steps; faulty++) {
        await migrate(faulty);
        expect(kept()).toEqual(whole);
      }
    },
  );
});
