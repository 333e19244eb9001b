// A whole practice, danced 3 m from the chips, through the screens.
import { screen, within } from "@testing-library/react-native";
import * as filters from "@/features/history/domain/history-filter";
import { tap } from "@/testing/phone/mount-app";
import { lift } from "@/testing/scripted-poses";
import {
  dance,
  liftTo,
  openMeasure,
  said,
  shownBest,
  startTake,
  summary,
} from "./measure-screen-driver";

jest.mock("@/core/device/pose-feed/frame-output.native", () =>
  require("@/testing/phone/scripted-output"),
);

const split = (angleDeg, direction = undefined) =>
  dance(lift({ angleDeg, direction, isSplit: true }));

const chip = () => screen.getByRole("radio", { checked: true });

/** History's rows, from the top. */
const rows = () =>
  screen.queryAllByRole("button", { name: /^[\d.]+°/ }).map((row) => {
    const [angle, kind] = within(row).getAllByText(/./);
    const video = within(row).queryByLabelText("With video") ? ", video" : "";
    return `${kind.props.children} ${angle.props.children}${video}`;
  });

async function stop() {
  await tap("Stop");
  await summary();
}

beforeEach(openMeasure);

test("side, front, back and a straddle are four sessions, each with the video", async () => {
  await startTake();
  await liftTo(170, "side");
  await liftTo(118, "front");
  await liftTo(109, "back");
  expect(screen.getByLabelText("Back · held 109.0°")).toBeOnTheScreen();
  await split(165, "side");
  expect(screen.getByLabelText("Straddle · held 165.0°")).toBeOnTheScreen();
  expect(screen.getByTestId("new-best")).toBeOnTheScreen();
  await stop();
  await tap("Done");
  expect(rows()).toEqual([
    "Side 170.0°, video",
    "Front 118.0°, video",
    "Back 109.0°, video",
    "Straddle 165.0°, video",
  ]);
});

test("a développé after a straddle can still be a new best", async () => {
  await liftTo(100, "side");
  await split(172, "side");
  await liftTo(110, "side");
  expect(screen.getByTestId("new-best")).toBeOnTheScreen();
  expect(shownBest()).toBe("110.0°");
  await tap("History", "tab");
  expect(screen.getByLabelText(/^Chart/)).toHaveAccessibleName(
    /Extensions\..*110\.0°\. Splits\..*172\.0°$/,
  );
});

test("a penché after a side extension moves the chip, and both are saved", async () => {
  await liftTo(138, "side");
  await liftTo(175, "back");
  expect(chip()).toHaveAccessibleName("Back");
  await tap("Side", "radio");
  expect(shownBest()).toBe("138.0°");
  await tap("History", "tab");
  expect(rows()).toEqual(["Side 138.0°", "Back 175.0°"]);
  expect(said()).toEqual(["Saved to History: Side, 138.0° · Back, 175.0°"]);
});

test("what is not recognised goes under the chip, but no split under Back", async () => {
  await liftTo(100);
  await tap("Back", "radio");
  await liftTo(80);
  await split(168);
  expect(chip()).toHaveAccessibleName("Front");
  await tap("History", "tab");
  expect(rows()).toEqual(["Side 100.0°", "Back 80.0°", "Front split 168.0°"]);
});

test("she can put a higher back hold under Side, and change her mind", async () => {
  await liftTo(90, "side");
  await liftTo(107, "back");
  await tap("History", "tab");
  for (const [mode, expected] of [
    ["Side", ["Side 107.0°"]],
    ["Back", ["Side 90.0°", "Back 107.0°"]],
  ]) {
    await tap(/^107.0°/);
    await tap(/Correct$/);
    await tap(new RegExp(`^${mode}$`), "radio");
    await tap("Go back");
    expect(rows()).toEqual(expected);
  }
});

describe("Reset best", () => {
  beforeEach(async () => {
    await liftTo(120, "side");
    await liftTo(95, "back");
    await tap("Reset best");
  });

  test("clears the chip's mode alone, and she starts it again", async () => {
    expect([shownBest(), said()]).toEqual(["–", ["Cleared: Back, 95.0°"]]);
    await liftTo(70, "back");
    await tap("History", "tab");
    expect(rows()).toEqual(["Side 120.0°", "Back 70.0°"]);
  });

  test("can be undone, which brings back only what that tap cleared", async () => {
    await liftTo(70, "back");
    await tap("Reset best");
    await tap("Undo");
    expect(shownBest()).toBe("70.0°");
  });

  test("offers no Undo once the take is closed", async () => {
    await tap("Side", "radio");
    await tap("Reset best");
    await tap("History", "tab");
    expect([rows(), screen.queryByText("Undo")]).toEqual([[], null]);
  });
});

test("one piece of advice shows at a time, and none once she dances", async () => {
  const advice = () =>
    screen
      .queryAllByText(/^Prop up|^Phone at hip/)
      .map(({ props }) => props.children.split(" ")[0]);
  expect(advice()).toEqual(["Prop"]);
  await tap("Got it");
  expect(advice()).toEqual(["Phone"]);
  await dance(Array(20).fill({ angleDeg: 10, scores: { leftHip: 0.49 } }));
  expect(screen.getByText("Can’t make out your legs")).toBeOnTheScreen();
  expect(advice()).toEqual([]);
  await liftTo(90);
  expect(advice()).toEqual([]);
});

test("History does no work for a hold until it is opened again", async () => {
  await tap("History", "tab");
  await tap("Measure", "tab");
  const filtering = jest.spyOn(filters, "filterSessions");
  await liftTo(90);
  expect(filtering).not.toHaveBeenCalled();
  await tap("History", "tab");
  expect(filtering).toHaveBeenCalled();
});
