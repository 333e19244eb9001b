// Takes a photo for the protractor, then opens the editor on it.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { BackButton } from "@/components/back-button";
import { CameraGate } from "@/components/camera-gate";
import { CameraLayout } from "@/components/camera-layout";
import type { StackScreenProps } from "@/core/routes";
import { PhotoViewfinder } from "@/features/protractor/components/photo-viewfinder";
import { colors, sizes, space } from "@/theme/tokens";

export function PhotoScreen({ navigation }: StackScreenProps<"PhotoCapture">) {
  const { t } = useTranslation("protractor");

  function edit() {
    // The user may have gone back while the photo was being read.
    if (navigation.isFocused()) navigation.replace("ProtractorEditor");
  }

  return (
    <CameraLayout>
      <View style={styles.header}>
        <BackButton color={colors.onRoom} />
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
