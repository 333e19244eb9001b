// What ReactInstance.cpp and Hermes put on the global object before the bundle runs.
import { linkedSpecs } from "../rules/codegen";
import type { AppProcess } from "./app-process";
import { clock } from "./clock";
import type { Callable, Members } from "./realm";
import { legacyViewConfigs } from "./views";

const WARNING = 2;

interface SchedulerTask {
  work: unknown;
}

function runSoon(task: SchedulerTask): SchedulerTask {
  clock.timers.setTimeout(() => {
    if (typeof task.work !== "function") return;
    // Work that yields returns the rest of itself.
    task.work = (task.work as Callable)(false);
    if (task.work) runSoon(task);
  });
  return task;
}

/** React's work runs as tasks of the event loop, here in the order of their scheduling. */
const nativeRuntimeScheduler = {
  unstable_ImmediatePriority: 1,
  unstable_UserBlockingPriority: 2,
  unstable_NormalPriority: 3,
  unstable_LowPriority: 4,
  unstable_IdlePriority: 5,
  unstable_scheduleCallback: (_priority: number, work: Callable) =>
    runSoon({ work }),
  unstable_cancelCallback: (task: SchedulerTask) => (task.work = null),
  unstable_getCurrentPriorityLevel: () => 3,
  unstable_shouldYield: () => false,
  unstable_requestPaint() {},
  unstable_now: clock.now,
};

export const hostGlobals = (app: AppProcess): Members => ({
  ...clock.timers,
  requestAnimationFrame: clock.nextFrame,
  cancelAnimationFrame: clock.timers.clearTimeout,
  nativePerformanceNow: clock.now,
  nativeRuntimeScheduler,
  nativeLoggingHook(text: string, level: number) {
    if (level >= WARNING) app.complaints.push(text);
  },
  HermesInternal: {
    hasPromise: () => true,
    enablePromiseRejectionTracker() {},
  },
  RN$Bridgeless: true,
  RN$registerCallableModule: app.callableModules.set.bind(app.callableModules),
  RN$LegacyInterop_UIManager_getConstants: () =>
    app.main.adopt(legacyViewConfigs(app)),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  __nativeComponentRegistry__hasComponent: (name: string) =>
    linkedSpecs(app.platform).views.has(name),
});
