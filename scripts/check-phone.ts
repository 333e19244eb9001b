/** Every check of the phone builds that needs no SDK. See docs/phone.md. */
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import {
  buildIn,
  checkBundle,
  checkCodegen,
  checkLinking,
  makeBundle,
} from "./phone/build";
import { report } from "./phone/report";
import { runBundle } from "./phone/run";
import { switchPhoneOn } from "./phone/run/installed-app";

const { values: options } = parseArgs({
  options: {
    bundles: { type: "string" },
    platform: { type: "string" },
    plant: { type: "boolean", default: false },
    only: { type: "string", default: "" },
  },
});

async function check(folder: string): Promise<void> {
  const builds = (["android", "ios"] as const)
    .filter((platform) => platform === (options.platform ?? platform))
    .map((platform) => buildIn(folder, platform));
  if (builds.length === 0) throw new Error("--platform is android or ios");

  await switchPhoneOn();
  for (const build of builds) {
    if (!fs.existsSync(build.script)) makeBundle(build);
    await runBundle(build, new RegExp(options.only), options.plant);
  }
  if (options.bundles) return;
  builds.forEach(checkBundle);
  builds.forEach(checkCodegen);
  checkLinking();
}

// Node exits with success once nothing is left to run, even if a check is still waiting.
const reportHang = () => report("the checks end", ["One waits for ever"]);
process.once("beforeExit", reportHang);

const folder =
  options.bundles ?? fs.mkdtempSync(path.join(os.tmpdir(), "check-phone-"));
void check(path.resolve(folder)).finally(() => {
  process.off("beforeExit", reportHang);
  if (!options.bundles) fs.rmSync(folder, { recursive: true });
});
