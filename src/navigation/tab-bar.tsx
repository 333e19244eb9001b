import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import HistoryIcon from "lucide-react-native/icons/chart-line";
import DraftingCompass from "lucide-react-native/icons/drafting-compass";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import type { TabRoutes } from "@/core/routes";
import { colors, radii, sizes, space } from "@/theme/tokens";

const ICONS = {
  Measure: PersonStanding,
  History: HistoryIcon,
  Protractor: DraftingCompass,
  Settings,
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { tabBarStyle } = descriptors[state.routes[state.index].key].options;
  const clearance = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Animated.View role="tablist" style={[styles.bar, clearance, tabBarStyle]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const Icon = ICONS[name];
        const selected = index === state.index;
        const color = selected ? colors.action : colors.quietText;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, width > height && styles.lowTab]}
          >
            <View style={[styles.pill, selected && styles.selectedPill]}>
              <Icon color={color} size={sizes.icon} />
            </View>
            <AppText
              variant="label"
              color={color}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  lowTab: { height: sizes.touch, flexDirection: "row", gap: space.xs },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.round,
    // Android drops the radius of a background that is set later, unless it clips.
    overflow: "hidden",
  },
  selectedPill: { backgroundColor: colors.tint },
  label: { fontSize: 12 },
});
