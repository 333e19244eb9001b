// As HybridMMKV.cpp: every call is synchronous, and a failed write throws.
const { disk } = require("@/testing/phone/fake-disk");
const { phone } = require("@/testing/phone/fake-phone");

const step =
  (name, call) =>
  (key, ...rest) => {
    phone.step(`mmkv.${name} ${key}`);
    return call(key, ...rest);
  };

exports.createMMKV = () => ({
  getString: step("getString", (key) => disk.values.get(key)),
  set: step("set", (key, value) => void disk.values.set(key, value)),
  remove: step("remove", (key) => disk.values.delete(key)),
  contains: (key) => disk.values.has(key),
  getAllKeys: () => [...disk.values.keys()],
});
