// The protractor's camera preview, its error view and the shutter.
import { useIsFocused } from "@react-navigation/native";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { CameraMessage } from "@/components/camera-layout";
import { Shutter } from "@/components/shutter";
import { useAppInFront } from "@/core/device/app-state";
import { PhotoCamera } from "@/core/device/photo-camera";
import { usePhotoCapture } from "@/features/protractor/hooks/use-photo-capture";
import { colors, radii, space } from "@/theme/tokens";

export function PhotoViewfinder({ onTaken }: { readonly onTaken: () => void }) {
  const { t } = useTranslation(["protractor", "common"]);
  const { camera, setCamera, canShoot, shoot } = usePhotoCapture(onTaken);
  const [attempt, setAttempt] = useState(0);
  const focused = useIsFocused();
  const inFront = useAppInFront();

  return (
    <>
      <View style={styles.viewfinder}>
        {focused && inFront && (
          <PhotoCamera key={attempt} onState={setCamera} />
        )}
        {camera.kind === "unavailable" && (
          <View style={styles.cover}>
            <CameraMessage
              icon={CameraOff}
              title={t("common:cameraUnavailable")}
              body={t(`common:cameraFault.${camera.fault}`)}
            >
              <Button
                label={t("common:tryAgain")}
                onPress={() => setAttempt(attempt + 1)}
              />
            </CameraMessage>
          </View>
        )}
      </View>
      <View style={styles.controls}>
        <AppText variant="caption" color={colors.onRoomQuiet} centered>
          {t("camera.hint")}
        </AppText>
        <Shutter
          label={t("takePhoto")}
          job="photo"
          disabled={!canShoot}
          onPress={shoot}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginHorizontal: space.lg,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.viewfinder,
  },
  cover: { flex: 1, backgroundColor: colors.viewfinder },
  controls: { alignItems: "center", gap: space.md, padding: space.lg },
});
