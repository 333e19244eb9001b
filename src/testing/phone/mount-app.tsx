import { act, render, screen, fireEvent } from "@testing-library/react-native";
import { App } from "../../../App";

/** Lets the fakes' timers and promises run. */
export const settle = (ms = 20) =>
  act(() => new Promise<void>((resolve) => setTimeout(resolve, ms)));

/** Launches the whole app on the fake phone. */
export async function mountApp(): Promise<void> {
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
