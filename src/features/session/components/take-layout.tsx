// Lays a take's page out in one column or two.
import type { ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSize } from "@/components/use-size";
import { sizes, space } from "@/theme/tokens";

interface TakeLayoutProps {
  readonly twoColumns: boolean;
  /** Gives one part the whole page. The other parts stay mounted. */
  readonly only: "preview" | "details" | null;
  /** Comes first, so that it needs no scrolling. */
  readonly warning: ReactNode;
  /** Given the height to fill, or null where the page scrolls. */
  readonly preview: (height: number | null) => ReactNode;
  readonly details: ReactNode;
  /** Pinned under the second column. One column uses the page's bottom bar. */
  readonly actions: ReactNode;
}

const MARGIN = space.md;

/** A phone on its side, or a wide window. */
export function useTwoColumns(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/**
 * The preview over the details, or beside them. The preview keeps its place in the
 * tree, so that turning the phone or enlarging does not restart the video.
 */
export function TakeLayout({
  twoColumns,
  only,
  warning,
  preview,
  details,
  actions,
}: TakeLayoutProps) {
  const [page, onPageLayout] = useSize();
  const fixed = twoColumns || only === "preview";
  const pageHeight = Math.max(0, (page?.height ?? 0) - 2 * MARGIN);
  return (
    <ScrollView
      scrollEnabled={!fixed}
      keyboardShouldPersistTaps="handled"
      onLayout={onPageLayout}
      contentContainerStyle={[
        styles.content,
        fixed ? styles.fixed : styles.column,
      ]}
    >
      {!twoColumns && warning}
      <View
        style={[
          fixed && styles.previewColumn,
          only === "details" && styles.hidden,
        ]}
      >
        {preview(fixed ? pageHeight : null)}
      </View>
      <View
        style={[
          styles.stack,
          twoColumns && styles.detailsColumn,
          only === "preview" && styles.hidden,
        ]}
      >
        {twoColumns ? (
          <>
            <ScrollView
              nestedScrollEnabled
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.stack}
            >
              {warning}
              {details}
            </ScrollView>
            {actions}
          </>
        ) : (
          details
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: MARGIN },
  column: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
  fixed: { height: "100%", flexDirection: "row", gap: MARGIN },
  previewColumn: { flex: 1.25 },
  detailsColumn: { flex: 1, maxWidth: sizes.column },
  stack: { gap: space.sm },
  hidden: { display: "none" },
});
