import { act, fireEvent, render, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
} from "react-native";
import { confirm } from "@/core/notices/confirm";
import { notify } from "@/core/notices/notify";
import { AlertText } from "../alert-text";
import { Button } from "../button";
import { Chips } from "../chips";
import { Page } from "../page";
import { Sheet } from "../sheet";
import { SheetHost } from "../sheet-host";
import { TapShield } from "../tap-shield";
import { Toasts } from "../toasts";

jest.unmock("../use-has-been-seen");

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const button = (name) => screen.getByRole("button", { name });
const tapAt = (name, pageX, pageY) =>
  fireEvent.press(button(name), { nativeEvent: { pageX, pageY } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("stray taps", () => {
  // Runs before the tree is unmounted, so the last tap's shield comes down.
  afterEach(() => void wait(500));

  test.each([60, 400])("a second tap %i ms later does nothing", (gapMs) => {
    const onPress = jest.fn();
    render(
      <>
        <Button label="Record" onPress={onPress} />
        <TapShield />
      </>,
    );
    wait(250);
    tapAt("Record", 200, 700);
    expect(onPress).toHaveBeenCalledTimes(1);
    wait(gapMs);
    tapAt("Record", 212, 690);
    expect(onPress).toHaveBeenCalledTimes(1);
    wait(500 - gapMs);
    tapAt("Record", 200, 700);
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test("a quick tap elsewhere, or a key press, counts at once", () => {
    const onPress = jest.fn();
    render(
      <>
        <Button label="Flip" onPress={onPress} />
        <TapShield />
      </>,
    );
    wait(250);
    tapAt("Flip", 100, 700);
    tapAt("Flip", 160, 700);
    tapAt("Flip", 0, 0);
    tapAt("Flip", 0, 0);
    expect(onPress).toHaveBeenCalledTimes(4);
  });

  test("a control takes no touch just after it appears or changes its meaning", () => {
    const inert = { pointerEvents: "none" };
    render(<Button label="Stop" onPress={jest.fn()} />);
    expect(button("Stop")).toHaveStyle(inert);
    wait(250);
    expect(button("Stop")).not.toHaveStyle(inert);
    screen.rerender(<Button label="Record" onPress={jest.fn()} />);
    expect(button("Record")).toHaveStyle(inert);
    wait(250);
    expect(button("Record")).not.toHaveStyle(inert);
  });

  test("a sheet that closes by itself shields what it uncovers", () => {
    const app = (sheet) => (
      <>
        <SheetHost>{sheet}</SheetHost>
        <TapShield />
      </>
    );
    render(
      app(
        <Sheet title="Exporting" onDismiss={jest.fn()}>
          {null}
        </Sheet>,
      ),
    );
    screen.rerender(app(null));
    expect(screen.getByTestId("tap-shield")).toHaveStyle({ top: 0, bottom: 0 });
    wait(250);
    expect(screen.queryByTestId("tap-shield")).toBeNull();
  });
});

test("sheets stack with no native modal, and Back closes the top one", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  render(
    <SheetHost>
      <Button label="Done" onPress={jest.fn()} />
      <Sheet title="Exporting" onDismiss={jest.fn()}>
        <Button label="Stop export" onPress={jest.fn()} />
      </Sheet>
    </SheetHost>,
  );
  let answer;
  act(() => {
    answer = confirm({ title: "Sure?", body: "", confirmLabel: "Yes" });
  });
  const reachable = () =>
    screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);
  expect(reachable()).toEqual(["Yes", "Cancel"]);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  const [, onBack] = listen.mock.lastCall;
  act(() => expect(onBack()).toBe(true));
  expect(await answer).toBe(false);
  expect(reachable()).toEqual(["Stop export"]);
});

test("a page makes room for the keyboard only while it shows", () => {
  render(<Page title="Session">{null}</Page>);
  const enabled = () =>
    screen.UNSAFE_getByType(KeyboardAvoidingView).props.enabled;
  const emit = (name) =>
    act(() =>
      DeviceEventEmitter.emit(name, {
        endCoordinates: { screenY: 500, height: 300 },
      }),
    );
  expect(enabled()).toBe(false);
  emit("keyboardDidShow");
  expect(enabled()).toBe(true);
  emit("keyboardDidHide");
  expect(enabled()).toBe(false);
});

test("an inline alert is spoken", () => {
  render(<AlertText>Too steep</AlertText>);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Too steep",
  );
});

test("a chip has no text outside a Text, which a phone refuses", () => {
  render(<Chips options={["Side"]} labelOf={String} value="Side" />);
  const [chip] = screen.toJSON().children;
  expect(chip.children).toHaveLength(1);
});

test("other news does not hide a problem before it can be read", () => {
  render(<Toasts />);
  const shown = () =>
    ["Damaged", "Recovered", "Saved"].filter((text) =>
      screen.queryByText(text),
    );
  act(() => {
    notify({ tone: "problem", text: "Damaged" });
    notify({ tone: "info", text: "Recovered" });
  });
  wait(2000);
  expect(shown()).toEqual(["Damaged", "Recovered"]);
  act(() => notify({ tone: "good", text: "Saved" }));
  expect(shown()).toEqual(["Saved"]);
});
