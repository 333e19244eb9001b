// Swallows the second tap of a double tap, whatever lies under it by then. The
// first tap is never delayed.
import { useEffect } from "react";
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from "react-native";
import { create } from "zustand";
import type { Point } from "@/core/geometry/point";
import { timing } from "@/theme/tokens";

/** How far the two taps of a double tap may lie apart. */
const SLOP = 32;

type Shield =
  | { readonly kind: "none" }
  | { readonly kind: "lastTap"; readonly at: Point }
  | { readonly kind: "screen" };

const useShield = create<Shield>(() => ({ kind: "none" }));

const setShield = (shield: Shield) => useShield.setState(shield, true);

/**
 * Whether a press counts. On a phone that is busy, the second tap can arrive
 * before the shield is on screen, so its place is checked here as well.
 */
export function acceptPress(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard's or screen reader's press has no place.
  if (!x || !y) return true;
  const shield = useShield.getState();
  const repeats =
    shield.kind === "lastTap" &&
    Math.max(Math.abs(x - shield.at.x), Math.abs(y - shield.at.y)) <= SLOP;
  if (!repeats) setShield({ kind: "lastTap", at: { x, y } });
  return !repeats;
}

/** For controls that were uncovered without a tap, as when an export ends. */
export function shieldScreen(): void {
  if (useShield.getState().kind === "none") setShield({ kind: "screen" });
}

const around = ({ x, y }: Point): ViewStyle => ({
  position: "absolute",
  left: x - SLOP,
  top: y - SLOP,
  width: 2 * SLOP,
  height: 2 * SLOP,
});

/** Mount it last in a layer that fills the window. */
export function TapShield() {
  const shield = useShield();
  useEffect(() => {
    if (shield.kind === "none") return undefined;
    const timer = setTimeout(
      () => setShield({ kind: "none" }),
      shield.kind === "lastTap" ? timing.doubleTapMs : timing.reactionMs,
    );
    return () => clearTimeout(timer);
  }, [shield]);

  if (shield.kind === "none") return null;
  return (
    <View
      testID="tap-shield"
      // React Native drops a view that draws nothing, and its touches with it.
      collapsable={false}
      style={
        shield.kind === "lastTap" ? around(shield.at) : StyleSheet.absoluteFill
      }
    />
  );
}
