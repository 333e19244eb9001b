import { aTake } from "@/testing/records";
import { openingHold } from "../opening-hold";

const tendu = { angleDeg: 38 };
const arabesque = { angleDeg: 85, mode: "back" };
const straddle = { angleDeg: 171, split: true };

test.each([
  ["the extension before a higher split", [tendu, arabesque, straddle], 85],
  ["the split before a tendu", [tendu, straddle], 171],
  ["a tendu that is all there is", [tendu, { ...arabesque, struck: true }], 38],
])("Summary opens on %s", (_, holds, angleDeg) => {
  expect(openingHold(aTake({ holds }))).toMatchObject({ angleDeg });
});
