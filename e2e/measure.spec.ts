import sharp from "sharp";
import { button, expect, openTab, test } from "./support/app";
import { dancerVideo, LANDSCAPE, PORTRAIT } from "./support/dancer-video";
import {
  bestAngle,
  expectBestNear,
  holdAt,
  holding,
  liveAngle,
  storedSessions,
  timeline,
} from "./support/measuring";
import { storedFile, storedPaths } from "./support/storage";

const SEEN = { settings: { firstRunDone: true } };
const isLegLine = ([red, green, blue]) =>
  red < 110 && green > 170 && blue > 200;

/** How many of the four bones have a line at their middle in a picture of the frame. */
async function bonesUnderLines(picture, video, mirrored) {
  const { data, info } = await sharp(picture)
    .flop(mirrored)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const scale = info.width / video.size.width;
  // About half the width of her calf.
  const reach = Math.ceil(0.016 * Math.min(info.width, info.height));
  const hasLine = (a, b) => {
    const [x, y] = [a.x + b.x, a.y + b.y].map((sum) =>
      Math.round((sum / 2) * scale),
    );
    for (let row = y - reach; row <= y + reach; row++) {
      for (let column = x - reach; column <= x + reach; column++) {
        if (isLegLine(data.subarray((row * info.width + column) * 3)))
          return true;
      }
    }
    return false;
  };
  const { standing, working } = video.jointsAt(0.5);
  return [standing, working]
    .flatMap(({ hip, knee, ankle }) => [
      hasLine(hip, knee),
      hasLine(knee, ankle),
    ])
    .filter(Boolean).length;
}

for (const [degrees, shape, size, viewport] of [
  [90, "portrait", PORTRAIT, { width: 390, height: 844 }],
  [45, "landscape", LANDSCAPE, { width: 844, height: 390 }],
]) {
  test(`check 3: ${degrees}° in ${shape} reads within 4° on both cameras, with the lines on her legs`, async ({
    openApp,
  }) => {
    const video = holding(degrees, size, {
      facing: degrees === 90 ? "left" : "right",
    });
    const page = await openApp({
      camera: video.path,
      records: SEEN,
      context: { viewport },
    });
    for (const mirrored of [true, false]) {
      await expectBestNear(page, degrees);
      expect(Math.abs((await liveAngle(page)) - degrees)).toBeLessThanOrEqual(
        4,
      );
      await expect
        .poll(async () =>
          bonesUnderLines(
            await page.locator("video").screenshot(),
            video,
            mirrored,
          ),
        )
        .toBe(4);
      await button(page, "Flip camera").click();
      await button(page, "Reset best").click();
    }
  });
}

test("an arabesque files itself under Back with its thumbnail, and outlasts a restart", async ({
  openApp,
}) => {
  const video = holding(95, PORTRAIT, { direction: "back" });
  let page = await openApp({ camera: video.path });
  await expectBestNear(page, 95);
  await expect(page.getByRole("radio", { name: "Back" })).toBeChecked();
  await openTab(page, "History");
  await expect(page.getByRole("alert")).toContainText("Saved to History: Back");
  await expect(page.locator("video")).toHaveCount(0);

  page = await openApp();
  await openTab(page, "History");
  const [session, ...others] = await storedSessions(page);
  expect(others).toEqual([]);
  await expect(
    page.getByRole("button", { name: `${session.bestAngleDeg.toFixed(1)}°` }),
  ).toBeVisible();
  const thumbnail = await storedFile(page, session.thumbnailPath);
  expect(await sharp(thumbnail).metadata()).toMatchObject({
    format: "jpeg",
    width: 270,
    height: 480,
  });
  const frame = await storedFile(
    page,
    session.thumbnailPath.replace("thumbs", "frames"),
  );
  expect(await sharp(frame).metadata()).toMatchObject(PORTRAIT);
  expect(await bonesUnderLines(frame, video, false)).toBe(0);
  expect(await bonesUnderLines(thumbnail, video, false)).toBe(4);
});

test("check 4: when she leaves the frame, the best does not change", async ({
  openApp,
}) => {
  const steps = [...holdAt(90, 8), { kind: "away", seconds: 8 }];
  const page = await openApp({ camera: dancerVideo(timeline(steps)).path });
  await expectBestNear(page, 90);
  await expect(page.getByText("Step fully into frame")).toBeVisible();
  const best = await bestAngle(page);
  await page.waitForTimeout(2000);
  await expect(page.getByText("Step fully into frame")).toBeVisible();
  await expect(
    page.getByRole("img", { name: /^Side · (last )?held \d/ }),
  ).toBeVisible();
  expect(await bestAngle(page)).toBe(best);
});

test("an empty room gives no session, and its advice leaves room for the picture and for Record", async ({
  openApp,
}) => {
  const room = dancerVideo(timeline([{ kind: "away", seconds: 1 }]));
  const page = await openApp({ camera: room.path });
  const hint = page.getByText("Step fully into frame");
  await expect(hint).toBeVisible();
  const picture = () => page.locator("video").boundingBox();

  await button(page, "Got it").click();
  await expect
    .poll(async () => {
      const { width, height } = await picture();
      return (width * height) / (390 * 844);
    })
    .toBeGreaterThan(0.37);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByText("Phone at hip height")).toBeVisible();
  await expect.poll(async () => (await picture()).y).toBeLessThan(20);
  await expect(button(page, "Record")).toBeInViewport({ ratio: 1 });

  await openTab(page, "History");
  await expect(page.getByText("No sessions yet")).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
});

test("check 2: a denied camera shows the gate with Open Settings", async ({
  openApp,
}) => {
  const page = await openApp({ camera: "denied" });
  await button(page, "Open Settings").click();
  await expect(page.getByRole("alert")).toContainText(
    "allow access for this site",
  );
});

test("without a camera, a message links to the Protractor", async ({
  openApp,
}) => {
  const page = await openApp({ camera: "none" });
  await expect(page.getByText("No camera was found")).toBeVisible();
  await button(page, "Open Protractor").click();
  await expect(button(page, "Choose from gallery")).toBeVisible();
});

test("a busy camera says so", async ({ openApp }) => {
  const page = await openApp({
    camera: "none",
    initScript: () => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException("In use", "NotReadableError"));
    },
  });
  await expect(page.getByText("another app is using the camera")).toBeVisible();
});

test("a model that does not load says so, and can be tried again", async ({
  openApp,
}) => {
  const page = await openApp({ camera: holding(90).path });
  await page
    .context()
    .route("**/*.tflite", (route) => route.fulfill({ body: "damaged" }));
  await page.reload();
  await expect(page.getByText("The pose model did not load")).toBeVisible();
  await page.context().unrouteAll();
  await button(page, "Try again").click();
  await expectBestNear(page, 90);
});
