// Runs in Hermes, which has no JIT: times our own code on one recorded frame.
import { bytesToText, textToBytes } from "@/core/device/pose-feed/byte-text";
import { BLAZEPOSE_SIDE } from "@/core/pose/models/blazepose";
import { type Crop, sampleCrop } from "@/core/pose/crop";
import { decodeMoveNet, MOVENET_SIDE } from "@/core/pose/models/movenet";
import {
  decodeVerification,
  startTracking,
  trackVerification,
} from "@/core/pose/verification/verification";
import { smoothLegs } from "@/core/pose/tracking/smoothing";
import { fusePoses } from "@/core/pose/tracking/fuse-poses";

/** Buffers are text, a character a byte. */
export interface Fixture {
  readonly width: number;
  readonly height: number;
  readonly rgba: string;
  readonly moveNet: { readonly crop: Crop; readonly outputs: string[] };
  readonly blazePose: { readonly crop: Crop; readonly outputs: string[] };
}

declare const FIXTURE: Fixture;
declare const print: (line: string) => void;

function msOf(step: () => unknown): number {
  const start = Date.now();
  let calls = 0;
  for (; Date.now() - start < 500; calls++) step();
  return (Date.now() - start) / calls;
}

const { width, height, moveNet, blazePose } = FIXTURE;
const floats = (text: string) => new Float32Array(textToBytes(text));
const words = new Int32Array(textToBytes(FIXTURE.rgba));
const frame = { words, width, height, stride: width, bgra: false };
const small = new Int32Array(MOVENET_SIDE ** 2);
const input = new Int32Array(BLAZEPOSE_SIDE ** 2);
const maps = moveNet.outputs.map(floats);
const outputs = blazePose.outputs.map(floats);

sampleCrop(frame, blazePose.crop, input);
const request = { input, crop: blazePose.crop, size: frame, timestampMs: 0 };
const verification = decodeVerification(request, outputs);
// An exact match would end each search at once, so the frame gets sensor noise.
const noisy = {
  ...frame,
  words: words.map((word) => word ^ ((Math.random() * 8) << 8)),
};
const tracked = trackVerification(startTracking(verification), noisy);
const { legs } = verification.body;
const poses = [2, 2, 2, 1].map((weight) => ({ legs, weight, hipWeight: 2 }));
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
    "each frame: track three verifications":
      3 * msOf(() => trackVerification(tracked, noisy)),
    "each frame: fuse and smooth": msOf(() =>
      smoothLegs(legs, fusePoses(poses, frame), 300, 66),
    ),
    "each verification, camera thread: sample and send": msOf(() => {
      sampleCrop(frame, blazePose.crop, input);
      bytesToText(input.buffer);
    }),
    "each verification, app thread: receive and decode": msOf(() => {
      textToBytes(text);
      decodeVerification(request, outputs);
    }),
  }),
);
