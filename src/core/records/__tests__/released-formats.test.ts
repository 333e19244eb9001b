import { files } from "@/core/device/files";
import { launch } from "@/navigation/launch";
import { disk } from "@/testing/phone/fake-disk";
import { version1Sample } from "@/testing/version-1";
import { openRecords } from "../all-records";
import { measurements } from "../measurements";
import { openTrack } from "../overlay-track";
import { probeVideo } from "../probe-video";
import { trackPathOf } from "../record-files";
import { sessions } from "../sessions";
import { settings } from "../settings";
import { drafts } from "../drafts";
import version1 from "./version-1.json";

// The sample is what users have stored. It is never edited to make this pass.
test("format version 1 opens whole", async () => {
  for (const [key, value] of Object.entries(version1)) {
    disk.values.set(key, JSON.stringify(value));
  }
  await openRecords();
  expect(sessions.all()).toMatchObject(version1.sessions.data);
  expect(drafts.all()).toMatchObject(version1.takes.data);
  expect(measurements.all()).toMatchObject(version1.measurements.data);
  expect(settings.current()).toMatchObject(version1.settings.data);
});

describe("a version 1 install with its files", () => {
  const sample = version1Sample();
  const [session] = sample.records.sessions;

  beforeEach(async () => {
    for (const [key, text] of sample.values) disk.values.set(key, text);
    for (const [path, bytes] of Object.entries(sample.files)) {
      await files.write(path, bytes);
    }
  });

  test("keeps every record and file through a launch", async () => {
    await launch();
    expect(sessions.all()).toMatchObject(sample.records.sessions);
    expect(measurements.all()).toMatchObject(sample.records.measurements);
    expect(settings.current()).toMatchObject(sample.records.settings);
    expect(disk.appPaths()).toEqual(Object.keys(sample.files).sort());
    const probe = await probeVideo(session.videoPath);
    expect(probe).toMatchObject({ kind: "playable", hasSound: true });
    expect(Math.round(probe.durationSec)).toBe(session.durationSec);
    const { best } = await openTrack(trackPathOf(session.id));
    expect(best.angleDeg).toBe(session.bestAngleDeg);
  });

  test("gets back a session that a kill of its browser lost", async () => {
    disk.values.delete("sessions");
    await launch();
    const { id, bestAngleDeg, durationSec, thumbnailPath, videoPath } = session;
    expect(sessions.all()).toMatchObject([
      { id, bestAngleDeg, durationSec, thumbnailPath, videoPath },
    ]);
    expect(sessions.all()[0].bestAtSec).toBeCloseTo(session.bestAtSec, 2);
  });
});
