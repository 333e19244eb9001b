// Session Detail: a session from History, with the ways to delete it.
import VideoOff from "lucide-react-native/icons/video-off";
import { useReducer } from "react";
import { useTranslation } from "react-i18next";
import type { Session } from "@/core/records/sessions";
import type { StackScreenProps } from "@/core/routes";
import { deleteSession, deleteVideo } from "@/core/sessions/deletion";
import { DeleteButton } from "@/features/session/components/delete-button";
import { SessionView } from "@/features/session/components/session-view";
import { useRouteSession } from "@/features/session/hooks/use-route-session";
import { useSessionSharing } from "@/features/video/hooks/use-session-sharing";

function Detail({ session }: { readonly session: Session }) {
  const { t } = useTranslation(["session", "common"]);
  const sharing = useSessionSharing(session);
  const busy = sharing.busy !== null;
  // The rendered picture is deleted with the video, so the page then starts afresh.
  const [viewKey, remountView] = useReducer((count: number) => count + 1, 0);

  const questionFor = (deletion: "delete" | "deleteVideo") => ({
    title: t(`${deletion}.title`),
    body: t(`${deletion}.body`),
    confirmLabel: t("common:delete"),
  });

  return (
    <SessionView
      key={viewKey}
      title={t("detailTitle")}
      session={session}
      sharing={sharing}
    >
      {session.videoPath !== null && (
        <DeleteButton
          label={t("deleteVideo.label")}
          icon={VideoOff}
          look="outlined"
          disabled={busy}
          question={questionFor("deleteVideo")}
          onConfirm={() => deleteVideo(session).then(() => remountView())}
        />
      )}
      <DeleteButton
        label={t("common:delete")}
        disabled={busy}
        question={questionFor("delete")}
        onConfirm={() => deleteSession(session)}
      />
    </SessionView>
  );
}

export function DetailScreen({ route }: StackScreenProps<"SessionDetail">) {
  const session = useRouteSession(route.params.sessionId);
  return session && <Detail key={session.id} session={session} />;
}
