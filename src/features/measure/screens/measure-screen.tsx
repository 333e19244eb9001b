import { ScrollView, StyleSheet, View } from "react-native";
import { CameraGate } from "@/components/camera-gate";
import { CameraRoom } from "@/components/camera-room";
import { LiveCamera, previewIsFlipped } from "@/core/device/camera";
import { useSettings } from "@/core/records/settings";
import {
  FirstHint,
  ModeSuggestion,
} from "@/features/measure/components/advice";
import { Controls } from "@/features/measure/components/controls";
import { LiveOverlay } from "@/features/measure/components/live-overlay";
import { Readout } from "@/features/measure/components/readout";
import { RecordingTimer } from "@/features/measure/components/recording-timer";
import { Trouble } from "@/features/measure/components/trouble";
import { Viewfinder } from "@/features/measure/components/viewfinder";
import { useMeasureScreen } from "@/features/measure/hooks/use-measure-screen";
import { onCameraState } from "@/features/measure/store/measuring";
import { space } from "@/theme/tokens";

function Studio() {
  const screen = useMeasureScreen();
  const firstRunDone = useSettings((settings) => settings.firstRunDone);
  const { camera, phase, facing, landscape, suggestion } = screen;
  const cameraFault = camera.kind === "unavailable" ? camera.fault : null;
  // While a take runs, Stop must stay within reach.
  const modelFault = screen.modelFailed && phase.kind !== "recording";
  const fault = cameraFault ?? (modelFault ? "model" : null);
  const readout = <Readout bestDeg={screen.bestDeg} />;

  const picture = screen.cameraOn && (
    <>
      <LiveCamera
        key={screen.cameraKey}
        facing={facing}
        feed={screen.feed}
        onState={onCameraState}
      />
      <LiveOverlay flipped={previewIsFlipped(facing)} />
    </>
  );

  // The viewfinder keeps its place in both layouts, so turning the phone does
  // not restart the camera.
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={fault !== null}
        style={[styles.studio, landscape && styles.wide]}
      >
        {!landscape && readout}
        <Viewfinder picture={picture}>
          {phase.kind === "recording" && (
            <RecordingTimer zeroMs={phase.zeroMs} />
          )}
          {suggestion && <ModeSuggestion mode={suggestion} />}
          {!firstRunDone && !suggestion && phase.kind === "measuring" && (
            <FirstHint />
          )}
        </Viewfinder>
        <ScrollView
          style={landscape ? styles.sidePanel : styles.lowerPanel}
          contentContainerStyle={styles.panel}
        >
          {landscape && readout}
          <Controls screen={screen} />
        </ScrollView>
      </View>
      {fault && (
        <Trouble fault={fault} onRetry={screen.retry} onFlip={screen.flip} />
      )}
    </View>
  );
}

export function MeasureScreen() {
  return (
    <CameraRoom underTab>
      <CameraGate>
        <Studio />
      </CameraGate>
    </CameraRoom>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  studio: { flex: 1, paddingHorizontal: space.lg, paddingBottom: space.sm },
  wide: { flexDirection: "row", gap: space.lg, paddingTop: space.sm },
  lowerPanel: { flexGrow: 0, maxHeight: "45%" },
  sidePanel: { flexGrow: 0, width: 330 },
  panel: { flexGrow: 1, justifyContent: "center" },
});
