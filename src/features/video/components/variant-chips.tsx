import ImageIcon from "lucide-react-native/icons/image";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import type {
  ShareOption,
  ShareVariant,
} from "@/features/video/domain/share-options";
import { formatClock } from "@/i18n/format";
import { colors, radii, space } from "@/theme/tokens";

interface VariantChipsProps {
  readonly options: readonly ShareOption[];
  readonly chosen: ShareVariant;
  readonly onChoose: (variant: ShareVariant) => void;
  /** A column beside an upright picture, in place of a row under it. */
  readonly vertical: boolean;
  readonly disabled: boolean;
}

/** Larger text would leave the picture no room. */
const MAX_TEXT_SCALE = 1.3;

/** The choice of what to save or share, with each video's length. */
export function VariantChips({
  options,
  chosen,
  onChoose,
  vertical,
  disabled,
}: VariantChipsProps) {
  const { t } = useTranslation("video");
  const chips = options.map(({ variant, span }) => {
    const checked = variant === chosen;
    const captionColor = checked ? colors.room : colors.onRoomQuiet;
    const name = t(`version.${variant}`);
    const length = span && formatClock(Math.round(span.end - span.start));
    return (
      <Touchable
        key={variant}
        role="radio"
        aria-label={length ? `${name}, ${length}` : name}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChoose(variant)}
        style={[
          styles.chip,
          vertical && styles.stackedChip,
          !vertical && variant === "bestMoment" && styles.longChip,
          checked && styles.checked,
        ]}
      >
        <AppText
          variant="label"
          color={checked ? colors.room : colors.onRoom}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          centered
        >
          {name}
        </AppText>
        {length ? (
          <AppText
            variant="caption"
            color={captionColor}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {length}
          </AppText>
        ) : (
          <ImageIcon color={captionColor} size={16} style={styles.icon} />
        )}
      </Touchable>
    );
  });
  const group = (
    <View
      role="radiogroup"
      aria-label={t("versionLabel")}
      style={vertical ? styles.column : styles.row}
    >
      {chips}
    </View>
  );
  return vertical ? (
    <ScrollView
      nestedScrollEnabled
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const GAP = 6;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: GAP,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
  },
  scroll: { flexGrow: 0, flexShrink: 0, maxWidth: "50%" },
  scrollContent: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    justifyContent: "center",
    gap: GAP,
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
  },
  chip: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GAP,
    paddingVertical: 2,
    borderRadius: radii.field,
    backgroundColor: colors.roomControl,
  },
  stackedChip: { minWidth: 96, maxHeight: 76 },
  // The longest name wraps inside its chip, so that the row itself does not.
  longChip: { flexBasis: 64, flexGrow: 20, maxWidth: 132 },
  icon: { marginVertical: 1 },
  checked: { backgroundColor: colors.bright },
});
