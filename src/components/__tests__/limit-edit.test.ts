import fc from "fast-check";
import { limitEdit } from "../limit-edit";

test.each([
  ["a paste in the middle", "left leg", "left ARABESQUE leg", "left ARABEleg"],
  ["a paste at the end", "left leg", "left leg, at barre", "left leg, at "],
  ["typing when full", "thirteen long", "thirteen xlong", "thirteen long"],
  [
    "a paste over a word",
    "my old note",
    "my 🩰🩰🩰🩰🩰🩰 note",
    "my 🩰🩰🩰🩰🩰 note",
  ],
  ["deleting when over", "fifteen letters", "fifteen letter", "fifteen letter"],
])("%s", (_, before, after, expected) => {
  expect(limitEdit(before, after, 13)).toBe(expected);
});

test("only the paste is shortened, to what fits", () => {
  const text = (...units) =>
    fc.array(fc.constantFrom(...units), { maxLength: 12 });
  const own = text("a", "é", " ", "🩰");
  fc.assert(
    fc.property(
      own,
      text("X", "Y", "🦢"),
      own,
      fc.nat(12),
      (head, paste, tail, room) => {
        const join = (middle) => [...head, ...middle, ...tail].join("");
        const limit = head.length + tail.length + room;
        expect(limitEdit(join([]), join(paste), limit)).toBe(
          join(paste.slice(0, room)),
        );
      },
    ),
  );
});
