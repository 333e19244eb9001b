import Check from "lucide-react-native/icons/check";
import Download from "lucide-react-native/icons/download";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { TextField } from "@/components/text-field";
import { LABEL_LIMIT } from "@/core/records/measurements";
import type { Editor } from "@/features/protractor/hooks/use-editor";
import { colors, space } from "@/theme/tokens";
import { TopDownControls } from "./top-down-controls";

/** The controls under the V: the reading, the fix, sharing and the label. */
export function EditorPanel({ editor }: { readonly editor: Editor }) {
  const { t } = useTranslation(["protractor", "common", "sharing"]);
  const { state, dispatch, reading, outgoing, warning } = editor;
  const { draft } = state;

  return (
    <>
      <View style={styles.readingRow}>
        <View testID="reading" aria-live="polite" style={styles.reading}>
          {reading ? (
            <AppText
              variant="figure"
              color={warning ? colors.caution : colors.text}
              style={styles.figure}
            >
              {reading.text}
            </AppText>
          ) : (
            <AppText variant="label" color={colors.caution}>
              {t("armsTooShort")}
            </AppText>
          )}
        </View>
        <Button
          label={t("flip")}
          look="outlined"
          icon={RotateCcw}
          onPress={() =>
            dispatch({ type: "edit", change: { reflex: !draft.reflex } })
          }
        />
      </View>
      <TopDownControls editor={editor} />
      <View style={styles.pair}>
        <Button
          label={t(outgoing.saved ? "sharing:saved" : "sharing:saveToGallery")}
          look="outlined"
          icon={outgoing.saved ? Check : Download}
          busy={outgoing.busy === "save"}
          disabled={!reading}
          onPress={outgoing.save}
          style={styles.save}
        />
        <Button
          label={t("common:share")}
          look="outlined"
          icon={Share2}
          busy={outgoing.busy === "share"}
          disabled={!reading}
          onPress={outgoing.share}
        />
      </View>
      <TextField
        label={t("label.name")}
        placeholder={t("label.example")}
        value={draft.label}
        limit={LABEL_LIMIT}
        onChange={(label) => dispatch({ type: "edit", change: { label } })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  readingRow: { flexDirection: "row", alignItems: "center", gap: space.md },
  reading: { flex: 1 },
  figure: { fontSize: 44, lineHeight: 52 },
  pair: { flexDirection: "row", gap: space.sm },
  save: { flex: 1 },
});
