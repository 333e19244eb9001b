// Tours the whole app again and again. Each kind of step in the fake libraries
// fails the first time that it is reached, and must leave its cause in the log.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { clearErrorLog, loggedErrors } from "@/core/log/error-log";
import { aScene, floorPhoto } from "@/testing/floor-photos";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone } from "@/testing/phone/fake-phone";
import { mountApp, settle } from "@/testing/phone/mount-app";
import { perform } from "@/testing/phone/scripted-output";
import { skipTime } from "@/testing/phone/skip-time";
import { lift } from "@/testing/scripted-poses";

jest.mock("@/core/device/pose-feed/frame-output.native", () =>
  require("@/testing/phone/scripted-output"),
);

let inSettings = false;

/** Such as `fs.writeFile thumbs`: the call, and the folder or key that it is for. */
function kindOf(step) {
  const [call, target = ""] = step.split(" ");
  // Settings lists every folder at once, and so has one failure to report.
  if (inSettings && /exists|readDir/.test(call)) return "listing in Settings";
  const place = target.replace(/^.*\/(data|caches)\/?/, "").split(/\W/)[0];
  return `${call} ${place}`.trim();
}

let steps = 0;

/** Waits until the libraries have been left alone for a while. */
async function quiet() {
  for (let seen = -1; seen !== steps; await settle()) seen = steps;
}

/** After a failure, a control may rightly be missing. */
async function tapIfThere(name, role = "button") {
  const [control] = screen.queryAllByRole(role, { name, disabled: false });
  if (control) fireEvent.press(control);
  await quiet();
}

async function tour() {
  // A launch that cannot read the records offers to try again.
  const mounting = mountApp();
  await quiet();
  while (screen.queryByText("Something went wrong"))
    await tapIfThere("Try again");
  await mounting;

  act(() => perform([null]));
  await tapIfThere("Record");
  act(() => perform(lift({ angleDeg: 100 })));
  await quiet();
  skipTime(2000);
  for (const name of ["Stop", "Save video to gallery", "Share", "Done"])
    await tapIfThere(name);

  await tapIfThere("Protractor", "tab");
  for (const name of ["Take photo", "Take photo", "Save"])
    await tapIfThere(name);

  inSettings = true;
  await tapIfThere("Settings", "tab");
  for (const name of [/Delete all videos/, "Delete videos"])
    await tapIfThere(name);
  screen.unmount();
  await quiet();
  inSettings = false;
}

test("every failure of a native library leaves its cause in the log", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  const scene = aScene({ size: { width: 120, height: 160 } });
  fakeCamera.photo = await floorPhoto(scene).jpeg().toBuffer();
  fakePermissions.status.set("CAMERA", "granted");

  const failed = [];
  phone.faultAt = (step) => {
    steps++;
    const kind = kindOf(step);
    if (failed.includes(kind)) return undefined;
    failed.push(kind);
    throw new Error(`Fault [${kind}]`);
  };

  let log = "";
  for (let before = -1; before < failed.length;) {
    before = failed.length;
    await tour();
    log += JSON.stringify(loggedErrors());
    clearErrorLog();
  }
  logged.mockRestore();

  expect(failed.filter((kind) => !log.includes(`[${kind}]`))).toEqual([]);
  expect(failed).toEqual(
    expect.arrayContaining([
      "recorder.start",
      "recorder.close",
      "player.load videos",
      "share.open",
      "camera.photo",
      "fs.unlink videos",
      expect.stringMatching(/^gallery.save/),
      expect.stringMatching(/^mmkv.set/),
    ]),
  );
}, 240_000);
