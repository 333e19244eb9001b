import { useEffect, type ComponentProps } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText } from "./app-text";

/** Announces the text to a phone's screen reader, which ignores `role="alert"`. */
export function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}

interface AlertTextProps extends ComponentProps<typeof AppText> {
  readonly children: string;
}

/** An error or warning that is spoken when it appears or changes. */
export function AlertText(props: AlertTextProps) {
  useAnnouncement(props.children);
  return <AppText role="alert" {...props} />;
}
