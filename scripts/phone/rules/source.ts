// Reads the installed libraries' native source, from which every rule is taken.
import fs from "node:fs";
import path from "node:path";
import * as v from "valibot";
import { dependencies } from "../../../package.json";

export type Platform = "android" | "ios";

/** What native code accepts for one value. */
export type Rule = v.GenericSchema;

export const LIBRARIES = Object.keys(dependencies);

export const installed = (file: string) =>
  path.resolve(__dirname, "../../../node_modules", file);

export const source = (file: string) =>
  fs.readFileSync(installed(file), "utf8");

/** The matching files under a library's folder, if it has that folder. */
export function sourceFiles(folder: string, pattern: RegExp): string[] {
  if (!fs.existsSync(installed(folder))) return [];
  return fs
    .readdirSync(installed(folder), { recursive: true, encoding: "utf8" })
    .filter((name) => pattern.test(name))
    .map((name) => `${folder}/${name}`);
}

/** The groups of each match. */
export const matches = (text: string, pattern: RegExp): string[][] =>
  [...text.matchAll(pattern)].map((match) => match.slice(1));

export function memoized<K, T>(make: (key: K) => T): (key: K) => T {
  const made = new Map<K, T>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key) as T;
  };
}

export const anyObject: Rule = v.custom(
  (value) => Object(value) === value,
  ({ received }) => `Expected an object but received ${received}`,
);

/** A call's arguments. One more than native code takes is refused too. */
export const argumentsOf = (rules: Rule[]): Rule => v.strictTuple(rules);
