// Makes the release bundles as Gradle and Xcode do, and checks them without running them.
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { readBundle } from "./bundle";
import { strayFiles } from "./contents";
import { missingApis } from "./hermes";
import { unlinkedLibraries, type LinkConfig } from "./linking";
import { report } from "./report";
import type { Platform } from "./rules/source";
import { checkWorklets } from "./worklets";

const ROOT = path.resolve(__dirname, "../..");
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

/** What Metro writes for one platform. */
export interface Build {
  readonly platform: Platform;
  readonly script: string;
  readonly assets: string;
}

export const buildIn = (folder: string, platform: Platform): Build => ({
  platform,
  script: path.join(folder, `${platform}.js`),
  assets: path.join(folder, `${platform}.assets`),
});

export function makeBundle({ platform, script, assets }: Build): void {
  process.env.SHARED_TRANSFORMS = path.join(path.dirname(script), "transforms");
  for (const folder of [assets, process.env.SHARED_TRANSFORMS]) {
    fs.mkdirSync(folder, { recursive: true });
  }
  // Gradle and Xcode do not minify for Hermes either.
  cli(
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    `--config=${path.join(__dirname, "metro.config.js")}`,
    "--dev=false",
    "--minify=false",
    "--max-workers=2",
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${assets}`,
  );
}

/** These reach the branches that no run takes. */
export function checkBundle({ platform, script }: Build): void {
  const bytecode = `${script}.hbc`;
  // A release adds the optimiser, which takes eight times as long.
  run(HERMESC, "-O0", "-w", "-emit-binary", "-out", bytecode, script);
  report(`${platform}: compiles to Hermes bytecode`, []);

  const { sources } = JSON.parse(fs.readFileSync(`${script}.map`, "utf8")) as {
    sources: string[];
  };
  const bundle = readBundle(fs.readFileSync(script, "utf8"), sources, ROOT);
  const ours = bundle.filter((file) => file.ours).length;
  report(`${platform}: our ${ours} files are for release`, strayFiles(bundle));
  const { count, faults } = checkWorklets(bundle);
  report(
    `${platform}: our ${count} worklets reach only worklets`,
    count > 0 ? faults : ["found none, so their compiled form has changed"],
  );
  report(`${platform}: our code keeps to Hermes's APIs`, missingApis(bundle));
}

export function checkCodegen({ platform, assets }: Build): void {
  const folder = `${assets}.codegen`;
  const script = "scripts/generate-codegen-artifacts.js";
  run(
    process.execPath,
    path.join(REACT_NATIVE, script),
    `--path=${ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
  );
  const count = fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile()).length;
  report(
    `${platform}: codegen writes ${count} files`,
    count > 0 ? [] : ["it found no native specs"],
  );
}

export function checkLinking(): void {
  const config = JSON.parse(cli("config")) as LinkConfig;
  const count = Object.keys(config.dependencies).length;
  report(
    `${count} libraries link on both platforms`,
    unlinkedLibraries(config),
  );
}
