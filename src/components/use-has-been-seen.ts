import { useEffect, useState } from "react";
import { timing } from "@/theme/tokens";

/**
 * False for a moment after a control appears or its label changes. A tap that
 * soon was aimed at what was there before.
 */
export function useHasBeenSeen(label = ""): boolean {
  const [seenLabel, setSeenLabel] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSeenLabel(label), timing.reactionMs);
    return () => clearTimeout(timer);
  }, [label]);
  return seenLabel === label;
}
