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
  within,
} from "@testing-library/react-native";
import { Image } from "react-native";
import { SheetHost } from "@/components/sheet-host";
import { files } from "@/core/device/files";
import { packBestFrame } from "@/core/overlay/best-picture";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { renderJpeg } from "@/core/overlay/render-jpeg";
import { encodeFrame, encodeHold } from "@/core/overlay/track-format";
import { openRecords } from "@/core/records/all-records";
import { trackPathOf } from "@/core/records/record-files";
import { takes } from "@/core/records/takes";
import { kindName } from "@/core/takes/kind-name";
import { sessionsOfAll } from "@/core/takes/sessions";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { fakeWebView } from "@/testing/phone/fake-web-view";
import { aTake } from "@/testing/records";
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

/** The export page, as it answers a job for one frame. */
async function extractingPage(host) {
  expect(await host.job()).toMatchObject({ kind: "frame" });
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

/** Each of the holds is in a lift of its own. Release 0.1.0 marked rising bests instead. */
function trackBytes(holds) {
  return Buffer.concat([
    ...Array.from({ length: 201 }, (_, at) =>
      encodeFrame(at * 100, viewAt(at / 10)),
    ),
    ...(holds?.map(({ atSec, angleDeg, mode }, id) =>
      encodeHold({
        id,
        atMs: atSec * 1000,
        angleDeg,
        confidence: 0.8,
        direction: mode,
        liftStartMs: (atSec - 1) * 1000,
        liftEndMs: (atSec + 1) * 1000,
      }),
    ) ?? [version1Best(6500, viewAt(6.5)), version1Best(8000, viewAt(8))]),
  ]);
}

const FRAME_PATH = "frames/take.jpg";

/** Stores the full-size frame that the first hold names. */
export async function storeBestFrame() {
  const view = viewAt(8);
  const jpeg = renderJpeg(view.size, () => {});
  await files.write(FRAME_PATH, packBestFrame(jpeg, view));
}

/** Stores a 20 s take with its files, as the end of a recording does. */
export async function recorded({ trackHolds, ...change } = {}) {
  const take = aTake({
    id: "take",
    videoPath: "videos/take.mp4",
    holds: [{ framePath: FRAME_PATH }],
    ...change,
  });
  const video = await fakeVideoBytes({ seconds: take.durationSec });
  if (take.videoPath) {
    await files.write(take.videoPath, video);
    await files.write(trackPathOf("take"), trackBytes(trackHolds));
  }
  for (const { thumbnailPath } of take.holds) {
    if (thumbnailPath)
      await files.write(thumbnailPath, Buffer.from("a picture"));
  }
  await takes.put(take);
  return { take, video };
}

export const inReview = (change) => recorded({ stage: "review", ...change });

/** What History lists, such as "Back 109 with video". */
export const history = () =>
  sessionsOfAll(takes.all()).map(
    (session) =>
      `${kindName(session)} ${session.bestAngleDeg}${session.videoPath ? " with video" : ""}`,
  );

const Stack = createNativeStackNavigator();
const Blank = () => null;

export const navigation = createNavigationContainerRef();

/**
 * Opening a file, loading the player and its answer each need a render of their
 * own, and a list draws its next items after 50 ms.
 */
export async function settle() {
  for (let turn = 0; turn < 4; turn++) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 15)));
  }
}

/** Shows one of the two screens over the tabs, once it has looked at its files. */
async function openScreen(name, holdId) {
  const routes = [
    { name: "Tabs" },
    { name, params: { takeId: "take", holdId } },
  ];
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

export const openSummary = () => openScreen("SessionSummary");
export const openDetail = (holdId) => openScreen("SessionDetail", holdId);

/** Presses the topmost control of that name. */
export async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await settle();
}

/** Taps a version or a hold, by the start of its name. */
export const choose = (name) => press(new RegExp(`^${name}`), "radio");

function radioNames(label) {
  const group = screen.queryByLabelText(label);
  const radios = group ? within(group).getAllByRole("radio") : [];
  return radios.map(({ props }) => props.accessibilityLabel);
}
export const chipNames = () => radioNames("What to save or share");
export const holdNames = () => radioNames("Your lifts");

export const isChosen = (name) =>
  screen.getByRole("radio", { name: new RegExp(`^${name}`), checked: true });

export const poster = () =>
  screen.queryByRole("img", { name: "Picture of this lift" });

export const posterFiles = () =>
  within(poster())
    .UNSAFE_queryAllByType(Image)
    .map(({ props }) => props.source.uri.replace("file://", ""));

export const currentScreen = () => navigation.getCurrentRoute().name;
