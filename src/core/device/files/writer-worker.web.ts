// The worker that writes the browser's files, as only a worker can write in place.
// The page's `createWritable` copies the whole file each time, and loses what was
// written if the page goes before it closes.
import { expose } from "comlink";
import { fileAt, handleAt, parentOf, whenMissing } from "./opfs.web";

interface InPlaceFile {
  getSize(): number;
  truncate(size: number): void;
  write(bytes: Uint8Array, options: { at: number }): number;
  close(): void;
}

interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<InPlaceFile>;
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

const COPY_PIECE_BYTES = 8 << 20;

/** One change to a file at a time, in the order asked. */
const locked = <T>(path: string, change: () => Promise<T>) =>
  navigator.locks.request(`file:${path}`, change);

function edit(path: string, change: (file: InPlaceFile) => unknown) {
  return locked(path, async () => {
    const handle = (await handleAt(path, true)) as WorkerFileHandle;
    const file = await handle.createSyncAccessHandle();
    try {
      await change(file);
    } finally {
      file.close();
    }
  });
}

function put(file: InPlaceFile, at: number, bytes: Uint8Array): void {
  if (file.write(bytes, { at }) !== bytes.length) {
    throw new DOMException("The write was cut short", "QuotaExceededError");
  }
}

const writer = {
  write: (path: string, bytes: Uint8Array) =>
    edit(path, (file) => {
      put(file, 0, bytes);
      file.truncate(bytes.length);
    }),

  append: (path: string, bytes: Uint8Array) =>
    edit(path, (file) => put(file, file.getSize(), bytes)),

  writeAt: (path: string, position: number, bytes: Uint8Array) =>
    edit(path, (file) => put(file, position, bytes)),

  async copy(from: string, to: string) {
    const source = await fileAt(from);
    await edit(to, async (file) => {
      file.truncate(0);
      for (let at = 0; at < source.size; at += COPY_PIECE_BYTES) {
        const piece = source.slice(at, at + COPY_PIECE_BYTES);
        put(file, at, new Uint8Array(await piece.arrayBuffer()));
      }
    });
  },

  move: (from: string, to: string) =>
    locked(from, async () => {
      const handle = (await handleAt(from)) as WorkerFileHandle;
      const { folder, name } = await parentOf(to, true);
      await handle.move(folder, name);
    }),

  remove: (path: string) =>
    locked(path, async () => {
      const { folder, name } = await parentOf(path);
      await folder.removeEntry(name, { recursive: true });
    }).catch(whenMissing(undefined)),
};

export type Writer = typeof writer;

expose(writer);
