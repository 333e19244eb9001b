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

/** Read at each render, on coming back to the tab and on the app's return. */
function useToday(): Day {
  useIsFocused();
  return useSyncExternalStore(onAppReturn, () => dayOf(localTimestamp()));
}

export function useHistory() {
  const all = sessions.useAll();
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
