import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const FOLDERS = ["photos", "renders", "thumbs", "videos"];

/**
 * All that release 0.1.0 stored in Chromium after one take of the drawn dancer
 * (at a low bit rate) and one protractor measurement. It is never edited to
 * make a test pass.
 */
export function version1Sample() {
  const read = (path: string) => readFileSync(join(__dirname, path));
  const values = Object.entries(
    JSON.parse(read("local-storage.json").toString()) as Record<string, string>,
  ).map(([name, text]) => [name.replace("records\\", ""), text] as const);
  const paths = FOLDERS.flatMap((folder) =>
    readdirSync(join(__dirname, folder)).map((name) => `${folder}/${name}`),
  );
  const dataOf = (text: string) => (JSON.parse(text) as { data: unknown }).data;
  return {
    /** The stored text, by key. */
    values,
    records: Object.fromEntries(
      values.map(([key, text]) => [key, dataOf(text)]),
    ),
    files: Object.fromEntries(paths.map((path) => [path, read(path)])),
  };
}
