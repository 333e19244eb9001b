// A release build installed on the fake phone, whose storage lasts between launches.
import fs from "node:fs";
import path from "node:path";
import vm from "node:vm";
import { disk } from "@/testing/phone/fake-disk";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone } from "@/testing/phone/fake-phone";
import { fakeWebView } from "@/testing/phone/fake-web-view";
import type { Build } from "../build";
import { clock } from "../native/clock";
import { IOS_BUNDLE } from "../native/core-modules";
import { launch } from "../native/launch";
import { loadCanvasKit } from "../native/skia";
import { exportPage } from "./export-page";
import { standInFrame } from "./studio";
import { User } from "./user";

/** Call once. From then on this process, and so each fake, keeps the phone's time. */
export async function switchPhoneOn(): Promise<void> {
  await loadCanvasKit();
  Object.assign(globalThis, clock.timers);
  performance.now = clock.now;
}

const copyStorage = (
  from: Pick<typeof disk, "files" | "folders" | "modifiedMs" | "values">,
) => ({
  files: new Map(from.files),
  folders: new Set(from.folders),
  modifiedMs: new Map(from.modifiedMs),
  values: new Map(from.values),
});

/** What a killed app leaves behind. */
export interface Remains {
  readonly storage: ReturnType<typeof copyStorage>;
  readonly permissions: typeof fakePermissions.status;
}

interface Circumstances {
  /** Without it, this is the first launch. */
  readonly after?: Remains;
  /** The native parts that are missing, or their calls that fail. */
  readonly broken?: RegExp;
}

export class InstalledApp {
  private readonly bundle: vm.Script;
  private readonly resources = new Map<string, string>();

  constructor(
    private readonly build: Build,
    edit = (code: string) => code,
  ) {
    const { platform, script, assets } = build;
    this.bundle = new vm.Script(edit(fs.readFileSync(script, "utf8")), {
      filename: script,
    });
    for (const name of fs.readdirSync(assets, {
      recursive: true,
      encoding: "utf8",
    })) {
      const key =
        platform === "ios" ? `${IOS_BUNDLE}/${name}` : path.basename(name);
      this.resources.set(key, path.join(assets, name));
    }
  }

  /** Launches the app, uses it and kills it. Rejects at the first fault. */
  async open(
    journey: (user: User) => Promise<void>,
    { after, broken }: Circumstances = {},
  ): Promise<Remains> {
    phone.reset();
    phone.become(this.build.platform === "ios" ? "ios" : "android14");
    Object.assign(
      disk,
      { resources: this.resources },
      after && copyStorage(after.storage),
    );
    fakePermissions.status = new Map(after?.permissions);
    fakeWebView.page = exportPage;
    standInFrame();

    const running = launch(this.bundle, broken);
    try {
      const user = new User(running, broken !== undefined);
      await journey(user);
      await user.wait(500);
    } finally {
      running.kill();
    }
    if (broken && !running.app.hasMetBrokenPart)
      throw new Error(`The app never used ${broken}`);
    return {
      storage: copyStorage(disk),
      permissions: new Map(fakePermissions.status),
    };
  }
}
