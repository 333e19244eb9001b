// Takes a photo for the protractor, then opens the editor on it.
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { CameraGate } from "@/components/camera-gate";
import { CameraLayout } from "@/components/camera-layout";
import { IconButton } from "@/components/icon-button";
import type { StackScreenProps } from "@/core/routes";
import { PhotoViewfinder } from "@/features/protractor/components/photo-viewfinder";
import { colors, sizes, space } from "@/theme/tokens";

export function PhotoScreen({ navigation }: StackScreenProps<"PhotoCapture">) {
  const { t } = useTranslation(["protractor", "common"]);

  function edit() {
    // The user may have gone back while the photo was being read.
    if (navigation.isFocused()) navigation.replace("ProtractorEditor");
  }

  return (
    <CameraLayout>
      <View style={styles.header}>
        <IconButton
          label={t("common:goBack")}
          icon={ChevronLeft}
          color={colors.onRoom}
          onPress={() => navigation.goBack()}
        />
        <AppText
          variant="heading"
          color={colors.onRoom}
          centered
          style={styles.title}
        >
          {t("takePhoto")}
        </AppText>
      </View>
      <CameraGate>
        <PhotoViewfinder onTaken={edit} />
      </CameraGate>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: space.xs },
  title: { flex: 1, marginRight: sizes.touch },
});
