import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, space } from "@/theme/tokens";
import { AppText } from "./app-text";

interface SheetProps {
  readonly title: string;
  /** A tap outside, Android's back button or Escape. */
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/**
 * Open for as long as it is mounted. It has no animation, so that it is gone at
 * once: iOS attaches a share sheet to whatever is on top.
 */
export function Sheet({ title, onDismiss, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, { paddingTop: top }]}>
        <Pressable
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
    </Modal>
  );
}

const styles = StyleSheet.create({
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
