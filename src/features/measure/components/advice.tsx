// The one banner at the foot of the picture. Its headline, the framing hint, lies
// over the picture so that nothing moves as it comes and goes.
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AlertText } from "@/components/alert-text";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { framingHintOf } from "@/features/measure/domain/reading";
import type { ScreenProps } from "@/features/measure/hooks/use-measure-screen";
import { colors, sizes, space } from "@/theme/tokens";

interface DetailProps {
  readonly text: string;
  readonly isProblem?: boolean;
  /** Its button. */
  readonly children?: ReactNode;
}

function Detail({ text, isProblem = false, children }: DetailProps) {
  const Text = isProblem ? AlertText : AppText;
  return (
    <View style={styles.detail}>
      <Text
        variant="caption"
        color={isProblem ? colors.roomDanger : colors.onRoom}
        centered={!children}
        maxFontSizeMultiplier={1.3}
        style={styles.detailText}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

/** The advice that has a row of its own, where it covers no leg. */
function AdviceRow({ screen }: ScreenProps) {
  const { t } = useTranslation(["measure", "common"]);
  if (screen.modelFailed && screen.inTake) {
    return (
      <Detail text={t("modelFailed.inTake")} isProblem>
        <Button
          label={t("common:tryAgain")}
          look="room"
          onPress={screen.controller.retryModel}
          style={styles.retry}
        />
      </Detail>
    );
  }
  if (!screen.settingUp) return null;
  if (!screen.showsFirstHint) return <Detail text={t("stance")} />;
  return (
    <Detail text={t("firstHint")}>
      <IconButton
        label={t("gotIt")}
        icon={Check}
        color={colors.bright}
        onPress={screen.dismissFirstHint}
      />
    </Detail>
  );
}

export function Advice({ screen }: ScreenProps) {
  const { t } = useTranslation("measure");
  const hint = useStore(screen.controller.liveView, framingHintOf);
  // The row tells her how to step in. Any other hint takes its place.
  const alone = hint === "stepBack" || hint === "unread";
  return (
    <View>
      <View aria-hidden={alone} style={alone && styles.hidden}>
        <AdviceRow screen={screen} />
      </View>
      {hint && (
        <View
          style={[styles.headline, alone ? styles.overRow : styles.aboveRow]}
        >
          <AppText
            variant="heading"
            role="status"
            color={colors.arc}
            centered
            allowFontScaling={false}
            style={!screen.compact && styles.large}
          >
            {t(hint)}
          </AppText>
          {hint === "unread" && (
            <AppText color={colors.onRoom} centered allowFontScaling={false}>
              {t("unreadHelp")}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const band = {
  paddingHorizontal: space.md,
  paddingVertical: space.xs,
  backgroundColor: colors.pill,
};

const styles = StyleSheet.create({
  headline: { ...band, position: "absolute", width: "100%" },
  aboveRow: { bottom: "100%" },
  overRow: { bottom: 0, minHeight: "100%", justifyContent: "center" },
  hidden: { opacity: 0 },
  large: { fontSize: 24, lineHeight: 30 },
  detail: { ...band, flexDirection: "row", alignItems: "center" },
  detailText: { flex: 1 },
  retry: { minHeight: sizes.touch, paddingHorizontal: space.sm },
});
