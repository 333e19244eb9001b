import fs from "node:fs";
import { hostExportPage, PAGE_URL } from "@/core/video-export/bridge";
import { supervise } from "@/core/video-export/supervise";
import { exportPageHtml } from "../../scripts/export-page";

let html;

function jobOf(take, version) {
  const { session } = take;
  return {
    videoBytes: fs.statSync(take.video).size,
    trackBytes: take.track.length,
    part: version === "bestMoment" ? "bestMoment" : "whole",
    best: { atSec: session.bestAtSec, angleDeg: session.bestAngleDeg },
    startedAt: session.startedAt,
    showSkeleton: true,
    bestLabel: "Best",
    angleTexts: Array.from(
      { length: 1801 },
      (_, at) => `${(at / 10).toFixed(1)}°`,
    ),
  };
}

/**
 * Exports as a phone does: the bundled page runs in `page`, its host runs here,
 * and only text passes between them. The page is handed to the browser from
 * memory, as to a WebView, and every other request is refused.
 */
export async function exportOnPhonePage(
  page,
  take,
  version,
  output,
  hooks = {},
) {
  const [video, out] = [fs.openSync(take.video, "r"), fs.openSync(output, "w")];
  const run = supervise(
    {
      async read(file, start, end) {
        if (file === "track") return take.track.toString("base64", start, end);
        const piece = Buffer.alloc(end - start);
        fs.readSync(video, piece, 0, piece.length, start);
        return piece.toString("base64");
      },
      async write(position, base64) {
        hooks.beforeWrite?.(position);
        fs.writeSync(out, base64, position, "base64");
      },
    },
    (share) => hooks.onProgress?.(share, run),
  );

  // Playwright's own bindings keep every message, which would hide the page's memory use.
  const wire = await page.context().newCDPSession(page);
  const receive = hostExportPage(jobOf(take, version), run, (expression) =>
    wire.send("Runtime.evaluate", { expression }).catch(() => {}),
  );
  wire.on("Runtime.bindingCalled", ({ payload }) => receive(payload));
  await wire.send("Runtime.enable");
  await wire.send("Runtime.addBinding", { name: "toHost" });
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (text) => window.toHost(text) };
  });

  const requests = [];
  html ??= exportPageHtml();
  await page.route("**", (route) => {
    const url = route.request().url();
    if (url === PAGE_URL)
      return route.fulfill({ contentType: "text/html", body: html });
    requests.push(url);
    return route.abort();
  });
  await page.goto(PAGE_URL);
  const outcome = await run.ended;
  [video, out].forEach((file) => fs.closeSync(file));
  return { outcome, requests };
}
