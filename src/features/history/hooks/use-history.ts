import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState, useSyncExternalStore } from "react";
import { onAppReturn } from "@/core/device/app-state";
import { localTimestamp } from "@/core/records/fields";
import { sessions } from "@/core/records/sessions";
import { dayOf, type Day } from "@/features/history/domain/days";
import {
  filterSessions,
  NO_FILTER,
} from "@/features/history/domain/history-filter";

/**
 * The sessions as they were when the tab was last in view, so that a save on
 * another screen does not wait for a sort and a chart that nobody sees.
 */
function useSessionsInView() {
  const focused = useIsFocused();
  const stored = sessions.useAll();
  const [seen, setSeen] = useState(stored);
  if (seen !== stored && (focused || stored.length === 0)) setSeen(stored);
  return seen;
}

/** Read at each render, and when the app comes back to the front. */
const useToday = (): Day =>
  useSyncExternalStore(onAppReturn, () => dayOf(localTimestamp()));

export function useHistory() {
  const all = useSessionsInView();
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const isEmpty = all.length === 0;
  // The chips go with the last session, and must not hide the next one.
  if (isEmpty && filter !== NO_FILTER) setFilter(NO_FILTER);
  const shown = useMemo(
    () => filterSessions(all, filter, today),
    [all, filter, today],
  );
  return { isEmpty, shown, today, filter, setFilter };
}
