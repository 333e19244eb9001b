// The protractor's editor: the stage, the current step's controls and the main action.
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Button } from "@/components/button";
import { Page, pageContent } from "@/components/page";
import { CornerPanel } from "@/features/protractor/components/corner-panel";
import { EditorPanel } from "@/features/protractor/components/editor-panel";
import { EditorStage } from "@/features/protractor/components/editor-stage";
import { useEditor } from "@/features/protractor/hooks/use-editor";
import {
  useEditorInput,
  type EditorInput,
} from "@/features/protractor/store/editor-input";
import { space } from "@/theme/tokens";

function EditorView({ input }: { readonly input: EditorInput }) {
  const { t } = useTranslation(["protractor", "common"]);
  const editor = useEditor(input);
  const { width, height } = useWindowDimensions();
  const wide = width > height && width >= 560;

  const { state, dispatch, cornerForm } = editor;

  const mainAction = cornerForm ? (
    <View key="corners" style={styles.actions}>
      <Button
        label={t("common:cancel")}
        look="outlined"
        onPress={() => dispatch({ type: "cancelCorners" })}
      />
      <Button
        label={t("corners.straighten")}
        onPress={() => void editor.straighten()}
        style={styles.primary}
      />
    </View>
  ) : (
    <View style={styles.actions}>
      {editor.remove && (
        <Button
          label={t("common:delete")}
          look="danger"
          onPress={editor.remove}
        />
      )}
      <Button
        label={t("save")}
        busy={editor.saving}
        disabled={!editor.reading}
        onPress={editor.save}
        style={styles.primary}
      />
    </View>
  );

  return (
    <Page
      title={t("common:tabs.Protractor")}
      pushed
      scrolls={false}
      actions={!wide && mainAction}
    >
      <View style={[styles.body, wide && styles.sideBySide]}>
        <View style={styles.stage}>
          <EditorStage jpeg={input.photo.jpeg} editor={editor} />
        </View>
        <View style={wide ? styles.sidePanel : styles.panel}>
          <ScrollView
            // Each step starts at the top.
            key={state.step}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageContent, styles.controls]}
          >
            {cornerForm ? (
              <CornerPanel editor={editor} form={cornerForm} />
            ) : (
              <EditorPanel editor={editor} />
            )}
          </ScrollView>
          {wide && <View style={styles.sideAction}>{mainAction}</View>}
        </View>
      </View>
    </Page>
  );
}

export function EditorScreen() {
  // Move the input out of the store, so that the photo is freed with the screen.
  const [input] = useState(useEditorInput.getState);
  useEffect(() => useEditorInput.setState(null, true), []);
  return input && <EditorView input={input} />;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  stage: { flex: 1 },
  // A fixed height, so that the photo holds still when the controls change.
  panel: { height: "50%", maxHeight: 296 },
  sidePanel: { width: 320 },
  controls: { gap: space.sm, paddingVertical: space.sm },
  actions: { flexDirection: "row", gap: space.sm },
  primary: { flex: 1 },
  sideAction: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
