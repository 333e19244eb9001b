// The MP4 that an export writes, streamed to disk in pieces, and its sound.
import {
  Conversion,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type Input,
  type StreamTargetChunk,
} from "mediabunny";
import type { Span } from "@/core/overlay/track";
import type { ExportIo, VideoJob } from "./job";

const WRITE_PIECE_BYTES = 1 << 19;

/** It carries the session's time, and none of the original's tags. */
export function mp4Output(job: VideoJob, io: ExportIo<Uint8Array>): Output {
  const file = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => io.write(position, data),
  });
  const output = new Output({
    // The index goes last, so that no more than a piece is ever in memory.
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(file, {
      chunked: true,
      chunkSize: WRITE_PIECE_BYTES,
    }),
  });
  output.setMetadataTags({ creationTime: new Date(job.startedAt) });
  return output;
}

/** Adds the take's sound as it is stored: iOS before 26 has no audio encoder. */
export function soundCopy(input: Input, output: Output, span: Span) {
  return Conversion.init({
    input,
    output,
    composable: true,
    tracks: "primary",
    video: { discard: true },
    trim: span,
    // Sound from before the start would be out of step in a player that ignores edit lists.
    copy: { mode: "forced", boundaryPolicy: "shrink" },
    showWarnings: false,
  });
}
