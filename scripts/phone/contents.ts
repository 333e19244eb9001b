// Checks which files and assets a release bundle holds.
import type { Bundle } from "./bundle";

const NOT_FOR_RELEASE = [
  /^(src\/testing|web|e2e|scripts)\//,
  /(^|\/)__(tests|mocks)__\//,
  /(^|[/.-])(fake|mock|demo|test|fixture)s?[/.-]/,
  /\.web\./,
];

/** Our fakes, tests, demo and browser files, which a phone must not carry. */
export function strayFiles(bundle: Bundle): string[] {
  return bundle
    .filter(
      ({ ours, name }) =>
        ours && NOT_FOR_RELEASE.some((pattern) => pattern.test(name)),
    )
    .map(({ name }) => `${name} does not belong in a release`);
}

/**
 * The imported models and fonts that were not emitted. They are matched by
 * content, because Android flattens their names and two can become one.
 */
export function missingAssets(
  bundle: Bundle,
  emitted: readonly Buffer[],
  read: (name: string) => Buffer,
): string[] {
  const assets = bundle
    .map(({ name }) => name)
    .filter((name) => /\.(tflite|ttf)$/.test(name));
  const faults = assets
    .filter((name) => {
      const content = read(name);
      return !emitted.some((file) => file.equals(content));
    })
    .map((name) => `${name} is imported but was not emitted`);
  return assets.some((name) => name.endsWith(".tflite"))
    ? faults
    : [...faults, "no pose model is imported"];
}
