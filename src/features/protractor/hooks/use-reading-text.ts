import { useAngleText } from "@/core/records/angle-text";

/** Formats a measured angle, with "≈" when its top-down fix is unreliable. */
export function useReadingText() {
  const angleText = useAngleText();
  return (degrees: number, approximate: boolean) =>
    `${approximate ? "≈" : ""}${angleText(degrees)}`;
}
