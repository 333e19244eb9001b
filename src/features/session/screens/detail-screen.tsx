import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { TextField } from "@/components/text-field";
import { confirm } from "@/core/notices/confirm";
import {
  changeSession,
  deleteSession,
  useSession,
} from "@/core/records/session-actions";
import { NOTE_LIMIT, type Session } from "@/core/records/sessions";
import { BestFrame } from "@/features/session/components/best-frame";
import { ResultCard } from "@/features/session/components/result-card";
import { SessionLayout } from "@/features/session/components/session-layout";
import { useKeyboardShown } from "@/features/session/hooks/use-keyboard-shown";
import { SessionPlayer } from "@/features/video/components/session-player";
import { SharingBar } from "@/features/video/components/sharing-bar";
import { useSessionSharing } from "@/features/video/hooks/use-session-sharing";
import type { StackScreenProps } from "@/core/routes";

interface DetailProps {
  readonly session: Session;
  readonly onBack: () => void;
}

function Detail({ session, onBack }: DetailProps) {
  const { t } = useTranslation(["common", "session"]);
  const sharing = useSessionSharing(session);
  const { path, durationSec, track } = sharing.video;
  // With the keyboard up, a small phone has room for little but the note.
  const typing = useKeyboardShown();
  const [wantsLarge, setWantsLarge] = useState(false);
  const enlarged = wantsLarge && path !== null;

  async function askToDelete() {
    const confirmed = await confirm({
      title: t("session:delete.title"),
      body: t("session:delete.body"),
      confirmLabel: t("delete"),
      destructive: true,
    });
    if (!confirmed) return;
    onBack();
    await deleteSession(session);
  }

  function picture(height: number) {
    const poster = <BestFrame session={session} height={height} />;
    return path === null ? (
      poster
    ) : (
      <SessionPlayer
        path={path}
        durationSec={durationSec}
        bestAtSec={session.bestAtSec}
        track={track}
        poster={poster}
        suspended={sharing.busy !== null}
        enlarged={enlarged}
        onEnlarge={setWantsLarge}
      />
    );
  }

  return (
    <Page
      title={t("session:detailTitle")}
      onBack={onBack}
      actions={!typing && !enlarged && <SharingBar sharing={sharing} />}
    >
      <SessionLayout
        enlarged={enlarged}
        picture={(height) => !typing && picture(height)}
      >
        {!typing && <ResultCard session={session} />}
        <TextField
          label={t("session:note.label")}
          placeholder={t("session:note.placeholder")}
          value={session.note}
          onChange={(note) => changeSession(session.id, { note })}
          limit={NOTE_LIMIT}
          multiline
        />
        {typing ? (
          <Button label={t("done")} onPress={() => Keyboard.dismiss()} />
        ) : (
          <Button
            label={t("delete")}
            icon={Trash2}
            look="danger"
            disabled={sharing.busy !== null}
            onPress={() => void askToDelete()}
          />
        )}
      </SessionLayout>
      {sharing.sheet}
    </Page>
  );
}

export function DetailScreen({
  route,
  navigation,
}: StackScreenProps<"SessionDetail">) {
  const session = useSession(route.params.sessionId);
  return (
    session && (
      <Detail
        key={session.id}
        session={session}
        onBack={() => navigation.goBack()}
      />
    )
  );
}
