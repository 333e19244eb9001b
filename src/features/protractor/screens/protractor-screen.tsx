// The Protractor tab: Take photo, Choose from gallery, and the saved measurements.
import Camera from "lucide-react-native/icons/camera";
import DraftingCompass from "lucide-react-native/icons/drafting-compass";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import { Message } from "@/components/message";
import { Page, pageContent } from "@/components/page";
import { RecordRow } from "@/components/record-row";
import { useProtractor } from "@/features/protractor/hooks/use-protractor";
import { useReadingText } from "@/features/protractor/hooks/use-reading-text";
import { formatDateAndTime } from "@/i18n/format";
import { space } from "@/theme/tokens";

export function ProtractorScreen() {
  const { t } = useTranslation(["protractor", "common"]);
  const readingText = useReadingText();
  const { newestFirst, choosing, take, choose, reopen } = useProtractor();

  return (
    <Page title={t("common:tabs.Protractor")} scrolls={false}>
      <FlatList
        data={newestFirst}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={[pageContent, styles.list]}
        ListHeaderComponent={
          <View style={styles.sources}>
            <Button
              label={t("takePhoto")}
              icon={Camera}
              onPress={take}
              style={styles.source}
            />
            <Button
              label={t("choosePhoto")}
              look="outlined"
              icon={Images}
              busy={choosing}
              onPress={choose}
              style={styles.source}
            />
          </View>
        }
        ListEmptyComponent={
          <Message
            icon={DraftingCompass}
            title={t("empty.title")}
            body={t("empty.body")}
          />
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <RecordRow
              imagePath={item.renderedPath}
              angle={readingText(item.angleDeg, item.approximate)}
              title={item.label}
              date={formatDateAndTime(item.createdAt)}
              onPress={() => reopen(item)}
            />
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  // FlatList ignores `gap` when it estimates off-screen rows.
  list: { gap: 0 },
  sources: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  source: { flexGrow: 1, flexBasis: 240 },
  row: { paddingTop: space.md },
});
