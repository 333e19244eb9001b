// The Measure tab: lays out the figures, the camera and the controls.
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { CameraGate } from "@/components/camera-gate";
import { CameraLayout } from "@/components/camera-layout";
import { CameraErrorView } from "@/features/measure/components/camera-error-view";
import {
  MeasuringControls,
  TakeControls,
} from "@/features/measure/components/controls";
import { Readout } from "@/features/measure/components/readout";
import { Viewfinder } from "@/features/measure/components/viewfinder";
import type { MeasureController } from "@/features/measure/controller/measure-controller";
import { isInTake } from "@/features/measure/domain/measure-state";
import { useMeasureController } from "@/features/measure/hooks/use-measure-controller";
import { useMeasureScreen } from "@/features/measure/hooks/use-measure-screen";
import { space } from "@/theme/tokens";

/** Of the panel beside the picture, in landscape. */
const PANEL_WIDTH = {
  regular: { chips: 330, take: 240 },
  compact: { chips: 296, take: 190 },
};

interface MeasureViewProps {
  readonly controller: MeasureController;
}

function MeasureView({ controller }: MeasureViewProps) {
  const screen = useMeasureScreen(controller);
  const { camera, landscape, compact, inTake } = screen;
  const cameraError = camera.kind === "unavailable" ? camera : null;
  // During a take, Stop must stay within reach: `Advice` shows the failure.
  const modelError =
    screen.modelFailed && !inTake
      ? ({ fault: "model", retry: controller.retryModel } as const)
      : null;
  const error = cameraError ?? modelError;
  const readout = <Readout screen={screen} />;
  const panelWidth =
    PANEL_WIDTH[compact ? "compact" : "regular"][inTake ? "take" : "chips"];

  // The viewfinder keeps its place in the tree in every layout, so that the
  // camera is mounted once.
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={error !== null}
        style={[styles.layout, landscape && styles.wide]}
      >
        <View style={styles.stage}>
          {!landscape && readout}
          <Viewfinder screen={screen} />
        </View>
        <ScrollView
          style={[
            styles.panel,
            landscape ? { width: panelWidth } : styles.lowerPanel,
          ]}
          contentContainerStyle={styles.panelContent}
        >
          {landscape && readout}
          {inTake ? (
            <TakeControls screen={screen} />
          ) : (
            <MeasuringControls screen={screen} />
          )}
        </ScrollView>
      </View>
      {error && (
        <CameraErrorView
          fault={error.fault}
          onRetry={error.retry}
          onFlip={screen.flip}
        />
      )}
    </View>
  );
}

export function MeasureScreen() {
  const controller = useMeasureController();
  const inTake = useStore(controller.store, isInTake);
  return (
    <CameraLayout underTab={!inTake}>
      <CameraGate>
        <MeasureView controller={controller} />
      </CameraGate>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layout: {
    flex: 1,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  wide: { flexDirection: "row", gap: space.md },
  stage: { flex: 1, gap: space.xs },
  panel: { flexGrow: 0 },
  lowerPanel: { maxHeight: "45%" },
  panelContent: { flexGrow: 1, justifyContent: "space-evenly" },
});
