import ImageIcon from "lucide-react-native/icons/image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import type { TakeSharing } from "@/features/video/hooks/use-take-sharing";
import { formatClock } from "@/i18n/format";
import { colors, radii, space } from "@/theme/tokens";

interface VersionChipsProps {
  readonly sharing: TakeSharing;
  /** A column beside an upright picture, in place of a row under it. */
  readonly vertical: boolean;
}

/** Larger text would leave the picture no room. */
const MAX_TEXT_SCALE = 1.3;

/** The choice of what to save or share, with each video's length. */
export function VersionChips({ sharing, vertical }: VersionChipsProps) {
  const { t } = useTranslation("video");
  const { options, request, bests } = sharing;
  const isBest = bests.some((best) => best === request.hold);
  const chips = options.map(({ version, span }) => {
    const checked = version === request.version;
    const isLift = version === "bestMoment";
    const captionColor = checked ? colors.room : colors.onRoomQuiet;
    const name = t(`version.${isLift && !isBest ? "thisLift" : version}`);
    const length = span && formatClock(Math.round(span.end - span.start));
    return (
      <Touchable
        key={version}
        role="radio"
        aria-label={length ? `${name}, ${length}` : name}
        aria-checked={checked}
        disabled={sharing.busy !== null}
        onPress={() => sharing.chooseVersion(version)}
        style={[
          styles.chip,
          vertical && styles.stackedChip,
          !vertical && isLift && styles.longChip,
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
  return (
    <View
      role="radiogroup"
      aria-label={t("versionLabel")}
      style={vertical ? styles.column : styles.row}
    >
      {chips}
    </View>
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
  column: { flexGrow: 1, justifyContent: "flex-end", gap: space.xs },
  chip: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GAP,
    paddingVertical: 2,
    borderRadius: radii.field,
    backgroundColor: colors.roomControl,
  },
  stackedChip: { maxHeight: 64, paddingHorizontal: 2 },
  // The longest name wraps inside its chip, so that the row itself does not.
  longChip: { flexBasis: 64, flexGrow: 20, maxWidth: 116 },
  icon: { marginVertical: 1 },
  checked: { backgroundColor: colors.bright },
});
