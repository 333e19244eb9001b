import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { RecordRow } from "@/components/record-row";
import { useAngleText } from "@/core/records/angle-text";
import { kindName } from "@/core/takes/kind-name";
import type { Session } from "@/core/takes/sessions";
import { formatDateAndTime } from "@/i18n/format";
import { VideoMark } from "./video-mark";

interface SessionRowProps {
  readonly session: Session;
}

export const SessionRow = memo(function SessionRow({
  session,
}: SessionRowProps) {
  const angleText = useAngleText();
  const navigation = useNavigation();
  return (
    <RecordRow
      imagePath={session.thumbnailPath}
      angle={angleText(session.bestAngleDeg)}
      title={kindName(session)}
      date={formatDateAndTime(session.startedAt)}
      note={session.note.trim().replace(/\s+/g, " ")}
      mark={
        session.videoPath !== null && <VideoMark path={session.videoPath} />
      }
      onPress={() =>
        navigation.navigate("SessionDetail", {
          takeId: session.takeId,
          holdId: session.id,
        })
      }
    />
  );
});
