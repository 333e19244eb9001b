import path from "node:path";
import { list, read } from "./project-files";

const between = (text, start, end) =>
  text.slice(text.indexOf(start), text.indexOf(end, text.indexOf(start)));

const { scripts } = JSON.parse(read("package.json"));

test("an install applies the patches, and fails if one does not apply or is for another version", () => {
  expect(scripts.postinstall).toMatch(
    /^patch-package --error-on-fail --error-on-warn/,
  );
});

test.each(list("patches"))("%s has its reason in the docs", (file) => {
  const name = path.basename(file).split("+").slice(0, -1).join("/");
  expect(between(read("docs/phone.md"), "## Patches", "\n## ")).toContain(
    `\`${name}\``,
  );
});
