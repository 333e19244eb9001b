import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/app-text";
import type { SessionSharing } from "@/features/video/hooks/use-session-sharing";
import { colors } from "@/theme/tokens";

/** Says what the chosen version holds, and why any other is not offered. */
export function VariantNote({ sharing }: { readonly sharing: SessionSharing }) {
  const { t } = useTranslation("video");
  const { chosen, options, unavailableReason } = sharing;
  return (
    <View>
      {chosen && options.length > 1 && (
        <AppText variant="caption" color={colors.secondText} centered>
          {t(`about.${chosen.variant}`)}
        </AppText>
      )}
      {unavailableReason && (
        <AppText variant="caption" color={colors.secondText} centered>
          {t(`unavailable.${unavailableReason}`)}
        </AppText>
      )}
    </View>
  );
}
