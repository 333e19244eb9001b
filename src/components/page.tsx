// A screen's frame: header, body and action bar, clear of the insets and keyboard.
import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, space } from "@/theme/tokens";
import { AppText } from "./app-text";
import { BackButton } from "./back-button";
import { useKeyboardShown } from "./use-keyboard-shown";

interface PageProps {
  readonly title: string;
  /** A pushed screen has a back button. Otherwise the page is a tab with a large title. */
  readonly pushed?: boolean;
  /** At the right end of a pushed screen's header. */
  readonly headerAction?: ReactNode;
  /** Off for a child that scrolls or fills by itself; give a list `pageContent`. */
  readonly scrolls?: boolean;
  /** The main actions, in a white bar at the bottom. */
  readonly actions?: ReactNode;
  readonly children: ReactNode;
}

export function Page({
  title,
  pushed = false,
  headerAction,
  scrolls = true,
  actions,
  children,
}: PageProps) {
  const insets = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  // Under a tab, the tab bar keeps clear of the home bar.
  const bottom = { paddingBottom: pushed ? insets.bottom : 0 };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Edge to edge, Android keeps some of the padding once the keyboard has gone.
      enabled={keyboardShown}
      style={styles.page}
    >
      <View style={[styles.header, sides, { paddingTop: insets.top }]}>
        {pushed ? (
          <View style={styles.pushedHeader}>
            <View style={styles.headerStart}>
              <BackButton />
            </View>
            <AppText variant="heading" centered style={styles.pushedTitle}>
              {title}
            </AppText>
            <View style={styles.headerEnd}>
              {headerAction ?? <View style={styles.noAction} />}
            </View>
          </View>
        ) : (
          <AppText variant="title" style={styles.tabTitle}>
            {title}
          </AppText>
        )}
      </View>
      <View style={[styles.body, sides, !actions && bottom]}>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={pageContent}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {actions ? (
        <View style={[styles.bar, sides, bottom]}>
          <View style={styles.barContent}>{actions}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const column = {
  width: "100%",
  maxWidth: sizes.column,
  alignSelf: "center",
} as const;

export const pageContent = {
  ...column,
  flexGrow: 1,
  gap: space.md,
  padding: space.lg,
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  tabTitle: {
    ...column,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pushedHeader: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
  },
  headerStart: { flexGrow: 1, alignItems: "flex-start" },
  headerEnd: { flexGrow: 1, alignItems: "flex-end" },
  noAction: { width: sizes.touch },
  pushedTitle: { flexShrink: 1 },
  body: { flex: 1 },
  bar: {
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  barContent: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
