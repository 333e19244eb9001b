// Runs the exporter out of sight, to take single frames from a video.
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { startExport, type RunningExport } from "@/core/device/video-export";
import { CANCELLED } from "@/core/video-export/job";
import type { RunExporter } from "./make-export";

interface FrameDecoder {
  /** One call at a time. Leaving the screen cancels it. */
  readonly run: RunExporter;
  /** On a phone it is the WebView that decodes. */
  readonly view: ReactNode;
}

export function useFrameDecoder(): FrameDecoder {
  const [running, setRunning] = useState<RunningExport | null>(null);
  const usable = useRef(false);
  useEffect(() => () => running?.stop(CANCELLED), [running]);
  useEffect(() => {
    usable.current = true;
    return () => void (usable.current = false);
  }, []);

  return {
    async run(job, paths) {
      if (!usable.current) return CANCELLED;
      const exporter = await startExport(job, paths);
      if (usable.current) setRunning(exporter);
      else exporter.stop(CANCELLED);
      const outcome = await exporter.ended;
      setRunning(null);
      // Each further hold would keep Save waiting for as long again.
      if (outcome.kind === "failed" && outcome.fault === "stalled")
        usable.current = false;
      return outcome;
    },
    view: running && (
      <View aria-hidden style={styles.speck}>
        {running.preview}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  // A WebView that is hidden outright stalls.
  speck: { position: "absolute", width: 1, height: 1, pointerEvents: "none" },
});
