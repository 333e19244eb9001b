import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { colors, space } from "@/theme/tokens";

interface ValueRowProps {
  readonly label: string;
  readonly value: string;
  readonly detail: string;
}

/** A read-only setting, which a screen reader takes as one item. */
export function ValueRow({ label, value, detail }: ValueRowProps) {
  return (
    <View accessible>
      <View style={styles.headline}>
        <AppText variant="strong">{label}</AppText>
        <AppText color={colors.secondText}>{value}</AppText>
      </View>
      <AppText variant="caption" color={colors.quietText}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
});
