// The state of the History tab: its filter, and which new session to bring into view.
import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState, useSyncExternalStore } from "react";
import { onAppReturn } from "@/core/device/app-state";
import { localTimestamp } from "@/core/records/fields";
import { sessions, type Session } from "@/core/records/sessions";
import { dayOf, type Day } from "@/features/history/domain/days";
import {
  filterSessions,
  NO_FILTER,
  widenToShow,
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

/**
 * History's list and filter. A session that has just been added is never hidden
 * by an old filter, and the one that Summary names is shown under its own mode.
 */
export function useHistory(finishedId: string | undefined) {
  const all = useSessionsInView();
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  /** The latest arrival, which the list brings into view. */
  const [newId, setNewId] = useState<string>();
  const [seenCount, setSeenCount] = useState(all.length);
  const [seenFinishedId, setSeenFinishedId] = useState<string>();

  function reveal(session: Session, mode = filter.mode): void {
    setFilter(widenToShow({ ...filter, mode }, session, today));
    setNewId(session.id);
  }

  if (all.length !== seenCount) {
    setSeenCount(all.length);
    if (all.length > seenCount) reveal(all[all.length - 1]);
  }
  if (finishedId !== seenFinishedId) {
    setSeenFinishedId(finishedId);
    const finished = finishedId && sessions.find(finishedId);
    if (finished) reveal(finished, finished.mode);
  }

  const shown = useMemo(
    () => filterSessions(all, filter, today),
    [all, filter, today],
  );
  return { isEmpty: all.length === 0, shown, newId, today, filter, setFilter };
}
