// The card under the picture: a model failure during a take, an offer to refile
// a hold, or the first hint. It has its own row, so it covers no leg.
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AlertText } from "@/components/alert-text";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { useAngleText } from "@/core/records/angle-text";
import type { Offer } from "@/core/sessions/offers";
import type { ScreenProps } from "@/features/measure/hooks/use-measure-screen";
import { colors, radii, sizes, space } from "@/theme/tokens";

interface PromptCardProps {
  readonly text: string;
  readonly color: string;
  /** Its buttons. */
  readonly children: ReactNode;
}

function PromptCard({ text, color, children }: PromptCardProps) {
  return (
    <View style={[styles.card, styles.wrap]}>
      <AlertText
        variant="label"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.question}
      >
        {text}
      </AlertText>
      <View style={styles.answers}>{children}</View>
    </View>
  );
}

function ModeOffer({ screen, offer }: ScreenProps & { readonly offer: Offer }) {
  const { t } = useTranslation(["common", "measure"]);
  const angle = useAngleText()(offer.angleDeg);
  const { id, mode, direction } = offer;
  return (
    <PromptCard
      text={t(`measure:offer.saw.${direction}`, { angle })}
      color={colors.onRoom}
    >
      <Button
        label={t("measure:offer.dismiss", { mode: t(`mode.${mode}`) })}
        look="room"
        onPress={() => screen.controller.dismissOffer(id)}
        style={styles.answer}
      />
      <Button
        label={t("measure:offer.accept", { mode: t(`mode.${direction}`) })}
        onPress={() => void screen.controller.chooseMode(direction)}
        style={styles.answer}
      />
    </PromptCard>
  );
}

export function Prompt({ screen }: ScreenProps) {
  const { t } = useTranslation(["common", "measure"]);
  if (screen.modelFailed && screen.inTake) {
    return (
      <PromptCard
        text={t("measure:modelFailed.inTake")}
        color={colors.roomDanger}
      >
        <Button
          label={t("tryAgain")}
          look="room"
          onPress={screen.controller.retryModel}
          style={styles.answer}
        />
      </PromptCard>
    );
  }
  if (screen.offer) return <ModeOffer screen={screen} offer={screen.offer} />;
  if (!screen.showsFirstHint) return null;
  return (
    <View style={styles.card}>
      <AppText
        variant="caption"
        color={colors.onRoom}
        maxFontSizeMultiplier={1.3}
        style={styles.hint}
      >
        {t("measure:firstHint")}
      </AppText>
      <IconButton
        label={t("measure:gotIt")}
        icon={Check}
        color={colors.bright}
        onPress={screen.dismissFirstHint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.roomControl,
  },
  wrap: { flexWrap: "wrap" },
  question: { flexGrow: 1, flexBasis: 170, paddingHorizontal: space.xs },
  answers: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    gap: space.sm,
  },
  answer: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
  },
  hint: { flex: 1, paddingLeft: space.xs },
});
