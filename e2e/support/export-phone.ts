// Exports as a phone does: the bundled page is loaded from a folder into a
// browser engine, its host runs here, and only text passes between them.
import { spawn } from "node:child_process";
import fs from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { pathToFileURL } from "node:url";
import { hostExportPage } from "@/core/video-export/bridge";
import { limitReadsTo } from "@/core/video-export/page-policy";
import { supervise } from "@/core/video-export/supervise";
import { exportPageHtml } from "../../scripts/export-page";
import { launchChromium } from "./chromium";

let html;

/** With what `allowFileAccessFromFileURLs` turns on, and a phone's small heap. */
export const launchWebView = () =>
  launchChromium("", {
    flags: [
      "--allow-file-access-from-files",
      "--js-flags=--max-old-space-size=256",
    ],
  });

/** A WebView is a function that loads the page and returns a way to run scripts in it. */
export const chromiumWebView = (page) => async (url, onMessage) => {
  // Playwright's own bindings keep every message, which would hide the page's memory use.
  const wire = await page.context().newCDPSession(page);
  wire.on("Runtime.bindingCalled", ({ payload }) => onMessage(payload));
  await wire.send("Runtime.enable");
  await wire.send("Runtime.addBinding", { name: "toHost" });
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (text) => window.toHost(text) };
  });
  // The last answers can come after a test has closed its page.
  const unlessClosed = (error) => {
    if (!/closed/.test(error.message)) throw error;
  };
  void page.goto(url).catch(unlessClosed);
  return {
    run: (expression) =>
      wire.send("Runtime.evaluate", { expression }).catch(unlessClosed),
    close() {},
  };
};

export function webKitWebView(url, onMessage) {
  const shell = join(__dirname, "export-webkit.py");
  const child = spawn("xvfb-run", ["-a", "/usr/bin/python3", shell, url], {
    stdio: ["pipe", "pipe", "ignore"],
  });
  createInterface(child.stdout).on("line", onMessage);
  return {
    run: (script) => child.stdin.writable && child.stdin.write(`${script}\n`),
    close: () => child.stdin.end(),
  };
}

const videoJobOf = ({ record, video, track, span, caption }) => ({
  kind: "video",
  videoBytes: fs.statSync(video).size,
  trackBytes: track.length,
  span,
  startedAt: record.startedAt,
  showSkeleton: true,
  caption: { parts: caption, lifts: [] },
  angleTexts: Array.from(
    { length: 1801 },
    (_, at) => `${(at / 10).toFixed(1)}°`,
  ),
});

function diskOf(take, output, folder, { beforeWrite }) {
  const reads = [];
  return {
    reads,
    async read(file, start, end) {
      const piece = Buffer.alloc(end - start);
      if (file === "track") take.track.copy(piece, 0, start, end);
      else {
        const video = fs.openSync(take.video, "r");
        fs.readSync(video, piece, 0, piece.length, start);
        fs.closeSync(video);
      }
      fs.rmSync(join(folder, `${reads.length}.bin`), { force: true });
      const name = `${reads.push(piece.length)}.bin`;
      fs.writeFileSync(join(folder, name), piece);
      return name;
    },
    async write(position, base64) {
      beforeWrite?.();
      const out = fs.openSync(output, "r+");
      fs.writeSync(out, base64, position, "base64");
      fs.closeSync(out);
    },
    truncate: async () => fs.writeFileSync(output, ""),
  };
}

export async function exportOnPhonePage(webView, take, output, hooks = {}) {
  const folder = fs.mkdtempSync(`${output}.page`);
  const page = join(folder, "index.html");
  html ??= exportPageHtml();
  const isAndroid = webView !== webKitWebView;
  fs.writeFileSync(page, isAndroid ? limitReadsTo(folder, html) : html);

  const disk = diskOf(take, output, folder, hooks);
  const encoderErrors = [];
  let status;
  const run = supervise(disk, {
    onStatus(next) {
      status = next;
      hooks.onStatus?.(run);
    },
    onEncoderError: (cause) => encoderErrors.push(cause),
  });
  let scriptBytes = 0;
  const receive = hostExportPage(
    hooks.job ?? videoJobOf(take),
    run,
    (script) => {
      scriptBytes += script.length;
      void opened.then((view) => view.run(script));
    },
  );
  const opened = Promise.resolve(webView(pathToFileURL(page).href, receive));
  const outcome = await run.ended;
  (await opened).close();
  fs.rmSync(folder, { recursive: true });
  return { outcome, status, encoderErrors, reads: disk.reads, scriptBytes };
}
