// Follows ReactNativeFs.mm and ReactNativeFsModule.kt, quirks included.
const { Platform } = require("react-native");
const { disk } = require("@/testing/phone/fake-disk");
const { phone } = require("@/testing/phone/fake-phone");

const bare = (path) => path.replace(/^file:\/\//, "");
const within = (folder) => (path) => path.startsWith(`${folder}/`);
const missing = (path) => new Error(`ENOENT: no such file, open '${path}'`);

function contents(path) {
  if (!disk.files.has(path)) throw missing(path);
  return disk.files.get(path);
}

function store(path, bytes, put = disk.put) {
  if (!disk.folders.has(path.slice(0, path.lastIndexOf("/")))) {
    throw missing(path);
  }
  put(path, bytes);
}

function refuseExistingOnIos(path) {
  if (Platform.OS === "ios" && disk.files.has(path)) {
    throw new Error("An item with the same name already exists.");
  }
}

function write(path, text, position = -1, encoding = "utf8") {
  const bytes = Buffer.from(text, encoding);
  const old = disk.files.get(path) ?? Buffer.alloc(0);
  // iOS creates a missing file from the data alone, whatever the position.
  const fresh = Platform.OS === "ios" && !disk.files.has(path);
  const at = position < 0 || fresh ? old.length : position;
  const whole = Buffer.alloc(Math.max(old.length, at + bytes.length));
  old.copy(whole);
  bytes.copy(whole, at);
  store(path, whole);
}

const calls = {
  exists: (path) => disk.files.has(path) || disk.folders.has(path),
  stat: (path) => ({ size: contents(path).length }),
  readFile: (path, encoding = "utf8") => contents(path).toString(encoding),

  read(path, length = 0, position = 0, encoding = "utf8") {
    const bytes = contents(path);
    if (Platform.OS === "android" && length > 0 && position >= bytes.length) {
      throw new Error("NegativeArraySizeException");
    }
    const toEnd = Platform.OS === "ios" && length === 0;
    return bytes
      .subarray(position, toEnd ? undefined : position + length)
      .toString(encoding);
  },

  write,
  appendFile: (path, text, encoding) => write(path, text, -1, encoding),
  writeFile: (path, text, encoding = "utf8") =>
    store(path, Buffer.from(text, encoding)),

  copyFile(from, to) {
    refuseExistingOnIos(bare(to));
    store(
      bare(to),
      contents(from),
      Platform.OS === "ios" ? disk.clone : disk.put,
    );
  },

  copyFileRes(name, to) {
    const { readFileSync } = require("node:fs");
    store(bare(to), readFileSync(disk.resources.get(name)));
  },

  moveFile(from, to) {
    refuseExistingOnIos(bare(to));
    const bytes = contents(from);
    disk.files.delete(from);
    store(bare(to), bytes);
  },

  mkdir: (path) => disk.makeFolder(path),

  readdir(folder) {
    if (!disk.folders.has(folder)) throw missing(folder);
    return [...disk.files.keys(), ...disk.folders.keys()]
      .filter(within(folder))
      .map((path) => path.slice(folder.length + 1))
      .filter((name) => !name.includes("/"));
  },

  readDir: (folder) =>
    calls.readdir(folder).map((name) => {
      const path = `${folder}/${name}`;
      return {
        name,
        size: disk.files.get(path)?.length ?? 64,
        mtime: new Date(disk.modifiedMs.get(path) ?? Date.now()),
        isDirectory: () => disk.folders.has(path),
      };
    }),

  unlink(path) {
    if (!calls.exists(path)) throw missing(path);
    for (const entries of [disk.files, disk.folders]) {
      entries.delete(path);
      [...entries.keys()]
        .filter(within(path))
        .forEach((key) => entries.delete(key));
    }
  },

  getFSInfo: () => ({ freeSpace: disk.freeBytes(), totalSpace: disk.capacity }),
};

module.exports = {
  DocumentDirectoryPath: "/documents",
  CachesDirectoryPath: "/caches",
};

for (const [name, call] of Object.entries(calls)) {
  module.exports[name] = async (path = "", ...rest) => {
    await null;
    phone.step(`fs.${name} ${path}`);
    return call(bare(path), ...rest);
  };
}
