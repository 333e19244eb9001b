// Look-ups in the browser's origin-private file system.

export async function folderAt(
  names: readonly string[],
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

export async function parentOf(path: string, create = false) {
  const names = path.split("/");
  return {
    folder: await folderAt(names.slice(0, -1), create),
    name: names[names.length - 1],
  };
}

export async function handleAt(path: string, create = false) {
  const { folder, name } = await parentOf(path, create);
  return folder.getFileHandle(name, { create });
}

/** Backed by the disk, so it costs no memory whatever its size. */
export async function fileAt(path: string): Promise<File> {
  return (await handleAt(path)).getFile();
}

export function whenMissing<T>(value: T) {
  return (error: unknown): T => {
    if (error instanceof DOMException && error.name === "NotFoundError") {
      return value;
    }
    throw error;
  };
}
