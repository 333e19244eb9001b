require("./__mocks__/connect-phone");
require("fast-check").configureGlobal({ seed: 20270106 });
require("react-native-gesture-handler/jestSetup");
require("./src/i18n/i18n");

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

beforeEach(() => require("./src/testing/phone/fake-phone").phone.reset());
// A refused write is tried until it succeeds, which would keep Jest running.
afterAll(() => require("./src/testing/phone/fake-phone").phone.revive());

// A test taps faster than a person can. The kit's own test uses the real hook.
jest.mock("./src/components/use-has-been-seen", () => ({
  useHasBeenSeen: () => true,
}));
