import fc from "fast-check";
import * as v from "valibot";
import { logStorage, onUncaughtError } from "@/core/device/diagnostics";
import { describeError, MAX_DESCRIPTION_LENGTH } from "../describe-error";
import {
  clearErrorLog,
  logError,
  loggedErrors,
  MAX_LOGGED_ERRORS,
} from "../error-log";

const lines = (log = loggedErrors()) =>
  log.map(({ source, message, count }) => `${source} ${message} ×${count}`);

function thrownBy(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
  throw new Error("It did not throw");
}

afterEach(() => {
  jest.restoreAllMocks();
  return clearErrorLog();
});

describe("the log", () => {
  test("is stored by the time logError returns, and cleared from storage", () => {
    logError("camera.start", new Error("No lens"));
    expect(lines(JSON.parse(logStorage.read()))).toEqual([
      "camera.start Error: No lens ×1",
    ]);
    clearErrorLog();
    expect([logStorage.read(), loggedErrors()]).toEqual(["[]", []]);
  });

  test("goes on from what an earlier run stored", () => {
    const earlier = { at: "", source: "a", message: "first", count: 1 };
    logStorage.write(JSON.stringify([earlier]));
    logError("b", "second");
    expect(lines()).toEqual(["a first ×1", "b second ×1"]);
  });

  test("keeps the latest, and counts repeats so that they push nothing out", () => {
    for (let index = 0; index < 80; index++) logError("once", `${index}`);
    for (let index = 0; index < 100; index++) {
      logError("loop", "again");
      logError("loop", "and again");
    }
    expect(lines()).toHaveLength(MAX_LOGGED_ERRORS);
    expect(lines().slice(-3)).toEqual([
      "once 79 ×1",
      "loop again ×100",
      "loop and again ×100",
    ]);
  });

  test("holds errors in memory while storage fails, then stores them", () => {
    jest.spyOn(logStorage, "write").mockImplementationOnce(() => {
      throw new Error("ENOSPC");
    });
    logError("a", "first");
    expect(lines()).toEqual(["a first ×1"]);
    logError("b", "second");
    expect(JSON.parse(logStorage.read())).toHaveLength(2);
  });

  test.each(["{", '[{"source":7}]'])(
    "starts again from a damaged %s",
    (text) => {
      logStorage.write(text);
      logError("a", "first");
      expect(loggedErrors().map(({ source }) => source)).toEqual([
        "log.read",
        "a",
      ]);
    },
  );
});

describe("a description", () => {
  test("gives the code and each cause", () => {
    const native = Object.assign(new Error("No space"), { code: "ENOSPC" });
    expect(describeError(new Error("Not saved", { cause: native }))).toBe(
      "Error: Not saved ← Error: ENOSPC: No space",
    );
  });

  test("says where a fault in the code is", () => {
    const error = new TypeError("undefined is not a function");
    error.stack = `TypeError\n    at draw (address at /var/containers/A1/App.app/main.jsbundle:1:4711)`;
    expect(describeError(error)).toBe(
      "TypeError: undefined is not a function at draw (address at main.jsbundle:1:4711)",
    );
  });

  test.each([
    "ENOENT: open '/storage/emulated/0/DCIM/Turnout at home.jpg'",
    "Could not read file:///var/mobile/tmp/Turnout.HEIC now",
    "No content provider: content://com.photos/Turnout/12",
    "The file “Turnout at home” couldn’t be opened.",
    "Impossible d’ouvrir le fichier « Turnout ».",
    "‘Turnout at home’ 파일을 열 수 없습니다.",
    "The file “Me «and» Turnout” couldn’t be opened.",
    "Cannot decode data:image/jpeg;base64,Turnout0123",
    "share/1/Turnout-120deg.mp4 is missing",
    thrownBy(() => JSON.parse('{"note":"Turnout",x}')),
    thrownBy(() => JSON.parse("Turnout")),
    thrownBy(() => v.parse(v.number(), "Turnout")),
    { note: "Turnout", picture: new Uint8Array(4) },
    [{ input: "Turnout" }],
  ])("leaves personal data out of %s", (cause) => {
    expect(describeError(cause)).not.toContain("Turnout");
  });

  test("keeps the rest of a message with a path", () => {
    expect(
      describeError("open '/data/a/b.mp4' failed: EACCES (read/write)"),
    ).toBe("open '<file>.mp4' failed: EACCES (read/write)");
  });

  test("is one bounded line, whatever was thrown", () => {
    const circular = new Error("x".repeat(1e6));
    circular.cause = circular;
    const anything = fc.anything({ withNullPrototype: true, withBigInt: true });
    fc.assert(
      fc.property(anything, (cause) => {
        const text = describeError(cause);
        return text.length <= MAX_DESCRIPTION_LENGTH && !text.includes("\n");
      }),
      {
        examples: [[circular], [Symbol("s")], [{ name: Object.create(null) }]],
      },
    );
  });
});

test("a release build logs what nothing caught, and still lets it crash", () => {
  const crash = jest.fn();
  let handler = crash;
  let tracker;
  jest.replaceProperty(globalThis, "__DEV__", false);
  jest.replaceProperty(globalThis, "ErrorUtils", {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  });
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (tracker = options),
  };
  onUncaughtError((kind, error) => logError(kind, error));
  delete globalThis.HermesInternal;

  handler("thrown", true);
  tracker.onUnhandled(1, "rejected");
  expect(lines()).toEqual(["exception thrown ×1", "rejection rejected ×1"]);
  expect(crash).toHaveBeenCalledWith("thrown", true);
});
