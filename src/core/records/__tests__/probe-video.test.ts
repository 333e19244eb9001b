import fc from "fast-check";
import { files } from "@/core/device/files";
import { phone } from "@/testing/phone/fake-phone";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { clearProbeCache, probeVideo } from "../probe-video";

const PATH = "videos/a.mov";

async function probe(bytes) {
  clearProbeCache();
  await files.write(PATH, bytes);
  return probeVideo(PATH);
}

function box(type, ...contents) {
  const bytes = Buffer.concat([
    Buffer.from(`size${type}`, "latin1"),
    ...contents,
  ]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

/** The index is the file's last box, so a box can be added at its end. */
function addToIndex(video, added) {
  const bytes = Buffer.concat([video, added]);
  const at = bytes.lastIndexOf("moov") - 4;
  bytes.writeUInt32BE(bytes.length - at, at);
  return bytes;
}

const FILE_TYPE = box("ftyp", Buffer.from("qt  \0\0\0\0qt  "));
let video;

beforeAll(async () => {
  // The parser complains of damaged files, and of being loaded a second time.
  for (const level of ["warn", "error"])
    jest.spyOn(console, level).mockImplementation();
  video = await fakeVideoBytes({ seconds: 4, container: "mov" });
});

test("a take is read once, however many ask, and again when it changes", async () => {
  const reads = [];
  await files.write(PATH, video);
  phone.faultAt = (step) => void (/^fs.read /.test(step) && reads.push(step));
  const alone = await probeVideo(PATH);
  expect(alone).toEqual({
    kind: "playable",
    durationSec: expect.closeTo(4),
    hasSound: true,
    bytes: video.length,
  });
  const once = reads.length;

  clearProbeCache();
  await Promise.all([probeVideo(PATH), probeVideo(PATH)]);
  expect(await probeVideo(PATH)).toEqual(alone);
  expect(reads).toHaveLength(2 * once);

  await files.write(PATH, await fakeVideoBytes({ sound: false }));
  expect(await probeVideo(PATH)).toMatchObject({ hasSound: false });
  await files.remove(PATH);
  expect(await probeVideo(PATH)).toEqual({ kind: "broken" });
});

test("a UTF-16 tag opens with no TextDecoder at all, as under Hermes", async () => {
  const utf16 = Buffer.from("\0\0\0\x02\0\0\0\0\0A\0B", "latin1");
  const tags = box("ilst", box("©nam", box("data", utf16)));
  const handler = box(
    "hdlr",
    Buffer.from("\0\0\0\0\0\0\0\0mdir".padEnd(25, "\0")),
  );
  const tagged = addToIndex(
    video,
    box("udta", box("meta", Buffer.alloc(4), handler, tags)),
  );

  const { TextDecoder } = globalThis;
  let parser;
  globalThis.TextDecoder = undefined;
  jest.isolateModules(() => {
    parser = require("@/core/video-file/open-video");
  });
  globalThis.TextDecoder = TextDecoder;
  const input = parser.openVideo({
    bytes: tagged.length,
    read: async (start, end) => Uint8Array.from(tagged.subarray(start, end)),
  });
  expect((await input.getMetadataTags()).title).toBe("AB");
  expect((await probe(tagged)).kind).toBe("playable");
});

test("a file that the parser throws on is kept", async () => {
  const thrower = jest
    .spyOn(require("mediabunny").Input.prototype, "getPrimaryVideoTrack")
    .mockRejectedValueOnce(new RangeError("Unknown encoding: utf-16be"));
  expect(await probe(video)).toEqual({ kind: "unparsed", bytes: video.length });
  thrower.mockRestore();
});

test("an unreadable file is kept unless it is tiny", async () => {
  const frames = box("mdat", Buffer.alloc(5000, 1));
  for (const [kind, bytes] of [
    ["broken", Buffer.alloc(0)],
    ["broken", video.subarray(0, 40)],
    ["broken", Buffer.concat([FILE_TYPE, box("mdat")])],
    // A recorder writes its index last.
    ["unparsed", Buffer.concat([FILE_TYPE, frames])],
    ["unparsed", Buffer.alloc(5000, "another format")],
  ]) {
    expect([(await probe(bytes)).kind, bytes.length]).toEqual([
      kind,
      bytes.length,
    ]);
  }
});

test("no damaged byte and no cut makes a video with frames broken", async () => {
  const damaged = fc
    .tuple(fc.nat(video.length - 1), fc.nat(255))
    .map(([at, byte]) => Buffer.from(video).fill(byte, at, at + 1));
  const cut = fc
    .integer({ min: 1024, max: video.length })
    .map((end) => video.subarray(0, end));
  await fc.assert(
    fc.asyncProperty(fc.oneof(damaged, cut), async (bytes) => {
      expect(["playable", "unparsed"]).toContain((await probe(bytes)).kind);
    }),
    { numRuns: 200 },
  );
});

test("a disk that fails says nothing about the file, and is asked again", async () => {
  await files.write(PATH, video);
  clearProbeCache();
  phone.faultAt = (step) => (/^fs.read /.test(step) ? "fail" : undefined);
  expect(await probeVideo(PATH)).toEqual({ kind: "unknown" });
  phone.revive();
  expect((await probeVideo(PATH)).kind).toBe("playable");
});
