import { NavigationContainer } from "@react-navigation/native";
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import { files } from "@/core/device/files";
import { openRecords } from "@/core/records/all-records";
import { localTimestamp } from "@/core/records/fields";
import { settings } from "@/core/records/settings";
import { takes } from "@/core/records/takes";
import { changeHolds } from "@/core/takes/edits";
import { phone } from "@/testing/phone/fake-phone";
import { aTake } from "@/testing/records";
import { HistoryScreen } from "../history-screen";

jest.useFakeTimers();

const inJanuary = (day) => new Date(2027, 0, day, 18);
const settle = (change) => act(async () => void change());
const save = (day, angleDeg, { mode = "side", ...rest } = {}) =>
  settle(() =>
    takes.put(
      aTake({
        startedAt: localTimestamp(inJanuary(day)),
        holds: [{ angleDeg, mode }],
        ...rest,
      }),
    ),
  );
const choose = (name) =>
  settle(() => fireEvent.press(screen.getByRole("radio", { name })));
const listed = () =>
  screen.queryAllByText(/^[\d.]+°$/).map(({ props }) => props.children);

beforeEach(async () => {
  jest.setSystemTime(inJanuary(30));
  await openRecords();
  render(<HistoryScreen route={{}} />, { wrapper: NavigationContainer });
});

test("the range moves on while the app is away, and shows what is saved next", async () => {
  await save(1, 70);
  await save(2, 75);
  await choose("30 days");
  expect(listed()).toEqual(["75.0°", "70.0°"]);

  phone.setAppState("background");
  jest.setSystemTime(inJanuary(31));
  await settle(() => phone.setAppState("active"));
  expect(listed()).toEqual(["75.0°"]);

  jest.setSystemTime(inJanuary(32));
  await save(32, 85);
  expect(listed()).toEqual(["85.0°"]);
  expect(screen.getByLabelText("Chart. Feb 1, 2027: 85.0°")).toBeOnTheScreen();
});

test("list and chart follow the decimals", async () => {
  await save(30, 92.5);
  await settle(() => settings.change({ decimals: 0 }));
  expect(listed()).toEqual(["93°"]);
  expect(screen.getByLabelText("Chart. Jan 30, 2027: 93°")).toBeOnTheScreen();
  expect(screen.getByText("Highest: 93° on Jan 30, 2027")).toBeOnTheScreen();
});

test("a filter does not outlive the last session", async () => {
  await save(30, 70, { id: "only", mode: "back" });
  await choose("Back");
  await settle(() => takes.remove("only"));
  await save(30, 85, { mode: "side" });
  expect(listed()).toEqual(["85.0°"]);
});

const chosen = () =>
  screen
    .getAllByRole("radio", { checked: true })
    .map((chip) => within(chip).getByText(/./).props.children);

test("a new session lifts only the part of the filter that would hide it", async () => {
  await save(29, 70, { mode: "back" });
  await choose("Back");
  await choose("30 days");
  await save(30, 75, { mode: "back" });
  expect(chosen()).toEqual(["Back", "30 days"]);
  await save(30, 85, { mode: "side" });
  expect(chosen()).toEqual(["All modes", "30 days"]);
  expect(listed()).toEqual(["85.0°", "75.0°", "70.0°"]);
});

test("after Done the session is first under its mode, and the chips still work", async () => {
  await save(-40, 70, { id: "done", mode: "front" });
  await save(30, 85, { mode: "side" });
  await choose("Side");
  await choose("30 days");
  const route = { params: { takeId: "done" } };
  await settle(() => screen.rerender(<HistoryScreen route={route} />));
  expect(chosen()).toEqual(["Front", "All time"]);
  expect(listed()).toEqual(["70.0°"]);
  await choose("All modes");
  expect(listed()).toEqual(["85.0°", "70.0°"]);
});

const STRADDLE = { angleDeg: 172, split: true };

test("after Done a whole practice is shown, whichever mode was chosen", async () => {
  const holds = [STRADDLE, { angleDeg: 109, mode: "back" }, { angleDeg: 120 }];
  await save(30, null, { id: "done", holds });
  await choose("Side");
  const route = { params: { takeId: "done" } };
  await settle(() => screen.rerender(<HistoryScreen route={route} />));
  expect(listed()).toEqual(["120.0°", "109.0°", "172.0°"]);
  expect(screen.getByText("Straddle")).toBeOnTheScreen();
});

test("correcting an old hold leaves the filter alone", async () => {
  const holds = [{ angleDeg: 80 }, { id: "wrong", angleDeg: 109 }];
  await save(20, null, { id: "old", holds });
  await save(30, 70, { mode: "front" });
  await choose("Side");
  await settle(() => changeHolds("old", ["wrong"], { mode: "back" }));
  expect(listed()).toEqual(["80.0°"]);
});

test("a daily straddle neither hides her développés nor counts against them", async () => {
  await save(2, null, { holds: [{ angleDeg: 100 }, STRADDLE] });
  await save(9, null, { holds: [{ angleDeg: 102 }, STRADDLE] });
  await save(23, null, { holds: [{ angleDeg: 107 }, STRADDLE] });
  await save(30, 109);
  expect(screen.queryByText(/two weeks/)).toBeNull();

  await choose("Side");
  const chart = screen.getByLabelText(/^Chart/).props["aria-label"];
  expect(chart.match(/Extensions|Splits|\d+(?=\.0°)/g).join(" ")).toBe(
    "Extensions 100 102 107 109 Splits 172 172 172",
  );
  for (const text of [
    "Extensions",
    "Highest: 109.0° on Jan 30, 2027",
    "Splits",
    "Highest: 172.0° on Jan 2, 2027",
    "Side: your latest two weeks are about 7° higher than the first two shown.",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("a row shows its note on one line, and tells a missing video from a kept one", async () => {
  await files.write("videos/kept.mp4", Uint8Array.of(1));
  await save(28, 70, { note: "\n Left leg\nat the barre" });
  await save(29, 75, { videoPath: "videos/kept.mp4" });
  await save(30, 80, { videoPath: "videos/gone.mp4" });
  expect(screen.getByText("Left leg at the barre")).toHaveProp(
    "numberOfLines",
    1,
  );
  const marks = screen.getAllByLabelText(/video/i);
  expect(marks.map(({ props }) => props["aria-label"])).toEqual([
    "Video missing",
    "With video",
  ]);
});
