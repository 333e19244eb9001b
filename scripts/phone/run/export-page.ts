// Plays the export page over the real bridge. Node has no WebCodecs, so it reads its
// input as the page does and writes a grey video of the right length.
import assert from "node:assert/strict";
import type { fakeWebView } from "@/testing/phone/fake-web-view";
import { fakeVideoBytes } from "@/testing/video-bytes";

export const exportPage: typeof fakeWebView.page = async (host, loadFile) => {
  const job = await host.job();
  assert(job.kind === "video", "Only a video export is expected");
  const piece = await loadFile(await host.read("video", 0, job.videoBytes));
  assert.equal(Buffer.byteLength(piece, "base64"), job.videoBytes);

  const video = await fakeVideoBytes({
    seconds: job.span.end - job.span.start,
  });
  await host.truncate();
  await host.write(0, video.toString("base64"));
  void host.end({ kind: "written" });
};
