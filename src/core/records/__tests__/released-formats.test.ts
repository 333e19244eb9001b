import { disk } from "@/testing/phone/fake-disk";
import { openRecords } from "../all-records";
import { measurements } from "../measurements";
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
