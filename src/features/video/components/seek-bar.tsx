import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { useSize } from "@/components/use-size";
import { useArrowKeys } from "@/core/device/mouse-and-keys";
import type { Span } from "@/core/overlay/track";
import { formatClock } from "@/i18n/format";
import { colors, radii, sizes } from "@/theme/tokens";

export interface Mark {
  readonly atSec: number;
  readonly chosen: boolean;
}

/** Times are in seconds of the take. */
interface SeekBarProps {
  readonly span: Span;
  readonly atSec: number;
  readonly marks: readonly Mark[];
  /** Spoken after the time. */
  readonly reading: string | null;
  readonly onSeek: (seconds: number) => void;
}

const KNOB = 16;
const STEP_SEC = 1;
const STEPS = [{ name: "increment" }, { name: "decrement" }];

/**
 * The video's time line, with a mark at each hold. A tap, a drag, the
 * arrow keys or a screen reader's swipe seeks.
 */
export function SeekBar({
  span: { start, end },
  atSec,
  marks,
  reading,
  onSeek,
}: SeekBarProps) {
  const { t } = useTranslation("video");
  const [size, onLayout] = useSize();
  const length = Math.max(1, (size?.width ?? 0) - KNOB);
  const pixelsPerSec = length / (end - start || 1);
  const played = (atSec - start) * pixelsPerSec;
  // The bar renders for every video frame, and a take may have hundreds of holds.
  const ticks = useMemo(
    () =>
      marks
        .filter((mark) => mark.atSec >= start && mark.atSec <= end)
        .map((mark, index) => (
          <View
            key={index}
            style={[
              styles.mark,
              mark.chosen && styles.chosenMark,
              { left: (mark.atSec - start) * pixelsPerSec },
            ]}
          />
        )),
    [marks, start, end, pixelsPerSec],
  );

  // `locationX` is correct only while the finger is over the bar.
  const leftEdge = useRef(0);
  function seekToTouch({ nativeEvent }: GestureResponderEvent) {
    const along = nativeEvent.pageX - leftEdge.current - KNOB / 2;
    onSeek(start + along / pixelsPerSec);
  }
  function startDrag(event: GestureResponderEvent) {
    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    seekToTouch(event);
    // On Android this keeps the page from scrolling under the drag.
    return true;
  }

  const keysRef = useArrowKeys(({ x, y }) =>
    onSeek(atSec + (x - y) * STEP_SEC),
  );

  return (
    <View
      ref={keysRef}
      accessible
      tabIndex={0}
      // `role="slider"` has no iOS trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={t("player.position")}
      aria-valuemin={0}
      aria-valuemax={Math.floor(end - start)}
      aria-valuenow={Math.floor(atSec - start)}
      aria-valuetext={[formatClock(atSec - start), reading]
        .filter(Boolean)
        .join(", ")}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(atSec + (actionName === "increment" ? STEP_SEC : -STEP_SEC))
      }
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={seekToTouch}
      style={styles.bar}
    >
      <View pointerEvents="none" style={styles.rail}>
        <View style={[styles.played, { width: played }]} />
        {ticks}
        <View style={[styles.knob, { left: played }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: sizes.touch, justifyContent: "center" },
  rail: {
    height: 4,
    justifyContent: "center",
    marginHorizontal: KNOB / 2,
    borderRadius: radii.round,
    backgroundColor: colors.secondText,
  },
  played: {
    height: "100%",
    borderRadius: radii.round,
    backgroundColor: colors.bright,
  },
  mark: {
    position: "absolute",
    width: 1,
    height: 10,
    backgroundColor: colors.onRoomQuiet,
  },
  chosenMark: {
    zIndex: 1,
    width: 4,
    height: 22,
    marginLeft: -2,
    borderRadius: radii.round,
    backgroundColor: colors.arc,
  },
  knob: {
    position: "absolute",
    zIndex: 2,
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radii.round,
    backgroundColor: colors.onRoom,
  },
});
