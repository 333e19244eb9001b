import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { openRecords } from "@/core/records/all-records";
import { localTimestamp } from "@/core/records/fields";
import { sessions } from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { phone } from "@/testing/phone/fake-phone";
import { aSession } from "@/testing/records";
import { HistoryScreen } from "../history-screen";

jest.useFakeTimers();

const inJanuary = (day) => new Date(2027, 0, day, 18);
const settle = (change) => act(async () => void change());
const save = (day, bestAngleDeg, rest) =>
  settle(() =>
    sessions.put(
      aSession({
        startedAt: localTimestamp(inJanuary(day)),
        bestAngleDeg,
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
  render(<HistoryScreen />, { wrapper: NavigationContainer });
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
  await settle(() => sessions.remove("only"));
  await save(30, 85, { mode: "side" });
  expect(listed()).toEqual(["85.0°"]);
});
