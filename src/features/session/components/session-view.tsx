import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions } from "react-native";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { TextField } from "@/components/text-field";
import { useKeyboardShown } from "@/components/use-keyboard-shown";
import { notify } from "@/core/notices/notify";
import { holdsAngle, NOTE_LIMIT, type Session } from "@/core/records/sessions";
import { changeSession } from "@/core/sessions/lookup";
import {
  useLeaveGuard,
  type LeaveRules,
} from "@/features/session/hooks/use-leave-guard";
import { SharingBar } from "@/features/video/components/sharing-bar";
import { VariantNote } from "@/features/video/components/variant-note";
import { VariantPreview } from "@/features/video/components/variant-preview";
import type { SessionSharing } from "@/features/video/hooks/use-session-sharing";
import { ModeOffers } from "./mode-offers";
import { ResultCard } from "./result-card";
import { SessionLayout, useTwoColumns } from "./session-layout";

interface SessionViewProps {
  readonly title: string;
  readonly session: Session;
  readonly sharing: SessionSharing;
  readonly leaving?: Omit<LeaveRules, "instead">;
  readonly headerAction?: ReactNode;
  /** Shown under the angle. */
  readonly remark?: ReactNode;
  /** Shown under the preview. */
  readonly warning?: ReactNode;
  /** The screen's own buttons, under the note. */
  readonly children: ReactNode;
}

/** Under this window height, one column drops the result's graduated track. */
const COMPACT_HEIGHT = 740;

/** The page that Summary and Detail share: result, preview, note, Save and Share. */
export function SessionView({
  title,
  session,
  sharing,
  leaving,
  headerAction,
  remark,
  warning,
  children,
}: SessionViewProps) {
  const { t } = useTranslation(["common", "session", "video"]);
  const navigation = useNavigation();
  const twoColumns = useTwoColumns();
  const { height } = useWindowDimensions();
  // With the keyboard up, a small phone has room for little but the note.
  const typing = useKeyboardShown();
  const [wantsLarge, setWantsLarge] = useState(false);
  const enlarged = wantsLarge && sharing.chosen !== null;
  const busy = sharing.busy !== null;

  // Closing may delete the video, and a running save may yet fail or be refused.
  const sayBusy = () => notify({ tone: "info", text: t("video:stillBusy") });
  const shrink = () => setWantsLarge(false);
  useLeaveGuard({
    ...leaving,
    instead: enlarged ? shrink : busy ? sayBusy : null,
  });

  const only = enlarged ? "preview" : typing ? "details" : null;
  const actions = only === null && sharing.chosen && (
    <SharingBar sharing={sharing} />
  );
  const keyboardDone = (
    <Button label={t("done")} onPress={() => Keyboard.dismiss()} />
  );

  return (
    <Page
      title={title}
      onBack={() => navigation.goBack()}
      headerAction={only === null && headerAction}
      scrolls={false}
      actions={!twoColumns && actions}
    >
      <SessionLayout
        twoColumns={twoColumns}
        only={only}
        actions={actions}
        result={
          <>
            <ResultCard
              session={session}
              compact={height < COMPACT_HEIGHT}
              locked={busy}
              remark={remark}
            />
            <ModeOffers sessionId={session.id} disabled={busy} />
          </>
        }
        preview={(maxHeight) => (
          <VariantPreview
            session={session}
            sharing={sharing}
            maxHeight={maxHeight}
            suspended={busy || typing}
            enlarged={enlarged}
            onEnlarge={setWantsLarge}
          />
        )}
        details={
          <>
            {!typing && <VariantNote sharing={sharing} />}
            {!typing && warning}
            {holdsAngle(session) && (
              <TextField
                label={t("session:note.label")}
                placeholder={t("session:note.placeholder")}
                value={session.note}
                onChange={(note) => void changeSession(session.id, { note })}
                limit={NOTE_LIMIT}
                multiline
              />
            )}
            {typing ? keyboardDone : children}
          </>
        }
      />
      {sharing.sheet}
    </Page>
  );
}
