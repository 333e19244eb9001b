import { closeSync, openSync, readSync, statSync } from "node:fs";

/** What is already on the device when the app opens. */
export interface Seed {
  /** By key: `sessions`, `takes`, `measurements` or `settings`. */
  readonly records?: Record<string, unknown>;
  /** The same, in localStorage, where the first release kept them. */
  readonly version1Records?: Record<string, unknown>;
  /** By the app's relative path: the bytes, or the path of a local file. */
  readonly files?: Record<string, Uint8Array | string>;
}

const PAGE_SIZE = 250;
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

const encode = (data) => JSON.stringify({ version: 1, data });

function pagesOf(name, data) {
  if (!Array.isArray(data)) return [[name, encode(data)]];
  return Array.from({ length: Math.ceil(data.length / PAGE_SIZE) }, (_, at) => [
    `${name}.${at + 1}`,
    encode(data.slice(at * PAGE_SIZE, (at + 1) * PAGE_SIZE)),
  ]);
}

/** Replaces all that is stored under each name. */
async function writeRecords(page, records) {
  const database = await page.evaluateHandle(openDatabase);
  for (const [name, data] of Object.entries(records)) {
    await database.evaluate(
      (db, [list, pages]) => {
        const transaction = db.transaction("values", "readwrite");
        const store = transaction.objectStore("values");
        store.delete(IDBKeyRange.bound(list, `${list}/`));
        for (const [key, text] of pages) store.put(text, key);
        return new Promise((done) => (transaction.oncomplete = done));
      },
      [name, pagesOf(name, data)],
    );
  }
}

export async function seedStorage(page, baseURL, seed: Seed) {
  const { records, version1Records, files } = seed;
  if (!records && !version1Records && !files) return;
  await page.goto(`${baseURL}fonts/Lexend-OFL.txt`);
  if (records) await writeRecords(page, records);
  for (const [name, data] of Object.entries(version1Records ?? {})) {
    await page.evaluate(
      ([key, text]) => localStorage.setItem(key, text),
      [`records\\${name}`, encode(data)],
    );
  }
  for (const [path, source] of Object.entries(files ?? {})) {
    await writeFile(page, path, source);
  }
}

/** What has committed under a name: a list's records, or the settings. */
export async function storedRecords(page, name) {
  const database = await page.evaluateHandle(openDatabase);
  const texts = await database.evaluate((db, list) => {
    const request = db
      .transaction("values")
      .objectStore("values")
      .getAll(IDBKeyRange.bound(list, `${list}/`));
    db.close();
    return new Promise((done) => {
      request.onsuccess = () => done(request.result);
    });
  }, name);
  const values = texts.map((text) => JSON.parse(text).data);
  return name === "settings" ? (values[0] ?? {}) : values.flat();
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
