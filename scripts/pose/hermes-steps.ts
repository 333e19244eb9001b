// Runs in Hermes, which has no JIT: times our own code on one recorded frame.
import { bytesToText, textToBytes } from "@/core/device/pose-feed/byte-text";
import { BLAZEPOSE_SIDE } from "@/core/pose/blazepose";
import { type Crop, sampleCrop } from "@/core/pose/crop";
import { decodeMoveNet, MOVENET_SIDE } from "@/core/pose/movenet";
import { follow, formOpinion, startFollowing } from "@/core/pose/opinion";
import { smoothed } from "@/core/pose/smoothing";
import { vote } from "@/core/pose/vote";

/** Buffers are text, a character a byte. */
export interface Recording {
  readonly width: number;
  readonly height: number;
  readonly rgba: string;
  readonly moveNet: { readonly crop: Crop; readonly outputs: string[] };
  readonly blazePose: { readonly crop: Crop; readonly outputs: string[] };
}

declare const RECORDING: Recording;
declare const print: (line: string) => void;

function msOf(step: () => unknown): number {
  const start = Date.now();
  let calls = 0;
  for (; Date.now() - start < 500; calls++) step();
  return (Date.now() - start) / calls;
}

const { width, height, moveNet, blazePose } = RECORDING;
const floats = (text: string) => new Float32Array(textToBytes(text));
const words = new Int32Array(textToBytes(RECORDING.rgba));
const frame = { words, width, height, stride: width, bgra: false };
const small = new Int32Array(MOVENET_SIDE ** 2);
const input = new Int32Array(BLAZEPOSE_SIDE ** 2);
const maps = moveNet.outputs.map(floats);
const outputs = blazePose.outputs.map(floats);

sampleCrop(frame, blazePose.crop, input);
const question = { input, crop: blazePose.crop, size: frame, askedAtMs: 0 };
const opinion = formOpinion(question, outputs);
// An exact match would end each search at once, so the frame gets sensor noise.
const noisy = {
  ...frame,
  words: words.map((word) => word ^ ((Math.random() * 8) << 8)),
};
const followed = follow(startFollowing(opinion), noisy);
const { legs } = opinion.body;
const ballots = [2, 2, 2, 1].map((weight) => ({ legs, weight }));
const text = bytesToText(input.buffer);

print(
  JSON.stringify({
    "each frame: sample, RGBA": msOf(() =>
      sampleCrop(frame, moveNet.crop, small),
    ),
    "each frame: sample, BGRA": msOf(() =>
      sampleCrop({ ...frame, bgra: true }, moveNet.crop, small),
    ),
    "each frame: decode": msOf(() => decodeMoveNet(maps, moveNet.crop)),
    "each frame: follow three opinions":
      3 * msOf(() => follow(followed, noisy)),
    "each frame: vote and smooth": msOf(() =>
      smoothed(legs, vote(ballots, frame), 300, 66),
    ),
    "each opinion, camera thread: sample and send": msOf(() => {
      sampleCrop(frame, blazePose.crop, input);
      bytesToText(input.buffer);
    }),
    "each opinion, app thread: receive and decode": msOf(() => {
      textToBytes(text);
      formOpinion(question, outputs);
    }),
  }),
);
