// Nitro objects, by the C++ that nitrogen generated for each library.
import path from "node:path";
import { types } from "node:util";
import * as v from "valibot";
import {
  LIBRARIES,
  matches,
  memoized,
  source,
  sourceFiles,
  type Platform,
  type Rule,
} from "./source";

/**
 * A C++ type without its namespaces and `shared_ptr`s. The parts of a `function`
 * are its result, then its parameters.
 */
export interface CppType {
  readonly name: string;
  readonly parts: readonly CppType[];
}

export interface HybridMember {
  readonly kind: "Method" | "Getter" | "Setter";
  readonly name: string;
  readonly result: CppType;
  readonly parameters: readonly CppType[];
}

/** The rules for what only a running app can judge. */
export interface References {
  hybrid(name: string): Rule;
  callback(type: CppType): Rule;
}

const generated = (folder: string, pattern: RegExp) =>
  LIBRARIES.flatMap((library) =>
    sourceFiles(`${library}/nitrogen/generated/${folder}`, pattern),
  );

const HEADERS = generated("shared/c++", /\.hpp$/);

/** Two libraries may each have a type of the same name, so `near`'s own comes first. */
function headerOf(name: string, near = ""): string | undefined {
  const found = HEADERS.filter((file) => file.endsWith(`/${name}.hpp`));
  return (
    found.find((file) => path.dirname(file) === path.dirname(near)) ?? found[0]
  );
}

function parseType(text: string): CppType {
  const tokens = [
    ...text.replace(/\/\*.*?\*\/|\w*::|\bconst\b/g, "").match(/\w+|[<>(),]/g)!,
  ];
  function list(): CppType[] {
    const items = [];
    while (!/[>)]/.test(tokens.shift()!)) {
      if (/\w/.test(tokens[0])) items.push(type());
      if (tokens[0] === "(") items.push(...list());
    }
    return items;
  }
  function type(): CppType {
    const name = tokens.shift()!;
    const parts = tokens[0] === "<" ? list() : [];
    // A parameter's own name.
    if (/\w/.test(tokens[0] ?? "")) tokens.shift();
    return name === "shared_ptr" ? parts[0] : { name, parts };
  }
  return type();
}

export const hybridNameOf = ({ name }: CppType) =>
  /^Hybrid(\w+)Spec$/.exec(name)?.[1];

interface HybridSpec {
  /** Its own name and those of its bases. */
  readonly lineage: readonly string[];
  readonly members: readonly HybridMember[];
}

export const hybridSpec = memoized((name: string): HybridSpec => {
  const file = headerOf(`Hybrid${name}Spec`)!;
  const header = source(file);
  const bases = matches(header, /public virtual \S*?Hybrid(\w+)Spec/g).map(
    ([base]) => hybridSpec(base),
  );
  const own = matches(
    source(file.replace(/hpp$/, "cpp")),
    /registerHybrid(Method|Getter|Setter)\("(\w+)", &\w+::(\w+)\)/g,
  ).map(([kind, name, cppName]) => {
    const [[returned, taken]] = matches(
      header,
      new RegExp(`virtual (.+) ${cppName}(\\(.*\\)) = 0`, "g"),
    );
    const [result, ...parameters] = parseType(
      `function<${returned}${taken}>`,
    ).parts;
    return { kind, name, result, parameters } as HybridMember;
  });
  return {
    lineage: [name, ...bases.flatMap((base) => base.lineage)],
    members: [...bases.flatMap((base) => base.members), ...own],
  };
});

/** The objects and views that can be created by name. */
export const registeredHybrids = memoized((platform: Platform) =>
  generated(platform, /(OnLoad\.cpp|Autolinking\.mm)$/).flatMap((file) =>
    matches(
      source(file),
      /registerHybridObjectConstructor\(\s*"(\w+)"/g,
    ).flat(),
  ),
);

const FIELD =
  /JSIConverter<(.+)>::fromJSI\(runtime, obj\.getProperty\(.*"(\w+)"/g;

/** What `JSIConverter<type>::fromJSI` accepts in a member of the object `owner`. */
export function ruleOfCpp(
  type: CppType,
  owner: string,
  references: References,
): Rule {
  const inner = (part: CppType) => ruleOfCpp(part, owner, references);
  switch (type.name) {
    case "bool":
      return v.boolean();
    case "double":
      return v.number();
    case "string":
      return v.string();
    case "NullType":
      return v.null();
    case "ArrayBuffer":
      return v.custom(types.isArrayBuffer, "Expected an ArrayBuffer");
    case "optional":
      return v.optional(inner(type.parts[0]));
    case "vector":
      return v.array(inner(type.parts[0]));
    case "variant":
      return v.union(type.parts.map(inner));
    case "function":
      return references.callback(type);
  }
  const hybrid = hybridNameOf(type);
  if (hybrid) return references.hybrid(hybrid);

  const file = headerOf(type.name, headerOf(`Hybrid${owner}Spec`));
  if (!file) throw new Error(`The stand-in has no rule for ${type.name}`);
  const header = source(file);
  const cases = matches(header, /case hashString\("(.*)"\): return/g).flat();
  if (cases.length > 0) return v.picklist(cases);
  return v.object(
    Object.fromEntries(
      matches(header, FIELD).map(([text, key]) => [
        key,
        inner(parseType(text)),
      ]),
    ),
  );
}
