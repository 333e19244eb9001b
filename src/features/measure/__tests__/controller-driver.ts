// Drives the controller without a screen, over the fake phone's disk and recorder.
import { recordFrom } from "@/core/device/camera/recorder.native";
import { until } from "@/core/device/waiting";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { fakeRecorder } from "@/testing/phone/fake-recorder";
import { createMeasureController } from "../controller/measure-controller";

/** Long enough for the fakes' promises and timers. */
export const pause = async () => {
  for (let turn = 0; turn < 2; turn++) await new Promise((r) => setTimeout(r));
};

const videoOutput = {
  setOutputSettings: async () => {},
  createRecorder: async (wanted) =>
    fakeRecorder(wanted, { codec: "h264", withSound: true }),
};

let holdId = 0;

export function aReport(angleDeg, direction = null, isSplit = false) {
  const now = performance.now();
  return {
    id: ++holdId,
    angleDeg,
    direction,
    isSplit,
    size: { width: 720, height: 1280 },
    legs: null,
    confidence: 0.9,
    timestampMs: now,
    liftStartMs: now,
    liftEndMs: null,
  };
}

/** Tests that use this replace the thumbnail's drawing, which is slow, with a copy. */
const pictureOf = (angleDeg) => new Uint8Array([angleDeg]);

export function startController(extension = "mov") {
  for (const name of ["MICROPHONE", "RECORD_AUDIO"]) {
    fakePermissions.status.set(name, "granted");
  }
  const controller = createMeasureController();
  const start = (request) => recordFrom(videoOutput, request);
  controller.setPresence(true, true);
  controller.onCameraState({ kind: "live", recorder: { extension, start } });

  const state = controller.store.getState;
  const leavePhases = async (...kinds) => {
    const phase = await until(
      controller.store,
      (now) => (kinds.includes(now.phase.kind) ? null : now.phase),
      5000,
    );
    await pause();
    return phase;
  };
  const report = async (hold) => {
    controller.feed(state().resetToken).onHold(hold, pictureOf(hold.angleDeg));
    await pause();
  };

  return {
    controller,
    state,
    report,
    hold: (...pose) => report(aReport(...pose)),
    async choose(mode) {
      await controller.chooseMode(mode);
      await pause();
    },
    /** False when it could not start. */
    async record() {
      controller.record();
      return (await leavePhases("starting")).kind === "recording";
    },
    /** Summary then covers the screen, until `arrive`. */
    async stop() {
      controller.stop();
      await leavePhases("recording", "stopping");
      controller.setPresence(false, true);
      await leavePhases("finishing");
    },
    async leave() {
      controller.setPresence(false, true);
      await leavePhases("leaving", "recording", "stopping", "finishing");
    },
    arrive: () => controller.setPresence(true, true),
  };
}
