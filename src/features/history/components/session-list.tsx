import { useEffect, useRef, useState, type ReactElement } from "react";
import {
  FlatList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ListRenderItemInfo,
} from "react-native";
import { pageContent } from "@/components/page";
import { logError } from "@/core/log/error-log";
import type { Session } from "@/core/takes/sessions";
import { space } from "@/theme/tokens";
import { SessionRow } from "./session-row";

interface SessionListProps {
  readonly sessions: readonly Session[];
  /** Scrolled into view once, as far as needed. Remount the list for another. */
  readonly newId: string | undefined;
  readonly header: ReactElement;
  readonly whenEmpty: ReactElement;
}

/** Turns true at the first layout with a height; a covered screen may have none. */
function useLaidOut() {
  const [laidOut, setLaidOut] = useState(false);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    if (nativeEvent.layout.height > 0) setLaidOut(true);
  };
  return [laidOut, onLayout] as const;
}

/** History's virtualised list. On a short screen its header hides even the first row. */
export function SessionList({
  sessions,
  newId,
  header,
  whenEmpty,
}: SessionListProps) {
  const list = useRef<FlatList<Session>>(null);
  const [listLaidOut, onListLayout] = useLaidOut();
  const [rowLaidOut, onNewRowLayout] = useLaidOut();
  const [newSession] = useState(() => sessions.find(({ id }) => id === newId));

  // FlatList works out the offset from its own height and the row's place.
  useEffect(() => {
    if (!listLaidOut || !rowLaidOut || !newSession) return;
    const frame = requestAnimationFrame(() =>
      list.current?.scrollToItem({
        item: newSession,
        viewPosition: 1,
        animated: false,
      }),
    );
    return () => cancelAnimationFrame(frame);
  }, [listLaidOut, rowLaidOut, newSession]);

  const renderRow = ({ item }: ListRenderItemInfo<Session>) => (
    <View
      style={styles.row}
      onLayout={item.id === newId ? onNewRowLayout : undefined}
    >
      <SessionRow session={item} />
    </View>
  );

  return (
    <FlatList
      ref={list}
      data={sessions}
      renderItem={renderRow}
      initialNumToRender={6}
      windowSize={7}
      onLayout={onListLayout}
      onScrollToIndexFailed={({ index }) =>
        logError("history.scroll", `Row ${index} was not measured`)
      }
      contentContainerStyle={[pageContent, styles.list]}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
    />
  );
}

const styles = StyleSheet.create({
  // FlatList sizes its off-screen spacers from its rows alone, ignoring `gap`.
  list: { gap: 0 },
  row: { paddingVertical: space.md / 2 },
});
