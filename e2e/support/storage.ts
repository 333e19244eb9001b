import { closeSync, openSync, readSync, statSync } from "node:fs";

/** What is already on the device when the app opens. */
export interface Seed {
  /** By name: `takes`, `measurements` or `settings`. */
  readonly records?: Record<string, unknown>;
  /** Stored text by key, as an earlier release left it in IndexedDB. */
  readonly values?: Record<string, string>;
  /** Release 0.1.0's records by name, which it kept in localStorage. */
  readonly version1Records?: Record<string, unknown>;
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

/** Runs in the page. The stores are those of `key-value/index.web.ts`. */
function openDatabase() {
  const request = indexedDB.open("records", 1);
  request.onupgradeneeded = () => {
    request.result.createObjectStore("values");
    request.result.createObjectStore("imported");
  };
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

const encode = (data, version = 2) => JSON.stringify({ version, data });

/** Such as `take.` for `takes`. */
const prefixOf = (name) => `${name.slice(0, -1)}.`;

const valuesOf = (records) =>
  Object.entries(records).flatMap(([name, data]) =>
    (Array.isArray(data)
      ? data.map((record) => [record.id, record])
      : Object.entries(data)
    ).map(([id, value]) => [prefixOf(name) + id, encode(value)]),
  );

/** Replaces all that is stored under each name in `records`. */
async function writeValues(page, { records = {}, values = {} }: Seed) {
  const database = await page.evaluateHandle(openDatabase);
  await database.evaluate(
    (db, [prefixes, entries]) => {
      const transaction = db.transaction("values", "readwrite");
      const store = transaction.objectStore("values");
      for (const prefix of prefixes) {
        store.delete(IDBKeyRange.bound(prefix, `${prefix}~`));
      }
      for (const [key, text] of JSON.parse(entries)) store.put(text, key);
      return new Promise((done) => (transaction.oncomplete = done));
    },
    [
      Object.keys(records).map(prefixOf),
      JSON.stringify([...valuesOf(records), ...Object.entries(values)]),
    ],
  );
}

export async function seedStorage(page, baseURL, seed: Seed) {
  const { records, values, version1Records, files } = seed;
  if (!records && !values && !version1Records && !files) return;
  await page.goto(`${baseURL}fonts/Lexend-OFL.txt`);
  if (records || values) await writeValues(page, seed);
  for (const [name, data] of Object.entries(version1Records ?? {})) {
    await page.evaluate(
      ([key, text]) => localStorage.setItem(key, text),
      [`records\\${name}`, encode(data, 1)],
    );
  }
  for (const [path, source] of Object.entries(files ?? {})) {
    await writeFile(page, path, source);
  }
}

/** The keys and texts that have committed under a prefix. */
export async function storedValues(page, prefix = "") {
  const database = await page.evaluateHandle(openDatabase);
  return database.evaluate((db, start) => {
    const store = db.transaction("values").objectStore("values");
    const range = IDBKeyRange.bound(start, `${start}~`);
    const [keys, texts] = [store.getAllKeys(range), store.getAll(range)];
    db.close();
    return new Promise((done) => {
      texts.onsuccess = () =>
        done(keys.result.map((key, index) => [key, texts.result[index]]));
    });
  }, prefix);
}

/** What has committed under a name: a list's records, or the settings. */
export async function storedRecords(page, name) {
  const entries = (await storedValues(page, prefixOf(name))).map(
    ([key, text]) => [key.split(".")[1], JSON.parse(text).data],
  );
  return name === "settings"
    ? Object.fromEntries(entries)
    : entries.map(([, record]) => record);
}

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

/** Removes one of the app's folders, if it exists. */
export const removeFolder = (page, name) =>
  page.evaluate(async (folder) => {
    const root = await navigator.storage.getDirectory();
    await root.getDirectoryHandle(folder, { create: true });
    await root.removeEntry(folder, { recursive: true });
  }, name);
