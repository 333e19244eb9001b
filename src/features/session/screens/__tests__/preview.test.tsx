import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { fakePlayer } from "@/testing/phone/fake-player";
import {
  chipNames,
  choose,
  currentScreen,
  navigation,
  openDetail,
  poster,
  posterFiles,
  press,
  recorded,
  storeBestFrame,
} from "./session-fixture";

const seekBar = () => screen.getByLabelText("Position in the video");
const position = () => seekBar().props["aria-valuetext"];
const playerSays = (name, event) => act(() => fakePlayer.props[name](event));

function playTo(currentTime) {
  playerSays("onProgress", { currentTime: fakePlayer.atSec });
  playerSays("onProgress", { currentTime });
}

async function open(change) {
  await recorded(change);
  await openDetail();
}

async function playing() {
  await open();
  await press("Play");
  await waitFor(() => expect(fakePlayer.props.paused).toBe(false));
}

test("it opens on the best frame, with the video loaded and each version's length", async () => {
  await open();
  await waitFor(() => expect(fakePlayer.props).toMatchObject({ paused: true }));
  expect(poster()).not.toBeNull();
  expect(fakePlayer.props.source).toEqual({
    uri: "file:///documents/data/videos/take.mp4",
  });
  expect(fakePlayer.tookAudioSession).toBe(false);
  expect(chipNames()).toEqual([
    "Original, 0:20",
    "With angle, 0:15",
    "Best moment, 0:07",
    "Picture",
  ]);
});

test("choosing a version of a version 1 take plays its span, with no export", async () => {
  await playing();
  playTo(8);
  expect([poster(), position()]).toEqual([null, "0:08"]);

  await choose("With angle");
  expect(fakePlayer.atSec).toBeCloseTo(2, 0);
  playTo(8.5);
  expect(position()).toBe("0:06, 92.5°");

  await choose("Best moment");
  expect(fakePlayer.atSec).toBeCloseTo(5, 0);
  playTo(11);
  expect(fakePlayer.props.paused).toBe(false);
  playerSays("onProgress", { currentTime: 12 });
  expect(fakePlayer.props.paused).toBe(true);
  expect(poster()).not.toBeNull();

  await choose("Best moment");
  expect(fakePlayer.props.paused).toBe(false);
  await choose("Picture");
  expect(fakePlayer.props.paused).toBe(true);
  expect(screen.queryByRole("button", { name: "Play" })).toBeNull();
  expect(disk.appPaths().filter((path) => /^exports.*mp4/.test(path))).toEqual(
    [],
  );
});

test("Original rests on the hold's frame, with no lines drawn", async () => {
  await storeBestFrame();
  await open();
  await waitFor(() => expect(fakePlayer.atSec).toBe(8));
  expect(posterFiles()).toEqual(["/documents/data/frames/take.jpg"]);
  await press("Play");
  expect(fakePlayer.atSec).toBe(0);
});

test("it says when the video ends before the hold", async () => {
  await open({ holds: [{ atSec: 25 }] });
  await screen.findByText("The video ends before this lift.");
  expect(chipNames()).not.toContainEqual(expect.stringMatching(/^Best/));
});

test("in a version that she chose, a hold moves the player there, and it stays", async () => {
  await open({ holds: [{}, { atSec: 14, angleDeg: 80 }] });
  await choose("Original");
  await choose("Side, 80.0°");
  await waitFor(() => expect(fakePlayer.atSec).toBe(14));
  playerSays("onProgress", { currentTime: 0 });
  expect([position(), fakePlayer.props.paused]).toEqual(["0:14", true]);
});

test("a drag or a screen reader seeks, within the video", async () => {
  await playing();
  const send = (name, nativeEvent) =>
    act(() => void seekBar().props[name]({ nativeEvent }));
  send("onLayout", { layout: { width: 216, height: 44 } });
  send("onResponderGrant", { pageX: 108, locationX: 58 });
  expect(fakePlayer.atSec).toBeCloseTo(5);
  send("onResponderMove", { pageX: 900, locationX: 3 });
  expect(fakePlayer.atSec).toBeCloseTo(20);
  send("onAccessibilityAction", { actionName: "decrement" });
  expect(fakePlayer.atSec).toBeCloseTo(19);
  // On iOS a `role` would replace the adjustable trait.
  expect(seekBar().props.accessibilityRole).toBe("adjustable");
  expect(seekBar().props.role).toBeUndefined();
});

test("after the end, Play starts again", async () => {
  await playing();
  fakePlayer.atSec = 20;
  playerSays("onEnd");
  await press("Play");
  expect([fakePlayer.atSec, fakePlayer.props.paused]).toEqual([0, false]);
});

test("it pauses when the headphones come out", async () => {
  await playing();
  playerSays("onAudioBecomingNoisy");
  expect(fakePlayer.props.paused).toBe(true);
});

test.each([
  ["Shrink", () => press("Shrink")],
  ["the back button", () => press("Go back")],
  ["the system's back", () => act(async () => navigation.goBack())],
])("it plays on while enlarged, and %s only shrinks it", async (_, back) => {
  await playing();
  await press("Enlarge");
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
  await back();
  screen.getByRole("button", { name: "Share" });
  expect(currentScreen()).toBe("SessionDetail");
  expect(fakePlayer.props.paused).toBe(false);
});

test("it plays on when the phone is turned", async () => {
  await playing();
  playTo(4);
  const upright = Dimensions.get("window");
  const turned = { ...upright, width: upright.height, height: upright.width };
  act(() => Dimensions.set({ window: turned }));
  expect([position(), fakePlayer.props.paused]).toEqual(["0:04", false]);
  screen.getByRole("button", { name: "Share" });
  act(() => Dimensions.set({ window: upright }));
});

test.each([
  [
    "its screen is covered",
    () => navigation.navigate("Other"),
    () => navigation.goBack(),
  ],
  [
    "the app is in the background",
    () => phone.setAppState("background"),
    () => phone.setAppState("active"),
  ],
])("it is released while %s, and keeps its place", async (_, go, back) => {
  await playing();
  playTo(4);
  act(go);
  expect(fakePlayer.props).toBeNull();
  act(back);
  await press("Play");
  await waitFor(() => expect(fakePlayer.atSec).toBe(4));
});

test("a video that will not play says so, and Play tries again", async () => {
  phone.faultAt = (step) => (step.startsWith("player.") ? "fail" : undefined);
  await open();
  await screen.findByText(/could not be played/);
  phone.revive();
  await press("Play");
  await waitFor(() => expect(fakePlayer.props.paused).toBe(false));
});

test("a double tap on the picture plays it, and does not pause it again", async () => {
  await open();
  const tap = { nativeEvent: { pageX: 200, pageY: 300 } };
  const picture = poster();
  fireEvent.press(picture, tap);
  fireEvent.press(picture, tap);
  await waitFor(() => expect(fakePlayer.props.paused).toBe(false));
});
