// The message for a camera or a pose model that failed, with Try again.
import { useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import { CameraMessage } from "@/components/camera-layout";
import type { CameraFault } from "@/core/device/camera";
import { openSystemSettings } from "@/core/notices/notify";
import { colors } from "@/theme/tokens";

interface CameraErrorViewProps {
  readonly fault: CameraFault | "model";
  readonly onRetry: () => void;
  readonly onFlip: () => void;
}

/** Lies over the camera, which stays mounted so that it can come back by itself. */
export function CameraErrorView({
  fault,
  onRetry,
  onFlip,
}: CameraErrorViewProps) {
  const { t } = useTranslation(["common", "measure"]);
  const navigation = useNavigation();
  const [title, cause] =
    fault === "model"
      ? [t("measure:modelFailed.title"), t("measure:modelFailed.body")]
      : [t("cameraUnavailable"), t(`cameraFault.${fault}`)];
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <CameraMessage
        icon={TriangleAlert}
        title={title}
        body={`${cause} ${t("measure:useProtractor")}`}
      >
        <Button
          label={t("measure:openProtractor")}
          onPress={() => navigation.navigate("Tabs", { screen: "Protractor" })}
        />
        <Button label={t("tryAgain")} look="room" onPress={onRetry} />
        {fault === "denied" && (
          <Button
            label={t("openSettings")}
            look="room"
            onPress={openSystemSettings}
          />
        )}
        {fault !== "denied" && fault !== "model" && (
          <Button label={t("measure:flip")} look="room" onPress={onFlip} />
        )}
      </CameraMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.room },
});
