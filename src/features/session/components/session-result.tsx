import EqualApproximately from "lucide-react-native/icons/equal-approximately";
import Flag from "lucide-react-native/icons/flag";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import { useAngleText } from "@/core/records/angle-text";
import { kindName } from "@/core/takes/kind-name";
import type { Session } from "@/core/takes/sessions";
import type { Comparison } from "@/features/session/domain/comparison";
import { colors, space } from "@/theme/tokens";

// A lower day is part of practice, so it gets no warning colour.
const ICONS = {
  personalBest: { Icon: Trophy, color: colors.good },
  higher: { Icon: TrendingUp, color: colors.good },
  lower: { Icon: TrendingDown, color: colors.secondText },
  same: { Icon: EqualApproximately, color: colors.secondText },
  first: { Icon: Flag, color: colors.secondText },
};

interface SessionResultProps {
  readonly session: Session;
  readonly comparison: Comparison;
  readonly disabled: boolean;
  readonly onPress: () => void;
}

/** A session's angle and how it compares. Two share a row where they fit. */
export function SessionResult({
  session,
  comparison,
  ...button
}: SessionResultProps) {
  const { t } = useTranslation("session");
  const angleText = useAngleText();
  const { Icon, color } = ICONS[comparison.kind];
  const [kind, angle] = [kindName(session), angleText(session.bestAngleDeg)];
  const compared = t(`comparison.${comparison.kind}`, {
    angle: "byDeg" in comparison ? angleText(comparison.byDeg) : "",
  });
  return (
    <Touchable
      {...button}
      aria-label={`${kind}, ${angle}. ${compared}`}
      style={styles.result}
    >
      <View style={styles.headline}>
        <AppText variant="figure" style={styles.angle}>
          {angle}
        </AppText>
        <AppText variant="label">{kind}</AppText>
      </View>
      <View style={styles.line}>
        <Icon color={color} size={14} style={styles.icon} />
        <AppText variant="caption" color={color} style={styles.comparison}>
          {compared}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, flexBasis: 148 },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 6,
  },
  angle: { fontSize: 22, lineHeight: 28 },
  line: { flexDirection: "row", gap: space.xs },
  icon: { marginTop: 1 },
  comparison: { flex: 1, fontSize: 13, lineHeight: 16 },
});
