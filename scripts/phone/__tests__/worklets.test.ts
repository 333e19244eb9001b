import { checkWorklets } from "../worklets";
import { bundleOf } from "./bundle-of";

const OTHERS = {
  "src/maths.ts": `
    export function plain() { return 1; }
    export function safe() { "worklet"; return 1; }
    export default function plainDefault() { return 1; }`,
  "src/barrel.ts": `
    export * from "./maths";
    export { plain as renamed } from "./maths";`,
  "node_modules/library/index.js": `
    export function format() {}
    export function ease() { "worklet"; return format(); }`,
};
const IMPORTS = `
  import { useCallback, useMemo } from "react";
  import { scheduleOnRN } from "react-native-worklets";
  import { plain, safe } from "./maths";`;

const check = (source) =>
  checkWorklets(bundleOf({ "src/app.tsx": IMPORTS + source, ...OTHERS }));
const worklet = (body) => `export function step(x) { "worklet"; ${body} }`;

test.each([
  ["an import", worklet("plain();"), "plain"],
  ["a callback", worklet("x.map(plain);"), "plain"],
  ["a closure in the body", worklet("x.map(() => plain());"), "plain"],
  ["a local function", `function near() {} ${worklet("near();")}`, "near"],
  ["a default import", `import d from "./maths"; ${worklet("d();")}`, "d"],
  [
    "a namespace",
    `import * as maths from "./maths"; ${worklet("maths.safe(); maths.plain();")}`,
    "maths.plain",
  ],
  [
    "a renamed export",
    `import { renamed } from "./barrel"; ${worklet("renamed();")}`,
    "renamed",
  ],
  [
    "export *",
    `import { plain as p, safe as s } from "./barrel"; ${worklet("s(); p();")}`,
    "p",
  ],
  [
    "a library",
    `import { format, ease } from "library"; ${worklet("ease(); format();")}`,
    "format",
  ],
  [
    "a captured object",
    `const kit = { deep: { run: plain } }; ${worklet("kit.deep.run();")}`,
    "kit.deep.run",
  ],
  [
    "a spread object",
    `const a = { run() {} }; const kit = { ...a, safe }; ${worklet("kit.run();")}`,
    "kit.run",
  ],
  [
    "an object that is passed on",
    `const kit = { run: plain }; ${worklet("safe(kit);")}`,
    "kit",
  ],
  [
    "a table",
    `const kit = { a: safe, b: plain }; ${worklet("kit[x]();")}`,
    "kit[…]",
  ],
  [
    "an array",
    `const all = [safe, plain]; ${worklet("all.forEach((f) => f());")}`,
    "all",
  ],
  [
    "what a worklet made on another thread",
    `function make() { "worklet"; return { run() {} }; }
     const made = make(); ${worklet("made.run();")}`,
    "made.run",
  ],
  [
    "an argument",
    `function make({ run }) { return function step() { "worklet"; run(); }; }
     make({ run: safe }); make({ run: plain });`,
    "run",
  ],
  [
    "a prop made by useCallback",
    `function Feed(props) { return function step() { "worklet"; props.onPose(); }; }
     export const Screen = () => <Feed onPose={useCallback(() => {}, [])} />;`,
    "props.onPose",
  ],
  [
    "useMemo",
    `export function useStep() {
       const kit = useMemo(() => ({ run: plain }), []);
       return function step() { "worklet"; kit.run(); };
     }`,
    "kit.run",
  ],
])("finds a plain function behind %s", (_, source, through) => {
  expect(check(source).faults).toEqual([
    `src/app.tsx: worklet step reaches a function that is not a worklet through ${through}`,
  ]);
});

test("finds a plain function at the end of a chain of worklets", () => {
  const { faults } = check(
    `function middle() { "worklet"; plain(); } ${worklet("middle();")}`,
  );
  expect(faults).toEqual([expect.stringMatching(/middle reaches .* plain$/)]);
});

test("checks the callbacks that Reanimated makes into worklets", () => {
  const { faults } = check(
    "export const useFade = () => useAnimatedStyle(() => ({ opacity: plain() }));",
  );
  expect(faults).toEqual([expect.stringMatching(/through plain$/)]);
});

test.each([
  [
    `${worklet("later();")} function later() { "worklet"; }`,
    "captures later before it is defined",
  ],
  [
    `${worklet("return LIMIT;")} const LIMIT = 3;`,
    "captures LIMIT before it is defined",
  ],
  [
    `export function step(run = safe) { "worklet"; run(); }`,
    "uses safe in a default parameter",
  ],
  [
    `class Filter {} ${worklet("return new Filter();")}`,
    "constructs Filter, a class that does not exist on its thread",
  ],
])("finds a fault that Jest would not: %#", (source, fault) => {
  expect(check(source).faults).toEqual([`src/app.tsx: worklet step ${fault}`]);
});

test.each([
  ["worklets and built-ins", worklet("new Uint8Array(Math.abs(safe()));")],
  ["recursion", worklet("return x > 0 ? step(x - 1) : 0;")],
  ["scheduleOnRN", worklet("if (plain) scheduleOnRN(plain, safe());")],
  [
    "scheduleOnRN in a nested worklet",
    worklet(`return () => { "worklet"; scheduleOnRN(plain); };`),
  ],
  [
    "a closure made on the same thread",
    worklet(`const near = () => 1; return () => { "worklet"; near(); };`),
  ],
  [
    "unused members",
    `const kit = { safe, plain, size: 1 }; ${worklet("kit.safe(kit.size);")}`,
  ],
  [
    "a later worklet that is defined by the time a hook runs",
    `export const useStep = () => () => { "worklet"; later(); };
     function later() { "worklet"; }`,
  ],
  ["a literal default", `export function step(x = 3) { "worklet"; return x; }`],
])("accepts %s", (_, source) => {
  const { count, faults } = check(source);
  expect(faults).toEqual([]);
  expect(count).toBeGreaterThan(1);
});
