// A plain view, as React Native's `Modal` is a view controller on iOS: one that
// opens while another is closing never shows, and blocks Back for good.
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import type { ModalLayerProps } from "./contract";

export function ModalLayer({
  label,
  onRequestClose,
  children,
}: ModalLayerProps) {
  const close = useEffectEvent(onRequestClose);
  useEffect(() => {
    Keyboard.dismiss();
    // The latest listener is asked first, so navigation does not go back too.
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);
  return (
    <View
      aria-label={label}
      onAccessibilityEscape={onRequestClose}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
