import { useEffect, useEffectEvent, useState } from "react";
import type { View } from "react-native";
import type { Point } from "@/core/geometry/point";
import type * as contract from "./contract";

const STEPS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/** React's own wheel listener is passive, so it could not stop the page zooming. */
function useListener<Name extends keyof HTMLElementEventMap>(
  name: Name,
  listener: (event: HTMLElementEventMap[Name], element: HTMLElement) => void,
) {
  const [view, setView] = useState<View | null>(null);
  const element = view as unknown as HTMLElement | null;
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const listening = new AbortController();
    element?.addEventListener(name, (event) => onEvent(event, element), {
      passive: false,
      signal: listening.signal,
    });
    return () => listening.abort();
  }, [element, name]);
  return setView;
}

export const useWheelZoom: typeof contract.useWheelZoom = (onZoom) =>
  useListener("wheel", (event, element) => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    // A trackpad's pinch comes as a wheel with Ctrl held, in far smaller steps.
    onZoom(2 ** (-event.deltaY / (event.ctrlKey ? 100 : 400)), {
      x: event.clientX - left,
      y: event.clientY - top,
    });
  });

export const useArrowKeys: typeof contract.useArrowKeys = (onStep) =>
  useListener("keydown", (event) => {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    const length = event.shiftKey ? 10 : 1;
    onStep({ x: step.x * length, y: step.y * length });
  });
