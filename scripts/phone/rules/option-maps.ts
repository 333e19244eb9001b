// Where a spec says only `Object`, the Android source tells how each key is read:
// `options.getString("url")` throws for any other type.
import * as v from "valibot";
import { matches, memoized, source, sourceFiles, type Rule } from "./source";

/** By the name of the type in Java, Kotlin or Objective-C. */
export const NATIVE_TYPES: Record<string, Rule> = Object.fromEntries(
  Object.entries({
    "String NSString": v.string(),
    "Boolean BOOL": v.boolean(),
    "Int Double Float float NSNumber": v.number(),
    "Array ReadableArray NSArray": v.array(v.unknown()),
    "Map ReadableMap NSDictionary": v.looseObject({}),
  }).flatMap(([names, rule]) => names.split(" ").map((name) => [name, rule])),
);

const READ =
  /\.get(String|Boolean|Int|Double|Array|Map)\((?:"(\w+)"|([A-Z_]+))\)/g;

export const optionMapOf = memoized((library: string): Rule => {
  const text = sourceFiles(`${library}/android/src/main`, /\.(java|kt)$/)
    .map(source)
    .join("\n");
  const constants = new Map(
    matches(text, /\b([A-Z_]+) = "(\w+)"/g) as [string, string][],
  );
  const keys: Record<string, Rule> = {};
  for (const [type, literal, constant] of matches(text, READ)) {
    const key = literal ?? constants.get(constant);
    const rule = NATIVE_TYPES[type];
    keys[key] = v.nullish(key in keys ? v.union([keys[key], rule]) : rule);
  }
  return v.looseObject(keys);
});
