import { Modal } from "react-native";
import type { ModalLayerProps } from "./contract";

export function ModalLayer({ label, ...rest }: ModalLayerProps) {
  return <Modal transparent aria-label={label} {...rest} />;
}
