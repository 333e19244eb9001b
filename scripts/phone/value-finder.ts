/**
 * Works out which functions and objects an expression in a bundle may be. It
 * follows variables, imports, members, and the arguments and results of our
 * own functions. What it cannot follow, such as a store's state, is left out.
 */
import type { NodePath, types } from "@babel/core";
import { keyName, memberAround, type Bundle, type BundledFile } from "./bundle";

export type Value =
  | { readonly kind: "function"; readonly path: NodePath<types.Function> }
  /** An object or array literal. */
  | { readonly kind: "literal"; readonly path: NodePath }
  | { readonly kind: "exports"; readonly file: BundledFile };

/** Calls that give back their first argument. */
const PASS_THROUGH = /^(_interopRequire\w+|useCallback|freeze)$/;

const child = (path: NodePath, key: string) => path.get(key) as NodePath;
const children = (path: NodePath, key: string) => path.get(key) as NodePath[];

/** The `f` of `f()`, `a.f()` or Babel's `(0, a.f)()`. */
export function calleeName(call: types.CallExpression): string {
  const callee =
    call.callee.type === "SequenceExpression"
      ? call.callee.expressions[1]
      : call.callee;
  return callee.type === "Identifier" ? callee.name : (keyName(callee) ?? "");
}

function returnedBy(fn: NodePath<types.Function>): NodePath[] {
  const body = child(fn, "body");
  if (body.isExpression()) return [body];
  const returned: NodePath[] = [];
  body.traverse({
    Function: (inner) => inner.skip(),
    ReturnStatement: (statement) => {
      returned.push(child(statement, "argument"));
    },
  });
  return returned;
}

export class ValueFinder {
  private readonly byId: Map<number, BundledFile>;
  private readonly byBody = new Map<types.Node, BundledFile>();
  /** The argument lists that each of our functions is called with. */
  private readonly calls = new Map<types.Node, NodePath[][]>();
  /** The nodes being followed, so that a cycle ends. */
  private readonly visiting = new Set<types.Node>();

  constructor(bundle: Bundle) {
    this.byId = new Map(bundle.map((file) => [file.id, file]));
    const ours = bundle.filter((file) => file.ours);
    for (const file of ours) {
      this.open(file).traverse({
        CallExpression: (call) => this.recordCall(call),
      });
    }
  }

  of(path: NodePath): Value[] {
    if (!path.node || this.visiting.has(path.node)) return [];
    this.visiting.add(path.node);
    const values = this.follow(path);
    this.visiting.delete(path.node);
    return values;
  }

  /** The member `key` of each value, or all their members for a null key. */
  member(values: readonly Value[], key: string | null): Value[] {
    return values.flatMap((value) => {
      if (value.kind === "function") return [];
      if (value.kind === "exports") return this.exported(value.file, key);
      const isArray = value.path.isArrayExpression();
      return children(value.path, isArray ? "elements" : "properties").flatMap(
        (entry) => {
          if (entry.isSpreadElement()) {
            return this.spread(child(entry, "argument"), key);
          }
          if (isArray) return key === null ? this.of(entry) : [];
          if (key !== null && keyName(entry.node) !== key) return [];
          return this.of(
            entry.isObjectProperty() ? child(entry, "value") : entry,
          );
        },
      );
    });
  }

  private spread(source: NodePath, key: string | null): Value[] {
    if (this.visiting.has(source.parent)) return [];
    this.visiting.add(source.parent);
    const values = this.member(this.of(source), key);
    this.visiting.delete(source.parent);
    return values;
  }

  private open(file: BundledFile): NodePath {
    const body = file.body();
    this.byBody.set(body.node, file);
    return body;
  }

  private fileOf(path: NodePath): BundledFile | undefined {
    const body = path.findParent(({ node }) => this.byBody.has(node));
    return body ? this.byBody.get(body.node) : undefined;
  }

  private recordCall(call: NodePath<types.CallExpression>): void {
    // An element is a call of its component with its props.
    const [callee, ...args] = /^_?jsxs?$/.test(calleeName(call.node))
      ? children(call, "arguments")
      : [child(call, "callee"), ...children(call, "arguments")];
    for (const value of this.of(callee)) {
      if (value.kind !== "function") continue;
      const known = this.calls.get(value.path.node) ?? [];
      this.calls.set(value.path.node, [...known, args]);
    }
  }

