import { useIsFocused } from "@react-navigation/native";
import { useReducer, useRef } from "react";
import { useAppInFront } from "@/core/device/app-state";
import type { Seekable } from "@/core/device/player";
import { AT_REST, playbackAfter } from "@/features/video/domain/playback";

/** Play from this near the end starts again. */
const END_SEC = 0.1;

/**
 * Drives a `VideoSurface`. The surface is put away whenever it is out of sight
 * or `suspended`, so that it holds neither the sound nor a decoder.
 */
export function usePlayback(durationSec: number, suspended: boolean) {
  const [playback, happen] = useReducer(playbackAfter, AT_REST);
  const surface = useRef<Seekable>(null);
  const focused = useIsFocused();
  const inFront = useAppInFront();
  if ((suspended || !focused || !inFront) && playback.stage !== "poster") {
    happen({ kind: "putAway" });
  }

  function seek(seconds: number) {
    const atSec = Math.max(0, Math.min(seconds, durationSec));
    happen({ kind: "seek", atSec });
    if (playback.stage === "ready") surface.current?.seek(atSec);
  }

  return {
    ...playback,
    seek,

    toggle() {
      if (playback.playing) return happen({ kind: "pause" });
      if (playback.atSec >= durationSec - END_SEC) seek(0);
      happen({ kind: "play" });
    },

    pauseAt(seconds: number) {
      happen({ kind: "pause" });
      seek(seconds);
    },

    surfaceProps: {
      ref: surface,
      playing: playback.playing && playback.stage === "ready",
      onReady() {
        if (playback.stage !== "loading") return;
        if (playback.atSec > 0) surface.current?.seek(playback.atSec);
        happen({ kind: "ready" });
      },
      onTime: (atSec: number) => happen({ kind: "time", atSec }),
      onHalt: (reason: "ended" | "interrupted") =>
        happen(
          reason === "ended"
            ? { kind: "ended", atSec: durationSec }
            : { kind: "pause" },
        ),
      onError: () => happen({ kind: "failed" }),
    },
  };
}
