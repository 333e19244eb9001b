import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import {
  closeTake,
  keepsVideo,
  useSession,
} from "@/core/records/session-actions";
import { holdsAngle, type Session } from "@/core/records/sessions";
import { useSettings } from "@/core/records/settings";
import { BestFrame } from "@/features/session/components/best-frame";
import { ResultCard } from "@/features/session/components/result-card";
import { SessionLayout } from "@/features/session/components/session-layout";
import { VideoWarning } from "@/features/session/components/video-warning";
import { SharingBar } from "@/features/video/components/sharing-bar";
import { useSessionSharing } from "@/features/video/hooks/use-session-sharing";
import type { StackScreenProps } from "@/core/routes";

type ScreenProps = StackScreenProps<"SessionSummary">;

interface SummaryProps extends Pick<ScreenProps, "navigation"> {
  readonly session: Session;
}

function Summary({ session, navigation }: SummaryProps) {
  const { t } = useTranslation("session");
  const sharing = useSessionSharing(session);
  const keepVideos = useSettings((state) => state.keepVideos);
  const held = holdsAngle(session);
  const videoGoes = sharing.video.path && !keepsVideo(session, keepVideos);

  // Every way out passes here. An unmount would not do: after a render error
  // the take must stay, so that its Summary opens again.
  const close = useEffectEvent(() => {
    if (!sharing.busy) void closeTake(session.id);
  });
  useEffect(
    () => navigation.addListener("beforeRemove", () => close()),
    [navigation],
  );

  return (
    <Page
      title={t("summaryTitle")}
      onBack={() => navigation.goBack()}
      actions={
        <SharingBar
          sharing={sharing}
          onDone={() => navigation.popTo("Tabs", { screen: "History" })}
        />
      }
    >
      {videoGoes ? (
        <VideoWarning
          text={t(held ? "videoGoes.setting" : "videoGoes.noAngle")}
        />
      ) : null}
      <SessionLayout
        picture={(height) =>
          held && <BestFrame session={session} height={height} />
        }
      >
        <ResultCard session={session} />
      </SessionLayout>
      {sharing.sheet}
    </Page>
  );
}

export function SummaryScreen({ route, navigation }: ScreenProps) {
  const session = useSession(route.params.sessionId);
  return (
    session && (
      <Summary key={session.id} session={session} navigation={navigation} />
    )
  );
}
