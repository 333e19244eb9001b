// The History tab: filter chips and the progress chart over a virtualised list.
import { useNavigation, type RouteProp } from "@react-navigation/native";
import ChartIcon from "lucide-react-native/icons/chart-line";
import ListFilter from "lucide-react-native/icons/list-filter";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import { Message } from "@/components/message";
import { Page } from "@/components/page";
import type { TabRoutes } from "@/core/routes";
import { FilterChips } from "@/features/history/components/filter-chips";
import { ProgressCard } from "@/features/history/components/progress-card";
import { SessionList } from "@/features/history/components/session-list";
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
    route.params?.takeId,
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
      <SessionList
        // A new session starts the list afresh, at its top.
        key={newId}
        newId={newId}
        sessions={shown}
        header={
          <View style={styles.header}>
            <FilterChips filter={filter} onChange={setFilter} />
            {shown.length > 0 && (
              <ProgressCard sessions={shown} filter={filter} today={today} />
            )}
          </View>
        }
        whenEmpty={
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
  header: { gap: space.md, paddingBottom: space.md / 2 },
});
