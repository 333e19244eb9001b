import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer, useState } from "react";
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { videoBytes } from "@/core/records/disk-space";

export type StorageUse =
  | { readonly kind: "measuring" | "failed" }
  | {
      readonly kind: "measured";
      readonly totalBytes: number;
      readonly videoBytes: number;
      readonly persistent: boolean;
    };

async function measure(): Promise<StorageUse> {
  try {
    const [used, videos, persistent] = await Promise.all([
      files.usedBytes(),
      videoBytes(),
      files.isPersistent(),
    ]);
    // A browser's total is an estimate.
    const totalBytes = Math.max(used, videos);
    return { kind: "measured", totalBytes, videoBytes: videos, persistent };
  } catch (error) {
    logError("settings.measureStorage", error);
    return { kind: "failed" };
  }
}

/** Measured each time the tab comes into view, and when asked to. */
export function useStorageUse() {
  const focused = useIsFocused();
  const [usage, setUsage] = useState<StorageUse>({ kind: "measuring" });
  const [requests, measureAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!focused) return;
    let current = true;
    void measure().then((measured) => current && setUsage(measured));
    return () => void (current = false);
  }, [focused, requests]);
  return [usage, measureAgain] as const;
}
