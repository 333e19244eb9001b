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
/** Four stacked chips over the controls, at the normal text size. */
const MIN_PREVIEW_HEIGHT = 250;
/** One line of the details always shows under the preview. */
const LINE_PEEK = 30;
/** Under a preview this tall, the top of the next part shows too, as a cue to scroll. */
const TALL_PREVIEW = { height: 360, peek: 72 };

function stackedPreviewHeight(room: number): number {
  const tall = room - TALL_PREVIEW.peek >= TALL_PREVIEW.height;
  const peek = tall ? TALL_PREVIEW.peek : LINE_PEEK;
  return Math.max(MIN_PREVIEW_HEIGHT, room - peek);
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
  const [top, onTopLayout] = useSize();
  const fixed = twoColumns || only === "preview";
  const pageHeight = (page?.height ?? 0) - 2 * MARGIN;
  const underResult = pageHeight - (top?.height ?? 0) - MARGIN;
  const previewHeight = fixed ? pageHeight : stackedPreviewHeight(underResult);

  const resultBlock = (
    <View onLayout={onTopLayout} style={[styles.stack, only && styles.hidden]}>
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
