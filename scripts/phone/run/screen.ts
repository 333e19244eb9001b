// What a user sees in the tree of native views: texts, and controls with names.
import { nodesUnder, type ViewNode } from "../native/fabric";

export interface Control {
  readonly node: ViewNode;
  readonly role: string;
  readonly name: string;
  readonly state: { disabled?: boolean };
}

const isInvisible = ({ props }: ViewNode) =>
  props.display === "none" || props.activityState === 0;

const isOutOfReach = ({ props }: ViewNode) =>
  props.pointerEvents === "none" ||
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === "no-hide-descendants";

/** A stack's last screen covers the others. */
const shown = (nodes: readonly ViewNode[], skip: (node: ViewNode) => boolean) =>
  nodesUnder(nodes, ({ name, children }) =>
    children
      .slice(name === "RNSScreenStack" ? -1 : 0)
      .filter((child) => !skip(child)),
  );

export const textsIn = (nodes: readonly ViewNode[]): string[] =>
  shown(nodes, isInvisible)
    .filter(({ name }) => /^RCT(Selectable)?Text$/.test(name))
    .map((text) =>
      nodesUnder([text])
        .map(({ props }) => props.text as string | undefined)
        .join(""),
    );

export function controlsIn(nodes: readonly ViewNode[]): Control[] {
  return shown(
    nodes,
    (node) => isInvisible(node) || isOutOfReach(node),
  ).flatMap((node) => {
    const { accessibilityRole, accessibilityLabel, accessibilityState } =
      node.props;
    const role = node.props.role ?? accessibilityRole;
    if (!role) return [];
    const name = accessibilityLabel ?? textsIn([node]).join(" ");
    return { node, role, name, state: accessibilityState ?? {} } as Control;
  });
}
