// The controls: mode, flip, Record and reset while measuring, and Stop in a take.
import type { LucideIcon } from "lucide-react-native";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AlertText } from "@/components/alert-text";
import { AppText } from "@/components/app-text";
import { Chips } from "@/components/chips";
import { Shutter } from "@/components/shutter";
import { Touchable } from "@/components/touchable";
import { MODES } from "@/core/pose/live-sample";
import { isRecording } from "@/features/measure/domain/measure-state";
import { useBests } from "@/features/measure/hooks/use-bests";
import type { ScreenProps } from "@/features/measure/hooks/use-measure-screen";
import { colors, radii, sizes, space } from "@/theme/tokens";
import { RecordingTimer } from "./recording-timer";

interface SideButtonProps {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly disabled: boolean;
  readonly onPress: () => void;
}

function SideButton({ label, icon: Icon, disabled, onPress }: SideButtonProps) {
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.side}>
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

export function MeasuringControls({ screen }: ScreenProps) {
  const { t } = useTranslation(["common", "measure"]);
  const { controller, phase, mode, camera, lowSpace } = screen;
  const analysing = useStore(controller.liveView, ({ sample }) => !!sample);
  const { best } = useBests(screen);
  const busy = phase.kind !== "measuring";
  const live = camera.kind === "live";
  const noRecorder = live && !camera.recorder;
  const recordBlocker = noRecorder
    ? "cannotRecord"
    : lowSpace
      ? "lowSpace"
      : null;

  return (
    <View style={styles.controls}>
      <Chips
        label={t("modeLabel")}
        look="room"
        options={MODES}
        labelOf={(option) => t(`mode.${option}`)}
        captionOf={(option) => t(`measure:term.${option}`)}
        value={mode}
        onChange={(chosen) => void controller.chooseMode(chosen)}
        disabled={busy}
      />
      {recordBlocker && (
        <AlertText variant="label" color={colors.roomDanger} centered>
          {t(`measure:${recordBlocker}`)}
        </AlertText>
      )}
      <View style={styles.row}>
        <SideButton
          label={t("measure:flip")}
          icon={SwitchCamera}
          disabled={busy}
          onPress={screen.flip}
        />
        <Shutter
          label={t("measure:record")}
          job="record"
          disabled={busy || !live || !analysing || recordBlocker !== null}
          onPress={controller.record}
        />
        <SideButton
          label={t("measure:resetBest")}
          icon={RotateCcw}
          disabled={busy || !best}
          onPress={() => void controller.resetBest()}
        />
      </View>
    </View>
  );
}

/** Mode, flip and reset are hidden during a take, which enlarges the picture. */
export function TakeControls({ screen }: ScreenProps) {
  const { t } = useTranslation(["common", "measure"]);
  const { controller, phase, mode, landscape } = screen;
  const modeName = (
    <AppText
      variant="label"
      color={colors.onRoomQuiet}
      centered
      maxFontSizeMultiplier={1.3}
    >
      {t(`mode.${mode}`)}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {isRecording(phase) && (
          <RecordingTimer zeroMs={phase.recording.zeroMs} />
        )}
        {landscape && modeName}
      </View>
      <Shutter
        label={t("measure:stop")}
        job="stop"
        disabled={phase.kind !== "recording"}
        onPress={controller.stop}
      />
      {!landscape && <View style={styles.side}>{modeName}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs },
  row: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1, alignItems: "center", gap: 2 },
  disc: {
    padding: (sizes.touch - sizes.icon) / 2,
    borderRadius: radii.round,
    backgroundColor: colors.roomControl,
  },
  sideLabel: { fontSize: 13 },
});
