import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "@/theme/tokens";
import { AppText } from "./app-text";
import { BUTTON_LOOKS } from "./button";
import { Touchable } from "./touchable";

const LOOKS = {
  page: {
    chosen: BUTTON_LOOKS.filled,
    other: { ...BUTTON_LOOKS.outlined, text: colors.secondText },
  },
  room: {
    chosen: { fill: colors.bright, border: colors.bright, text: colors.room },
    other: BUTTON_LOOKS.room,
  },
};

interface ChipsProps<T> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly T[];
  readonly labelOf: (option: T) => string;
  /** A smaller second line. */
  readonly captionOf?: (option: T) => string;
  /** Null while nothing is chosen. */
  readonly value: T | null;
  readonly onChange: (option: T) => void;
  readonly look?: keyof typeof LOOKS;
  readonly disabled?: boolean;
}

/** One choice of a few. The chips share the width, and wrap when they must. */
export function Chips<T extends string | number>({
  label,
  options,
  labelOf,
  captionOf,
  value,
  onChange,
  look = "page",
  disabled = false,
}: ChipsProps<T>) {
  // Beside the camera, a second row would shrink the picture.
  const maxTextScale = look === "room" ? 1.3 : 2;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option === value;
        const { fill, border, text } = LOOKS[look][chosen ? "chosen" : "other"];
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={labelOf(option)}
            accessibilityHint={captionOf?.(option)}
            aria-checked={chosen}
            disabled={disabled && !chosen}
            onPress={() => chosen || onChange(option)}
            style={[
              styles.chip,
              { backgroundColor: fill, borderColor: border },
            ]}
          >
            <AppText
              variant="label"
              color={text}
              centered
              maxFontSizeMultiplier={maxTextScale}
            >
              {labelOf(option)}
            </AppText>
            {captionOf && (
              <AppText
                variant="caption"
                color={text}
                centered
                maxFontSizeMultiplier={maxTextScale}
                style={styles.caption}
              >
                {captionOf(option)}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  chip: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  caption: { fontSize: 12, lineHeight: 14 },
});
