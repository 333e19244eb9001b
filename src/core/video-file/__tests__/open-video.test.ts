import fc from "fast-check";
import {
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from "mediabunny";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { openVideo, skipTo } from "../open-video";

const SECONDS = 600;

function sourceOf(file) {
  const source = {
    bytes: file.length,
    reads: 0,
    async read(start, end) {
      source.reads += 1;
      return new Uint8Array(file.subarray(start, end));
    },
  };
  return source;
}

/** A fragment a second of uneven size, each ending in its second, and no index. */
async function browserTake() {
  const model = openVideo(sourceOf(await fakeVideoBytes()));
  const decoderConfig = await (
    await model.getPrimaryVideoTrack()
  ).getDecoderConfig();
  const target = new BufferTarget();
  const format = new Mp4OutputFormat({ fastStart: "fragmented" });
  const output = new Output({ format, target });
  const picture = new EncodedVideoPacketSource("avc");
  output.addVideoTrack(picture);
  await output.start();
  for (let second = 0; second < SECONDS; second++) {
    const data = Buffer.alloc(second < 400 ? 30_000 : 250_000);
    data.writeUInt16BE(second, data.length - 2);
    await picture.add(new EncodedPacket(data, "key", second, 1), {
      decoderConfig,
    });
  }
  await output.finalize();
  const file = Buffer.from(target.buffer);
  return file.subarray(0, file.lastIndexOf("mfra") - 4);
}

async function frameAt(second, source) {
  const input = openVideo(await skipTo(second, source));
  const packets = new EncodedPacketSink(await input.getPrimaryVideoTrack());
  const { timestamp, data } = await packets.getPacket(second);
  return { timestamp, holds: Buffer.from(data).readUInt16BE(data.length - 2) };
}

let take;
beforeAll(async () => {
  take = await browserTake();
});

test("any moment of a browser's take is reached in a few reads", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(SECONDS - 1), async (second) => {
      const source = sourceOf(take);
      expect(await frameAt(second, source)).toEqual({
        timestamp: second,
        holds: second,
      });
      expect(source.reads).toBeLessThan(120);
    }),
    { numRuns: 25 },
  );
});

test("a take that was cut off is still searched", async () => {
  const cut = sourceOf(take.subarray(0, take.length - 400_000));
  expect(await frameAt(590, cut)).toEqual({ timestamp: 590, holds: 590 });
});

test("nothing is skipped where fragments do not state their time", async () => {
  const timeless = Buffer.from(
    take.toString("latin1").replaceAll("tfdt", "free"),
    "latin1",
  );
  expect(await frameAt(500, sourceOf(timeless))).toEqual({
    timestamp: 500,
    holds: 500,
  });
});

test("a phone's take is left as it is", async () => {
  const source = sourceOf(await fakeVideoBytes());
  expect(await skipTo(10, source)).toBe(source);
});

test("the end of a take is reached without knowing its length", async () => {
  const source = sourceOf(take);
  const input = openVideo(await skipTo(Infinity, source));
  expect(await input.computeDuration()).toBe(SECONDS);
  expect(source.reads).toBeLessThan(120);
});
