import { files } from "@/core/device/files";
import { launch } from "@/navigation/launch";
import { aTake } from "@/testing/records";
import { storeTakes } from "@/testing/storage";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { takeInReview } from "../close-take";

test("a hold that a cut-off video does not reach is not placed on another moment", async () => {
  const videoPath = "videos/a.mp4";
  const holds = [{ atSec: 4 }, { atSec: 12 }];
  storeTakes(aTake({ id: "a", stage: "open", videoPath, holds }));
  await files.write(videoPath, await fakeVideoBytes({ seconds: 9 }));
  await launch();
  expect(takeInReview()).toMatchObject({ durationSec: 9, videoPath, holds });
});
