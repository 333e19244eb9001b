// Runs the exporter in the tab, on the origin private file system.
import { files } from "@/core/device/files";
import { fileAt } from "@/core/device/files/opfs.web";
import type { ExportInput } from "@/core/video-export/job";
import { runJob } from "@/core/video-export/run-job";
import { supervise } from "@/core/video-export/supervise";
import type * as contract from "./contract";

const FILL = { width: "100%", height: "100%" };

export const recordingsNeedRemux = true;

export const startExport: typeof contract.startExport = (
  job,
  paths,
  listener,
) => {
  // Looking a file up costs several times more than reading a piece of it.
  const opened: Partial<Record<ExportInput, Promise<File>>> = {};
  const { io, end, ended } = supervise<Uint8Array>(
    {
      async read(name, start, until) {
        const file = await (opened[name] ??= fileAt(paths[name]));
        return new Uint8Array(await file.slice(start, until).arrayBuffer());
      },
      write: (position, bytes) => files.writeAt(paths.output, position, bytes),
      truncate: () => files.write(paths.output, new Uint8Array()),
    },
    listener,
  );
  const preview = document.createElement("canvas");
  Object.assign(preview.style, FILL, { objectFit: "contain" });
  void runJob(job, io, preview).then(end);
  return Promise.resolve({
    preview: <div style={FILL} ref={(box) => box?.replaceChildren(preview)} />,
    stop: end,
    ended,
  });
};
