// Makes or finds the file of any version of a take, for one screen.
import type { ReactNode } from "react";
import type { Hold, Take } from "@/core/records/takes";
import type { PreparedFile } from "@/core/sharing/use-save-and-share";
import type { ExportRequest } from "./export-plan";
import { renderPicture } from "./render-picture";
import { useFrameDecoder } from "./use-frame-decoder";
import { useVideoExport } from "./use-video-export";
import { versionFile } from "./version-file";

interface VersionFiles {
  /** Null when the user cancelled, or the take has no such file. */
  readonly prepare: (request: ExportRequest) => Promise<PreparedFile | null>;
  /** The path of the picture that `prepare` would give. */
  readonly picture: (take: Take, hold: Hold) => Promise<string | null>;
  /** The exporter and its sheet. Render them anywhere in the screen. */
  readonly views: ReactNode;
}

export function useVersionFiles(): VersionFiles {
  const exporter = useVideoExport();
  const decoder = useFrameDecoder();
  const picture = (take: Take, hold: Hold) =>
    renderPicture(take, hold, decoder.run);

  async function prepare(request: ExportRequest): Promise<PreparedFile | null> {
    const { take, hold, version } = request;
    const fileAt = (path: string | null) =>
      path ? versionFile(request, path) : null;
    if (version === "original") return fileAt(take.videoPath);
    if (version === "picture") return hold && fileAt(await picture(take, hold));
    const made = await exporter.prepare({ take, hold, version });
    if (made.kind === "instead")
      return prepare({ take, hold, version: made.choice });
    return made.kind === "ready" ? fileAt(made.path) : null;
  }

  return {
    prepare,
    picture,
    views: (
      <>
        {decoder.view}
        {exporter.sheet}
      </>
    ),
  };
}
