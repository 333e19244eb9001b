import type { Remote } from "comlink";
import type { ExportHost } from "@/core/video-export/bridge";
import { phone } from "./fake-phone";

/** Node has no WebCodecs, so a test plays the export page over the real bridge. */
export const fakeWebView = {
  /** Runs when a WebView has loaded. By default the page never says a word. */
  page: (_host: Remote<ExportHost>): unknown => undefined,
  loads: 0,
};

phone.onReset(() => {
  fakeWebView.page = () => undefined;
  fakeWebView.loads = 0;
});
