import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { AppText } from "@/components/app-text";
import { useArrowKeys } from "@/core/device/mouse-and-keys";
import type { Point } from "@/core/geometry/point";
import { useGrip } from "@/features/protractor/hooks/use-grip";
import { colors, radii, sizes } from "@/theme/tokens";

interface HandleProps {
  readonly name: string;
  /** A letter to know it by. */
  readonly mark?: string;
  /** Its middle, on the stage. */
  readonly at: Point;
  readonly onMove: (to: Point) => void;
}

const NUDGES = [
  { name: "left", x: -4, y: 0 },
  { name: "right", x: 4, y: 0 },
  { name: "up", x: 0, y: -4 },
  { name: "down", x: 0, y: 4 },
] as const;

/** A hollow ring, so that the point under it stays in sight. */
export function Handle({ name, mark, at, onMove }: HandleProps) {
  const { t } = useTranslation("protractor");
  const nudge = (step: Point) => onMove({ x: at.x + step.x, y: at.y + step.y });
  const keysRef = useArrowKeys(nudge);
  const { held, panConfig } = useGrip(name, at, onMove);
  const pan = usePanGesture(panConfig);

  function onAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = NUDGES.find((known) => known.name === nativeEvent.actionName);
    if (step) nudge(step);
  }

  return (
    <View
      style={[
        styles.place,
        { left: at.x - sizes.touch / 2, top: at.y - sizes.touch / 2 },
      ]}
    >
      <GestureDetector gesture={pan}>
        {/* In a browser, a gesture on the button itself would lose a fast mouse. */}
        <View collapsable={false} style={held && styles.held}>
          <View
            ref={keysRef}
            accessible
            role="button"
            tabIndex={0}
            aria-label={name}
            accessibilityActions={NUDGES.map((step) => ({
              name: step.name,
              label: t(`nudge.${step.name}`),
            }))}
            onAccessibilityAction={onAction}
            style={styles.target}
          >
            <View style={styles.edge}>
              <View style={styles.ring} />
            </View>
            {mark ? (
              <AppText
                variant="label"
                color={colors.onRoom}
                allowFontScaling={false}
                centered
                style={styles.mark}
              >
                {mark}
              </AppText>
            ) : null}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute" },
  // In a browser, each move across the view's edge is dropped, so it has none near.
  held: { margin: -2000, padding: 2000 },
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    cursor: "pointer",
  },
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
  mark: {
    position: "absolute",
    top: -4,
    right: -4,
    width: 18,
    overflow: "hidden",
    borderRadius: 9,
    backgroundColor: colors.pill,
  },
});
