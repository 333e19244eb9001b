import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { StoredImage } from "@/components/stored-image";
import type { Session } from "@/core/records/sessions";
import { colors, radii } from "@/theme/tokens";

interface BestFrameProps {
  readonly session: Session;
  readonly height: number;
}

/** The whole thumbnail, so that no foot is cropped away. */
export function BestFrame({ session, height }: BestFrameProps) {
  const { t } = useTranslation("session");
  return (
    <StoredImage
      path={session.thumbnailPath}
      label={t("bestFrame")}
      fit="contain"
      style={[styles.frame, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, backgroundColor: colors.viewfinder },
});
