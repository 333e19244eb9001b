import { useEffect, useState } from "react";
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";

type FileUri =
  | { readonly kind: "opening" | "missing" }
  | { readonly kind: "open"; readonly uri: string };

/** A stored file's URI, for as long as the component shows it. No path is `missing`. */
export function useFileUri(path: string | null): FileUri {
  const [known, setKnown] = useState<{ path: string; file: FileUri }>();

  useEffect(() => {
    if (path === null) return undefined;
    let wanted = true;
    const show = (file: FileUri) => wanted && setKnown({ path, file });
    // A missing file is no error: a migrated hold may never have had its frame.
    const opening = files
      .size(path)
      .then((bytes) => (bytes === null ? null : files.openUri(path)))
      .catch((error: unknown) => {
        logError("files.open", error);
        return null;
      });
    void opening.then((opened) =>
      show(opened ? { kind: "open", uri: opened.uri } : { kind: "missing" }),
    );
    return () => {
      wanted = false;
      void opening.then((opened) => opened?.release());
    };
  }, [path]);

  if (path === null) return { kind: "missing" };
  return known?.path === path ? known.file : { kind: "opening" };
}
