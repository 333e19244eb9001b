import { useNavigation } from "@react-navigation/native";
import Video from "lucide-react-native/icons/video";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RecordRow } from "@/components/record-row";
import { useAngleText } from "@/core/records/angle-text";
import type { Session } from "@/core/records/sessions";
import { formatDateAndTime } from "@/i18n/format";
import { colors } from "@/theme/tokens";

interface SessionRowProps {
  readonly session: Session;
}

export const SessionRow = memo(function SessionRow({
  session,
}: SessionRowProps) {
  const { t } = useTranslation(["history", "common"]);
  const angleText = useAngleText();
  const navigation = useNavigation();
  return (
    <RecordRow
      imagePath={session.thumbnailPath}
      angle={angleText(session.bestAngleDeg)}
      title={t(`common:mode.${session.mode}`)}
      date={formatDateAndTime(session.startedAt)}
      mark={
        session.videoPath !== null && (
          <View role="img" aria-label={t("hasVideo")}>
            <Video color={colors.action} size={18} />
          </View>
        )
      }
      onPress={() =>
        navigation.navigate("SessionDetail", { sessionId: session.id })
      }
    />
  );
});
