// The overlay's fonts, in the order in which a letter is looked for. They are
// bundled because Skia's `drawText` has no fallback to the system's fonts.
import latinAndCyrillic from "@assets/fonts/SourceSans3-Bold.ttf";
import japanese from "@assets/overlay/caption-ja.ttf";
import korean from "@assets/overlay/caption-ko.ttf";

export const FONT_FILES = [latinAndCyrillic, japanese, korean];
