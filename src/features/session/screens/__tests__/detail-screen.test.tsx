import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { files } from "@/core/device/files";
import { sessions } from "@/core/records/sessions";
import { disk } from "@/testing/phone/fake-disk";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { phone } from "@/testing/phone/fake-phone";
import { fakePlayer } from "@/testing/phone/fake-player";
import {
  navigation,
  openScreen,
  press,
  recorded,
  settle,
} from "./session-stage";

const openDetail = () => openScreen("SessionDetail");
const reading = () => screen.getByTestId("player-reading");
const playerSays = (name, event) => act(() => fakePlayer.props[name](event));

test("a note is stored as it is typed, with room to type it", async () => {
  await recorded();
  await openDetail();
  const keyboard = (event) => act(() => DeviceEventEmitter.emit(event, {}));
  const field = screen.getByLabelText("Note");
  keyboard("keyboardDidShow");
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
  fireEvent.changeText(field, "<b>Left</b> leg 🩰");
  keyboard("keyboardDidHide");
  screen.getByRole("button", { name: "Share" });
  expect(screen.getByLabelText("Note")).toBe(field);

  screen.unmount();
  sessions.load();
  expect(sessions.find("take").note).toBe("<b>Left</b> leg 🩰");
});

test("a version saved on an earlier visit asks before it is saved again", async () => {
  await recorded({ savedVersions: ["original"] });
  await openDetail();
  await press("Saved");
  expect(fakeGallery.items).toEqual([]);
  await press("Save again");
  await waitFor(() => expect(fakeGallery.items).toHaveLength(1));
  await settle();
  expect(sessions.find("take").savedVersions).toEqual(["original"]);
});

test("Delete asks, then removes the record and every file, but not what was saved", async () => {
  await recorded();
  await openDetail();
  await press("Save video to gallery");
  await screen.findByRole("button", { name: "Saved" });
  await press("Share");
  await press("Delete");
  await press("Cancel");
  expect(sessions.all()).toHaveLength(1);

  await press("Delete");
  await press("Delete");
  await waitFor(() => expect(disk.appPaths()).toEqual([]));
  expect(sessions.all()).toEqual([]);
  expect(navigation.getCurrentRoute().name).toBe("Tabs");
  expect(fakeGallery.items).toHaveLength(1);
});

test("missing files are named, and the session can still be deleted", async () => {
  await recorded();
  await Promise.all(["videos", "thumbs"].map((name) => files.remove(name)));
  await openDetail();
  await screen.findByText("The video is missing or damaged.");
  screen.getByRole("img", { name: "The picture is missing" });
  expect(screen.queryByRole("button", { name: "Play" })).toBeNull();
  await press("Delete");
  await press("Delete");
  expect(sessions.all()).toEqual([]);
});

describe("the player", () => {
  async function playing() {
    await recorded();
    await openDetail();
    expect(fakePlayer.props).toBeNull();
    await press("Play");
    await waitFor(() => expect(fakePlayer.props.paused).toBe(false));
  }

  test("plays from the app's present folder, and leaves the audio session alone", async () => {
    await playing();
    expect(fakePlayer.props.source).toEqual({
      uri: "file:///documents/data/videos/take.mp4",
    });
    expect(fakePlayer.tookAudioSession).toBe(false);
  });

  test("its figures follow the video", async () => {
    await playing();
    playerSays("onProgress", { currentTime: 4 });
    expect(reading()).toHaveTextContent("40.0°");
    expect(screen.queryByText(/^Best \d/)).toBeNull();
    playerSays("onProgress", { currentTime: 15 });
    expect(reading()).toHaveTextContent("–°");
    screen.getByText("Best 80.0°");
  });

  test("it jumps to the best moment before it has loaded, and stays there", async () => {
    await recorded();
    await openDetail();
    await press("Jump to the best moment");
    await waitFor(() => expect(fakePlayer.atSec).toBe(8));
    playerSays("onProgress", { currentTime: 0 });
    expect(reading()).toHaveTextContent("80.0°");
    expect(fakePlayer.props.paused).toBe(true);
  });

  test("a drag or a screen reader seeks, within the video", async () => {
    await playing();
    const bar = screen.getByRole("slider");
    const send = (name, nativeEvent) =>
      act(() => void bar.props[name]({ nativeEvent }));
    send("onLayout", { layout: { width: 216, height: 44 } });
    send("onResponderGrant", { pageX: 108, locationX: 58 });
    expect(fakePlayer.atSec).toBeCloseTo(5);
    expect(reading()).toHaveTextContent("50.0°");
    send("onResponderMove", { pageX: 900, locationX: 3 });
    expect(fakePlayer.atSec).toBeCloseTo(20);
    send("onAccessibilityAction", { actionName: "decrement" });
    expect(fakePlayer.atSec).toBeCloseTo(18);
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

  test("it plays on while it is enlarged", async () => {
    await playing();
    await press("Enlarge the video");
    expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
    expect(fakePlayer.props.paused).toBe(false);
    await press("Shrink the video");
    screen.getByRole("button", { name: "Share" });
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
    playerSays("onProgress", { currentTime: 4 });
    act(go);
    expect(fakePlayer.props).toBeNull();
    act(back);
    await press("Play");
    await waitFor(() => expect(fakePlayer.atSec).toBe(4));
  });

  test("a video that will not play says so, and Play tries again", async () => {
    await recorded();
    await openDetail();
    phone.faultAt = (step) => (step.startsWith("player.") ? "fail" : undefined);
    await press("Play");
    await screen.findByText(/could not be played/);
    phone.revive();
    await press("Play");
    await waitFor(() => expect(fakePlayer.props.paused).toBe(false));
  });
});
