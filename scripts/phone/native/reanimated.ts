// Reanimated's native module, as far as the app uses it: the gravity sensor, and
// worklets that handle a view's events. Follows ReanimatedModuleProxy.cpp.
import * as v from "valibot";
import { fakeTilt } from "@/testing/phone/fake-tilt";
import { anyObject, argumentsOf } from "../rules/source";
import type { AppProcess } from "./app-process";
import { clock } from "./clock";
import { runWorklet, type WorkletRuntimes } from "./worklet-runtimes";

const GRAVITY = 3;
const NO_SENSOR = -1;

/** As AnimatedSensorModule::registerSensor reads them. */
const SENSOR_ARGUMENTS = argumentsOf([
  v.number(),
  v.number(),
  v.number(),
  anyObject,
]);

export class Reanimated {
  private readonly handlers = new Map<
    number,
    { worklet: unknown; eventName: string; tag: number }
  >();
  private lastId = 0;

  constructor(
    private readonly app: AppProcess,
    private readonly runtimes: WorkletRuntimes,
  ) {}

  installTurboModule(): boolean {
    this.runtimes.ui.define({
      _getAnimationTimestamp: clock.now,
      _maybeFlushUIUpdatesQueue() {},
    });
    this.app.main.define({
      __reanimatedModuleProxy: {
        getStaticFeatureFlag: () => false,
        setDynamicFeatureFlag() {},
        registerSensor: (...args: unknown[]) => this.registerSensor(args),
        unregisterSensor: clock.timers.clearInterval,
        registerEventHandler: (
          worklet: unknown,
          eventName: string,
          tag: number,
        ) => {
          this.handlers.set(++this.lastId, { worklet, eventName, tag });
          return this.lastId;
        },
        unregisterEventHandler: (id: number) => this.handlers.delete(id),
        markNodeAsRemovable() {},
        unmarkNodeAsRemovable() {},
      },
    });
    return true;
  }

  /** Runs the worklets that listen to this event of a view, on the UI runtime. */
  handleEvent(view: number, name: string, event: object): void {
    const { ui } = this.runtimes;
    for (const { worklet, eventName, tag } of this.handlers.values()) {
      if (tag !== view || eventName !== name) continue;
      runWorklet(ui, worklet, clock.now(), { ...event, eventName });
    }
  }

  private registerSensor(args: unknown[]): number {
    const name = "Reanimated.registerSensor";
    const [type, intervalMs, , worklet] = this.app.accept(
      name,
      SENSOR_ARGUMENTS,
      args,
    ) as number[];
    if (type !== GRAVITY || this.app.isBroken(name)) return NO_SENSOR;
    return clock.timers.setInterval(
      () => runWorklet(this.runtimes.ui, worklet, fakeTilt.reading()),
      Math.max(intervalMs, 16),
    );
  }
}
