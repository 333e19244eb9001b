// Session Summary: opens when a take ends. Closing it files the take, and may
// delete its video.
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { holdsAngle, type Session } from "@/core/records/sessions";
import { useSettings } from "@/core/records/settings";
import type { StackScreenProps } from "@/core/routes";
import { closeReview, discardReview, keepsVideo } from "@/core/sessions/review";
import { ComparisonLine } from "@/features/session/components/comparison-line";
import { DeleteButton } from "@/features/session/components/delete-button";
import { SessionView } from "@/features/session/components/session-view";
import { VideoWarning } from "@/features/session/components/video-warning";
import { useRouteSession } from "@/features/session/hooks/use-route-session";
import { useSessionSharing } from "@/features/video/hooks/use-session-sharing";
import { sizes, space } from "@/theme/tokens";

type ScreenProps = StackScreenProps<"SessionSummary">;

interface SummaryProps extends Pick<ScreenProps, "navigation"> {
  readonly session: Session;
}

function Summary({ session, navigation }: SummaryProps) {
  const { t } = useTranslation(["session", "common"]);
  const sharing = useSessionSharing(session);
  const keepVideos = useSettings((state) => state.keepVideos);
  const held = holdsAngle(session);
  const busy = sharing.busy !== null;
  const deletesVideo =
    "path" in sharing.video && !keepsVideo(session, keepVideos);
  const cause = held ? "setting" : "noAngle";

  // An accidental swipe back must not delete the video.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !deletesVideo }),
    [navigation, deletesVideo],
  );

  const leaveQuestion = {
    title: t("unsavedVideo.title"),
    body: t(`unsavedVideo.${cause}`),
    confirmLabel: t("unsavedVideo.confirm"),
    destructive: true,
  };

  function showInHistory() {
    const params = held ? { sessionId: session.id } : undefined;
    navigation.popTo("Tabs", { screen: "History", params });
  }

  return (
    <SessionView
      title={t("summaryTitle")}
      session={session}
      sharing={sharing}
      leaveRules={{
        question: deletesVideo && !sharing.videoSent ? leaveQuestion : null,
        onLeave: () => void closeReview(session.id),
      }}
      headerAction={
        <Button
          label={t("common:done")}
          look="link"
          disabled={busy}
          onPress={showInHistory}
          style={styles.done}
        />
      }
      subtitle={<ComparisonLine session={session} />}
      warning={deletesVideo && <VideoWarning text={t(`videoGoes.${cause}`)} />}
    >
      <DeleteButton
        label={t("discard.label")}
        disabled={busy}
        question={{
          title: t("discard.title"),
          body: t("delete.body"),
          confirmLabel: t("discard.label"),
        }}
        onConfirm={() => discardReview(session.id)}
      />
    </SessionView>
  );
}

export function SummaryScreen({ route, navigation }: ScreenProps) {
  const session = useRouteSession(route.params.sessionId);
  return (
    session && (
      <Summary key={session.id} session={session} navigation={navigation} />
    )
  );
}

const styles = StyleSheet.create({
  done: { minHeight: sizes.touch, paddingHorizontal: space.md },
});
