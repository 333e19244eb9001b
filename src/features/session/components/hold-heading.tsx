import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import { useAngleText } from "@/core/records/angle-text";
import type { Hold, Take } from "@/core/records/takes";
import { kindName } from "@/core/takes/kind-name";
import { colors, space } from "@/theme/tokens";
import { CorrectionSheet } from "./correction-sheet";

interface HoldHeadingProps {
  readonly take: Take;
  readonly hold: Hold;
  /** The mode must not change during a save, whose caption shows it. */
  readonly disabled: boolean;
}

/** The chosen hold's angle and mode. A tap corrects it, if the take stores it. */
export function HoldHeading({ take, hold, disabled }: HoldHeadingProps) {
  const { t } = useTranslation("session");
  const angle = useAngleText()(hold.angleDeg);
  const [open, setOpen] = useState(false);
  const correctable = take.holds.includes(hold);
  const mode = kindName(hold);
  const color = correctable ? colors.bright : colors.onRoomQuiet;
  const content = (
    <>
      <AppText
        testID="session-angle"
        variant="figure"
        color={colors.onRoom}
        maxFontSizeMultiplier={1}
        style={[styles.figure, hold.struck && styles.struck]}
      >
        {angle}
      </AppText>
      <View style={styles.mode}>
        <AppText
          variant="label"
          color={color}
          maxFontSizeMultiplier={1.3}
          style={styles.modeName}
        >
          {mode}
        </AppText>
        {correctable && <Pencil color={color} size={14} style={styles.icon} />}
      </View>
    </>
  );
  if (!correctable) return <View style={styles.heading}>{content}</View>;
  return (
    <Touchable
      aria-label={t("correct.label", { mode, angle })}
      disabled={disabled}
      onPress={() => setOpen(true)}
      style={styles.heading}
    >
      {content}
      {open && (
        <CorrectionSheet
          take={take}
          hold={hold}
          onClose={() => setOpen(false)}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    alignContent: "center",
    paddingHorizontal: space.xs,
  },
  figure: { minWidth: 96, fontSize: 34, lineHeight: 36 },
  struck: { textDecorationLine: "line-through", color: colors.onRoomQuiet },
  mode: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  icon: { flexShrink: 0 },
  modeName: { flexShrink: 1 },
});
