interface OpenedUri {
  /** For an image view or a player. */
  readonly uri: string;
  readonly release: () => void;
}

export interface FileInfo {
  readonly path: string;
  readonly bytes: number;
  /** When it was last written, on the `Date.now()` clock. */
  readonly modifiedMs: number;
}

/**
 * The app's own files. Every path is relative, such as `videos/ID.mp4`, since
 * iOS moves the app's folder on an update. Writing creates missing folders and
 * replaces an existing file. A failure rejects.
 */
export interface FileStore {
  /** Call once before anything else. */
  prepare(): Promise<void>;
  /** In bytes, or null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The whole file, or the bytes from `start` up to `end`, which must exist. */
  read(
    path: string,
    range?: { readonly start: number; readonly end: number },
  ): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Adds to the end. What was added survives a kill. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Keeps the rest of the file. The first write to a file must be at 0. */
  writeAt(path: string, position: number, bytes: Uint8Array): Promise<void>;
  /** False on iOS, where a copy is an APFS clone. */
  readonly copyTakesSpace: boolean;
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** A file, or a folder with all that it holds. A missing one is ignored. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  /** Every file in a folder, at any depth; none when it is missing. */
  listFiles(folder: string): Promise<FileInfo[]>;
  /** In Chromium this is a constant, whatever is left on the disk. */
  freeBytes(): Promise<number>;
  /** All that the app stores, records included. */
  usedBytes(): Promise<number>;
  /** False when a browser may evict it all to make room. */
  isPersistent(): Promise<boolean>;
  /** Rejects when the file is missing. */
  openUri(path: string): Promise<OpenedUri>;
}

export declare const files: FileStore;
