// Guards every way out of a screen (a button, the system's Back, a swipe) with
// React Navigation's `usePreventRemove`.
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { confirm, type Question } from "@/core/notices/confirm";

export interface LeaveRules {
  /** Runs in place of leaving. */
  readonly intercept: (() => void) | null;
  /** Must be confirmed before leaving. */
  readonly question: Question | null;
  /** Runs as the screen closes. An unmount after a render error is not closing. */
  readonly onLeave: () => void;
}

export function useLeaveGuard({ intercept, question, onLeave }: LeaveRules) {
  const navigation = useNavigation();
  const guarded = Boolean(intercept ?? question);

  usePreventRemove(guarded, ({ data }) => {
    if (intercept || !question) return intercept?.();
    void confirm(question).then((confirmed) => {
      if (!confirmed) return;
      onLeave();
      // The action records that this screen has seen it, so the guard lets it pass.
      navigation.dispatch(data.action);
    });
  });

  const onUnguardedLeave = useEffectEvent(() => {
    if (!guarded) onLeave();
  });
  useEffect(
    () => navigation.addListener("beforeRemove", () => onUnguardedLeave()),
    [navigation],
  );
}
