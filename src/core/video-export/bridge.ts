// Comlink between the app and its export page, over the text messages that are
// all a WebView carries.
import { expose, type Endpoint } from "comlink";
import type { ExportIo, ExportJob, ExportOutcome } from "./job";
import type { Supervised } from "./supervise";

/**
 * What the phone offers its export page. `write` takes base64. `read` copies the
 * bytes to a file beside the page, which lasts until the next read, and returns
 * its name: a WebView runs each message from the app as a script, and V8 caches
 * scripts, so a take that was sent in messages would pile up in memory.
 */
export interface ExportHost extends ExportIo<string> {
  job(): ExportJob;
  end(outcome: ExportOutcome): void;
}

/** The page's global function that takes the host's messages. */
export const PAGE_INBOX = "receiveFromHost";

/** Lets Comlink's calls cross a link that carries only text. */
export function textLink(send: (text: string) => void) {
  const listeners = new Set<unknown>();
  const endpoint: Endpoint = {
    postMessage: (message) => send(JSON.stringify(message)),
    addEventListener: (_type, listener) => listeners.add(listener),
    removeEventListener: (_type, listener) => listeners.delete(listener),
  };
  function receive(text: string): void {
    const event = { data: JSON.parse(text) as unknown };
    for (const listener of [...listeners]) {
      (listener as (message: typeof event) => void)(event);
    }
  }
  return { endpoint, receive };
}

/**
 * The phone's half of the bridge. It answers through `runInPage`, and returns
 * the function that takes the page's messages.
 */
export function hostExportPage(
  job: ExportJob,
  { io, end }: Supervised<string>,
  runInPage: (script: string) => void,
): (text: string) => void {
  const link = textLink((text) =>
    // iOS warns of a script whose last value it cannot pass back.
    runInPage(`${PAGE_INBOX}(${JSON.stringify(text)});true;`),
  );
  const host: ExportHost = { ...io, job: () => job, end };
  expose(host, link.endpoint);
  return link.receive;
}
