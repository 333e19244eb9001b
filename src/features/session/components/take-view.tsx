// The page that Summary and Detail share: preview, holds, results, note, Save
// and Share.
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { TextField } from "@/components/text-field";
import { useKeyboardShown } from "@/components/use-keyboard-shown";
import { notify } from "@/core/notices/notify";
import { NOTE_LIMIT, type Take } from "@/core/records/takes";
import { changeTake } from "@/core/takes/edits";
import { hasSessions } from "@/core/takes/sessions";
import { useClosing } from "@/features/session/hooks/use-closing";
import { HoldStrip } from "@/features/video/components/hold-strip";
import { SharingBar } from "@/features/video/components/sharing-bar";
import { VersionPreview } from "@/features/video/components/version-preview";
import type { TakeSharing } from "@/features/video/hooks/use-take-sharing";
import { colors } from "@/theme/tokens";
import { HoldHeading } from "./hold-heading";
import { ResultCard } from "./result-card";
import { TakeLayout, useTwoColumns } from "./take-layout";
import { VideoWarning } from "./video-warning";

interface TakeViewProps {
  readonly title: string;
  readonly take: Take;
  readonly sharing: TakeSharing;
  readonly headerAction?: ReactNode;
  /** The screen's own buttons, under the note. */
  readonly children: ReactNode;
}

export function TakeView({
  title,
  take,
  sharing,
  headerAction,
  children,
}: TakeViewProps) {
  const { t } = useTranslation(["common", "session", "video"]);
  const twoColumns = useTwoColumns();
  // With the keyboard up, a small phone has room for little but the note.
  const typing = useKeyboardShown();
  const { chosen, request, unavailableReason } = sharing;
  const { hold } = request;
  const [wantsEnlarged, setWantsEnlarged] = useState(false);
  const enlarged = wantsEnlarged && chosen !== undefined;
  const busy = sharing.busy !== null;

  // Closing may delete the video, and a running save may yet fail or be refused.
  const notifyBusy = () => notify({ tone: "info", text: t("video:stillBusy") });
  const shrink = () => setWantsEnlarged(false);
  const intercept = enlarged ? shrink : busy ? notifyBusy : null;
  const deletesVideo = useClosing(take, sharing, intercept);

  const only = enlarged ? "preview" : typing ? "details" : null;
  const actions = only === null && chosen && <SharingBar sharing={sharing} />;
  const remark = chosen?.cut
    ? t("video:liftCut")
    : unavailableReason && t(`video:unavailable.${unavailableReason}`);
  const practice = (
    <>
      {remark && (
        <AppText variant="caption" color={colors.secondText} centered>
          {remark}
        </AppText>
      )}
      {hold && (take.videoPath !== null || take.holds.length > 1) && (
        <HoldStrip sharing={sharing} />
      )}
      <ResultCard take={take} disabled={busy} onChoose={sharing.chooseHold} />
    </>
  );
  const keyboardDone = (
    <Button label={t("done")} onPress={() => Keyboard.dismiss()} />
  );

  return (
    <Page
      title={title}
      pushed
      headerAction={only === null && headerAction}
      scrolls={false}
      actions={!twoColumns && actions}
    >
      <TakeLayout
        twoColumns={twoColumns}
        only={only}
        actions={actions}
        warning={
          only === null &&
          deletesVideo && <VideoWarning sent={sharing.videoSent} />
        }
        preview={(height) => (
          <VersionPreview
            sharing={sharing}
            heading={
              hold && <HoldHeading take={take} hold={hold} disabled={busy} />
            }
            height={height}
            suspended={busy || typing}
            enlarged={enlarged}
            onEnlarge={setWantsEnlarged}
          />
        )}
        details={
          <>
            {!typing && practice}
            {hasSessions(take) && (
              <TextField
                label={t("session:note.label")}
                placeholder={t("session:note.placeholder")}
                value={take.note}
                onChange={(note) => void changeTake(take.id, { note })}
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
