// All that two releases stored in Chromium, with the drawn dancer as the camera.
// The samples are never edited to make a test pass.
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const FOLDERS = ["frames", "photos", "renders", "thumbs", "videos"];
const VALUES = { "0.1.0": "local-storage.json", "0.2.0": "values.json" };

/**
 * 0.1.0's has one take and one protractor measurement. 0.2.0's also has a
 * deleted session, and a take whose Summary was open, with a hold from before
 * Record and one in a second direction.
 */
export function version1Sample(release: keyof typeof VALUES = "0.1.0") {
  const at = (path: string) => join(__dirname, release, path);
  const stored = JSON.parse(
    readFileSync(at(VALUES[release]), "utf8"),
  ) as Record<string, string>;
  const values = Object.entries(stored).map(
    ([name, text]) => [name.replace("records\\", ""), text] as const,
  );
  const paths = FOLDERS.filter((folder) => existsSync(at(folder))).flatMap(
    (folder) => readdirSync(at(folder)).map((name) => `${folder}/${name}`),
  );
  const dataOf = (text: string) => (JSON.parse(text) as { data: unknown }).data;
  return {
    /** The stored text, by key. */
    values,
    /** By list name; each list is one page. */
    records: Object.fromEntries(
      values.map(([key, text]) => [key.split(".")[0], dataOf(text)]),
    ),
    files: Object.fromEntries(
      paths.map((path) => [path, readFileSync(at(path))]),
    ),
  };
}

let count = 0;

/** A session as format version 1 stored it, for tests to vary. */
export function aVersion1Session(change: Record<string, unknown> = {}) {
  const id = (change.id as string | undefined) ?? `session-${++count}`;
  return {
    id,
    startedAt: "2027-01-06T18:30:00+09:00",
    durationSec: 20,
    mode: "side",
    bestAngleDeg: 92.5,
    bestAtSec: 8,
    thumbnailPath: `thumbs/${id}.jpg`,
    videoPath: null,
    note: "",
    confidence: 0.8,
    ...change,
  };
}
