// The routes of the tabs and the stack, with their parameters.
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Measure: undefined;
  /** With `takeId`, History brings that new take's sessions into view. */
  History: { readonly takeId: string } | undefined;
  Protractor: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SessionSummary: { readonly takeId: string };
  SessionDetail: { readonly takeId: string; readonly holdId: string };
  TechnicalDetails: undefined;
  PhotoCapture: undefined;
  ProtractorEditor: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
