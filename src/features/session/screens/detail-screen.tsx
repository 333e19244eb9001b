// Session Detail: a session from History within its take, with the ways to delete it.
import VideoOff from "lucide-react-native/icons/video-off";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "@/core/routes";
import { deleteSession, deleteVideo } from "@/core/takes/deletion";
import { kindName } from "@/core/takes/kind-name";
import { withoutSessions } from "@/core/takes/pruning";
import { hasSessions } from "@/core/takes/sessions";
import { DeleteButton } from "@/features/session/components/delete-button";
import { TakeView } from "@/features/session/components/take-view";
import {
  useRouteTake,
  type RouteTake,
} from "@/features/session/hooks/use-route-take";
import { useTakeSharing } from "@/features/video/hooks/use-take-sharing";

type ScreenProps = StackScreenProps<"SessionDetail">;

function Detail({
  take,
  runDeletion,
  route,
  navigation,
}: ScreenProps & RouteTake) {
  const { t } = useTranslation(["session", "common"]);
  const sharing = useTakeSharing(take, route.params.holdId);
  const busy = sharing.busy !== null;

  // Delete acts on the session on show. A hold that only the track has is in none.
  const kind =
    take.holds.find((hold) => hold === sharing.request.hold) ?? take.holds[0];
  const othersStay = hasSessions(withoutSessions(take, [kind]));
  const whatStays = take.videoPath ? "videoStays" : "othersStay";
  const mode = kindName(kind);

  async function deleteAndLeave() {
    if ((await deleteSession(take.id, kind)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <TakeView title={t("detailTitle")} take={take} sharing={sharing}>
      {take.videoPath !== null && (
        <DeleteButton
          label={t("deleteVideo.label")}
          icon={VideoOff}
          look="outlined"
          disabled={busy}
          question={{
            title: t("deleteVideo.title"),
            body: t("deleteVideo.body"),
            confirmLabel: t("common:delete"),
          }}
          onConfirm={() => runDeletion(() => deleteVideo(take.id))}
        />
      )}
      <DeleteButton
        label={t("common:delete")}
        disabled={busy}
        question={{
          title: t(othersStay ? "delete.titleOfOne" : "delete.title", { mode }),
          body: t(`delete.${othersStay ? whatStays : "body"}`),
          confirmLabel: t("common:delete"),
        }}
        onConfirm={() => runDeletion(deleteAndLeave)}
      />
    </TakeView>
  );
}

export function DetailScreen(props: ScreenProps) {
  const shown = useRouteTake(props.route.params.takeId);
  // Rendered pictures are deleted with the video, so the page then starts afresh.
  const key = shown?.take.videoPath ?? shown?.take.id;
  return shown && <Detail key={key} {...shown} {...props} />;
}
