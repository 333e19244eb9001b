// Runs the exporter as a page in a WebView. The page is loaded from a scratch
// folder: a `file:` address is a secure origin, which WebCodecs needs, and the
// page reads the take from pieces that are put beside it.
import * as fs from "@dr.pogodin/react-native-fs";
import { exportPageHtml } from "export-page";
import { createRef } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Platform, StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { files } from "@/core/device/files";
import {
  absolutePath,
  fileUrl,
  writablePath,
} from "@/core/device/files/paths.native";
import { logError } from "@/core/log/error-log";
import { hostExportPage } from "@/core/video-export/bridge";
import { failure, type ExportDisk } from "@/core/video-export/job";
import { limitReadsTo } from "@/core/video-export/page-policy";
import { supervise } from "@/core/video-export/supervise";
import { colors } from "@/theme/tokens";
import type * as contract from "./contract";

/** The file library reads and writes base64, so Hermes never decodes the bytes. */
function pageDisk(
  paths: contract.ExportPaths,
  folder: string,
): ExportDisk<string> {
  let pieceCount = 0;
  const piecePath = (name: string) => absolutePath(`${folder}/${name}`);
  return {
    async read(file, start, end) {
      if (pieceCount > 0) await fs.unlink(piecePath(`${pieceCount}.bin`));
      // A new name each time, so that no cache can answer with an earlier piece.
      const name = `${++pieceCount}.bin`;
      const from = absolutePath(paths[file]);
      const base64 = await fs.read(from, end - start, start, "base64");
      await fs.writeFile(piecePath(name), base64, "base64");
      return name;
    },
    write: (position, base64) =>
      fs.write(absolutePath(paths.output), base64, position, "base64"),
    truncate: () => files.write(paths.output, new Uint8Array()),
  };
}

export const recordingsNeedRemux: boolean = false;

export const startExport: typeof contract.startExport = async (
  job,
  paths,
  listener,
) => {
  const folder = `${paths.output}.page`;
  const pagePath = `${folder}/index.html`;
  // What cannot be removed now goes at the next launch.
  const removeFolder = () =>
    files
      .remove(folder)
      .catch((error: unknown) => logError("export.removePage", error));
  // On iOS, `allowingReadAccessToURL` sets the same limit.
  const html =
    Platform.OS === "android"
      ? limitReadsTo(absolutePath(folder), exportPageHtml)
      : exportPageHtml;
  try {
    await fs.writeFile(await writablePath(pagePath), html, "utf8");
  } catch (error) {
    await removeFolder();
    throw error;
  }

  const run = supervise(pageDisk(paths, folder), listener);
  const webView = createRef<WebView>();
  const receive = hostExportPage(job, run, (script) =>
    webView.current?.injectJavaScript(script),
  );
  const fail = (cause: unknown) => run.end(failure("failed", cause));

  const Page = () => (
    <WebView
      ref={webView}
      source={{ uri: fileUrl(pagePath) }}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={fileUrl(`${folder}/`)}
      // The library opens an address that is off this list in the system's browser.
      originWhitelist={["*"]}
      // iOS may spell the start of the path differently, with or without /private.
      onShouldStartLoadWithRequest={({ url }) =>
        url.startsWith("file://") && url.endsWith(pagePath)
      }
      onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
      onError={({ nativeEvent: { code, description } }) =>
        fail(`The page did not load (${code}): ${description}`)
      }
      onRenderProcessGone={({ nativeEvent: { didCrash } }) =>
        fail(`The WebView's process ${didCrash ? "crashed" : "was killed"}`)
      }
      onContentProcessDidTerminate={() => fail("The WebView's process ended")}
      scrollEnabled={false}
      style={styles.page}
    />
  );
  // The boundary also catches a WebView library that fails to load.
  const preview = (
    <ErrorBoundary key={folder} fallback={null} onError={fail}>
      <Page />
    </ErrorBoundary>
  );
  return { preview, stop: run.end, ended: run.ended.finally(removeFolder) };
};

const styles = StyleSheet.create({
  page: { backgroundColor: colors.viewfinder },
});
