import path from "node:path";
import { transformSync } from "@babel/core";
import { readBundle } from "../bundle";

const ROOT = path.resolve(__dirname, "../../..");

// The worklets plugin reads the file from disk unless it builds a release.
function compileForRelease(name, source) {
  process.env.BABEL_ENV = "production";
  try {
    return transformSync(source, {
      cwd: ROOT,
      filename: path.join(ROOT, name),
      envName: "production",
      compact: false,
    }).code;
  } finally {
    delete process.env.BABEL_ENV;
  }
}

/**
 * Compiles sources with the app's Babel config and wraps them as Metro does.
 * An import finds the file whose name holds its last part.
 */
export function bundleOf(files) {
  const names = Object.keys(files);
  const wrapped = names.map((name, id) => {
    const dependencies = [];
    const code = compileForRelease(name, files[name]).replace(
      /require\("(?:.*?\/)?([^"/]+)"\)/g,
      (_, target) => {
        dependencies.push(names.findIndex((n) => n.includes(`/${target}`)));
        return `_$$_REQUIRE(_dependencyMap[${dependencies.length - 1}])`;
      },
    );
    return [
      "__d(function (global, _$$_REQUIRE, _$$_IMPORT_DEFAULT, _$$_IMPORT_ALL, module, exports, _dependencyMap) {",
      code && `\n${code.replace(/^/gm, "  ")}\n`,
      `},${id},[${dependencies}]);`,
    ].join("");
  });
  return readBundle(
    ["var __DEV__=false;", ...wrapped, "__r(0);"].join("\n"),
    ["__prelude__", ...names.map((name) => path.join(ROOT, name))],
    ROOT,
  );
}
