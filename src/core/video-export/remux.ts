// Rewrites a fragmented recording as an ordinary MP4, with its picture untouched.
import type { Input } from "mediabunny";
import type { ExportIo, ExportOutcome, RemuxJob } from "./job";
import { copyTracks, mp4Output } from "./mp4-output";

export async function remux(
  job: RemuxJob,
  input: Input,
  io: ExportIo<Uint8Array>,
): Promise<ExportOutcome> {
  await io.truncate();
  const output = mp4Output(job, io);
  const tracks = await copyTracks(job, input, output);
  await output.start();
  await tracks.execute();
  await output.finalize();
  return { kind: "written" };
}
