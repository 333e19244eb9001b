/**
 * What a phone's engine lacks, though Node and the DOM's types have it. The
 * lists follow Hermes's source at tag hermes-v250829098.0.10 (lib/VM/JSLib)
 * and the globals that React Native 0.85.3 sets up.
 */
import type { NodePath } from "@babel/core";
import { keyName, memberAround, type Bundle } from "./bundle";

const words = (text: string) => text.trim().split(/\s+/);

/** React Native's network globals are left out: the app makes no requests. */
const GLOBALS = words(`
  globalThis undefined NaN Infinity arguments Object Function Array String
  Number Boolean Symbol BigInt Math JSON Date RegExp Promise Proxy Reflect Intl
  Map Set WeakMap WeakSet WeakRef Error AggregateError EvalError RangeError
  ReferenceError SyntaxError TypeError URIError ArrayBuffer DataView Int8Array
  Uint8Array Uint8ClampedArray Int16Array Uint16Array Int32Array Uint32Array
  Float32Array Float64Array BigInt64Array BigUint64Array TextEncoder atob btoa
  parseInt parseFloat isNaN isFinite encodeURI encodeURIComponent decodeURI
  decodeURIComponent console performance setTimeout clearTimeout setInterval
  clearInterval setImmediate clearImmediate queueMicrotask requestAnimationFrame
  cancelAnimationFrame requestIdleCallback cancelIdleCallback AbortController
  AbortSignal URL URLSearchParams __DEV__
`);

/** Globals that exist once their package is in the bundle. */
const POLYFILLS = {
  crypto: "react-native-get-random-values",
};

/** Globals that have only these members. */
const ONLY_MEMBERS = new Map([
  ["Intl", words("Collator DateTimeFormat NumberFormat getCanonicalLocales")],
  ["Promise", words("all allSettled any race reject resolve")],
  ["crypto", ["getRandomValues"]],
]);

const MISSING_MEMBERS = words(`
  Object.groupBy Map.groupBy Array.fromAsync Math.f16round RegExp.escape
  Symbol.dispose Symbol.asyncDispose Uint8Array.fromBase64 Uint8Array.fromHex
  AbortSignal.abort AbortSignal.any AbortSignal.timeout URL.canParse URL.parse
`);

/** Told by name alone. `throwIfAborted` is missing from React Native's AbortSignal. */
const MISSING_METHODS = words(`
  toSorted transferToFixedLength formatRange formatRangeToParts throwIfAborted
`);

function missingGlobal(
  reference: NodePath,
  name: string,
  available: readonly string[],
): string | null {
  if (reference.parentPath?.isUnaryExpression({ operator: "typeof" })) {
    return null;
  }
  if (!available.includes(name)) return name;
  const access = memberAround(reference);
  const member = access && keyName(access.node);
  if (!member) return null;
  const missing =
    MISSING_MEMBERS.includes(`${name}.${member}`) ||
    ONLY_MEMBERS.get(name)?.includes(member) === false;
  return missing ? `${name}.${member}` : null;
}

/** Where our own code uses something that a phone does not have. */
export function missingApis(bundle: Bundle): string[] {
  const polyfilled = Object.entries(POLYFILLS)
    .filter(([, library]) =>
      bundle.some(({ name }) => name.includes(`node_modules/${library}/`)),
    )
    .map(([name]) => name);
  const available = [...GLOBALS, ...polyfilled];

  return bundle
    .filter(({ ours }) => ours)
    .flatMap((file) => {
      const missing = new Set<string>();
      file.body().traverse({
        Identifier(identifier) {
          const { name } = identifier.node;
          if (identifier.key === "property") {
            if (MISSING_METHODS.includes(name)) missing.add(name);
          } else if (
            !identifier.scope.getBinding(name) &&
            (identifier as NodePath).isReferencedIdentifier()
          ) {
            const api = missingGlobal(identifier, name, available);
            if (api) missing.add(api);
          }
        },
      });
      return [...missing].map(
        (api) => `${file.name} uses ${api}, which phones do not have`,
      );
    });
}

/** Makes a fresh V8 context lack the same, so that a run holds libraries to it too. */
export function removeWhatHermesLacks(global: typeof globalThis): void {
  const keepOnly = (owner: object, kept: readonly string[]) => {
    for (const name of Object.getOwnPropertyNames(owner)) {
      if (!kept.includes(name)) Reflect.deleteProperty(owner, name);
    }
  };
  const globalNamed = (name: string) =>
    Object(Reflect.get(global, name)) as object;

  // Libraries may use these three, and the app's own code may not.
  keepOnly(global, [...GLOBALS, "eval", "escape", "unescape"]);
  for (const [name, kept] of ONLY_MEMBERS)
    keepOnly(globalNamed(name), [...kept, "name"]);
  for (const [name, member] of MISSING_MEMBERS.map((api) => api.split("."))) {
    Reflect.deleteProperty(globalNamed(name), member);
  }
  for (const { prototype } of [
    global.Array,
    global.ArrayBuffer,
    global.Intl.DateTimeFormat,
  ]) {
    for (const name of MISSING_METHODS) Reflect.deleteProperty(prototype, name);
  }
}
