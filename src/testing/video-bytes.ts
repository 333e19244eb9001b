import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

const hex = (text: string) => Uint8Array.from(Buffer.from(text, "hex"));

/** One grey 16×16 H.264 key frame, and one frame of AAC silence. */
const PICTURE = hex("000000096588840df2628001fc");
const PICTURE_FORMAT = {
  codec: "avc1.42c00a",
  codedWidth: 16,
  codedHeight: 16,
  description: hex(
    "0142c00affe100166742c00ad91ec044000003000400000300503c48992001000568cb83cb20",
  ),
};
const SILENCE = hex("01182007");
const SOUND_FORMAT = {
  codec: "mp4a.40.2",
  sampleRate: 8000,
  numberOfChannels: 1,
  description: hex("1588"),
};

const PICTURE_SEC = 0.1;
const SILENCE_SEC = 1024 / SOUND_FORMAT.sampleRate;

interface VideoOptions {
  readonly seconds?: number;
  readonly sound?: boolean;
  readonly container?: "mp4" | "mov";
}

function packets(data: Uint8Array, eachSec: number, seconds: number) {
  return Array.from(
    { length: Math.max(1, Math.round(seconds / eachSec)) },
    (_, index) => new EncodedPacket(data, "key", index * eachSec, eachSec),
  );
}

/** A tiny video that plays. As on a phone, its index is last, so a cut breaks it. */
export async function fakeVideoBytes({
  seconds = 20,
  sound = true,
  container = "mp4",
}: VideoOptions = {}): Promise<Buffer> {
  const Format = container === "mov" ? MovOutputFormat : Mp4OutputFormat;
  const target = new BufferTarget();
  const output = new Output({
    format: new Format({ fastStart: false }),
    target,
  });
  const picture = new EncodedVideoPacketSource("avc");
  const audio = new EncodedAudioPacketSource("aac");
  output.addVideoTrack(picture);
  if (sound) output.addAudioTrack(audio);

  await output.start();
  for (const packet of packets(PICTURE, PICTURE_SEC, seconds)) {
    await picture.add(packet, { decoderConfig: PICTURE_FORMAT });
  }
  for (const packet of sound ? packets(SILENCE, SILENCE_SEC, seconds) : []) {
    await audio.add(packet, { decoderConfig: SOUND_FORMAT });
  }
  await output.finalize();
  return Buffer.from(target.buffer!);
}
