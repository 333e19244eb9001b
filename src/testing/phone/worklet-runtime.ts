// Imitates the boundary between the JS thread and a worklet runtime.
type Callable = (...args: unknown[]) => unknown;

interface Worklet extends Callable {
  readonly __closure: object;
  readonly __initData: { readonly code: string };
}

const onBothSides = new WeakSet<object>();
const appThreadOriginals = new WeakMap<object, Callable>();

/** Marks what both threads can use as it is, such as a native object. */
export function nativeObject<T extends object>(object: T): T {
  onBothSides.add(object);
  return object;
}

/** The app thread's function behind a copy that a worklet captured. */
export const onAppThread = (captured: Callable): Callable =>
  appThreadOriginals.get(captured) ?? captured;

function copyFunction(original: Callable, copies: Map<object, unknown>) {
  if ("__initData" in original) {
    const { __initData, __closure } = original as Worklet;
    const body = (0, eval)(`(${__initData.code}\n)`) as Callable;
    const self = { __closure: {}, _recur: undefined as unknown };
    const copy = body.bind(self);
    self._recur = copy;
    copies.set(original, copy);
    self.__closure = acrossThreads(__closure, copies);
    return copy;
  }
  const remote = () => {
    throw new Error(
      `A worklet called ${original.name}, which is not a worklet`,
    );
  };
  appThreadOriginals.set(remote, original);
  return remote;
}

/**
 * Copies a value as react-native-worklets does between threads. A worklet is
 * rebuilt from its own source and a copy of what it captured, so it shares no
 * state with the app and cannot call an ordinary function.
 */
export function acrossThreads<T>(
  value: T,
  copies = new Map<object, unknown>(),
): T {
  if (Object(value) !== value) return value;
  const original = value as object;
  if (onBothSides.has(original)) return value;
  if (copies.has(original)) return copies.get(original) as T;

  let copy: unknown;
  if (typeof value === "function") {
    copy = copyFunction(value as Callable, copies);
  } else if (ArrayBuffer.isView(value) || "byteLength" in original) {
    copy = (value as unknown as Uint8Array).slice(0);
  } else if (Array.isArray(value)) {
    copy = value.map((item: unknown) => acrossThreads(item, copies));
  } else if (original.constructor.name === "Object") {
    copy = Object.fromEntries(
      Object.entries(original).map(([key, item]) => [
        key,
        acrossThreads(item, copies),
      ]),
    );
  } else {
    // An instance of a class stands for a Nitro object, which is shared.
    return value;
  }
  copies.set(original, copy);
  return copy as T;
}
