// Runs the app's own estimator and rules over images, videos and folders.
import { parseArgs } from "node:util";
import { DEFAULT_JOBS, filesIn, measureAll } from "./pose/measure-all";

const USAGE = "usage: npm run -s measure -- [--json] [--jobs N] PATH...";

const degrees = (value: number | null) =>
  value === null ? "none" : `${value.toFixed(1)}°`;

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: "boolean" }, jobs: { type: "string" } },
  });
  const jobs = Number(values.jobs ?? DEFAULT_JOBS);
  if (positionals.length === 0 || !(jobs >= 1)) throw new Error(USAGE);
  // npm runs scripts in the project's root, wherever it was called from.
  process.chdir(process.env.INIT_CWD ?? ".");
  const files = positionals.flatMap(filesIn);
  if (files.length === 0) throw new Error("No images or videos were found.");
  await measureAll(files, { jobs, measurer: "app" }, (measurement) => {
    const { file, angleDeg, bestDeg, error } = measurement;
    if (error) {
      console.error(`${file}: ${error}`);
      process.exitCode = 1;
    }
    if (values.json) console.log(JSON.stringify(measurement));
    else if (!error)
      console.log(
        `${file}: reading ${degrees(angleDeg)}, best ${degrees(bestDeg)}`,
      );
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(2);
});
