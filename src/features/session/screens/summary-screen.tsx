// Session Summary: opens when a recording ends, and shows the whole take.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import type { StackScreenProps } from "@/core/routes";
import { deleteTake } from "@/core/takes/deletion";
import { hasSessions } from "@/core/takes/sessions";
import { DeleteButton } from "@/features/session/components/delete-button";
import { TakeView } from "@/features/session/components/take-view";
import { openingHold } from "@/features/session/domain/opening-hold";
import {
  useRouteTake,
  type RouteTake,
} from "@/features/session/hooks/use-route-take";
import { useTakeSharing } from "@/features/video/hooks/use-take-sharing";
import { sizes, space } from "@/theme/tokens";

type ScreenProps = StackScreenProps<"SessionSummary">;

function Summary({ take, runDeletion, navigation }: ScreenProps & RouteTake) {
  const { t } = useTranslation(["session", "common"]);
  const sharing = useTakeSharing(take, openingHold(take)?.id);
  const busy = sharing.busy !== null;

  function showInHistory() {
    const params = hasSessions(take) ? { takeId: take.id } : undefined;
    navigation.popTo("Tabs", { screen: "History", params });
  }

  return (
    <TakeView
      title={t("summaryTitle")}
      take={take}
      sharing={sharing}
      headerAction={
        <Button
          label={t("common:done")}
          look="link"
          disabled={busy}
          onPress={showInHistory}
          style={styles.done}
        />
      }
    >
      <DeleteButton
        label={t("discard.label")}
        disabled={busy}
        question={{
          title: t("discard.title"),
          body: t("delete.body"),
          confirmLabel: t("discard.label"),
        }}
        onConfirm={() => runDeletion(() => deleteTake(take.id))}
      />
    </TakeView>
  );
}

export function SummaryScreen(props: ScreenProps) {
  const shown = useRouteTake(props.route.params.takeId);
  return shown && <Summary key={shown.take.id} {...shown} {...props} />;
}

const styles = StyleSheet.create({
  done: { minHeight: sizes.touch, paddingHorizontal: space.md },
});
