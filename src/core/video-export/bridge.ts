import { expose, type Endpoint } from "comlink";
import type { ExportIo, ExportJob, ExportOutcome } from "./job";
import type { Supervised } from "./supervise";

/** What the phone offers its export page. File contents travel as base64. */
export interface ExportHost extends ExportIo<string> {
  job(): ExportJob;
  end(outcome: ExportOutcome): void;
}

/** The page's global function that takes the host's messages. */
export const PAGE_INBOX = "receiveFromHost";

/** The codecs exist only on a secure origin. Nothing is loaded from this one. */
export const PAGE_URL = "https://localhost/";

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
