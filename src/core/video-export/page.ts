// The script of the phone's export page: the bridge's other half. It is bundled
// on its own by scripts/export-page.js and never runs in the app's own engine.
import { fromByteArray, toByteArray } from "base64-js";
import { wrap } from "comlink";
import boldFace from "@assets/fonts/SourceSans3-Bold.ttf";
import { colors, fonts } from "@/theme/tokens";
import { PAGE_INBOX, textLink, type ExportHost } from "./bridge";
import { burnIn } from "./burn-in";
import { failure, type ExportIo } from "./job";

declare const ReactNativeWebView: { postMessage(text: string): void };

/** Keeps each message short, whatever the size of an index or a track. */
const READ_PIECE_BYTES = 1 << 19;

const RELEASE_EVERY_BYTES = 8 << 20;
let unreleasedBytes = 0;

/**
 * Each piece arrives as a script, and V8 caches scripts for minutes, which adds
 * up to twice the take. Its only cue to drop them that a page can give is an
 * allocation that fails, so this asks for 32 GB. iOS refuses the length outright.
 */
function releaseReceived(bytes: number): void {
  unreleasedBytes += bytes;
  if (unreleasedBytes < RELEASE_EVERY_BYTES) return;
  unreleasedBytes = 0;
  try {
    void new ArrayBuffer(2 ** 35 - 1).byteLength;
  } catch {
    // As intended.
  }
}

const link = textLink((text) => ReactNativeWebView.postMessage(text));
Object.assign(window, { [PAGE_INBOX]: link.receive });
const host = wrap<ExportHost>(link.endpoint);

const io: ExportIo<Uint8Array> = {
  async read(file, start, end) {
    const bytes = new Uint8Array(end - start);
    for (let at = start; at < end;) {
      const until = Math.min(at + READ_PIECE_BYTES, end);
      const piece = toByteArray(await host.read(file, at, until));
      if (piece.length === 0) throw new Error("The file ended early");
      bytes.set(piece, at - start);
      at += piece.length;
      releaseReceived(piece.length);
    }
    return bytes;
  },
  write: (position, bytes) => host.write(position, fromByteArray(bytes)),
  progress: (share) => host.progress(share),
};

async function run() {
  document.body.style.background = colors.viewfinder;
  const face = new FontFace(fonts.bold, `url(${boldFace})`);
  document.fonts.add(await face.load());
  const preview = document.body.appendChild(document.createElement("canvas"));
  return burnIn(await host.job(), io, preview);
}

void run()
  .catch(() => failure("failed"))
  .then((outcome) => host.end(outcome));
