// Lays a session's page out in one column or two, and sizes the preview to fit.
import type { ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSize } from "@/components/use-size";
import { sizes, space } from "@/theme/tokens";

interface SessionLayoutProps {
  readonly twoColumns: boolean;
  /** Gives one part the whole page. The other parts stay mounted. */
  readonly only: "preview" | "details" | null;
  readonly result: ReactNode;
  /** Given the height that keeps it and the result in sight together. */
  readonly preview: (maxHeight: number) => ReactNode;
  readonly details: ReactNode;
  /** Pinned under the second column. One column uses the page's bottom bar. */
  readonly actions: ReactNode;
}

const MARGIN = space.md;
/** Fits four stacked chips over the controls, at the normal text size. */
const ALL_CHIPS_HEIGHT = 250;
/** With less room than this the preview keeps its height, and the page scrolls to it. */
const MIN_PREVIEW_HEIGHT = 180;

/** Where there is room, the top of the details stays in sight as a cue to scroll. */
function stackedPreviewHeight(room: number): number {
  if (room < MIN_PREVIEW_HEIGHT) return ALL_CHIPS_HEIGHT;
  if (room < ALL_CHIPS_HEIGHT) return room;
  const detailsShown = room >= 432 ? 72 : 30;
  return Math.max(ALL_CHIPS_HEIGHT, room - detailsShown);
}

/** A phone on its side, or a wide window. */
export function useTwoColumns(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/**
 * The result over the preview, or beside it. The preview keeps its place in the
 * tree, so that turning the phone or enlarging does not restart the video.
 */
export function SessionLayout({
  twoColumns,
  only,
  result,
  preview,
  details,
  actions,
}: SessionLayoutProps) {
  const [page, onPageLayout] = useSize();
  const [resultSize, onResultLayout] = useSize();
  const fixed = twoColumns || only === "preview";
  const pageHeight = (page?.height ?? 0) - 2 * MARGIN;
  const underResult = pageHeight - (resultSize?.height ?? 0) - MARGIN;
  const previewHeight = fixed ? pageHeight : stackedPreviewHeight(underResult);

  const resultBlock = (
    <View
      onLayout={onResultLayout}
      style={[styles.stack, only && styles.hidden]}
    >
      {result}
    </View>
  );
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
      {!twoColumns && resultBlock}
      <View
        style={[
          fixed && styles.previewColumn,
          only === "details" && styles.hidden,
        ]}
      >
        {preview(previewHeight)}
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
              {resultBlock}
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
  content: {
    gap: MARGIN,
    paddingHorizontal: space.lg,
    paddingVertical: MARGIN,
  },
  column: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
  fixed: { height: "100%", flexDirection: "row" },
  previewColumn: { flex: 1 },
  detailsColumn: { flex: 1, maxWidth: sizes.column },
  stack: { gap: MARGIN },
  hidden: { display: "none" },
});
