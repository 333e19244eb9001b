// Native Skia: CanvasKit draws, behind the members and rules of the C++ headers.
import { createRequire } from "node:module";
import { types } from "node:util";
import type { Skia } from "@shopify/react-native-skia";
import { disk, pathOf } from "@/testing/phone/fake-disk";
import { SKIA_API, skiaClassOf, skiaSpec } from "../rules/skia";
import type { AppProcess } from "./app-process";
import type { Callable, Members } from "./realm";

let canvasKitSkia: typeof Skia | undefined;

/** Call once, before any launch. */
export async function loadCanvasKit(): Promise<void> {
  const load = createRequire(__filename);
  const canvasKit = await (
    load("canvaskit-wasm/bin/full/canvaskit") as Callable
  )({});
  const { JsiSkApi } = load(
    "@shopify/react-native-skia/lib/commonjs/skia/web",
  ) as Record<string, Callable>;
  canvasKitSkia = JsiSkApi(canvasKit) as typeof Skia;

  const { Data } = canvasKitSkia;
  const dataOf = Data.fromBytes.bind(Data);
  // JsiSkDataFactory.h copies the whole buffer, whatever part of it the array shows.
  Data.fromBytes = ({ buffer }) => dataOf(new Uint8Array(buffer).slice());
  // An address with no scheme names one of Android's raw resources.
  Data.fromURI = (uri) => {
    const resource = [...disk.resources.keys()].find((name) =>
      name.startsWith(`${uri}.`),
    );
    return Promise.resolve(
      dataOf(new Uint8Array(disk.read(resource ?? pathOf(uri)))),
    );
  };
}

const drawers = new WeakMap<object, object>();

/** CanvasKit's wrappers tell arrays apart by this runtime's own classes. */
function toCanvasKit(value: unknown): unknown {
  if (types.isFloat32Array(value)) return Float32Array.from(value);
  if (Array.isArray(value)) return Array.from(value, toCanvasKit);
  return drawers.get(value as object) ?? value;
}

/** Follows RNSkManager::installBindings. */
export function installSkia(app: AppProcess): boolean {
  /** The wrappers' classes are named as the C++ ones are. */
  function toApp(value: unknown): unknown {
    if (value instanceof Promise) return value.then(toApp);
    const className = value?.constructor?.name ?? "";
    return className.startsWith("JsiSk")
      ? hostObject(className, value as object)
      : value;
  }

  function hostObject(
    className: string,
    drawer: object,
    spec = skiaSpec(className),
  ) {
    const members: Members = {};
    const object = app.main.hostObject(() => members);
    for (const key of spec.properties) {
      const get = () => toApp((drawer as Members)[key]);
      Object.defineProperty(members, key, { get, configurable: true });
    }
    for (const { name: key, takes } of spec.methods) {
      const name = `${className}.${key}`;
      members[key] = app.nativeFunction(
        app.main,
        name,
        { takes, returns: "value" },
        (args) => {
          if (!skiaClassOf.has(object)) {
            return key === "dispose"
              ? undefined
              : app.refuse(`${name} is called after dispose`);
          }
          if (key === "dispose") skiaClassOf.delete(object);
          const run = app.memberOf(drawer, name, "value") as Callable;
          return toApp(run(...args.map(toCanvasKit)));
        },
      );
    }
    skiaClassOf.set(object, className);
    drawers.set(object, drawer);
    return object;
  }

  const views = {
    requestRedraw() {},
    setJsiProperty(
      _view: number,
      _name: string,
      value?: { ref?: { isDeleted(): boolean } },
    ) {
      if (value?.ref?.isDeleted())
        app.refuse("A Skia view is given a disposed picture");
    },
  };
  app.main.define({
    SkiaApi: hostObject("JsiSkApi", canvasKitSkia!, SKIA_API),
    SkiaViewApi: hostObject("RNSkJsiViewApi", views),
  });
  return true;
}
