// What native views do once they are mounted.
import { disk, pathOf } from "@/testing/phone/fake-disk";
import { fakePlayer, loadInPlayer } from "@/testing/phone/fake-player";
import { openWebView } from "@/testing/phone/fake-web-view";
import { linkedSpecs } from "../rules/codegen";
import type { AppProcess } from "./app-process";
import { clock } from "./clock";
import { SAFE_AREA, WINDOW } from "./core-modules";
import type { NativeView, ViewNode } from "./fabric";
import type { Members } from "./realm";

type Emit = (type: string, event?: object) => void;

const uriOf = (source: unknown) =>
  ([source].flat()[0] as { uri?: string } | undefined)?.uri ?? "";

function player(app: AppProcess, emit: Emit): NativeView {
  let uri = "";
  let progress = 0;
  return {
    update({ src, paused, progressUpdateInterval }) {
      if (uriOf(src) !== uri) {
        uri = uriOf(src);
        const failure = loadInPlayer(
          app.isBroken("RCTVideo.src") ? "nothing" : uri,
        );
        emit(
          failure ? "VideoError" : "VideoLoad",
          failure ?? { currentTime: 0 },
        );
      }
      const everyMs = Number(progressUpdateInterval ?? 250);
      if (paused) this.close?.();
      else {
        progress ||= clock.timers.setInterval(() => {
          fakePlayer.atSec += everyMs / 1000;
          emit("VideoProgress", { currentTime: fakePlayer.atSec });
        }, everyMs);
      }
    },
    close() {
      clock.timers.clearInterval(progress);
      progress = 0;
    },
  };
}

/** The player's commands, which go through a module. */
export const VideoManager = {
  seekCmd: (_view: number, seconds: number) => (fakePlayer.atSec = seconds),
};

function webView(app: AppProcess, emit: Emit, props: Members): NativeView {
  const { source, messagingModuleName } = props;
  return openWebView(
    app.isBroken("RNCWebView.source")
      ? "nothing"
      : uriOf(props.newSource ?? source),
    props,
    // RNCWebView.java calls a JavaScript module, where iOS sends an event.
    (event) =>
      app.platform === "ios"
        ? emit("Message", event)
        : app.callModule("RNCWebViewMessagingModule", "onMessage", {
            nativeEvent: event,
            messagingModuleName,
          }),
    (event) => emit("LoadingError", event),
  );
}

export function createView(
  app: AppProcess,
  { name, props }: ViewNode,
  emit: Emit,
): NativeView {
  // With no layout, a view is as large as its style says, or else as the window.
  const side = (key: "width" | "height") =>
    typeof props[key] === "number" ? props[key] : WINDOW[key];
  if (props.onLayout) {
    emit("Layout", {
      layout: { ...WINDOW, width: side("width"), height: side("height") },
    });
  }

  if (name === "RCTVideo") return player(app, emit);
  if (name === "RNCWebView") return webView(app, emit, props);
  if (name === "RNCSafeAreaProvider") emit("InsetsChange", SAFE_AREA);
  if (name === "RNSScreen")
    ["WillAppear", "Appear"].forEach((type) => emit(type));
  if (name === "RCTImageView") {
    const path = pathOf(uriOf(props.source ?? props.src));
    if (!disk.files.has(path))
      app.complaints.push(`An image shows ${path}, which is missing`);
  }
  return {};
}

/** What the interop layer tells JavaScript of the player, which has no static view config. */
export function legacyViewConfigs(app: AppProcess): object {
  if (app.isBroken("RCTVideo")) return {};
  const names = Object.keys(
    linkedSpecs(app.platform).views.get("RCTVideo")!.props,
  );
  const events = names.filter((name) => /^on[A-Z]/.test(name));
  return {
    RCTVideo: {
      NativeProps: Object.fromEntries(names.map((name) => [name, "mixed"])),
      directEventTypes: Object.fromEntries(
        events.map((name) => [
          name.replace("on", "top"),
          { registrationName: name },
        ]),
      ),
    },
  };
}