  private follow(path: NodePath): Value[] {
    const either = (...keys: string[]) =>
      keys.flatMap((key) => this.of(child(path, key)));
    if (path.isFunction()) return [{ kind: "function", path }];
    if (path.isCallExpression()) return this.result(path);
    switch (path.node.type) {
      case "ObjectExpression":
      case "ArrayExpression":
        return [{ kind: "literal", path }];
      case "Identifier":
        return this.variable(path, path.node.name);
      case "MemberExpression":
      case "OptionalMemberExpression":
        return this.member(either("object"), keyName(path.node));
      case "AssignmentExpression":
        return either("right");
      case "LogicalExpression":
        return either("left", "right");
      case "ConditionalExpression":
        return either("consequent", "alternate");
      case "SequenceExpression":
        return either(`expressions.${path.node.expressions.length - 1}`);
      default:
        return [];
    }
  }

  private variable(use: NodePath, name: string): Value[] {
    const binding = use.scope.getBinding(name);
    if (!binding) return [];
    if (binding.path.isFunction()) return this.of(binding.path);
    const declared = binding.path.getBindingIdentifierPaths()[name] as NodePath;
    const assigned = binding.constantViolations.filter((change) =>
      change.isAssignmentExpression(),
    );
    return [...this.boundTo(declared), ...assigned.flatMap((a) => this.of(a))];
  }

  /** What a name or pattern in a declaration or parameter list receives. */
  private boundTo(target: NodePath): Value[] {
    const parent = target.parentPath as NodePath;
    if (target.listKey === "params") {
      return (this.calls.get(parent.node) ?? [])
        .flatMap((args) => args[target.key as number] ?? [])
        .flatMap((argument) => this.of(argument));
    }
    switch (parent.node.type) {
      case "VariableDeclarator":
        return this.of(child(parent, "init"));
      case "AssignmentPattern":
        return [...this.boundTo(parent), ...this.of(child(parent, "right"))];
      case "ObjectProperty":
        return this.member(
          this.boundTo(parent.parentPath as NodePath),
          keyName(parent.node),
        );
      default:
        return [];
    }
  }

  private result(call: NodePath<types.CallExpression>): Value[] {
    const name = calleeName(call.node);
    const [first] = children(call, "arguments");
    if (name === "_$$_REQUIRE") {
      const slot = child(first, "property").node as types.NumericLiteral;
      const id = this.fileOf(call)?.dependencies[slot.value];
      const file = id === undefined ? undefined : this.byId.get(id);
      return file ? [{ kind: "exports", file }] : [];
    }
    if (PASS_THROUGH.test(name)) return this.of(first);
    // Babel writes `{ ...a, b }` as `Object.assign({}, a, { b })`.
    if (name === "assign") {
      return children(call, "arguments").flatMap((part) => this.of(part));
    }
    const callee = name === "useMemo" ? first : child(call, "callee");
    return this.of(callee).flatMap((value) =>
      value.kind === "function" &&
      (callee.isFunction() || this.fileOf(value.path)?.ours)
        ? this.returns(value.path)
        : [],
    );
  }

  private returns(fn: NodePath<types.Function>): Value[] {
    return returnedBy(fn).flatMap((returned) => this.of(returned));
  }

  /** Reads the three forms in which Babel writes an export. */
  private exported(file: BundledFile, key: string | null): Value[] {
    const uses = this.open(file).scope.getBinding("exports")?.referencePaths;
    return (uses ?? []).flatMap((use) => {
      const access = memberAround(use);
      if (access?.key === "left") {
        const wanted = key === null || keyName(access.node) === key;
        return wanted ? this.of(access.parentPath as NodePath) : [];
      }
      const call = use.parentPath as NodePath;
      if (!call.isCallExpression()) return [];
      if (calleeName(call.node) !== "defineProperty") return [];
      const [, name, descriptor] = children(call, "arguments");
      if (name.isStringLiteral() && key !== null && name.node.value !== key) {
        return [];
      }
      return this.member(this.of(descriptor), "get").flatMap((getter) => {
        if (getter.kind !== "function") return [];
        if (name.isStringLiteral()) return this.returns(getter.path);
        // `export * from`, whose getter returns `source[key]`.
        return returnedBy(getter.path).flatMap((read) =>
          this.spread(child(read, "object"), key),
        );
      });
    });
  }
}
