import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium, type BrowserContextOptions } from "@playwright/test";

export interface BrowserOptions {
  /**
   * An .mjpeg or .y4m file that loops as the camera, `none` for a machine without
   * one, or `denied`. The default is `denied`, which leaves the processor free.
   */
  readonly camera?: string;
  readonly microphone?: "granted" | "denied";
  /** More command-line switches. */
  readonly flags?: readonly string[];
  /** Such as `locale`, `timezoneId` or `viewport`. */
  readonly context?: BrowserContextOptions;
}

function findChromium() {
  const found =
    process.env.CHROMIUM ??
    process.env.PATH.split(delimiter)
      .flatMap((folder) =>
        ["chromium", "chromium-browser", "google-chrome"].map((name) =>
          join(folder, name),
        ),
      )
      .find(existsSync);
  if (!found) throw new Error("Install Chromium, or set CHROMIUM to its path");
  return found;
}

export function launchChromium(profile, options: BrowserOptions = {}) {
  const { camera = "denied", microphone = "granted" } = options;
  const isFile = camera !== "denied" && camera !== "none";
  return chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-quic",
      "--deny-permission-prompts",
      "--enable-precise-memory-info",
      ...(camera === "none" ? [] : ["--use-fake-device-for-media-stream"]),
      ...(isFile ? [`--use-file-for-fake-video-capture=${camera}`] : []),
      ...(options.flags ?? []),
    ],
    permissions: [
      ...(camera === "denied" ? [] : ["camera"]),
      ...(microphone === "granted" ? ["microphone"] : []),
    ],
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    ...options.context,
  });
}

/** Ends the browser that shows this page as a crash would, with no time to flush. */
export async function killBrowser(page) {
  const browser = page.context().browser();
  const session = await browser.newBrowserCDPSession();
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  const gone = new Promise((resolve) => browser.once("disconnected", resolve));
  process.kill(
    processInfo.find(({ type }) => type === "browser").id,
    "SIGKILL",
  );
  await gone;
}
