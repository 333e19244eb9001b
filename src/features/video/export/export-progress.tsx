import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/app-text";
import { colors, radii, space } from "@/theme/tokens";

interface ExportProgressProps {
  /** From 0 to 1. */
  readonly progress: number;
  /** The frames as they are drawn. */
  readonly children: ReactNode;
}

export function ExportProgress({ progress, children }: ExportProgressProps) {
  const { t } = useTranslation("export");
  const height = Math.min(280, 0.33 * useWindowDimensions().height);
  const percent = Math.floor(100 * progress);
  return (
    <>
      <View aria-hidden style={[styles.picture, { height }]}>
        {children}
      </View>
      <View style={styles.row}>
        <View
          accessible
          role="progressbar"
          aria-label={t("progress")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
        <AppText aria-hidden variant="label" style={styles.percent}>
          {t("percent", { percent })}
        </AppText>
      </View>
      <AppText variant="caption" color={colors.quietText}>
        {t("stayHere")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    overflow: "hidden",
    pointerEvents: "none",
    borderRadius: radii.field,
    backgroundColor: colors.viewfinder,
  },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  track: {
    flex: 1,
    height: space.sm,
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  done: { height: "100%", backgroundColor: colors.action },
  percent: { minWidth: 36, textAlign: "right" },
});
