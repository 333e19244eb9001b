import { act, renderHook, waitFor } from "@testing-library/react-native";
import { useOpenQuestion } from "@/core/notices/confirm";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone } from "@/testing/phone/fake-phone";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { useSaveAndShare } from "../use-save-and-share";
import { storedFile, watchNotices } from "./outgoing";

const notices = watchNotices();
const ADD_ONLY = "PHOTO_LIBRARY_ADD_ONLY";
const PATIENCE = { timeout: 20_000 };

async function buttons(change = {}) {
  const { file } = await storedFile();
  const subject = { content: "a", prepare: async () => file, ...change };
  const { result, rerender, unmount } = renderHook(useSaveAndShare, {
    initialProps: subject,
  });
  const idle = () =>
    waitFor(() => expect(result.current.busy).toBeNull(), PATIENCE);
  return {
    result,
    unmount,
    idle,
    show: (content) => rerender({ ...subject, content }),
    tap: (name) => act(async () => result.current[name]()),
  };
}

const answer = (confirmed) =>
  act(async () => useOpenQuestion.getState().answer(confirmed));

const visitSettings = (status) =>
  act(async () => {
    phone.setAppState("background");
    fakePermissions.status.set(ADD_ONLY, status);
    phone.setAppState("active");
  });

test("taps in one instant make one copy and open no sheet", async () => {
  const { result, idle } = await buttons();
  const { save, share } = result.current;
  act(() => [save, save, share].forEach((tap) => tap()));
  expect(result.current.busy).toBe("save");
  await idle();
  expect(result.current.saved).toBe(true);
  expect(fakeGallery.items).toHaveLength(1);
  expect(fakeShareSheet.offers).toEqual([]);
});

test("saving the same again asks first, and other content does not", async () => {
  const { result, tap, idle, show } = await buttons({ savedBefore: ["a"] });
  await tap("save");
  await answer(false);
  await idle();
  expect(fakeGallery.items).toHaveLength(0);

  await tap("save");
  await answer(true);
  await idle();
  expect(fakeGallery.items).toHaveLength(1);

  show("b");
  expect(result.current.saved).toBe(false);
  await tap("save");
  await idle();
  expect(fakeGallery.items).toHaveLength(2);
});

test("what she takes instead is what is asked about and remembered", async () => {
  const { file } = await storedFile();
  const onSaved = jest.fn();
  const { result, tap, idle } = await buttons({
    prepare: async () => ({ ...file, content: "b" }),
    savedBefore: ["b"],
    onSaved,
  });
  await tap("save");
  await answer(true);
  await idle();
  expect(onSaved.mock.calls).toEqual([["b"]]);
  expect(result.current.saved).toBe(false);
});

test("a cancelled preparation is silent, and a failed one is told", async () => {
  const prepare = jest
    .fn()
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new Error("Out of memory"));
  const { tap, idle } = await buttons({ prepare });
  await tap("share");
  await idle();
  expect(notices()).toEqual([]);
  await tap("share");
  await idle();
  expect(notices()).toMatchObject([{ tone: "problem" }]);
});

test("a share sheet that never answers leaves the buttons usable", async () => {
  fakeShareSheet.answer = "never";
  const { tap, idle } = await buttons();
  await tap("share");
  await idle();
  fakeShareSheet.answer = "send";
  await tap("share");
  await idle();
  expect(fakeShareSheet.offers).toHaveLength(2);
});

describe("after a refusal", () => {
  async function refused() {
    fakePermissions.status.set(ADD_ONLY, "blocked");
    const pair = await buttons();
    await pair.tap("save");
    await pair.idle();
    return pair;
  }

  test("the save goes ahead, once, when she returns with access given", async () => {
    const { result, idle } = await refused();
    await visitSettings("blocked");
    expect([result.current.saved, notices().length]).toEqual([false, 1]);

    await visitSettings("granted");
    await waitFor(() => expect(result.current.saved).toBe(true), PATIENCE);
    await visitSettings("granted");
    await idle();
    expect(fakeGallery.items).toHaveLength(1);
  });

  test.each([
    ["changed", (pair) => pair.show("b")],
    ["closed", (pair) => pair.unmount()],
  ])("nothing is saved unasked once the screen has %s", async (_, leave) => {
    leave(await refused());
    const steps = [];
    phone.faultAt = (step) => void steps.push(step);
    await visitSettings("granted");
    expect([steps, fakeGallery.items]).toEqual([[], []]);
  });
});
