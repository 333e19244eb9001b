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

export function EditorPanel({ editor }: { readonly editor: Editor }) {
  const { t } = useTranslation(["protractor", "common", "sharing"]);
  const { draft, reading, outgoing } = editor;
  if (editor.marking) return <TopDownControls editing={editor} />;

  return (
    <>
      <View style={styles.readingRow}>
        <View testID="reading" aria-live="polite" style={styles.reading}>
          {reading ? (
            <AppText variant="figure" style={styles.figure}>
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
          onPress={() => editor.change({ reflex: !draft.reflex })}
        />
      </View>
      <TopDownControls editing={editor} />
      <TextField
        label={t("label.name")}
        placeholder={t("label.example")}
        value={draft.label}
        limit={LABEL_LIMIT}
        onChange={(label) => editor.change({ label })}
      />
      <View style={styles.pair}>
        <Button
          label={t(outgoing.saved ? "sharing:saved" : "sharing:saveToGallery")}
          look="outlined"
          icon={outgoing.saved ? Check : Download}
          busy={outgoing.busy === "save"}
          disabled={!reading}
          onPress={outgoing.save}
          style={styles.half}
        />
        <Button
          label={t("common:share")}
          look="outlined"
          icon={Share2}
          busy={outgoing.busy === "share"}
          disabled={!reading}
          onPress={outgoing.share}
          style={styles.half}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readingRow: { flexDirection: "row", alignItems: "center", gap: space.md },
  reading: { flex: 1 },
  figure: { fontSize: 44, lineHeight: 52 },
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  half: { flexGrow: 1, maxWidth: "100%" },
});
