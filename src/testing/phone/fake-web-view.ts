// Node has no WebCodecs, so a test plays the export page over the real bridge.
import { compileFunction } from "node:vm";
import { wrap, type Remote } from "comlink";
import {
  PAGE_INBOX,
  textLink,
  type ExportHost,
} from "@/core/video-export/bridge";
import { disk, pathOf } from "./fake-disk";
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

export interface WebViewAccess {
  readonly allowFileAccess?: boolean;
  readonly allowFileAccessFromFileURLs?: boolean;
  readonly allowingReadAccessToURL?: string;
}

/**
 * As in the library: only text passes, each way later, and only until it closes.
 * A page on disk loads, and reads other files, only with each platform's props.
 */
export function openWebView(
  uri: string,
  access: WebViewAccess,
  onMessage: (event: { data: string }) => void,
  onError: (event: { code: number; description: string }) => void,
) {
  let isClosed = false;
  const later = (step: () => unknown) =>
    void Promise.resolve().then(() => isClosed || step());
  const link = textLink((data) => later(() => onMessage({ data })));

  async function read(url: string): Promise<string> {
    await Promise.resolve();
    const isAllowed =
      phone.os === "android"
        ? access.allowFileAccess
        : url.startsWith(access.allowingReadAccessToURL ?? uri);
    if (!isAllowed) throw new Error("net::ERR_ACCESS_DENIED");
    phone.step(`fs.readFile ${pathOf(url)}`);
    return disk.read(pathOf(url)).toString("base64");
  }

  async function loadFile(name: string): Promise<string> {
    if (!access.allowFileAccessFromFileURLs) throw new Error("CORS");
    return read(uri.replace(/[^/]*$/, name));
  }

  fakeWebView.loads += 1;
  read(uri).then(
    () => later(() => fakeWebView.page(wrap(link.endpoint), loadFile)),
    ({ message }: Error) => onError({ code: -1, description: message }),
  );
  return {
    injectJavaScript: (script: string) =>
      later(() =>
        Reflect.apply(compileFunction(script, [PAGE_INBOX]), null, [
          link.receive,
        ]),
      ),
    close: () => void (isClosed = true),
  };
}
