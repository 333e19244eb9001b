// One JavaScript runtime of the phone: the app's own, or a worklet thread's.
import { types } from "node:util";
import vm from "node:vm";
import { removeWhatHermesLacks } from "../hermes";
import { clock } from "./clock";

export type Callable = (...args: unknown[]) => unknown;
export type Members = Record<string, unknown>;

/** When the clock reads zero. */
const START_MS = Date.now();

const hostObjects = new WeakMap<object, (realm: Realm) => object>();

export class Realm {
  readonly global = vm.createContext(
    vm.constants.DONT_CONTEXTIFY,
  ) as typeof globalThis & Members;

  constructor() {
    removeWhatHermesLacks(this.global);
    const { adopt } = this;
    // Hermes has these three, which V8 leaves to its host.
    this.define({
      atob,
      btoa,
      TextEncoder: class {
        encode = (text: string) => adopt(new TextEncoder().encode(text));
      },
    });
    // React Native would report a slip in the stand-in itself as "Unspecified error".
    Object.defineProperty(this.global.Error, Symbol.hasInstance, {
      value(this: ErrorConstructor, value: object) {
        const isOurs = this.name === "Error" && value instanceof Error;
        return (
          isOurs || Object.prototype.isPrototypeOf.call(this.prototype, value)
        );
      },
    });
    const now = () => Math.round(START_MS + clock.now());
    this.global.Date = new Proxy(Object.assign(this.global.Date, { now }), {
      construct: (target, args, subclass) =>
        Reflect.construct(
          target,
          args.length > 0 ? args : [now()],
          subclass,
        ) as Date,
    });
  }

  define(globals: Members): void {
    Object.assign(this.global, globals);
  }

  evaluate(code: string): unknown {
    return vm.runInContext(code, this.global);
  }

  /** Calls one of its global functions. */
  call(name: string, ...args: unknown[]): unknown {
    return (this.global[name] as Callable)(...args);
  }

  /** Rebuilds the stand-in's value from this runtime's own classes, as JSI does. */
  readonly adopt = (value: unknown): unknown => {
    const { global, adopt } = this;
    if (value instanceof Promise) {
      return global.Promise.resolve(value).then(adopt, (error) => {
        throw adopt(error);
      });
    }
    // Native memory is shared, not copied.
    if (types.isArrayBuffer(value))
      return Object.setPrototypeOf(value, global.ArrayBuffer.prototype);
    if (value instanceof Error)
      return Object.assign(new global.Error(value.message), value);
    if (value instanceof Uint8Array) return new global.Uint8Array(value);
    if (value instanceof Float32Array) return new global.Float32Array(value);
    if (value instanceof Array) return global.Array.from(value, adopt);
    if (
      !(value instanceof Object) ||
      value.constructor !== Object ||
      hostObjects.has(value)
    )
      return value;
    return global.Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, adopt(item)]),
    );
  };

  /** A `jsi::HostObject`, which claims to have every key and can be sent to another runtime. */
  hostObject(membersIn: (realm: Realm) => object): object {
    const object = new Proxy(membersIn(this), { has: () => true });
    hostObjects.set(object, membersIn);
    return object;
  }

  /** This runtime's view of another's host object. */
  sameHostObject(object: object): object {
    return this.hostObject(hostObjects.get(object)!);
  }
}
