import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { IconButton } from "./icon-button";

export function BackButton({ color }: { readonly color?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      label={t("goBack")}
      icon={ChevronLeft}
      color={color}
      onPress={() => navigation.goBack()}
    />
  );
}
