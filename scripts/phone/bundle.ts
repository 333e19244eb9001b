// Splits a Metro bundle into its files, and parses each with Babel on demand.
import path from "node:path";
import { parseSync, traverse, type NodePath, type types } from "@babel/core";

/** One file as Metro wrapped it: `__d(function (…) {…}, id, [dependencies])`. */
export interface BundledFile {
  /** From the project's root, with forward slashes. */
  readonly name: string;
  readonly ours: boolean;
  readonly id: number;
  readonly dependencies: readonly number[];
  /** The wrapping function. It is parsed on first use, as most files never are. */
  readonly body: () => NodePath<types.FunctionExpression>;
}

export type Bundle = readonly BundledFile[];

const FOOTER = /\},(\d+),(\[\S*\])\);$/m;

function parseBody(code: string): NodePath<types.FunctionExpression> {
  const ast = parseSync(code, { configFile: false, babelrc: false });
  let body: NodePath<types.FunctionExpression> | undefined;
  if (ast) {
    traverse(ast, {
      FunctionExpression(wrapper) {
        body = wrapper;
        wrapper.skip();
      },
    });
  }
  if (!body) throw new Error("A bundled file has no wrapping function.");
  return body;
}

/** Splits an unminified bundle. `sources` is its source map's list of files. */
export function readBundle(
  code: string,
  sources: readonly string[],
  root: string,
): Bundle {
  const chunks = code.split(/^(?=__d\(function)/m).slice(1);
  // The map lists Metro's unwrapped polyfills first, then the files in order.
  const files = sources.slice(-chunks.length);
  return chunks.map((chunk, index) => {
    const name = path.relative(root, files[index]).replaceAll(path.sep, "/");
    const footer = FOOTER.exec(chunk);
    if (!footer) throw new Error(`Cannot find where ${name} ends.`);
    let body: NodePath<types.FunctionExpression> | undefined;
    return {
      name,
      ours: !name.includes("node_modules/"),
      id: Number(footer[1]),
      dependencies: JSON.parse(footer[2]) as number[],
      body: () =>
        (body ??= parseBody(chunk.slice(0, footer.index + footer[0].length))),
    };
  });
}

/** The `b` of `a.b`, `a["b"]` or `{ b: … }`; null where it is computed. */
export function keyName(node: types.Node): string | null {
  const key =
    "property" in node ? node.property : "key" in node ? node.key : null;
  if (key?.type === "StringLiteral") return key.value;
  const computed = "computed" in node && node.computed;
  return key?.type === "Identifier" && !computed ? key.name : null;
}

/** The `a.b` or `a?.b` around `a`, if there is one. */
export function memberAround(object: NodePath): NodePath | null {
  return object.key === "object" ? object.parentPath : null;
}
