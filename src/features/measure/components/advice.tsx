import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import type { Mode } from "@/core/pose/live-sample";
import { settings } from "@/core/records/settings";
import {
  acceptSuggestion,
  dismissSuggestion,
} from "@/features/measure/store/measuring";
import { colors, radii, sizes, space } from "@/theme/tokens";

// Both lie over the top of the picture, clear of the legs.

export function FirstHint() {
  const { t } = useTranslation("measure");
  return (
    <View style={styles.card}>
      <AppText
        variant="caption"
        color={colors.onRoom}
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {t("firstHint")}
      </AppText>
      <Button
        label={t("gotIt")}
        look="room"
        onPress={() => settings.change({ firstRunDone: true })}
        style={styles.button}
      />
    </View>
  );
}

export function ModeSuggestion({ mode }: { readonly mode: Mode }) {
  const { t } = useTranslation(["common", "measure"]);
  return (
    <View role="status" style={styles.card}>
      <Button
        label={t("measure:switchTo", { mode: t(`mode.${mode}`) })}
        onPress={acceptSuggestion}
        style={[styles.button, styles.words]}
      />
      <IconButton
        label={t("close")}
        icon={X}
        color={colors.onRoom}
        onPress={dismissSuggestion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: space.sm,
    marginTop: space.xs,
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.pill,
  },
  words: { flexGrow: 1, flexBasis: 180 },
  button: { minHeight: sizes.touch },
});
