import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { RecordRow } from "@/components/record-row";
import { useAngleText } from "@/core/records/angle-text";
import type { Session } from "@/core/records/sessions";
import { formatDateAndTime } from "@/i18n/format";
import { VideoMark } from "./video-mark";

interface SessionRowProps {
  readonly session: Session;
}

export const SessionRow = memo(function SessionRow({
  session,
}: SessionRowProps) {
  const { t } = useTranslation();
  const angleText = useAngleText();
  const navigation = useNavigation();
  return (
    <RecordRow
      imagePath={session.thumbnailPath}
      angle={angleText(session.bestAngleDeg)}
      title={t(`mode.${session.mode}`)}
      date={formatDateAndTime(session.startedAt)}
      note={session.note.trim().replace(/\s+/g, " ")}
      mark={
        session.videoPath !== null && <VideoMark path={session.videoPath} />
      }
      onPress={() =>
        navigation.navigate("SessionDetail", { sessionId: session.id })
      }
    />
  );
});
