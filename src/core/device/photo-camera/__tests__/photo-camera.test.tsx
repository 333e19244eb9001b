import { act, render, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { PhotoCamera } from "@/core/device/photo-camera";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { phone } from "@/testing/phone/fake-phone";

const setScreen = (width, height) =>
  act(() =>
    Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }),
  );

test.each(["ios", "android14"])(
  "on %s, the camera follows a screen that turns to portrait by itself",
  async (model) => {
    phone.become(model);
    const onState = jest.fn();
    const ready = () =>
      waitFor(() => expect(onState.mock.lastCall[0].kind).toBe("ready"));
    setScreen(844, 390);
    render(<PhotoCamera onState={onState} />);
    await ready();
    expect(fakeCamera.session.wide).toBe(true);

    setScreen(390, 844);
    await ready();
    expect(fakeCamera.session.wide).toBe(false);
  },
);

test.each([
  [true, { kind: "unavailable", fault: "neverOpened" }],
  [false, { kind: "ready" }],
])(
  "never starting (%s) is reported after a wait",
  async (neverStarts, state) => {
    jest.useFakeTimers();
    fakeCamera.neverStarts = neverStarts;
    const onState = jest.fn();
    render(<PhotoCamera onState={onState} />);
    for (let second = 0; second < 11; second++)
      await act(() => jest.advanceTimersByTimeAsync(1000));
    jest.useRealTimers();
    expect(onState.mock.lastCall[0]).toMatchObject(state);
  },
);
