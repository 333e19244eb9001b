// Runs the app's own pose pipeline over images, videos and folders.
import { parseArgs } from "node:util";
import { DEFAULT_JOBS, filesIn, measureAll } from "./pose/measure-all";
import { DEFAULT_SPEED, type Measurement } from "./pose/measure-file";

const USAGE = `usage: npm run -s measure -- [OPTION]... PATH...

Reads images, videos and folders of them as the app reads its camera.

  --json         one JSON line a file
  --jobs N       processes to use (default ${DEFAULT_JOBS})
  --fps N        for videos, the frames analysed a second, from 2 to 120
                 (default ${DEFAULT_SPEED.fps}; a slow phone manages about 6)
  --verify-ms N  for videos, how long the second model takes over one check
                 (default ${DEFAULT_SPEED.verifyMs}; a slow phone takes about 1000)
  --help         this text

Each line has these fields, which are null when there is nothing to report:

  angleDeg       the last frame's reading
  bestDeg        the highest held extension or split
  peakDeg        the highest reading shown
  direction      the best's: side, front or back; a straddle is side
  split          whether the best is a split on the floor`;

function numberOption(
  name: string,
  text: string | undefined,
  [min, max]: [number, number],
): number | undefined {
  if (text === undefined) return undefined;
  const value = text.trim() === "" ? NaN : Number(text);
  if (value >= min && value <= max) return value;
  throw new Error(`--${name} takes a number from ${min} to ${max}`);
}

const degrees = (value: number | null) =>
  value === null ? "none" : `${value.toFixed(1)}°`;

function describe({
  file,
  angleDeg,
  bestDeg,
  peakDeg,
  direction,
  split,
}: Measurement) {
  const name = [direction, split && "split"].filter(Boolean).join(" ");
  const best = degrees(bestDeg) + (name ? ` (${name})` : "");
  return `${file}: reading ${degrees(angleDeg)}, best ${best}, peak ${degrees(peakDeg)}`;
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      json: { type: "boolean" },
      jobs: { type: "string" },
      fps: { type: "string" },
      "verify-ms": { type: "string" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return console.log(USAGE);
  const jobs = numberOption("jobs", values.jobs, [1, 256]) ?? DEFAULT_JOBS;
  const speed = {
    fps: numberOption("fps", values.fps, [2, 120]) ?? DEFAULT_SPEED.fps,
    verifyMs:
      numberOption("verify-ms", values["verify-ms"], [0, 60_000]) ??
      DEFAULT_SPEED.verifyMs,
  };
  if (positionals.length === 0) throw new Error(USAGE);
  // npm runs scripts in the project's root, wherever it was called from.
  process.chdir(process.env.INIT_CWD ?? ".");
  const files = positionals.flatMap(filesIn);
  if (files.length === 0) throw new Error("No images or videos were found.");
  await measureAll(files, { jobs, measurer: "app", speed }, (measurement) => {
    const { file, error } = measurement;
    if (error) {
      console.error(`${file}: ${error}`);
      process.exitCode = 1;
    }
    if (values.json) console.log(JSON.stringify(measurement));
    else if (!error) console.log(describe(measurement));
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(2);
});
