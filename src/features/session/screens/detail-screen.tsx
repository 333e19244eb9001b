// Session Detail: a session from History, with the ways to delete it.
import Trash2 from "lucide-react-native/icons/trash-2";
import VideoOff from "lucide-react-native/icons/video-off";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { confirm } from "@/core/notices/confirm";
import type { Session } from "@/core/records/sessions";
import type { StackScreenProps } from "@/core/routes";
import { deleteSession, deleteVideo } from "@/core/sessions/deletion";
import { SessionView } from "@/features/session/components/session-view";
import { useRouteSession } from "@/features/session/hooks/use-route-session";
import { useSessionSharing } from "@/features/video/hooks/use-session-sharing";

const DELETIONS = { delete: deleteSession, deleteVideo };

function Detail({ session }: { readonly session: Session }) {
  const { t } = useTranslation(["session", "common"]);
  const sharing = useSessionSharing(session);
  const busy = sharing.busy !== null;

  async function askTo(deletion: keyof typeof DELETIONS) {
    const confirmed = await confirm({
      title: t(`${deletion}.title`),
      body: t(`${deletion}.body`),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (confirmed) await DELETIONS[deletion](session);
  }

  return (
    <SessionView title={t("detailTitle")} session={session} sharing={sharing}>
      {session.videoPath !== null && (
        <Button
          label={t("deleteVideo.label")}
          icon={VideoOff}
          look="outlined"
          disabled={busy}
          onPress={() => void askTo("deleteVideo")}
        />
      )}
      <Button
        label={t("common:delete")}
        icon={Trash2}
        look="danger"
        disabled={busy}
        onPress={() => void askTo("delete")}
      />
    </SessionView>
  );
}

export function DetailScreen({ route }: StackScreenProps<"SessionDetail">) {
  const session = useRouteSession(route.params.sessionId);
  return session && <Detail key={session.id} session={session} />;
}
