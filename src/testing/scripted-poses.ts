// The test version of `PoseEstimator`: it replays poses, so no camera is needed.
import type { Point } from "@/core/geometry/point";
import type { Mode } from "@/core/pose/live-sample";
import type {
  FrameInfo,
  JointName,
  PoseEstimator,
  PoseFrame,
} from "@/core/pose/pose-frame";
import { jointsIn } from "./dancer/skeleton";

export interface ScriptedPose {
  readonly angleDeg: number;
  /** Joints that are not named score 0.9. The right leg is the working one. */
  readonly scores?: Partial<Record<JointName, number>>;
  readonly person?: number;
  readonly confirmed?: boolean;
  /** False for a plié and the like. By default, any pose from 20° up is one. */
  readonly isExtension?: boolean;
  readonly isSplit?: boolean;
  readonly direction?: Mode;
}

/** One entry a frame: an angle, a pose in detail, or null for an empty room. */
export type Script = readonly (number | ScriptedPose | null)[];

/** Lowers the leg for long enough to end a lift. */
export const STAND: Script = Array<number>(7).fill(10);

/** One whole lift: she stands, holds the pose and lowers her leg. */
export function lift(pose: number | ScriptedPose): Script {
  return [10, ...Array<typeof pose>(6).fill(pose), ...STAND];
}

function poseFrameOf(pose: ScriptedPose, frame: FrameInfo): PoseFrame {
  const { angleDeg, scores, person = 1, confirmed = true, direction } = pose;
  const { standing, working } = jointsIn(frame, {
    angleDeg,
    direction: direction ?? "side",
    facing: "right",
  });
  const scored = (name: JointName, at: Point) => ({
    ...at,
    score: scores?.[name] ?? 0.9,
  });
  return {
    timestampMs: frame.timestampMs,
    keypoints: {
      leftHip: scored("leftHip", standing.hip),
      leftKnee: scored("leftKnee", standing.knee),
      leftAnkle: scored("leftAnkle", standing.ankle),
      rightHip: scored("rightHip", working.hip),
      rightKnee: scored("rightKnee", working.knee),
      rightAnkle: scored("rightAnkle", working.ankle),
    },
    person,
    status: confirmed ? "verified" : "unverified",
    poseClass:
      (pose.isExtension ?? angleDeg >= 20)
        ? {
            isSplit: pose.isSplit ?? false,
            direction: direction ?? null,
            isOversplit: angleDeg > 180,
          }
        : null,
  };
}

/** The room is empty once the script has run out. */
export function scriptedEstimator(script: Script): PoseEstimator<FrameInfo> {
  let next = 0;
  return {
    estimate(frame) {
      const entry = script[next++] ?? null;
      if (entry === null) return null;
      return poseFrameOf(
        typeof entry === "number" ? { angleDeg: entry } : entry,
        frame,
      );
    },
  };
}
