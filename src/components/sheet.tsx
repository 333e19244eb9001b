import { useId, useLayoutEffect, type ReactNode } from "react";
import { create } from "zustand";
import { shieldScreen } from "./tap-shield";

export interface SheetProps {
  readonly title: string;
  /** A tap outside, Android's back button or Escape. */
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** By id, in the order that they opened. */
export const useOpenSheets = create<ReadonlyMap<string, SheetProps>>(
  () => new Map(),
);

/**
 * A bottom sheet, open for as long as this is mounted. It is a portal: its
 * children render in `SheetHost`, outside the screen's React context.
 */
export function Sheet(props: SheetProps) {
  const id = useId();
  useLayoutEffect(() => {
    useOpenSheets.setState((open) => new Map(open).set(id, props), true);
  }, [id, props]);
  useLayoutEffect(
    () => () => {
      useOpenSheets.setState(
        (open) => new Map([...open].filter(([key]) => key !== id)),
        true,
      );
      shieldScreen();
    },
    [id],
  );
  return null;
}
