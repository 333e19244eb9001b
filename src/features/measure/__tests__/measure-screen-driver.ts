// Drives the whole app's Measure tab with scripted poses.
import { act, cleanup, screen } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import { loggedErrors } from "@/core/log/error-log";
import { takes } from "@/core/records/takes";
import { sessionsOfAll } from "@/core/takes/sessions";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { mountApp, settle, tap } from "@/testing/phone/mount-app";
import { perform } from "@/testing/phone/scripted-output";
import { lift } from "@/testing/scripted-poses";

const toasts = jest.spyOn(Toast, "show");
beforeEach(() => toasts.mockClear());

// Unmounting ends a take, which must be stored before the next test starts.
afterEach(async () => {
  cleanup();
  const isOpen = () => takes.all().some(({ stage }) => stage === "open");
  for (let tries = 0; tries < 100 && isOpen(); tries++) await settle();
  await settle();
});

export const said = () => toasts.mock.calls.map(([{ props }]) => props.text);

export async function dance(script) {
  act(() => perform(script));
  await settle();
}

export const hold = (pose) => dance(Array(6).fill(pose));

/** A whole lift: she raises her leg, holds it and lowers it. */
export const liftTo = (angleDeg, direction = undefined) =>
  dance(lift({ angleDeg, direction }));

export async function openMeasure() {
  fakePermissions.status.set("CAMERA", "granted");
  await mountApp();
  await dance([null]);
}

export async function startTake() {
  await dance([null]);
  await tap("Record");
  for (let tries = 0; tries < 100; tries++) {
    if (screen.queryByRole("button", { name: "Stop" })) return;
    await dance([null]);
  }
  const log = JSON.stringify(loggedErrors());
  throw new Error(`The recording did not start. Logged: ${log}`);
}

export const shownBest = () =>
  screen
    .getByLabelText(/^Best angle/)
    .props["aria-label"].replace("Best angle ", "");

export const sessions = () => sessionsOfAll(takes.all());

export const history = () =>
  sessions().map(
    ({ mode, split, bestAngleDeg }) =>
      `${mode}${split ? " split" : ""} ${bestAngleDeg}`,
  );

export const summary = () =>
  screen.findByText("Session summary", {}, { timeout: 10_000 });
