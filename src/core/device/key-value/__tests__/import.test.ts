// The browser's store, on fake-indexeddb: the import from localStorage.
import "fake-indexeddb/auto";
import { IDBFactory, IDBObjectStore } from "fake-indexeddb";

const VERSION_1 = { "records\\sessions": "[1]", "records\\settings": "{}" };

function setLocalStorage(values) {
  globalThis.localStorage = Object.assign(
    Object.create({
      getItem: (name) => localStorage[name] ?? null,
      removeItem: (name) => delete localStorage[name],
    }),
    values,
  );
}

/** The store as a new page load finds it. */
function relaunch() {
  let store;
  jest.isolateModules(() => (store = require("../index.web").keyValueStore));
  return store;
}

const contentsOf = async (store) => Object.fromEntries(await store.entries());

/** Aborts the transaction at its nth write, as a kill or a full disk does. */
function abortAtWrite(nth) {
  const { put } = IDBObjectStore.prototype;
  let writes = 0;
  const spy = jest.spyOn(IDBObjectStore.prototype, "put");
  spy.mockImplementation(function (...values) {
    const request = put.apply(this, values);
    if (writes++ === nth) request.onsuccess = () => this.transaction.abort();
    return request;
  });
}

beforeEach(() => {
  globalThis.indexedDB = new IDBFactory();
  setLocalStorage({ ...VERSION_1, errorLog: "[]" });
});

afterEach(() => jest.restoreAllMocks());

test("0.1.0's values move, and nothing else in localStorage is touched", async () => {
  await relaunch().entries();
  expect({ ...localStorage }).toEqual({ errorLog: "[]" });
  expect(await contentsOf(relaunch())).toEqual({
    sessions: "[1]",
    settings: "{}",
  });
});

describe.each([0, 1, 2, 3])("an import that is cut off at write %i", (nth) => {
  beforeEach(() => abortAtWrite(nth));

  test("keeps and shows the old copy, and the next launch moves it", async () => {
    const whole = { sessions: "[1]", settings: "{}" };
    expect(await contentsOf(relaunch())).toEqual(whole);
    expect({ ...localStorage }).toMatchObject(VERSION_1);
    expect(await contentsOf(relaunch())).toEqual(whole);
    expect({ ...localStorage }).toEqual({ errorLog: "[]" });
  });

  test("is made by the next write, and does not undo that write", async () => {
    const store = relaunch();
    await Promise.all([
      store.write([["sessions", "[2]"]]),
      store.write([["takes", "[3]"]]),
    ]);
    expect(await contentsOf(relaunch())).toEqual({
      sessions: "[2]",
      settings: "{}",
      takes: "[3]",
    });
  });
});

test("an old copy that a kill brings back is not imported again", async () => {
  await relaunch().write([["sessions", null]]);
  setLocalStorage(VERSION_1);
  expect(await contentsOf(relaunch())).toEqual({ settings: "{}" });
  expect({ ...localStorage }).toEqual({});
});

test("what 0.1.0 stores after an import is added beside it", async () => {
  await relaunch().entries();
  setLocalStorage({ "records\\sessions": "[2]" });
  expect(Object.entries(await contentsOf(relaunch()))).toEqual([
    ["sessions", "[1]"],
    [expect.stringMatching(/^sessions\.\d+$/), "[2]"],
    ["settings", "{}"],
  ]);
});
