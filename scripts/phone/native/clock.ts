// The phone's time. It passes only when asked to, so a busy machine changes nothing.
import { setImmediate as microtasksDone } from "node:timers/promises";

type Task = (...args: unknown[]) => unknown;

const timers = new Map<number, { atMs: number; run: () => void }>();
const work = new Set<Promise<unknown>>();
let lastId = 0;
let nowMs = 0;

function setTimeout(task: Task, ms = 0, ...args: unknown[]): number {
  timers.set(++lastId, {
    atMs: nowMs + (ms > 0 ? ms : 0),
    run: () => task(...args),
  });
  return lastId;
}

function setInterval(task: Task, ms: number): number {
  const id = ++lastId;
  const wait = () => timers.set(id, { atMs: nowMs + ms, run });
  function run() {
    wait();
    task();
  }
  wait();
  return id;
}

const clear = (id: number) => void timers.delete(id);

export const clock = {
  now: () => nowMs,
  timers: {
    setTimeout,
    setInterval,
    clearTimeout: clear,
    clearInterval: clear,
  },

  /** At the screen's next frame, with its time. */
  nextFrame: (task: Task) => setTimeout(() => task(nowMs), 16),

  /** Time stands still until this real work, such as decoding a photo, is done. */
  waitFor<T>(promise: Promise<T>): Promise<T> {
    const done: Promise<unknown> = Promise.allSettled([promise]).then(() =>
      work.delete(done),
    );
    work.add(done);
    return promise;
  },

  /** Runs each timer that falls due, and its microtasks. */
  async advance(ms: number, onError: (error: unknown) => void): Promise<void> {
    const endMs = nowMs + ms;
    for (let turns = 0; turns < 100_000; turns++) {
      do {
        await Promise.all(work);
        await microtasksDone();
      } while (work.size > 0);
      const [next] = [...timers].sort(([, a], [, b]) => a.atMs - b.atMs);
      nowMs = Math.min(next?.[1].atMs ?? endMs, endMs);
      if (!next || next[1].atMs > endMs) return;
      timers.delete(next[0]);
      try {
        next[1].run();
      } catch (error) {
        onError(error);
      }
    }
    throw new Error("The app never comes to rest");
  },

  dropTimers: () => timers.clear(),
};
