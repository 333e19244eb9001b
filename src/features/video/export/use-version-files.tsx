// Makes or finds the file of any version of a take, for one screen.
import type { ReactNode } from "react";
import { notify } from "@/core/notices/notify";
import type { Hold, Take } from "@/core/records/takes";
import type { PreparedFile } from "@/core/sharing/use-save-and-share";
import { i18n } from "@/i18n/i18n";
import type { ExportRequest } from "./export-plan";
import { renderPicture } from "./render-picture";
import { useFrameDecoder } from "./use-frame-decoder";
import { useVideoExport } from "./use-video-export";
import { versionFile } from "./version-file";

interface VersionFiles {
  /** Null when the user cancelled, or has been told that there is no such file. */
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
    function fileAt(path: string | null) {
      if (path) return versionFile(request, path);
      notify({ tone: "problem", text: i18n.t("sharing:missing") });
      return null;
    }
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
