// The MP4 that the exporter writes, in pieces and with its index first, and the
// take's sound in it.
import {
  canEncodeAudio,
  Conversion,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type Input,
  type StreamTargetChunk,
} from "mediabunny";
import type { Span } from "@/core/overlay/track";
import type { ExportIo, Mp4Job } from "./job";

/** An export's pieces cross a phone's bridge as text; a remux runs only in a browser. */
const WRITE_PIECE_BYTES = { video: 1 << 19, remux: 8 << 20 };
/** More than any recording's picture or sound has. */
const MAX_PACKETS_PER_SEC = 125;

/** It carries the take's time, and none of the original's tags. */
export function mp4Output(job: Mp4Job, io: ExportIo<Uint8Array>): Output {
  const file = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => io.write(position, data),
  });
  const output = new Output({
    // Room is left for the index, so that no more than a piece is ever in memory.
    format: new Mp4OutputFormat({ fastStart: "reserve" }),
    target: new StreamTarget(file, {
      chunked: true,
      chunkSize: WRITE_PIECE_BYTES[job.kind],
    }),
  });
  output.setMetadataTags({ creationTime: new Date(job.startedAt) });
  return output;
}

/** Each track needs it. The library's own estimate would read a whole fragmented take. */
export const indexRoom = ({ start, end }: Span) => ({
  maximumPacketCount: Math.ceil(end - start + 1) * MAX_PACKETS_PER_SEC,
});

/** Some players are silent on Opus, which is all that some browsers record. */
async function shouldEncodeAac(input: Input): Promise<boolean> {
  const sound = await input.getPrimaryAudioTrack();
  if (!sound || (await sound.getCodec()) !== "opus") return false;
  return (await canEncodeAudio("aac")) && sound.canDecode();
}

/**
 * Adds the take's sound to the output, and for a remux its picture too. AAC is
 * copied, as iOS before 26 has no audio encoder.
 */
export async function copyTracks(job: Mp4Job, input: Input, output: Output) {
  const toAac = await shouldEncodeAac(input);
  const isRemux = job.kind === "remux";
  return Conversion.init({
    input,
    output,
    composable: true,
    tracks: "primary",
    video: { ...indexRoom(job.span), discard: !isRemux },
    audio: { ...indexRoom(job.span), codec: toAac ? "aac" : undefined },
    trim: isRemux ? undefined : job.span,
    // Sound from before the start would be out of step in a player that ignores edit lists.
    copy: { mode: toAac ? "preferred" : "forced", boundaryPolicy: "shrink" },
    showWarnings: false,
  });
}
