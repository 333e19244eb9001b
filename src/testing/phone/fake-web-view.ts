// Node has no WebCodecs, so a test plays the export page over the real bridge.
import type { Remote } from "comlink";
import type { ExportHost } from "@/core/video-export/bridge";
import { phone } from "./fake-phone";

type Page = (
  host: Remote<ExportHost>,
  /** Reads a file beside the page, as its XMLHttpRequest does. */
  loadFile: (name: string) => Promise<string>,
) => unknown;

export const fakeWebView: { page: Page; loads: number } = {
  /** Runs when a WebView has loaded. By default the page never says a word. */
  page: () => undefined,
  loads: 0,
};

phone.onReset(() => {
  fakeWebView.page = () => undefined;
  fakeWebView.loads = 0;
});
