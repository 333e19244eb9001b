// The facts that Technical details shows, and the plain text that it shares.
import type { PoseStats } from "@/core/device/pose-feed/status";
import type { LoggedError } from "@/core/log/error-log";

interface Versions {
  readonly app: string;
  readonly reactNative: string;
  readonly system: string;
}

/** In English, whatever the app's language, as the report is for its developers. */
const LABELS = {
  app: "App",
  reactNative: "React Native",
  system: "System",
  cameraSize: "Camera size",
  fps: "Frames a second",
  verifyMs: "Second model (ms)",
};

type FactName = keyof typeof LABELS;

/** A figure is null until it has been measured. */
type Facts = readonly (readonly [FactName, string | null])[];

export function collectFacts(
  versions: Versions,
  pose: PoseStats | null,
): Facts {
  return [
    ["app", versions.app],
    ["reactNative", versions.reactNative],
    ["system", versions.system],
    ["cameraSize", pose && `${pose.size.width} × ${pose.size.height}`],
    ["fps", pose?.fps?.toFixed(0) ?? null],
    ["verifyMs", pose?.verifyMs?.toFixed(0) ?? null],
  ];
}

export const errorTitle = ({ source, count }: LoggedError) =>
  count > 1 ? `${source} ×${count}` : source;

export const errorTime = ({ at }: LoggedError) =>
  `${at.slice(0, 19).replace("T", " ")} UTC`;

export function reportText(facts: Facts, errors: readonly LoggedError[]) {
  return [
    ...facts.map(([name, value]) => `${LABELS[name]}: ${value ?? "-"}`),
    `Errors: ${errors.length}`,
    ...errors.map(
      (error) => `\n${errorTime(error)} ${errorTitle(error)}\n${error.message}`,
    ),
  ].join("\n");
}
