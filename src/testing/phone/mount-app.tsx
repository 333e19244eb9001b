import { fireEvent, render, screen } from "@testing-library/react-native";
import { readStorage } from "@/core/records/storage";
import { App } from "../../../App";

/** A render, its effects and a fake's answer each take a turn, however slow. */
const TURNS = 10;

/**
 * Lets the fakes' timers and promises run. Waiting inside `act` would merge
 * renders that a phone makes apart, such as those around a permission prompt.
 */
export async function settle(ms = 20): Promise<void> {
  for (let turn = 0; turn < TURNS; turn++) {
    await new Promise((resolve) => setTimeout(resolve, ms / TURNS));
  }
}

/** Launches the whole app on the fake phone. */
export async function mountApp(): Promise<void> {
  // The app renders when its own timers say, so React must not ask for `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // A new process has none of the changes that the last one left unwritten.
  await readStorage();
  render(<App />);
  // A recovered take's Summary may cover the tabs at once.
  await screen.findAllByRole(
    "tab",
    { includeHiddenElements: true },
    { timeout: 20_000 },
  );
  await settle();
}

export async function tap(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name }, { timeout: 10_000 });
  fireEvent.press(control);
  // Long enough for the tab view, which finishes a change on a timer.
  await settle(50);
}
