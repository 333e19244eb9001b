import { midpoint, type Point } from "@/core/geometry/point";
import {
  type BlazePoseOutputs,
  decodeBlazePose,
  suggestedCrop,
} from "./blazepose";
import { type Body, buildLegs, hipsOf, reachOf, tipOf } from "./body";
import type { Crop, Pixels } from "./crop";
import { directionOf } from "./direction";
import type { Mode } from "./live-sample";
import { cutPatch, findPatch, type Patch, type Snapshot } from "./patch";

/** A frame for BlazePose to look at, away from the thread that follows her. */
export interface Question extends Snapshot {
  readonly askedAtMs: number;
}

/** BlazePose's answer. Plain data, as it crosses between threads. */
export interface Opinion {
  readonly askedAtMs: number;
  readonly body: Body;
  readonly direction: Mode | null;
  readonly nextCrop: Crop;
  /** The hips, then each shin. */
  readonly patches: readonly Patch[];
}

export interface FollowedOpinion {
  readonly opinion: Opinion;
  /** How far each patch has moved. Empty before the first search; null once one is lost. */
  readonly shifts: readonly Point[] | null;
  /** Where the opinion's joints are by now. */
  readonly body: Body;
}

export function formOpinion(
  question: Question,
  outputs: BlazePoseOutputs,
): Opinion {
  "worklet";
  const body = decodeBlazePose(outputs, question.crop);
  const reach = reachOf(body);
  const hips = hipsOf(body.legs);
  const seat = {
    x: hips.x - (body.neck.x - hips.x) * 0.2,
    y: hips.y - (body.neck.y - hips.y) * 0.2,
  };
  const shins = body.legs.map((leg) => {
    const tip = tipOf(leg);
    const from =
      tip === leg.knee ? midpoint(leg.hip, tip) : midpoint(leg.knee, tip);
    return cutPatch(question, from, tip, 0.14 * reach);
  });
  return {
    askedAtMs: question.askedAtMs,
    body,
    direction: directionOf(outputs, body.legs),
    nextCrop: suggestedCrop(outputs, question.crop),
    patches: [
      cutPatch(question, midpoint(hips, body.neck), seat, 0.36 * reach),
      shins[0],
      shins[1],
    ],
  };
}

export function startFollowing(opinion: Opinion): FollowedOpinion {
  "worklet";
  return { opinion, shifts: [], body: opinion.body };
}

export function follow(
  followed: FollowedOpinion,
  frame: Pixels,
): FollowedOpinion {
  "worklet";
  if (!followed.shifts) return followed;
  const { opinion } = followed;
  const shifts: Point[] = [];
  for (let i = 0; i < opinion.patches.length; i++) {
    const shift = findPatch(
      frame,
      opinion.patches[i],
      followed.shifts[i] ?? null,
    );
    if (!shift) return { opinion, shifts: null, body: followed.body };
    shifts.push(shift);
  }
  const moved = ({ x, y, score }: Body["neck"], by: Point) => ({
    x: x + by.x,
    y: y + by.y,
    score,
  });
  const legs = buildLegs((side, joint) => {
    const leg = opinion.body.legs[side];
    const shin = shifts[side + 1];
    if (joint === "hip") return moved(leg.hip, shifts[0]);
    const isTip = joint === "ankle" || tipOf(leg) === leg.knee;
    return moved(leg[joint], isTip ? shin : midpoint(shifts[0], shin));
  });
  return {
    opinion,
    shifts,
    body: { legs, neck: moved(opinion.body.neck, shifts[0]) },
  };
}
