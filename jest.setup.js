require("fast-check").configureGlobal({ seed: 20270106 });
require("react-native-gesture-handler/jestSetup");
require("./src/i18n/i18n");

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

beforeEach(() => require("./src/testing/phone/fake-phone").phone.reset());
