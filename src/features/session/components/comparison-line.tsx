import Equal from "lucide-react-native/icons/equal";
import Flag from "lucide-react-native/icons/flag";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import Trophy from "lucide-react-native/icons/trophy";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { useAngleText } from "@/core/records/angle-text";
import { sessions, type Session } from "@/core/records/sessions";
import { useSettings } from "@/core/records/settings";
import { compareWithEarlier } from "@/features/session/domain/comparison";
import { colors, space } from "@/theme/tokens";

// A lower day is part of practice, so it gets no warning colour.
const ICONS = {
  personalBest: { Icon: Trophy, color: colors.good },
  higher: { Icon: TrendingUp, color: colors.good },
  lower: { Icon: TrendingDown, color: colors.secondText },
  same: { Icon: Equal, color: colors.secondText },
  first: { Icon: Flag, color: colors.secondText },
};

/** One line that compares a session with the earlier ones of its mode. */
export function ComparisonLine({ session }: { readonly session: Session }) {
  const { t } = useTranslation("session");
  const angleText = useAngleText();
  const decimals = useSettings((state) => state.decimals);
  const all = sessions.useAll();
  // It reads all of History, which a tap on a version must not wait for.
  const comparison = useMemo(
    () => compareWithEarlier(session, all, decimals),
    [session, all, decimals],
  );
  const { Icon, color } = ICONS[comparison.kind];
  const angle = "byDeg" in comparison ? angleText(comparison.byDeg) : "";
  return (
    <View style={styles.line}>
      <Icon color={color} size={16} />
      <AppText variant="label" color={color} style={styles.text}>
        {t(`comparison.${comparison.kind}`, { angle })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  text: { flex: 1 },
});
