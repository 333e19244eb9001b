// Decodes one frame of the take and writes it as a JPEG.
import { VideoSampleSink, type InputVideoTrack } from "mediabunny";
import { opaqueContext } from "./frame-painter";
import { failure, type ExportIo, type ExportOutcome } from "./job";

export async function extractFrame(
  video: InputVideoTrack,
  atSec: number,
  io: ExportIo<Uint8Array>,
): Promise<ExportOutcome> {
  const frame = await new VideoSampleSink(video).getSample(atSec);
  if (!frame) return failure("noMoment", `No frame at ${atSec} s`);
  try {
    const { displayWidth: width, displayHeight: height } = frame;
    const context = opaqueContext({ width, height });
    frame.draw(context, 0, 0);
    const jpeg = await context.canvas.convertToBlob({ type: "image/jpeg" });
    await io.truncate();
    await io.write(0, new Uint8Array(await jpeg.arrayBuffer()));
    return { kind: "written" };
  } finally {
    frame.close();
  }
}
