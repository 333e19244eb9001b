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
import { packBestFrame } from "@/core/overlay/best-picture";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { renderJpeg } from "@/core/overlay/render-jpeg";
import { encodeFrame } from "@/core/overlay/track-format";
import { openRecords } from "@/core/records/all-records";
import { bestFramePathOf, trackPathOf } from "@/core/records/record-files";
import { holdsAngle, sessions } from "@/core/records/sessions";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { fakeWebView } from "@/testing/phone/fake-web-view";
import { aSession } from "@/testing/records";
import { version1Best } from "@/testing/tracks";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { DetailScreen } from "../detail-screen";
import { SummaryScreen } from "../summary-screen";

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  await Promise.all([openRecords(), prepareSkiaPainter()]);
  fakePermissions.status.set("PHOTO_LIBRARY_ADD_ONLY", "granted");
  fakeWebView.page = extractingPage;
});

/** The export page, as it answers a job for the frame at 8 s. */
async function extractingPage(host) {
  expect(await host.job()).toMatchObject({ kind: "frame", atSec: 8 });
  const jpeg = renderJpeg(viewAt(8).size, () => {});
  await host.truncate();
  await host.write(0, Buffer.from(jpeg).toString("base64"));
  await host.end({ kind: "written", hasSound: false });
}

/** She stands from 2 s to 17 s, and lifts her leg to 92.5° between 6 s and 11 s. */
function viewAt(seconds) {
  const size = { width: 720, height: 1280 };
  if (seconds < 2 || seconds > 17) return { size, legs: null, angleDeg: null };
  const lift = Math.max(0, Math.min(seconds - 6, 1, 11 - seconds));
  const angleDeg = 12.5 + 80 * lift;
  const leg = (degrees) => {
    const radians = (degrees * Math.PI) / 180;
    const along = (length) => ({
      x: 300 + length * Math.sin(radians),
      y: 640 + length * Math.cos(radians),
    });
    return { hip: along(0), knee: along(180), ankle: along(360), end: "ankle" };
  };
  return { size, legs: [leg(0), leg(angleDeg)], angleDeg };
}

/** As format version 1 wrote it, with no hold records. */
function trackBytes() {
  return Buffer.concat([
    ...Array.from({ length: 201 }, (_, at) =>
      encodeFrame(at * 100, viewAt(at / 10)),
    ),
    version1Best(8000, viewAt(8)),
  ]);
}

/** Stores the best's full-size frame, which version 1 did not. */
export async function storeBestFrame() {
  const view = viewAt(8);
  const jpeg = renderJpeg(view.size, () => {});
  await files.write(bestFramePathOf("take"), packBestFrame(jpeg, view));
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
    await sessions.put(session);
  }
  return { session, video };
}

const Stack = createNativeStackNavigator();
const Blank = () => null;

export const navigation = createNavigationContainerRef();

/** Opening a file, loading the player and its answer each need a render of their own. */
export async function settle() {
  for (let turn = 0; turn < 4; turn++) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 5)));
  }
}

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

/** Taps a version's chip, whose name goes on to give its length. */
export const choose = (name) => press(new RegExp(`^${name}`), "radio");

export const chipNames = () =>
  screen.queryAllByRole("radio").map(({ props }) => props.accessibilityLabel);

export const currentScreen = () => navigation.getCurrentRoute().name;
