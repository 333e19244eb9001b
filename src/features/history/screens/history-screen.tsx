// The History tab: filter chips and the progress chart over a virtualised list.
import { useNavigation, type RouteProp } from "@react-navigation/native";
import ChartIcon from "lucide-react-native/icons/chart-line";
import ListFilter from "lucide-react-native/icons/list-filter";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from "react-native";
import { Button } from "@/components/button";
import { Message } from "@/components/message";
import { Page, pageContent } from "@/components/page";
import type { Session } from "@/core/records/sessions";
import type { TabRoutes } from "@/core/routes";
import { FilterChips } from "@/features/history/components/filter-chips";
import { ProgressCard } from "@/features/history/components/progress-card";
import { SessionRow } from "@/features/history/components/session-row";
import { NO_FILTER } from "@/features/history/domain/history-filter";
import { useHistory } from "@/features/history/hooks/use-history";
import { space } from "@/theme/tokens";

interface HistoryScreenProps {
  readonly route: Pick<RouteProp<TabRoutes, "History">, "params">;
}

export function HistoryScreen({ route }: HistoryScreenProps) {
  const { t } = useTranslation(["history", "common"]);
  const navigation = useNavigation();
  const { isEmpty, shown, newId, today, filter, setFilter } = useHistory(
    route.params?.sessionId,
  );
  const list = useRef<FlatList<Session>>(null);
  const scrolledTo = useRef<string>(undefined);

  /** On a short screen the chart pushes even the first row out of view. */
  function scrollToNew(session: Session): void {
    if (session.id !== newId || scrolledTo.current === newId) return;
    scrolledTo.current = newId;
    // The list notes the row's place in this same frame.
    requestAnimationFrame(() =>
      list.current?.scrollToItem({
        item: session,
        viewPosition: 1,
        viewOffset: -space.md,
        animated: false,
      }),
    );
  }

  const renderRow = ({ item }: ListRenderItemInfo<Session>) => (
    <View style={styles.row} onLayout={() => scrollToNew(item)}>
      <SessionRow session={item} />
    </View>
  );

  if (isEmpty) {
    return (
      <Page title={t("common:tabs.History")}>
        <Message icon={ChartIcon} title={t("empty.title")}>
          <Button
            label={t("empty.action")}
            onPress={() => navigation.navigate("Tabs", { screen: "Measure" })}
          />
        </Message>
      </Page>
    );
  }

  return (
    <Page title={t("common:tabs.History")} scrolls={false}>
      <FlatList
        // A new session starts the list afresh, at its top.
        key={newId}
        ref={list}
        onScrollToIndexFailed={() => (scrolledTo.current = undefined)}
        data={shown}
        renderItem={renderRow}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={[pageContent, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <FilterChips filter={filter} onChange={setFilter} />
            {shown.length > 0 && (
              <ProgressCard
                sessions={shown}
                range={filter.range}
                today={today}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <Message icon={ListFilter} title={t("noMatch.title")}>
            <Button
              label={t("noMatch.action")}
              look="outlined"
              onPress={() => setFilter(NO_FILTER)}
            />
          </Message>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  // FlatList sizes its off-screen spacers from its rows alone, ignoring `gap`.
  list: { gap: 0 },
  header: { gap: space.md },
  row: { paddingTop: space.md },
});
