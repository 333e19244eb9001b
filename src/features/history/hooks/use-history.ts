// The state of the History tab: its filter, and which new session to bring into view.
import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState, useSyncExternalStore } from "react";
import { onAppReturn } from "@/core/device/app-state";
import { localTimestamp } from "@/core/records/fields";
import { takes } from "@/core/records/takes";
import { sessionsOfAll } from "@/core/takes/sessions";
import { dayOf, type Day } from "@/features/history/domain/days";
import {
  filterSessions,
  NO_FILTER,
  widenToShow,
} from "@/features/history/domain/history-filter";

/**
 * The sessions, last added first, as they were when the tab was last in view: a
 * hold on Measure must not wait for a sort and a chart that nobody sees.
 */
function useSessionsInView() {
  const focused = useIsFocused();
  const stored = takes.useAll((all) =>
    focused || all.length === 0 ? all : null,
  );
  const [seen, setSeen] = useState(takes.all);
  if (stored && stored !== seen) setSeen(stored);
  const latest = stored ?? seen;
  return useMemo(() => sessionsOfAll([...latest].reverse()), [latest]);
}

/** Read at each render, and when the app comes back to the front. */
const useToday = (): Day =>
  useSyncExternalStore(onAppReturn, () => dayOf(localTimestamp()));

/**
 * History's list and filter. A take that has just been added is never hidden by
 * an old filter. The one that Summary names is shown under its mode, if it has one.
 */
export function useHistory(finishedId: string | undefined) {
  const all = useSessionsInView();
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  /** The latest arrival, which the list brings into view. */
  const [newId, setNewId] = useState<string>();
  const newest = { takeId: all.at(0)?.takeId, count: all.length };
  const [seen, setSeen] = useState(newest);
  const [seenFinishedId, setSeenFinishedId] = useState<string>();

  function reveal(takeId: string | undefined): void {
    const sessions = all.filter((session) => session.takeId === takeId);
    if (sessions.length === 0) return;
    const { mode } = takeId === finishedId ? sessions[0] : filter;
    setFilter(widenToShow({ ...filter, mode }, sessions, today));
    setNewId(sessions[0].id);
  }

  if (newest.takeId !== seen.takeId || newest.count !== seen.count) {
    setSeen(newest);
    // Neither a deletion nor a correction is an arrival.
    if (newest.takeId !== seen.takeId && newest.count > seen.count) {
      reveal(newest.takeId);
    }
  }
  if (finishedId !== seenFinishedId) {
    setSeenFinishedId(finishedId);
    reveal(finishedId);
  }

  const shown = useMemo(
    () => filterSessions(all, filter, today),
    [all, filter, today],
  );
  return { isEmpty: all.length === 0, shown, newId, today, filter, setFilter };
}
