import type { LucideIcon } from "lucide-react-native";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Chips } from "@/components/chips";
import { Shutter } from "@/components/shutter";
import { Touchable } from "@/components/touchable";
import { MODES } from "@/core/pose/live-sample";
import type { MeasureScreenModel } from "@/features/measure/hooks/use-measure-screen";
import { useLiveView } from "@/features/measure/store/live-view";
import {
  chooseMode,
  record,
  resetBest,
  stopRecording,
} from "@/features/measure/store/measuring";
import { colors, radii, sizes, space } from "@/theme/tokens";

interface SideButtonProps {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly disabled: boolean;
  readonly onPress: () => void;
}

function SideButton({ label, icon: Icon, disabled, onPress }: SideButtonProps) {
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.side}
    >
      <View style={styles.disc}>
        <Icon color={colors.onRoom} size={sizes.icon} />
      </View>
      <AppText
        variant="caption"
        color={colors.onRoomQuiet}
        centered
        maxFontSizeMultiplier={1.3}
        style={styles.sideLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function Controls({ screen }: { readonly screen: MeasureScreenModel }) {
  const { t } = useTranslation(["common", "measure"]);
  const { phase, mode, camera, lowSpace } = screen;
  const framesFlow = useLiveView(({ sample }) => sample !== null);
  const busy = phase.kind !== "measuring";
  const noRecorder = camera.kind === "live" && !camera.recorder;
  const obstacle = noRecorder ? "cannotRecord" : lowSpace ? "lowSpace" : null;
  const hint = mode === "side" ? "hint.side" : "hint.sideOn";

  return (
    <View style={styles.controls}>
      <AppText
        variant="caption"
        color={colors.onRoomQuiet}
        centered
        maxFontSizeMultiplier={1.4}
      >
        {t(`measure:${hint}`)}
      </AppText>
      <Chips
        label={t("modeLabel")}
        look="room"
        options={MODES}
        labelOf={(option) => t(`mode.${option}`)}
        value={mode}
        onChange={chooseMode}
        disabled={busy}
      />
      {obstacle && (
        <AppText
          variant="label"
          role="alert"
          color={colors.roomDanger}
          centered
        >
          {t(`measure:${obstacle}`)}
        </AppText>
      )}
      <View style={styles.row}>
        <SideButton
          label={t("measure:flip")}
          icon={SwitchCamera}
          disabled={busy}
          onPress={screen.flip}
        />
        {phase.kind === "recording" ? (
          <Shutter
            label={t("measure:stop")}
            job="stop"
            onPress={() => stopRecording("stopped")}
          />
        ) : (
          <Shutter
            label={t("measure:record")}
            job="record"
            disabled={busy || !framesFlow || obstacle !== null}
            onPress={() => void record()}
          />
        )}
        <SideButton
          label={t("measure:resetBest")}
          icon={RotateCcw}
          disabled={busy}
          onPress={resetBest}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingTop: space.sm },
  row: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1, alignItems: "center", gap: 2 },
  disc: {
    padding: (sizes.touch - sizes.icon) / 2,
    borderRadius: radii.round,
    backgroundColor: colors.roomControl,
  },
  sideLabel: { fontSize: 13 },
});
