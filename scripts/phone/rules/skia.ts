// Skia's objects, by how its C++ headers read each function's `arguments`.
import fs from "node:fs";
import * as v from "valibot";
import {
  anyObject,
  installed,
  matches,
  memoized,
  source,
  type Rule,
} from "./source";

const CPP = "@shopify/react-native-skia/cpp";

/** The C++ class of each live Skia object that the app holds. */
export const skiaClassOf = new WeakMap<object, string>();

const header = memoized((name: string) => {
  const file = [`${CPP}/api/${name}.h`, `${CPP}/rnskia/${name}.h`].find(
    (path) => fs.existsSync(installed(path)),
  );
  return file ? source(file) : "";
});

/** From a member's head to its closing brace, which clang-format indents by two. */
const bodyOf = (className: string, head: string) =>
  new RegExp(`${head}[^;{]*\\{(?:.*\\}$|[^]*?^ {2}\\})`, "m").exec(
    header(className),
  )?.[0] ?? "";

const KINDS: Record<string, Rule> = {
  Number: v.number(),
  Bool: v.boolean(),
  String: v.string(),
  Object: anyObject,
  Null: v.null(),
  Undefined: v.undefined(),
};

/** What `className::fromValue` takes. Unless the class defines its own, it only casts. */
function convertibleTo(className: string): Rule {
  const instance = v.custom(
    (value) => skiaClassOf.get(value as object) === className,
    `Expected a ${className} that is not disposed`,
  );
  const body = bodyOf(className, "[ \\n]fromValue\\(jsi");
  if (!body) return instance;
  if (body.split("if (").length > 2) return anyObject;
  const keys = matches(body, /getProperty\(runtime, "(\w+)"\)\.asNumber/g);
  const fields = Object.fromEntries(keys.map(([key]) => [key, v.number()]));
  return v.union(
    [instance, v.custom((value) => v.is(v.object(fields), value))],
    `Expected the fields of a ${className}`,
  );
}

function argumentRule(body: string, index: number): Rule {
  const argument = `arguments\\[${index}\\]`;
  const found = (pattern: string) =>
    matches(body, new RegExp(pattern, "g")).flat();
  const kind = `(${Object.keys(KINDS).join("|")})`;
  // `getX` does not throw in a release build, but reads nonsense.
  const reads = [
    ...found(`${argument}\\s*\\.(?:as|get)${kind}\\(`),
    ...found(`getArgumentAs${kind}\\([^)]*\\b${index}\\)`),
  ];
  const tests = found(`${argument}\\.is${kind}\\(`);
  const rules = [
    ...reads.map((name) => KINDS[name]),
    ...found(`(\\w+)::fromValue\\(\\s*runtime,\\s*${argument}\\)`).map(
      convertibleTo,
    ),
  ];
  // Code that tests for the very type that it reads ignores any other.
  if (rules.length === 0 || tests.some((name) => reads.includes(name)))
    return v.unknown();
  rules.push(...tests.map((name) => KINDS[name]));
  return rules.length === 1 ? rules[0] : v.union(rules);
}

function callRule(className: string, head: string): Rule {
  const own = bodyOf(className, head);
  const helpers = matches(own, /(\w+)\((?:runtime, )?arguments, count\)/g);
  const body =
    own + helpers.map(([name]) => bodyOf(className, ` ${name}\\(`)).join("");
  const indices = matches(body, /arguments\[(\d+)\]/g).map(([at]) =>
    Number(at),
  );
  const rules = Array.from(
    { length: Math.max(-1, ...indices) + 1 },
    (_, index) => argumentRule(body, index),
  );
  // An argument may be left out if it is first read after a look at `count`.
  const [beforeCount] = body.split(/\bcount\s*(?:[<>]|[=!]=)/);
  const required = rules.filter((_, at) =>
    beforeCount.includes(`arguments[${at}]`),
  ).length;
  const forCount = memoized((count: number) =>
    v.looseTuple(rules.slice(0, count)),
  );
  return v.lazy((args) =>
    forCount(Math.max(required, (args as unknown[]).length)),
  );
}

/** What a class exports to JavaScript. */
export const skiaSpec = memoized((className: string) => ({
  methods: matches(
    header(className),
    /JSI_EXPORT_FUNC\(\s*\w+,\s*(\w+)\)/g,
  ).map(([name]) => ({
    name,
    takes: callRule(className, `JSI_HOST_FUNCTION\\(${name}\\)`),
  })),
  properties: [
    "__typename__",
    ...matches(
      header(className),
      /JSI_EXPORT_PROP_GET\(\s*\w+,\s*(\w+)\)/g,
    ).flat(),
  ],
}));

/** What `Skia` itself has: constructors, and factories. */
export const SKIA_API: ReturnType<typeof skiaSpec> = {
  methods: matches(
    header("JsiSkApi"),
    /installFunction\(\s*"(\w+)",\s*(\w+)::(\w+)/g,
  ).map(([name, className, maker]) => ({
    name,
    takes: callRule(className, `\\b${maker}\\(`),
  })),
  properties: matches(
    header("JsiSkApi"),
    /installReadonlyProperty\(\s*"(\w+)"/g,
  ).flat(),
};
