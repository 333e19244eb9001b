// Runs a release bundle over the stand-in for the native side.
import type { Build } from "../build";
import { attempt } from "../report";
import { BROKEN_PARTS, carryOnWithout } from "./broken-parts";
import { InstalledApp } from "./installed-app";
import { plantFaults } from "./planted-faults";
import {
  beginTake,
  leaveAndErase,
  practise,
  recoverTake,
  review,
  shareFromSettings,
} from "./practice";
import { measurePhotos } from "./protractor";

/** `only` chooses among the launches that follow the first, by their titles. */
export async function runBundle(
  build: Build,
  only: RegExp,
  plants: boolean,
): Promise<void> {
  const app = new InstalledApp(build);
  const titled = (title: string) => `${build.platform}: ${title}`;
  const after = await attempt(
    titled("measures, records, saves and shares"),
    () => app.open(practise),
  );
  if (!after) return;
  if (plants) return plantFaults(build, after, only);

  async function run(title: string, launches: () => Promise<unknown>) {
    if (only.test(title)) await attempt(titled(title), launches);
  }
  const relaunch = (title: string, journey: typeof review, broken?: RegExp) =>
    run(title, () => app.open(journey, { after, broken }));

  await run("recovers a take after a kill", async () =>
    app.open(recoverTake, { after: await app.open(beginTake) }),
  );
  await relaunch("reopens, plays and exports the session", review);
  await relaunch("measures a taken and a chosen photo", measurePhotos);
  await relaunch("shares from Settings", shareFromSettings);
  await relaunch(
    "keeps an interrupted take, and deletes all data",
    leaveAndErase,
  );
  for (const part of BROKEN_PARTS) {
    await relaunch(
      `carries on without ${part.name}`,
      (user) => carryOnWithout(part, user),
      part.broken,
    );
  }
}
