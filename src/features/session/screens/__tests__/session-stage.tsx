import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import { SheetHost } from "@/components/sheet-host";
import { files } from "@/core/device/files";
import { encodeRecord } from "@/core/overlay/track-format";
import { openRecords } from "@/core/records/all-records";
import { trackPathOf } from "@/core/records/record-files";
import { holdsAngle, sessions } from "@/core/records/sessions";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { aSession } from "@/testing/records";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { DetailScreen } from "../detail-screen";
import { SummaryScreen } from "../summary-screen";

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  await openRecords();
  fakePermissions.status.set("PHOTO_LIBRARY_ADD_ONLY", "granted");
});

/** Reads 10° for each second gone; 80° is held at 8 s, and nothing counts after 12 s. */
function trackBytes() {
  const joint = { x: 360, y: 640 };
  const leg = { hip: joint, knee: joint, ankle: joint, end: "ankle" };
  const record = (second, isBest) =>
    encodeRecord(
      { atMs: second * 1000, isBest },
      {
        size: { width: 720, height: 1280 },
        legs: [leg, leg],
        angleDeg: second > 12 ? null : second * 10,
      },
    );
  return Buffer.concat([
    ...Array.from({ length: 21 }, (_, second) => record(second, false)),
    record(8, true),
  ]);
}

/** Stores a 20 s session with its files, as the end of a recording does. */
export async function recorded(change = {}) {
  const session = aSession({
    id: "take",
    videoPath: "videos/take.mp4",
    ...change,
  });
  const video = await fakeVideoBytes();
  if (session.videoPath) {
    await files.write(session.videoPath, video);
    await files.write(trackPathOf("take"), trackBytes());
  }
  if (holdsAngle(session)) {
    await files.write(session.thumbnailPath, Buffer.from("a picture"));
    sessions.put(session);
  }
  return { session, video };
}

const Stack = createNativeStackNavigator();
const Blank = () => null;

export const navigation = createNavigationContainerRef();
export const settle = () =>
  act(() => new Promise((resolve) => setTimeout(resolve, 20)));

/** Shows one of the two screens over the tabs, once it has looked at its files. */
export async function openScreen(name) {
  const routes = [{ name: "Tabs" }, { name, params: { sessionId: "take" } }];
  render(
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Blank} />
        <Stack.Screen name="Other" component={Blank} />
        <Stack.Screen name="SessionSummary" component={SummaryScreen} />
        <Stack.Screen name="SessionDetail" component={DetailScreen} />
      </Stack.Navigator>
      <SheetHost />
    </NavigationContainer>,
  );
  await settle();
}

/** Presses the topmost control of that name. */
export async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await settle();
}
