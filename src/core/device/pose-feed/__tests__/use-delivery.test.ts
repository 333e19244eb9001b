import { renderHook } from "@testing-library/react-native";
import { holdsVerified } from "../status";
import { useDelivery } from "../use-delivery";

const SAMPLE = {
  size: { width: 720, height: 1280 },
  timestampMs: 0,
  legs: null,
};

const isWaiting = () =>
  Promise.race([
    holdsVerified().then(() => false),
    new Promise((resolve) => setImmediate(resolve, true)),
  ]);

test("a report that comes after a model's failure shows nothing and makes nobody wait", async () => {
  const feed = {
    resetToken: 0,
    onSample: jest.fn(),
    onHold: jest.fn(),
    onModelFailure: jest.fn(),
  };
  const { result, rerender } = renderHook(useDelivery, { initialProps: feed });
  const report = {
    resetToken: 0,
    sample: SAMPLE,
    holds: [],
    isVerifyingHold: true,
  };
  result.current.fail(new Error("The model stopped"));
  result.current.deliver(report);
  expect(await isWaiting()).toBe(false);
  expect(feed.onSample).not.toHaveBeenCalled();

  rerender({ ...feed, resetToken: 1 });
  result.current.deliver({ ...report, resetToken: 1 });
  expect(await isWaiting()).toBe(true);
  expect(feed.onSample).toHaveBeenCalledTimes(1);
  result.current.fail(new Error("The model stopped again"));
  expect(await isWaiting()).toBe(false);
});
