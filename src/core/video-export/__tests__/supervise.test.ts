import { supervise } from "../supervise";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("an export has not ended until the write under way has", async () => {
  let finishWrite;
  const write = jest.fn(() => new Promise((done) => (finishWrite = done)));
  const { io, end, ended } = supervise({ write }, () => {});
  const onEnded = jest.fn();
  void ended.then(onEnded);

  void io.write(0, "piece");
  end({ kind: "cancelled" });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onEnded).not.toHaveBeenCalled();

  finishWrite();
  expect(await ended).toEqual({ kind: "cancelled" });
  await expect(io.write(5, "late")).rejects.toThrow();
  await expect(io.progress(0.5)).rejects.toThrow();
  expect(write).toHaveBeenCalledTimes(1);
});

test("a slow export that keeps moving has not stalled", async () => {
  const { io, end, ended } = supervise({}, () => {});
  for (let step = 0; step < 100; step++) {
    await jest.advanceTimersByTimeAsync(15_000);
    await io.progress(step / 100);
  }
  end({ kind: "written" });
  expect(await ended).toEqual({ kind: "written" });
});
