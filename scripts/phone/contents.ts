// Checks which files a release bundle holds.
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
