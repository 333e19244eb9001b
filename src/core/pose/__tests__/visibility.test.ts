import { updateVisibility } from "../visibility";

const size = { width: 720, height: 1280 };

function standing(ankleY, angleDeg) {
  const at = (y) => ({ x: 360, y });
  const leg = { hip: at(700), knee: at(950), ankle: at(ankleY) };
  return { legs: [leg, leg], angleDeg };
}

const FRAMES = {
  whole: standing(1150, 10),
  unread: standing(1150, null),
  nearEdge: standing(1245, 10),
  outside: standing(1300, null),
  empty: { legs: null, angleDeg: null },
};

/** Each step is a kind of frame and its seconds. Gives what is shown, as it changes. */
function shownFor(...steps) {
  const state = { shown: "nobody", progress: 0 };
  const shown = [];
  for (const [name, seconds] of steps) {
    for (let i = 0; i < seconds * 10; i++) {
      updateVisibility(state, { ...FRAMES[name], size }, 100);
      if (state.shown !== shown.at(-1)) shown.push(state.shown);
    }
  }
  return shown.slice(1);
}

test("she is in view whether or not her legs are read", () => {
  expect(shownFor(["unread", 2], ["whole", 1], ["empty", 1])).toEqual([
    "whole",
    "nobody",
  ]);
});

test("a kick that leaves the picture for a moment brings no hint", () => {
  expect(shownFor(["whole", 1], ["outside", 0.3], ["whole", 1])).toEqual([
    "whole",
  ]);
});

test.each([
  ["whole", 0.3],
  ["unread", 2],
  ["empty", 2],
  ["nearEdge", 5],
])("cut off, she stays so through %s frames for %d s", (...step) => {
  expect(shownFor(["outside", 1], step, ["outside", 1])).toEqual(["cutOff"]);
});

test("one stray reading among unread frames does not end the hint", () => {
  expect(
    shownFor(["outside", 1], ["unread", 1], ["whole", 0.1], ["unread", 1]),
  ).toEqual(["cutOff"]);
});

test("the hint ends soon after she has stepped back, and in the end when she leaves", () => {
  expect(shownFor(["outside", 1], ["whole", 1])).toEqual(["cutOff", "whole"]);
  expect(shownFor(["outside", 1], ["empty", 4])).toEqual(["cutOff", "nobody"]);
});
