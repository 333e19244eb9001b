import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { AppText } from "@/components/app-text";
import { useArrowKeys } from "@/core/device/mouse-and-keys";
import type { Point } from "@/core/geometry/point";
import type { DraggableHandle } from "@/features/protractor/hooks/use-handle-drag";
import { colors, radii, sizes } from "@/theme/tokens";

interface HandleProps extends DraggableHandle {
  readonly name: string;
  readonly letter?: string;
  /** Zoomed out of sight, so it must not take the focus. */
  readonly offStage: boolean;
  /** By the magnifier, which is painted on a layer below. */
  readonly covered?: boolean;
}

const NUDGES = [
  { name: "left", x: -4, y: 0 },
  { name: "right", x: 4, y: 0 },
  { name: "up", x: 0, y: -4 },
  { name: "down", x: 0, y: 4 },
] as const;

/**
 * A hollow ring, so that the point under it stays in sight. It takes arrow keys
 * and screen-reader actions; the stage's own gesture drags it.
 */
export function Handle(props: HandleProps) {
  const { name, letter, at, offStage, covered, moveTo } = props;
  const { t } = useTranslation("protractor");
  const nudge = (step: Point) => moveTo({ x: at.x + step.x, y: at.y + step.y });
  const keysRef = useArrowKeys(nudge);

  function onAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = NUDGES.find((known) => known.name === nativeEvent.actionName);
    if (step) nudge(step);
  }

  return (
    <View
      ref={keysRef}
      accessible
      role="button"
      tabIndex={offStage ? -1 : 0}
      aria-hidden={offStage}
      aria-label={name}
      accessibilityActions={NUDGES.map((step) => ({
        name: step.name,
        label: t(`nudge.${step.name}`),
      }))}
      onAccessibilityAction={onAction}
      style={[
        styles.target,
        covered && styles.covered,
        { left: at.x - sizes.touch / 2, top: at.y - sizes.touch / 2 },
      ]}
    >
      <View style={styles.edge}>
        <View style={styles.ring} />
      </View>
      {letter ? (
        <AppText
          variant="label"
          color={colors.onRoom}
          allowFontScaling={false}
          centered
          style={styles.letter}
        >
          {letter}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    cursor: "pointer",
  },
  covered: { opacity: 0 },
  edge: {
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.lineEdge,
  },
  ring: {
    width: 28,
    height: 28,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.onRoom,
  },
  letter: {
    position: "absolute",
    top: -4,
    right: -4,
    width: 18,
    overflow: "hidden",
    borderRadius: 9,
    backgroundColor: colors.pill,
  },
});
