// The script of the phone's export page: the bridge's other half. It is bundled
// on its own by scripts/export-page.js and never runs in the app's own engine.
import { fromByteArray } from "base64-js";
import { wrap } from "comlink";
import PQueue from "p-queue";
import { colors } from "@/theme/tokens";
import { PAGE_INBOX, textLink, type ExportHost } from "./bridge";
import { failure, type ExportIo } from "./job";
import { runJob } from "./run-job";

declare const ReactNativeWebView: { postMessage(text: string): void };

/** The most of a take that the app holds at once. */
const READ_PIECE_BYTES = 1 << 20;

const link = textLink((text) => ReactNativeWebView.postMessage(text));
Object.assign(window, { [PAGE_INBOX]: link.receive });
const host = wrap<ExportHost>(link.endpoint);

/** Android's WebView refuses `file:` addresses in `fetch`. */
function loadFile(name: string): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("GET", name);
    request.responseType = "arraybuffer";
    request.onload = () =>
      resolve(new Uint8Array(request.response as ArrayBuffer));
    request.onerror = () => reject(new Error("The page may not read files"));
    request.send();
  });
}

/** One piece at a time, as the host removes each when asked for the next. */
const pieces = new PQueue({ concurrency: 1 });

const io: ExportIo<Uint8Array> = {
  async read(file, start, end) {
    const bytes = new Uint8Array(end - start);
    for (let at = start; at < end;) {
      const until = Math.min(at + READ_PIECE_BYTES, end);
      const piece = await pieces.add(async () =>
        loadFile(await host.read(file, at, until)),
      );
      if (piece.length === 0) throw new Error(`The ${file} ended early`);
      bytes.set(piece, at - start);
      at += piece.length;
    }
    return bytes;
  },
  write: (position, bytes) => host.write(position, fromByteArray(bytes)),
  truncate: () => host.truncate(),
  // Not awaited, so that the encoder never waits for the app's thread.
  onStatus: (status) => void host.onStatus(status),
  onEncoderError: (cause) => void host.onEncoderError(cause),
};

async function run() {
  document.body.style.background = colors.viewfinder;
  const preview = document.body.appendChild(document.createElement("canvas"));
  return runJob(await host.job(), io, preview);
}

void run()
  .catch((error: unknown) => failure("failed", String(error)))
  .then((outcome) => host.end(outcome));
