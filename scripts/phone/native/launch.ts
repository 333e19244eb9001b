// Starts a release bundle on the fake phone, as the native app does.
import type vm from "node:vm";
import { phone } from "@/testing/phone/fake-phone";
import { nativeFake } from "@/testing/phone/native-fakes";
import { name as appName } from "../../../app.json";
import { AppProcess } from "./app-process";
import { clock } from "./clock";
import { coreModules } from "./core-modules";
import { Fabric } from "./fabric";
import { Gestures } from "./gestures";
import { hostGlobals } from "./host-globals";
import { Nitro } from "./nitro";
import type { Callable } from "./realm";
import { Reanimated } from "./reanimated";
import { installSkia } from "./skia";
import { turboModules } from "./turbo-modules";
import { createView, VideoManager } from "./views";
import { WorkletRuntimes } from "./worklet-runtimes";

export type RunningApp = ReturnType<typeof launch>;

/** The bundle begins to run once the clock does. */
export function launch(bundle: vm.Script, broken?: RegExp) {
  const app = new AppProcess(phone.os, broken);
  const nitro = Nitro.of(app);
  const runtimes = new WorkletRuntimes(app);
  const reanimated = new Reanimated(app, runtimes);
  const fabric: Fabric = new Fabric(app, nitro, (node) =>
    createView(app, node, (type, event) => fabric.emit(node, type, event)),
  );
  const gestures = new Gestures(fabric, reanimated);
  const modules: Record<string, object> = {
    ...coreModules(app),
    NitroModules: nitro,
    ReanimatedModule: reanimated,
    RNGestureHandlerModule: gestures.module,
    RNSkiaModule: { install: () => installSkia(app) },
    VideoManager,
    WorkletsModule: runtimes,
  };
  const { global, adopt } = app.main;
  app.main.define({
    ...hostGlobals(app),
    nativeFabricUIManager: fabric.binding,
    nativeModuleProxy: turboModules(
      app,
      (name) => modules[name] ?? nativeFake(name),
    ),
  });

  const onUncaught = (error: unknown) =>
    void app.faults.push(
      `Uncaught ${(error as Error | undefined)?.stack ?? String(error)}`,
    );
  process.on("unhandledRejection", onUncaught);
  const appState = phone.onAppState((state) =>
    app.callModule("RCTDeviceEventEmitter", "emit", "appStateDidChange", {
      app_state: state,
    }),
  );
  clock.timers.setTimeout(() => {
    bundle.runInContext(global);
    const { runApplication } = global.RN$AppRegistry as Record<
      string,
      Callable
    >;
    runApplication(
      appName,
      adopt({ rootTag: 1, initialProps: {}, fabric: true }),
    );
  });

  return {
    app,
    fabric,
    gestures,
    run: (ms: number) => clock.advance(ms, onUncaught),
    kill() {
      clock.dropTimers();
      appState.remove();
      process.off("unhandledRejection", onUncaught);
    },
  };
}
