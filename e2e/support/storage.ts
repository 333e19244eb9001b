import { closeSync, openSync, readSync, statSync } from "node:fs";

/** What is already on the device when the app opens. */
export interface Seed {
  /** By key: `sessions`, `takes`, `measurements` or `settings`. */
  readonly records?: Record<string, unknown>;
  /** By the app's relative path: the bytes, or the path of a local file. */
  readonly files?: Record<string, Uint8Array | string>;
}

const PIECE_BYTES = 8 << 20;

function* piecesOf(source) {
  if (typeof source !== "string") return yield Buffer.from(source);
  const file = openSync(source, "r");
  for (let left = statSync(source).size; left > 0; left -= PIECE_BYTES) {
    const piece = Buffer.alloc(Math.min(left, PIECE_BYTES));
    readSync(file, piece);
    yield piece;
  }
  closeSync(file);
}

async function writeFile(page, path, source) {
  const stream = await page.evaluateHandle(async (names) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) {
      folder = await folder.getDirectoryHandle(name, { create: true });
    }
    const file = await folder.getFileHandle(names.at(-1), { create: true });
    return file.createWritable();
  }, path.split("/"));
  for (const piece of piecesOf(source)) {
    await stream.evaluate(
      (open, text) => open.write(Uint8Array.fromBase64(text)),
      piece.toString("base64"),
    );
  }
  await stream.evaluate((open) => open.close());
}

export async function seedStorage(page, baseURL, { records, files }: Seed) {
  if (!records && !files) return;
  await page.goto(`${baseURL}fonts/Lexend-OFL.txt`);
  await page.evaluate((values) => {
    for (const [key, data] of Object.entries(values)) {
      localStorage.setItem(
        `records\\${key}`,
        JSON.stringify({ version: 1, data }),
      );
    }
  }, records ?? {});
  for (const [path, source] of Object.entries(files ?? {})) {
    await writeFile(page, path, source);
  }
}

export const storedRecords = (page, key) =>
  page.evaluate(
    (name) => JSON.parse(localStorage.getItem(`records\\${name}`))?.data ?? [],
    key,
  );

/** Every stored file's relative path, sorted. */
export const storedPaths = (page) =>
  page.evaluate(async () => {
    const paths = [];
    async function walk(folder, prefix) {
      for await (const [name, entry] of folder) {
        if (entry.kind === "file") paths.push(prefix + name);
        else await walk(entry, `${prefix}${name}/`).catch(() => {});
      }
    }
    await walk(await navigator.storage.getDirectory(), "");
    return paths.sort();
  });

export async function storedFile(page, path) {
  const text = await page.evaluate(async (names) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) {
      folder = await folder.getDirectoryHandle(name);
    }
    const file = await (await folder.getFileHandle(names.at(-1))).getFile();
    return (await file.bytes()).toBase64();
  }, path.split("/"));
  return Buffer.from(text, "base64");
}
