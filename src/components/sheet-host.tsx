// Draws the open bottom sheets, stacked in one modal layer.
import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModalLayer } from "@/core/device/modal-layer";
import { colors, radii, sizes, space } from "@/theme/tokens";
import { useAnnouncement } from "./alert-text";
import { AppText } from "./app-text";
import { QuestionSheet } from "./question-sheet";
import { useOpenSheets, type SheetProps } from "./sheet";
import { TapShield } from "./tap-shield";
import { Touchable } from "./touchable";

function SheetView({ title, onDismiss, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <View style={[styles.scrim, { paddingTop: top }]}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        style={styles.sheet}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + space.xl },
        ]}
      >
        <AppText variant="heading">{title}</AppText>
        {children}
      </ScrollView>
    </View>
  );
}

function OpenSheets({ children }: PropsWithChildren) {
  const sheets = [...useOpenSheets()];
  const top = sheets.at(-1)?.[1];
  return (
    <>
      <View aria-hidden={Boolean(top)} collapsable={false} style={styles.app}>
        {children}
      </View>
      {top && (
        <ModalLayer label={top.title} onRequestClose={top.onDismiss}>
          {sheets.map(([id, sheet]) => (
            <View
              key={id}
              aria-hidden={sheet !== top}
              style={StyleSheet.absoluteFill}
            >
              <SheetView {...sheet} />
            </View>
          ))}
          {/* In a browser this layer lies over the root's shield. */}
          <TapShield />
        </ModalLayer>
      )}
    </>
  );
}

/** Shows every `Sheet`, and what `confirm` asks, over its children. Mount it once. */
export function SheetHost({ children }: PropsWithChildren) {
  return (
    <>
      <OpenSheets>{children}</OpenSheets>
      <QuestionSheet />
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 0,
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl },
});
