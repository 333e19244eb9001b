import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { useAngleText } from "@/core/records/angle-text";
import { acceptOffer, dismissOffer, type Offer } from "@/core/sessions/offers";
import { colors, sizes, space } from "@/theme/tokens";

interface ModeOfferProps {
  readonly offer: Offer;
  readonly disabled: boolean;
}

/** Offers to file a hold under the direction that it looked like. */
export function ModeOffer({ offer, disabled }: ModeOfferProps) {
  const { t } = useTranslation(["common", "measure"]);
  const angleText = useAngleText();
  const { id, mode, direction, angleDeg } = offer;
  return (
    <Card style={styles.card}>
      <AppText variant="label">
        {t(`measure:offer.saw.${direction}`, { angle: angleText(angleDeg) })}
      </AppText>
      <View style={styles.answers}>
        <Button
          label={t("measure:offer.accept", { mode: t(`mode.${direction}`) })}
          disabled={disabled}
          onPress={() => void acceptOffer(id)}
          style={styles.answer}
        />
        <Button
          label={t("measure:offer.dismiss", { mode: t(`mode.${mode}`) })}
          look="outlined"
          disabled={disabled}
          onPress={() => void dismissOffer(id)}
          style={styles.answer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, backgroundColor: colors.tint },
  answers: { flexDirection: "row", gap: space.sm },
  answer: { flex: 1, minHeight: sizes.touch, paddingHorizontal: space.sm },
});
