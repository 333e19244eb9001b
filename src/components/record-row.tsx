import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Card } from "./card";
import { StoredImage } from "./stored-image";

interface RecordRowProps {
  readonly imagePath: string | null;
  readonly angle: string;
  readonly title: string;
  readonly date: string;
  /** Only its start is shown. */
  readonly note?: string;
  /** A small mark after the angle. */
  readonly mark?: ReactNode;
  readonly onPress: () => void;
}

/** A session or a measurement in a list. */
export function RecordRow(props: RecordRowProps) {
  return (
    <Card onPress={props.onPress} style={styles.row}>
      <StoredImage path={props.imagePath} style={styles.picture} />
      <View style={styles.texts}>
        <View style={styles.headline}>
          <AppText variant="figure" style={styles.angle}>
            {props.angle}
          </AppText>
          {props.mark}
        </View>
        {props.title ? (
          <AppText variant="label" color={colors.secondText} numberOfLines={2}>
            {props.title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={colors.quietText}>
          {props.date}
        </AppText>
        {props.note ? (
          <AppText
            variant="caption"
            color={colors.secondText}
            numberOfLines={1}
          >
            {props.note}
          </AppText>
        ) : null}
      </View>
      <ChevronRight color={colors.quietText} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: space.md },
  picture: { width: 80, height: 80 },
  texts: { flex: 1 },
  headline: { flexDirection: "row", alignItems: "center", gap: space.sm },
  angle: { fontSize: 24, lineHeight: 30 },
});
