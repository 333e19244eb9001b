import { colors } from "../tokens";

/** Red, green and blue from 0 to 1. A see-through colour is laid over `under`. */
function channels(color, under = [1, 1, 1]) {
  if (color.startsWith("#")) {
    return color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(
    (value, i) => (value / 255) * alpha + under[i] * (1 - alpha),
  );
}

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const ON_LIGHT = ["text", "secondText", "quietText", "action"];
const ON_DARK = [
  "onRoom",
  "onRoomQuiet",
  "bright",
  "arc",
  "greyLine",
  "roomDanger",
];

// A pill is judged over a white wall, and a room control over the room.
test.each([
  ["page", [...ON_LIGHT, "caution", "danger"]],
  ["card", [...ON_LIGHT, "good", "caution", "danger"]],
  ["field", ON_LIGHT],
  ["tint", ON_LIGHT],
  ["action", ["onAction"]],
  ["danger", ["onRoom"]],
  ["bright", ["room"]],
  ["room", ON_DARK],
  ["viewfinder", ON_DARK],
  ["pill", ON_DARK],
  ["roomControl", ["onRoom"]],
])("text on %s has AA contrast", (ground, inks) => {
  const under = ground === "roomControl" ? channels(colors.room) : undefined;
  const weak = inks.filter((ink) => {
    const [a, b] = [channels(colors[ink]), channels(colors[ground], under)].map(
      luminance,
    );
    return (Math.max(a, b) + 0.05) / (Math.min(a, b) + 0.05) < 4.5;
  });
  expect(weak).toEqual([]);
});
