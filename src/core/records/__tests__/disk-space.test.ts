import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { aTake } from "@/testing/records";
import { watchToasts } from "@/testing/storage";
import { openRecords } from "../all-records";
import { isDiskFull, spaceShortfall } from "../disk-space";
import { takes } from "../takes";

const toasts = watchToasts();
const errorWith = (fields) => Object.assign(new Error("Failed"), fields);

test("a write needs its own size and 20 MB more", async () => {
  disk.capacity = 50e6;
  expect(await spaceShortfall(30e6)).toBe(0);
  expect(await spaceShortfall(33e6)).toBe(3e6);
});

test.each([
  [true, errorWith({ name: "QuotaExceededError" })],
  [true, new Error("write failed: ENOSPC (No space left on device)")],
  [true, errorWith({ code: "NSCocoaErrorDomain:640" })],
  [true, errorWith({ cause: errorWith({ code: "NSPOSIXErrorDomain:28" }) })],
  [false, errorWith({ code: "NSCocoaErrorDomain:6401" })],
  [false, errorWith({ name: "NotFoundError" })],
  [false, undefined],
])("with room reported, a full disk is %s for %j", async (full, error) => {
  expect(await isDiskFull(error)).toBe(full);
});

test("MMKV gives no cause, so a full disk is named from the free space", async () => {
  await openRecords();
  disk.capacity = 4096;
  phone.faultAt = (step) => (/mmkv.set/.test(step) ? "fail" : undefined);
  await takes.put(aTake());
  expect(toasts()).toEqual([expect.stringMatching(/storage is full/)]);
});
