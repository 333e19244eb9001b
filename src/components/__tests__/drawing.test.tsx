import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { phone } from "@/testing/phone/fake-phone";
import { Drawing } from "../drawing";

const FAILED = "The drawing could not be shown.";

const layOut = () =>
  fireEvent(screen.root, "layout", {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });

test("a drawing that failed once comes back when she returns to the app", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await prepareSkiaPainter();
  const draw = jest.fn(() => {
    throw new Error("Out of memory");
  });
  render(<Drawing draw={draw} />);
  layOut();
  expect(screen.queryByText(FAILED)).not.toBeNull();

  draw.mockReset();
  act(() => phone.setAppState("background"));
  act(() => phone.setAppState("active"));
  layOut();
  expect(screen.queryByText(FAILED)).toBeNull();
  expect(draw).toHaveBeenCalled();
});
