import { missingApis } from "../hermes";
import { bundleOf } from "./bundle-of";

const check = (source, others = {}) =>
  missingApis(bundleOf({ "src/app.ts": source, ...others }));

test.each([
  ["[2, 1].toSorted()", "toSorted"],
  ["Object.groupBy([], String)", "Object.groupBy"],
  ["new Intl.PluralRules('ru')", "Intl.PluralRules"],
  ["new Intl.RelativeTimeFormat()", "Intl.RelativeTimeFormat"],
  ["Promise.withResolvers()", "Promise.withResolvers"],
  ["structuredClone({})", "structuredClone"],
  ["new TextDecoder()", "TextDecoder"],
  ["document.title", "document"],
  ["Buffer.from('')", "Buffer"],
  ["new AbortController().signal.throwIfAborted()", "throwIfAborted"],
  ["function f() { 'worklet'; return [].toSorted(); }", "toSorted"],
])("finds %s", (source, api) => {
  expect(check(source)).toEqual([
    `src/app.ts uses ${api}, which phones do not have`,
  ]);
});

test("accepts what Hermes has, local names and feature tests", () => {
  const source = `
    import { groupBy, structuredClone } from "./own";
    export const all = [
      [1].at(-1), [1].findLast(Boolean), "a".replaceAll("a", "b"),
      new Intl.NumberFormat("fr"), Promise.allSettled([]),
      groupBy([]), structuredClone({ document: 1 }), typeof document,
    ];`;
  expect(check(source)).toEqual([]);
});

test("accepts a polyfill's API and no more, and leaves libraries alone", () => {
  const polyfill = {
    "node_modules/react-native-get-random-values/index.js": "window.name;",
  };
  expect(check("crypto.getRandomValues([]);")).toHaveLength(1);
  expect(check("crypto.getRandomValues([]);", polyfill)).toEqual([]);
  expect(check("crypto.randomUUID();", polyfill)).toHaveLength(1);
});
