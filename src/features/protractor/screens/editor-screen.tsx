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
import { EditorPanel } from "@/features/protractor/components/editor-panel";
import { EditorStage } from "@/features/protractor/components/editor-stage";
import { useEditor } from "@/features/protractor/hooks/use-editor";
import { useSubject, type Subject } from "@/features/protractor/store/subject";
import type { StackScreenProps } from "@/core/routes";
import { space } from "@/theme/tokens";

interface WorkbenchProps {
  readonly subject: Subject;
  readonly onBack: () => void;
}

function Workbench({ subject, onBack }: WorkbenchProps) {
  const { t } = useTranslation(["protractor", "common"]);
  const editor = useEditor(subject);
  const { width, height } = useWindowDimensions();
  const wide = width > height && width >= 560;

  const mainAction = editor.marking ? (
    <Button
      label={t("corners.straighten")}
      disabled={!editor.canStraighten}
      onPress={editor.straighten}
    />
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
        style={styles.save}
      />
    </View>
  );

  return (
    <Page
      title={t("common:tabs.Protractor")}
      onBack={onBack}
      scrolls={false}
      actions={!wide && mainAction}
    >
      <View style={[styles.bench, wide && styles.sideBySide]}>
        <View style={styles.stage}>
          <EditorStage jpeg={subject.photo.jpeg} editor={editor} />
        </View>
        <View style={wide ? styles.sidePanel : styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageContent, styles.controls]}
          >
            <EditorPanel editor={editor} />
          </ScrollView>
          {wide && <View style={styles.sideAction}>{mainAction}</View>}
        </View>
      </View>
    </Page>
  );
}

export function EditorScreen({
  navigation,
}: StackScreenProps<"ProtractorEditor">) {
  // The screen takes the photo over, so that its memory goes with the screen.
  const [subject] = useState(useSubject.getState);
  useEffect(() => useSubject.setState(null, true), []);
  return (
    subject && (
      <Workbench subject={subject} onBack={() => navigation.goBack()} />
    )
  );
}

const styles = StyleSheet.create({
  bench: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  // Fixed shares, so that the picture holds still when the controls change.
  stage: { flex: 3 },
  panel: { flex: 2 },
  sidePanel: { width: 320 },
  controls: { paddingVertical: space.md },
  actions: { flexDirection: "row", gap: space.sm },
  save: { flex: 1 },
  sideAction: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
