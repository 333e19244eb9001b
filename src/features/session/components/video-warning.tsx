import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { colors, space } from "@/theme/tokens";

/**
 * Says beforehand that leaving deletes the video. Once that has been `sent`
 * nothing asks again, so this also says what becomes of the copy.
 */
export function VideoWarning({ sent }: { readonly sent: boolean }) {
  const { t } = useTranslation("session");
  return (
    <Card style={styles.card}>
      <TriangleAlert color={colors.caution} size={18} />
      <AppText variant="label" color={colors.caution} style={styles.text}>
        {t("videoGoes")}
        {sent && ` ${t("copiesStay")}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderColor: colors.caution,
  },
  text: { flex: 1 },
});
