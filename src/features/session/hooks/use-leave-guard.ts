import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { confirm, type Question } from "@/core/notices/confirm";

export interface LeaveRules {
  /** Runs in place of leaving. */
  readonly instead: (() => void) | null;
  /** Must be confirmed before leaving. */
  readonly question?: Question | null;
  /** Runs as the screen closes. An unmount after a render error is not closing. */
  readonly onLeave?: () => void;
}

/** Applies the rules to every way out: a button, the system's Back or a swipe. */
export function useLeaveGuard({ instead, question, onLeave }: LeaveRules) {
  const navigation = useNavigation();
  const guarded = Boolean(instead ?? question);

  usePreventRemove(guarded, ({ data }) => {
    if (!question || instead) return instead?.();
    void confirm(question).then((confirmed) => {
      if (!confirmed) return;
      onLeave?.();
      // React Navigation does not put the same action to this screen again.
      navigation.dispatch(data.action);
    });
  });

  const onUnguardedLeave = useEffectEvent(() => {
    if (!guarded) onLeave?.();
  });
  useEffect(
    () => navigation.addListener("beforeRemove", () => onUnguardedLeave()),
    [navigation],
  );
}
