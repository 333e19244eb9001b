// Fabric: keeps the tree that React commits, checks each view's props and commands,
// and mounts the views that act. Follows UIManagerBinding.cpp. It lays nothing out.
import { linkedSpecs, type ViewSpec } from "../rules/codegen";
import { registeredHybrids } from "../rules/nitro";
import { memoized } from "../rules/source";
import type { AppProcess } from "./app-process";
import { clock } from "./clock";
import type { Nitro } from "./nitro";
import type { Callable, Members } from "./realm";

export interface ViewNode {
  readonly tag: number;
  readonly name: string;
  /** React's own object, by which it finds an event's target. */
  readonly handle: unknown;
  readonly props: Members;
  readonly children: ViewNode[];
}

/** A mounted view. Its other members are its commands. */
export interface NativeView {
  update?(props: Members): void;
  close?(): void;
}

/** React Native's own views that codegen does not write. Their props go unchecked. */
const CORE_VIEW =
  /^(RCT(View|(Raw|Virtual|Selectable)?Text|ImageView|Scroll(Content)?View|\w+lineTextInputView)|Android(TextInput|HorizontalScrollView))$/;

const PRIORITY = { default: 0, discrete: 1 };

/** These nodes and all below them, in the order of drawing. */
export function nodesUnder(
  nodes: readonly ViewNode[],
  childrenOf = (node: ViewNode) => node.children,
): ViewNode[] {
  const found: ViewNode[] = [];
  nodes.forEach(function visit(node) {
    found.push(node);
    childrenOf(node).forEach(visit);
  });
  return found;
}

export class Fabric {
  roots: ViewNode[] = [];

  private mounted = new Map<number, { view: NativeView; props: Members }>();
  private dispatch: Callable = () => {};
  private priority = PRIORITY.default;

  constructor(
    private readonly app: AppProcess,
    private readonly nitro: Nitro,
    private readonly createView: (node: ViewNode) => NativeView,
  ) {}

  /** Sends React an event such as `Layout` or `TouchEnd`. */
  emit(node: ViewNode, type: string, event: object = {}): void {
    this.app.callback(this.app.main, (payload) => {
      this.priority = type.startsWith("Touch")
        ? PRIORITY.discrete
        : PRIORITY.default;
      this.dispatch(node.handle, `top${type}`, payload);
      this.priority = PRIORITY.default;
    })({ target: node.tag, ...event });
  }

  /** The `nativeFabricUIManager`. */
  readonly binding = {
    createNode: (
      tag: number,
      name: string,
      _root: number,
      props: Members,
      handle: unknown,
    ) => this.clone({ tag, name, handle, props: {}, children: [] }, props, []),
    cloneNodeWithNewProps: (node: ViewNode, props: Members) =>
      this.clone(node, props, [...node.children]),
    cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: Members) =>
      this.clone(node, props, []),
    cloneNodeWithNewChildren: (node: ViewNode) => ({ ...node, children: [] }),
    appendChild: (parent: ViewNode, child: ViewNode) =>
      parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ViewNode[], child: ViewNode) => set.push(child),
    completeRoot: (_root: number, set: ViewNode[]) => {
      this.roots = set;
      clock.timers.setTimeout(() => this.mount());
    },
    dispatchCommand: (node: ViewNode, command: string, args: unknown[]) =>
      this.command(node, command, args),
    registerEventHandler: (handler: Callable) => (this.dispatch = handler),
    unstable_DefaultEventPriority: PRIORITY.default,
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_getCurrentEventPriority: () => this.priority,
    setIsJSResponder() {},
    sendAccessibilityEvent() {},
  };

  private readonly specOf = memoized((name: string): ViewSpec => {
    const { platform } = this.app;
    if (CORE_VIEW.test(name)) return { props: {}, commands: {} };
    if (registeredHybrids(platform).includes(name)) {
      return { props: this.nitro.propsOf(name), commands: {} };
    }
    return (
      linkedSpecs(platform).views.get(name) ??
      this.app.refuse(`No native view is named ${name}`)
    );
  });

  private clone(
    node: ViewNode,
    changes: Members | null,
    children: ViewNode[],
  ): ViewNode {
    const { props: rules } = this.specOf(node.name);
    for (const [key, value] of Object.entries(changes ?? {})) {
      // Null restores a prop's default.
      if (value !== null && value !== undefined && key in rules) {
        this.app.accept(`${node.name}.${key}`, rules[key], value);
      }
    }
    return { ...node, props: { ...node.props, ...changes }, children };
  }

  private command(node: ViewNode, command: string, args: unknown[]): void {
    if (CORE_VIEW.test(node.name)) return;
    const name = `${node.name}.${command}`;
    const { takes } =
      this.specOf(node.name).commands[command] ??
      this.app.refuse(`${name} does not exist`);
    const view = this.mounted.get(node.tag)?.view ?? {};
    const run = this.app.memberOf(view, name, "nothing") as Callable;
    run(...(this.app.accept(name, takes, args) as unknown[]));
  }

  private mount(): void {
    const before = this.mounted;
    this.mounted = new Map();
    for (const node of nodesUnder(this.roots)) {
      const { view = this.createView(node), props } =
        before.get(node.tag) ?? {};
      if (props !== node.props) view.update?.(node.props);
      this.mounted.set(node.tag, { view, props: node.props });
      before.delete(node.tag);
    }
    for (const { view } of before.values()) view.close?.();
  }
}
