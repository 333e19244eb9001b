/** Every check of the phone builds that needs no SDK. See docs/phone.md. */
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { readBundle } from "./phone/bundle";
import { missingAssets, strayFiles } from "./phone/contents";
import { missingApis } from "./phone/hermes";
import { unlinkedLibraries, type LinkConfig } from "./phone/linking";
import { checkWorklets } from "./phone/worklets";

const ROOT = path.resolve(__dirname, "..");
const REACT_NATIVE = path.join(ROOT, "node_modules/react-native");
const HERMESC = path.join(
  ROOT,
  "node_modules/hermes-compiler/hermesc",
  process.platform === "darwin" ? "osx-bin" : "linux64-bin",
  "hermesc",
);

function run(command: string, ...args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(command, args, {
    cwd: ROOT,
    encoding: "utf8",
    maxBuffer: 2 ** 26,
  });
  if (error) throw error;
  if (status !== 0) {
    throw new Error(`${command} ${args.join(" ")}\n${stdout}${stderr}`);
  }
  return stdout;
}

const cli = (...args: string[]) =>
  run(process.execPath, path.join(REACT_NATIVE, "cli.js"), ...args);

function filesIn(folder: string): string[] {
  return fs
    .readdirSync(folder, { recursive: true, encoding: "utf8" })
    .map((name) => path.join(folder, name))
    .filter((file) => fs.statSync(file).isFile());
}

function report(what: string, faults: readonly string[]): void {
  console.log(`${faults.length === 0 ? "ok  " : "FAIL"} ${what}`);
  for (const fault of faults) console.log(`       ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}

function checkBundle(platform: string, out: string): void {
  const [script, map, bytecode, assets] = ["js", "map", "hbc", "assets"].map(
    (kind) => path.join(out, `${platform}.${kind}`),
  );
  fs.mkdirSync(assets);
  // Gradle and Xcode do not minify for Hermes either.
  cli(
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    `--config=${path.join(__dirname, "phone/metro.config.js")}`,
    "--dev=false",
    "--minify=false",
    "--max-workers=2",
    `--bundle-output=${script}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${assets}`,
  );
  run(HERMESC, "-O", "-w", "-emit-binary", "-out", bytecode, script);
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  report(`${platform}: compiles to ${megabytes} MB of Hermes bytecode`, []);

  const { sources } = JSON.parse(fs.readFileSync(map, "utf8")) as {
    sources: string[];
  };
  const bundle = readBundle(fs.readFileSync(script, "utf8"), sources, ROOT);
  const ours = bundle.filter((file) => file.ours).length;
  report(`${platform}: our ${ours} files are for release`, strayFiles(bundle));
  report(
    `${platform}: models and fonts are emitted`,
    missingAssets(
      bundle,
      filesIn(assets).map((file) => fs.readFileSync(file)),
      (name) => fs.readFileSync(path.join(ROOT, name)),
    ),
  );
  const { count, faults } = checkWorklets(bundle);
  report(
    `${platform}: our ${count} worklets reach only worklets`,
    count > 0 ? faults : ["found none, so their compiled form has changed"],
  );
  report(`${platform}: our code keeps to Hermes's APIs`, missingApis(bundle));
}

function checkCodegen(platform: string, out: string): void {
  const folder = path.join(out, `${platform}.codegen`);
  const script = "scripts/generate-codegen-artifacts.js";
  run(
    process.execPath,
    path.join(REACT_NATIVE, script),
    `--path=${ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
  );
  const count = filesIn(folder).length;
  report(
    `${platform}: codegen writes ${count} files`,
    count > 0 ? [] : ["it found no native specs"],
  );
}

function checkLinking(): void {
  const config = JSON.parse(cli("config")) as LinkConfig;
  const count = Object.keys(config.dependencies).length;
  report(
    `${count} libraries link on both platforms`,
    unlinkedLibraries(config),
  );
}

const out = fs.mkdtempSync(path.join(os.tmpdir(), "check-phone-"));
process.env.SHARED_TRANSFORMS = fs.mkdtempSync(path.join(out, "transforms-"));
try {
  for (const platform of ["android", "ios"]) {
    checkBundle(platform, out);
    checkCodegen(platform, out);
  }
  checkLinking();
} finally {
  fs.rmSync(out, { recursive: true });
}
