// Gives the app each TurboModule that has both a spec and a fake.
import { linkedSpecs } from "../rules/codegen";
import { memoized } from "../rules/source";
import type { AppProcess } from "./app-process";
import { clock } from "./clock";
import type { Callable } from "./realm";

/** These fakes decode photos off the main thread, which takes real time. */
const USES_SHARP = /^(ImagePicker|RNCImageEditor)$/;

/** The `nativeModuleProxy` of TurboModuleBinding.cpp. */
export function turboModules(
  app: AppProcess,
  fakeOf: (name: string) => object | undefined,
): object {
  const deferred = (value: unknown) =>
    typeof value === "function"
      ? app.callback(app.main, value as Callable)
      : value;

  const find = memoized((module: string) => {
    const spec = linkedSpecs(app.platform).modules.get(module);
    const fake = spec && !app.isBroken(module) && fakeOf(module);
    if (!fake) return null;
    // React Native's C++ modules run on the app's own thread.
    const onOwnThread = module.endsWith("Cxx");
    return Object.fromEntries(
      Object.entries(spec).map(([key, method]) => {
        const name = `${module}.${key}`;
        const call = app.nativeFunction(app.main, name, method, (args) => {
          const run = app.memberOf(fake, name, method.returns) as Callable;
          const result = run(...(onOwnThread ? args : args.map(deferred)));
          return USES_SHARP.test(module)
            ? clock.waitFor(result as Promise<unknown>)
            : result;
        });
        return [key, call];
      }),
    );
  });
  return new Proxy({}, { get: (_, name) => find(String(name)) });
}
