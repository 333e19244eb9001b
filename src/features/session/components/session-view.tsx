// The page that Summary and Detail share: result, preview, note, Save and Share.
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
import { useOffers } from "@/core/sessions/offers";
import {
  useLeaveGuard,
  type LeaveRules,
} from "@/features/session/hooks/use-leave-guard";
import { SharingBar } from "@/features/video/components/sharing-bar";
import { VariantNote } from "@/features/video/components/variant-note";
import { VariantPreview } from "@/features/video/components/variant-preview";
import type { SessionSharing } from "@/features/video/hooks/use-session-sharing";
import { ModeOffer } from "./mode-offer";
import { ResultCard } from "./result-card";
import { SessionLayout, useTwoColumns } from "./session-layout";

interface SessionViewProps {
  readonly title: string;
  readonly session: Session;
  readonly sharing: SessionSharing;
  readonly leaveRules?: Omit<LeaveRules, "intercept">;
  readonly headerAction?: ReactNode;
  /** Shown under the angle. */
  readonly subtitle?: ReactNode;
  /** Shown under the preview. */
  readonly warning?: ReactNode;
  /** The screen's own buttons, under the note. */
  readonly children: ReactNode;
}

/** A short window takes room from the result card, to keep the player in sight. */
function resultCardSize(windowHeight: number, hasOffer: boolean) {
  if (hasOffer && windowHeight < 640) return "minimal";
  return windowHeight < 740 ? "compact" : "full";
}

export function SessionView({
  title,
  session,
  sharing,
  leaveRules,
  headerAction,
  subtitle,
  warning,
  children,
}: SessionViewProps) {
  const { t } = useTranslation(["common", "session", "video"]);
  const navigation = useNavigation();
  const twoColumns = useTwoColumns();
  const { height } = useWindowDimensions();
  // With the keyboard up, a small phone has room for little but the note.
  const typing = useKeyboardShown();
  const [wantsEnlarged, setWantsEnlarged] = useState(false);
  const enlarged = wantsEnlarged && sharing.chosen !== null;
  const busy = sharing.busy !== null;
  const offer = useOffers(session.id).at(0);

  // Closing may delete the video, and a running save may yet fail or be refused.
  const notifyBusy = () => notify({ tone: "info", text: t("video:stillBusy") });
  const shrink = () => setWantsEnlarged(false);
  useLeaveGuard({
    ...leaveRules,
    intercept: enlarged ? shrink : busy ? notifyBusy : null,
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
              size={resultCardSize(height, offer !== undefined)}
              modeLocked={busy}
              subtitle={subtitle}
            />
            {offer && (
              <ModeOffer key={offer.id} offer={offer} disabled={busy} />
            )}
          </>
        }
        preview={(maxHeight) => (
          <VariantPreview
            session={session}
            sharing={sharing}
            maxHeight={maxHeight}
            suspended={busy || typing}
            enlarged={enlarged}
            onEnlarge={setWantsEnlarged}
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
      {sharing.exportViews}
    </Page>
  );
}
