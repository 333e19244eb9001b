// A session's picture for one screen, with its frame restored first if need be.
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { RunningExport } from "@/core/device/video-export";
import { logError } from "@/core/log/error-log";
import type { Session } from "@/core/records/sessions";
import { renderPicture } from "./render-picture";
import { restoreBestFrame } from "./restore-frame";

interface Picture {
  /** The picture's path. It is the thumbnail's if no frame can be had. */
  readonly render: () => Promise<string>;
  /** Render it anywhere in the screen: on a phone it is the WebView that decodes. */
  readonly exporterView: ReactNode;
}

export function usePicture(session: Session): Picture {
  const [exporter, setExporter] = useState<RunningExport | null>(null);
  const restoring = useRef<Promise<void>>(null);
  useEffect(() => () => exporter?.stop({ kind: "cancelled" }), [exporter]);

  return {
    async render() {
      const path = await renderPicture(session);
      if (path !== session.thumbnailPath) return path;
      // Tried once, so that Save sends what the preview shows.
      await (restoring.current ??= restoreBestFrame(session, setExporter)
        .catch((error: unknown) => logError("picture.restoreFrame", error))
        .finally(() => setExporter(null)));
      return renderPicture(session);
    },
    exporterView: exporter && (
      <View aria-hidden style={styles.speck}>
        {exporter.preview}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  // A WebView that is hidden outright stalls.
  speck: { position: "absolute", width: 1, height: 1, pointerEvents: "none" },
});
