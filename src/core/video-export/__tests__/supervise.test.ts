import { supervise } from "../supervise";

const onStatus = jest.fn();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("an export has not ended until the write under way has", async () => {
  let finishWrite;
  const write = jest.fn(() => new Promise((done) => (finishWrite = done)));
  const { io, end, ended } = supervise({ write }, { onStatus });
  const onEnded = jest.fn();
  void ended.then(onEnded);

  void io.write(0, "piece");
  await jest.advanceTimersByTimeAsync(0);
  end({ kind: "cancelled" });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onEnded).not.toHaveBeenCalled();

  finishWrite();
  expect(await ended).toEqual({ kind: "cancelled" });
  await expect(io.write(5, "late")).rejects.toThrow();
  io.onStatus({ progress: 0.5 });
  expect(onStatus).not.toHaveBeenCalled();
  expect(write).toHaveBeenCalledTimes(1);
});

test("a slow export that keeps moving has not stalled", async () => {
  const { io, end, ended } = supervise({}, { onStatus() {} });
  for (let step = 0; step < 100; step++) {
    await jest.advanceTimersByTimeAsync(15_000);
    io.onStatus({ progress: step / 100 });
  }
  end({ kind: "written" });
  expect(await ended).toEqual({ kind: "written" });
});

test.each(["read", "write", "truncate"])(
  "a failed %s ends the export with its own error",
  async (call) => {
    const cause = new Error("EIO");
    const { io, ended } = supervise(
      { [call]: () => Promise.reject(cause) },
      {},
    );
    await expect(io[call]()).rejects.toBe(cause);
    expect(await ended).toEqual({ kind: "failed", fault: "disk", cause });
  },
);
