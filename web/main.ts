// The browser's entry: waits for Skia, the fonts and any other tab, then starts the app.
import "@/core/log/log-uncaught-errors";
import { AppRegistry, type RootTag } from "react-native";
import { openLogStorage } from "@/core/device/diagnostics/index.web";
import { describeError } from "@/core/log/describe-error";
import { logError } from "@/core/log/error-log";
import { i18n } from "@/i18n/i18n";
import { fonts } from "@/theme/tokens";
import app from "../app.json";
import { loadSkia } from "./load-skia";

const root = document.getElementById("root") as HTMLElement;

function say(text: string): void {
  root.replaceChildren(
    Object.assign(document.createElement("p"), { textContent: text }),
  );
}

/** Two tabs would write over each other's records, so a second one waits. */
function waitForOtherTabs(): Promise<void> {
  const hint = setTimeout(() => say(i18n.t("otherTab")), 500);
  return new Promise((resolve) => {
    void navigator.locks.request("app", () => {
      clearTimeout(hint);
      resolve();
      return new Promise(() => {});
    });
  });
}

async function loadFont(family: string): Promise<void> {
  const face = new FontFace(family, `url(fonts/${family}.ttf)`);
  document.fonts.add(await face.load());
}

/** Fetches all that drawing needs now, so that it works without a network later. */
async function loadPainter(): Promise<void> {
  await loadSkia();
  await (await import("@/core/overlay/paint-skia")).prepareSkiaPainter();
}

async function start(): Promise<void> {
  document.documentElement.lang = i18n.language;
  const ownsStorage = waitForOtherTabs();
  const parts = await Promise.allSettled([
    ownsStorage.then(openLogStorage),
    loadPainter(),
    ...Object.values(fonts).map(loadFont),
  ]);
  await ownsStorage;
  for (const part of parts) {
    if (part.status === "rejected") logError("app.load", part.reason);
  }
  // Skia's modules read CanvasKit as they load, so the app is imported last.
  const { App } = await import("../App");
  root.replaceChildren();
  AppRegistry.registerComponent(app.name, () => App);
  AppRegistry.runApplication(app.name, { rootTag: root as unknown as RootTag });
}

start().catch((error: unknown) => {
  say(`${i18n.t("crash.title")}\n\n${describeError(error)}`);
  throw error;
});
