import fc from "fast-check";
import { anglePart, formatOf, outgoingName } from "../outgoing-file";

const file = {
  recordId: "take",
  path: "videos/take.MOV",
  takenAt: "2027-01-06T23:30:05-08:00",
  nameParts: ["side", anglePart(92.5)],
};

test("a name has the local date and time, the mode, the angle and a true extension", () => {
  expect(outgoingName(file, "4f0c")).toBe(
    "Ballet_2027-01-06_23-30-05_side_93deg_4f0c.mov",
  );
});

test("whatever its parts hold, a name is short ASCII with one dot and no folder", () => {
  const part = fc.oneof(
    fc.string({ unit: "binary", maxLength: 200 }),
    fc.string({ maxLength: 200, size: "max" }),
    fc.constantFrom("../../x", "a.exe", "выворотность"),
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 4 }), (nameParts) => {
      expect(outgoingName({ ...file, nameParts }, "4f0c")).toMatch(
        /^Ballet_[\w-]{1,130}_4f0c\.mov$/,
      );
    }),
  );
});

test("an unknown extension is refused rather than guessed at", () => {
  expect(() => formatOf({ ...file, path: "videos/take.tmp" })).toThrow();
});
