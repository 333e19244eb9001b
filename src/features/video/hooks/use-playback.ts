// Connects the playback reducer to a `VideoSurface`, to play one span of the take.
import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useReducer, useRef, useState } from "react";
import { useAppInFront } from "@/core/device/app-state";
import type { Seekable } from "@/core/device/player";
import { logError } from "@/core/log/error-log";
import type { Span } from "@/core/overlay/track";
import {
  initialPlayback,
  playbackReducer,
  type Cue,
} from "@/features/video/domain/playback";

/**
 * The surface loads behind the poster, so that a newly chosen video plays at
 * once. It is released while out of sight or `suspended`.
 */
export function usePlayback(
  span: Span,
  holdSec: number,
  cue: Cue | null,
  suspended: boolean,
) {
  const [playback, dispatch] = useReducer(
    playbackReducer,
    span,
    initialPlayback,
  );
  const { surface, seek } = playback;
  const playing = playback.state === "playing";

  const focused = useIsFocused();
  const inFront = useAppInFront();
  const wanted = focused && inFront && !suspended;
  if (wanted === (surface === "released")) {
    dispatch({ kind: wanted ? "load" : "release" });
  }

  const [followedCue, setFollowedCue] = useState(cue);
  if (cue !== followedCue) {
    setFollowedCue(cue);
    dispatch({ kind: "choose", span });
    if (cue?.kind === "jump") dispatch({ kind: "seek", atSec: holdSec });
    if (cue?.kind === "play" && wanted) dispatch({ kind: "play" });
  } else if (
    span.start !== playback.span.start ||
    span.end !== playback.span.end
  ) {
    dispatch({ kind: "adjust", span });
  }

  const ref = useRef<Seekable>(null);
  const toSec = playback.state === "poster" ? holdSec : seek.toSec;
  // A layout effect, so that the decoder seeks while the overlay is being painted.
  useLayoutEffect(() => {
    if (surface === "ready") ref.current?.seek(toSec);
  }, [surface, seek, toSec]);

  return {
    surface,
    playing,
    atSec: playback.atSec,
    showsVideo: surface === "ready" && playback.state !== "poster",
    toggle: () => dispatch({ kind: playing ? "pause" : "play" }),
    seek: (atSec: number) => dispatch({ kind: "seek", atSec }),

    surfaceProps: {
      ref,
      playing: playing && surface === "ready",
      onReady: () => dispatch({ kind: "ready" }),
      onTime: (atSec: number) => dispatch({ kind: "time", atSec }),
      onStop: (reason: "ended" | "interrupted") =>
        dispatch({ kind: reason === "ended" ? "ended" : "pause" }),
      onError(cause: unknown) {
        logError("player.play", cause);
        dispatch({ kind: "failed" });
      },
    },
  };
}

export type PlaybackControls = ReturnType<typeof usePlayback>;
