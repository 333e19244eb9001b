import type { ReactNode } from "react";

export interface ModalLayerProps {
  readonly label: string;
  /** Android's back button, VoiceOver's escape gesture or the Escape key. */
  readonly onRequestClose: () => void;
  readonly children: ReactNode;
}

/** Covers the window and holds the focus. Mount it at the root, after the screens. */
export declare function ModalLayer(props: ModalLayerProps): ReactNode;
