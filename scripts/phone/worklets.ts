/**
 * Finds worklets that would throw on a phone, though they pass in Jest and in
 * a browser, where they are ordinary functions. Babel turns each one into a
 * factory that is called at once with what the worklet captures:
 *
 *     var f = function fFactory({ g }) {
 *       var f = function () { g(); };
 *       f.__workletHash = 1;
 *       return f;
 *     }({ g });
 */
import type { NodePath, types } from "@babel/core";
import { keyName, memberAround, type Bundle } from "./bundle";
import { calleeName, ValueFinder, type Value } from "./value-finder";

type Factory = NodePath<types.FunctionExpression>;

function isFactory(path: NodePath | null): path is Factory {
  return (
    !!path?.isFunctionExpression() &&
    path.node.body.body.some(
      (line) =>
        line.type === "ExpressionStatement" &&
        line.expression.type === "AssignmentExpression" &&
        keyName(line.expression.left) === "__workletHash",
    )
  );
}

/** Whether `use` runs in this factory's own worklet, and not in a nested one. */
function runsIn(factory: Factory, use: NodePath): boolean {
  const nestedCapture = use.findParent(
    (above) =>
      above.listKey === "arguments" &&
      above.parentPath?.isCallExpression() === true &&
      isFactory(above.parentPath.get("callee")) &&
      above.isDescendant(factory),
  );
  return use.getFunctionParent()?.node !== factory.node && !nestedCapture;
}

/** A function may be compared, tested or sent back to React's thread. */
function isSafeUse(use: NodePath): boolean {
  const { parent } = use;
  if (parent.type === "CallExpression") {
    return use.key === 0 && /^(scheduleOnRN|runOnJS)$/.test(calleeName(parent));
  }
  return (
    use.key === "test" ||
    parent.type === "BinaryExpression" ||
    parent.type === "UnaryExpression" ||
    (parent.type === "LogicalExpression" &&
      parent.operator === "&&" &&
      (use.key === "left" || isSafeUse(use.parentPath as NodePath)))
  );
}

/** The functions among `values` and all that they hold. */
function functionsIn(
  finder: ValueFinder,
  values: readonly Value[],
  seen = new Set<unknown>(),
): NodePath[] {
  return values.flatMap((value) => {
    if (value.kind === "function") return [value.path];
    const identity = value.kind === "literal" ? value.path.node : value.file;
    if (seen.has(identity)) return [];
    seen.add(identity);
    return functionsIn(finder, finder.member([value], null), seen);
  });
}

/** `a.b.c`, for a message. */
function memberPath(node: types.Node): string {
  if (node.type === "Identifier") return node.name;
  if (!("object" in node)) return "…";
  const key = keyName(node);
  return memberPath(node.object) + (key === null ? "[…]" : `.${key}`);
}

function faultAt(
  finder: ValueFinder,
  factory: Factory,
  reference: NodePath,
): string | null {
  const name = memberPath(reference.node);
  const worklet = reference.findParent(
    (above) => above.isFunction() && above.getFunctionParent() === factory,
  );
  const inParameters = reference.find(
    (above) => above.listKey === "params" && above.parentPath === worklet,
  );
  // What it captures is unpacked in its body, after the parameters are read.
  if (inParameters) return `uses ${name} in a default parameter`;
  if (reference.parentPath?.isNewExpression() && reference.key === "callee") {
    return `constructs ${name}, a class that does not exist on its thread`;
  }

  // Only the members that it reads matter: `a.b.c` rather than all of `a`.
  let use = reference;
  for (let next = memberAround(use); next; next = memberAround(use)) {
    const isArray = finder
      .of(use)
      .some((it) => it.kind === "literal" && it.path.isArrayExpression());
    // An array's methods hand out its elements.
    if (isArray && keyName(next.node) !== "length") break;
    use = next;
  }
  if (isSafeUse(use)) return null;

  const plain = functionsIn(finder, finder.of(use)).some((fn) => {
    const madeBy = fn.findParent(isFactory);
    const madeOnSameThread = madeBy !== null && factory.isDescendant(madeBy);
    return !isFactory(fn.getFunctionParent()) && !madeOnSameThread;
  });
  return plain
    ? `reaches a function that is not a worklet through ${memberPath(use.node)}`
    : null;
}

/** Worklets are not hoisted, so one captures `undefined` for a later name. */
function capturedTooEarly(factory: Factory, name: string): boolean {
  const call = factory.parentPath;
  const declaration = call.scope.getBinding(name)?.path;
  return (
    !!declaration?.isVariableDeclarator() &&
    declaration.getFunctionParent() === call.getFunctionParent() &&
    Number(declaration.node.end) > Number(call.node.start)
  );
}

function faultsOf(finder: ValueFinder, factory: Factory): string[] {
  return Object.entries(factory.scope.bindings)
    .filter(([, binding]) => binding.kind === "param")
    .flatMap(([name, { referencePaths }]) =>
      capturedTooEarly(factory, name)
        ? [`captures ${name} before it is defined`]
        : referencePaths
            .filter((reference) => runsIn(factory, reference))
            .flatMap((reference) => faultAt(finder, factory, reference) ?? []),
    );
}

/** Checks each of our worklets, and so all that any of them reaches. */
export function checkWorklets(bundle: Bundle): {
  count: number;
  faults: string[];
} {
  const finder = new ValueFinder(bundle);
  const faults = new Set<string>();
  let count = 0;
  for (const file of bundle.filter(({ ours }) => ours)) {
    file.body().traverse({
      FunctionExpression(factory) {
        if (!isFactory(factory)) return;
        count += 1;
        const name = factory.node.id?.name.replace(/(_.*)?Factory$/, "");
        for (const fault of faultsOf(finder, factory)) {
          faults.add(`${file.name}: worklet ${name} ${fault}`);
        }
      },
    });
  }
  return { count, faults: [...faults] };
}
