import * as fs from "@dr.pogodin/react-native-fs";
import { exportPageHtml } from "export-page";
import { createRef } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { absolutePath } from "@/core/device/files/paths.native";
import { hostExportPage, PAGE_URL } from "@/core/video-export/bridge";
import { failure } from "@/core/video-export/job";
import { supervise } from "@/core/video-export/supervise";
import { colors } from "@/theme/tokens";
import type * as contract from "./contract";

export const startExport: typeof contract.startExport = (
  job,
  paths,
  onProgress,
) => {
  // The file library and the page both speak base64, so Hermes never decodes it.
  const run = supervise<string>(
    {
      read: (name, start, end) =>
        fs.read(absolutePath(paths[name]), end - start, start, "base64"),
      write: (position, base64) =>
        fs.write(absolutePath(paths.output), base64, position, "base64"),
    },
    onProgress,
  );
  const page = createRef<WebView>();
  const receive = hostExportPage(job, run, (script) =>
    page.current?.injectJavaScript(script),
  );
  const fail = () => run.end(failure("failed"));

  const picture = (
    <WebView
      ref={page}
      source={{ html: exportPageHtml, baseUrl: PAGE_URL }}
      // The library opens an address that is off this list in the system's browser.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
      scrollEnabled={false}
      style={styles.page}
    />
  );
  return { picture, stop: run.end, ended: run.ended };
};

const styles = StyleSheet.create({
  page: { backgroundColor: colors.viewfinder },
});
