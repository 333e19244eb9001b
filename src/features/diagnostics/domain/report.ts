// The facts that Technical details shows, and the plain text that it shares.
import { describeSystem } from "@/core/device/diagnostics";
import { poseStats } from "@/core/device/pose-feed/status";
import { loggedErrors, type LoggedError } from "@/core/log/error-log";
// eslint-disable-next-line no-restricted-imports -- the versions are stated only there
import manifest from "../../../../package.json";

/** In English, whatever the app's language, as the report is for its developers. */
const LABELS = {
  app: "App",
  reactNative: "React Native",
  system: "System",
  cameraSize: "Camera size",
  fps: "Frames a second",
  verifyMs: "Second model (ms)",
};

interface Report {
  /** A figure is null until it has been measured. */
  readonly facts: readonly (readonly [keyof typeof LABELS, string | null])[];
  /** Newest first. */
  readonly errors: readonly LoggedError[];
}

export function currentReport(): Report {
  const pose = poseStats();
  return {
    facts: [
      ["app", manifest.version],
      ["reactNative", manifest.dependencies["react-native"]],
      ["system", describeSystem()],
      ["cameraSize", pose && `${pose.size.width} × ${pose.size.height}`],
      ["fps", pose?.fps?.toFixed(0) ?? null],
      ["verifyMs", pose?.verifyMs?.toFixed(0) ?? null],
    ],
    errors: [...loggedErrors()].reverse(),
  };
}

export const errorTitle = ({ source, count }: LoggedError) =>
  count > 1 ? `${source} ×${count}` : source;

export const errorTime = ({ at }: LoggedError) =>
  `${at.slice(0, 19).replace("T", " ")} UTC`;

export function reportText({ facts, errors }: Report) {
  return [
    ...facts.map(([name, value]) => `${LABELS[name]}: ${value ?? "-"}`),
    `Errors: ${errors.length}`,
    ...errors.map(
      (error) => `\n${errorTime(error)} ${errorTitle(error)}\n${error.message}`,
    ),
  ].join("\n");
}
