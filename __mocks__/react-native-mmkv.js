// As HybridMMKV.cpp: every call is synchronous, and a failed write throws.
const { disk } = require("@/testing/phone/fake-disk");
const { phone } = require("@/testing/phone/fake-phone");

const step =
  (name, call) =>
  (key, ...rest) => {
    phone.step(`mmkv.${name} ${key}`);
    return call(key, ...rest);
  };

const records = {
  getString: step("getString", (key) => disk.values.get(key)),
  set: step("set", (key, value) => void disk.values.set(key, value)),
  remove: step("remove", (key) => disk.values.delete(key)),
  contains: (key) => disk.values.has(key),
  getAllKeys: () => [...disk.values.keys()],
};

// The error log has a store of its own, which no injected fault counts as a step.
const logValues = new Map();
phone.onReset(() => logValues.clear());

const errorLog = {
  getString: (key) => logValues.get(key),
  set: (key, value) => void (phone.dead || logValues.set(key, value)),
  remove: (key) => logValues.delete(key),
};

exports.createMMKV = ({ id }) => (id === "error-log" ? errorLog : records);
