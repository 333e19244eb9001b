// How react-native-worklets carries values between runtimes. Follows Serializable.cpp
// and SerializableFactory.cpp; the library's own JavaScript packs and unpacks.
import { memoized } from "../rules/source";
import type { Callable, Members, Realm } from "./realm";

/** Makes its value anew in a runtime. */
export type Serializable = (realm: Realm) => unknown;

const nativeStates = new WeakMap<object, Serializable>();

export function refTo(realm: Realm, serializable: Serializable): object {
  const ref = realm.adopt({ __serializableRef: true }) as object;
  nativeStates.set(ref, serializable);
  return ref;
}

export function serializableOf(ref: unknown): Serializable {
  if (ref === undefined) return () => undefined;
  const serializable = nativeStates.get(ref as object);
  if (serializable) return serializable;
  throw new Error(
    "[Worklets] Expecting the object to be of type SerializableJSRef.",
  );
}

function array(refs: unknown[]) {
  const items = Array.from(refs, serializableOf);
  return (realm: Realm) =>
    realm.global.Array.from(items, (item) => item(realm));
}

function object(refs: object): Serializable {
  const fields = Object.entries(refs).map(
    ([key, ref]) => [key, serializableOf(ref)] as const,
  );
  return (realm) =>
    realm.global.Object.fromEntries(
      fields.map(([key, field]) => [key, field(realm)]),
    );
}

/** A worklet is evaluated from its source, and an initializer is run. */
function unpacked(refs: object): Serializable {
  const packed = object(refs);
  return (realm) => realm.call("__valueUnpacker", packed(realm));
}

/** The `createSerializable…` functions of the runtime `home`, by the rest of their names. */
export function serializableMakers(home: Realm): Record<string, Callable> {
  const scalar = (value: unknown) => () => value;

  function retained(
    serializable: Serializable,
    retains?: boolean,
  ): Serializable {
    const once = memoized(serializable);
    return (realm) => (retains && realm !== home ? once : serializable)(realm);
  }

  function remoteFunction(original: Callable): Serializable {
    // The stand-in's own functions are the native ones, which any runtime can call.
    if (original instanceof Function) return scalar(original);
    return function inRuntime(realm) {
      if (realm === home) return original;
      const guard = realm.call(
        "__remoteFunctionUnpacker",
        (original as Callable).name,
      );
      nativeStates.set(guard as object, inRuntime);
      return guard;
    };
  }

  const makers = {
    String: scalar,
    Number: scalar,
    Boolean: scalar,
    BigInt: scalar,
    Undefined: scalar,
    Null: () => scalar(null),
    Array: (refs: unknown[], retains?: boolean) =>
      retained(array(refs), retains),
    Object: (refs: object, retains: boolean) => retained(object(refs), retains),
    Worklet: (refs: object, retains?: boolean) =>
      retained(unpacked(refs), retains),
    Initializer: (refs: object) => memoized(unpacked(refs)),
    LEGACY: (refs: Members) =>
      ((refs.__workletHash ?? refs.__init) ? unpacked : object)(refs),
    NonWorkletFunction: remoteFunction,
    HostObject: (host: object) => (realm: Realm) => realm.sameHostObject(host),
    ArrayBuffer(buffer: ArrayBuffer): Serializable {
      const bytes = new Uint8Array(buffer).slice();
      return ({ global }) => new global.Uint8Array(bytes).buffer;
    },
    Set(refs: unknown[]): Serializable {
      const items = array(refs);
      return (realm) => new realm.global.Set(items(realm));
    },
    Map(keys: unknown[], values: unknown[]): Serializable {
      const pairs = keys.map((key, at) => array([key, values[at]]));
      return (realm) =>
        new realm.global.Map(
          pairs.map((pair) => pair(realm) as [unknown, unknown]),
        );
    },
    Error:
      (name: string, message: string, stack = ""): Serializable =>
      ({ global }) =>
        Object.assign(new global.Error(message), { name, stack }),
    RegExp:
      (pattern: string, flags: string): Serializable =>
      ({ global }) =>
        new global.RegExp(pattern, flags),
  };
  return Object.fromEntries(
    Object.entries(makers).map(([kind, make]) => [
      kind,
      (...args: unknown[]) =>
        refTo(home, (make as Callable)(...args) as Serializable),
    ]),
  );
}
