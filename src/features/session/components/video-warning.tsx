import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { colors, sizes, space } from "@/theme/tokens";

/** Says beforehand that closing the screen deletes the video. */
export function VideoWarning({ text }: { readonly text: string }) {
  return (
    <Card style={styles.card}>
      <TriangleAlert color={colors.caution} size={sizes.icon} />
      <AppText variant="label" color={colors.caution} style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.md,
    borderColor: colors.caution,
  },
  text: { flex: 1 },
});
