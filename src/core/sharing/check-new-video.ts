import { probeVideo } from "@/core/records/probe-video";

const LENGTH_TOLERANCE_SEC = 0.5;

/** Rejects unless a file that the exporter wrote opens, with this length and sound. */
export async function checkNewVideo(
  path: string,
  wanted: { readonly durationSec: number; readonly hasSound: boolean },
): Promise<void> {
  const found = await probeVideo(path);
  if (found.kind !== "playable") throw new Error("The new file does not open");
  if (found.hasSound !== wanted.hasSound) {
    throw new Error("The new file's sound is not the recording's");
  }
  if (Math.abs(found.durationSec - wanted.durationSec) > LENGTH_TOLERANCE_SEC) {
    const [got, not] = [found, wanted].map((it) => it.durationSec.toFixed(1));
    throw new Error(`The new file lasts ${got} s, not ${not} s`);
  }
}
