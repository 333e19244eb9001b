// Runs worklets as plain functions on the test's thread. `check:phone` runs them
// as a phone does, from their source and with copies of their values.
const later = (task, ...args) =>
  void Promise.resolve().then(() => task(...args));

exports.createWorkletRuntime = () => ({});
exports.scheduleOnRN = later;
exports.scheduleOnRuntime = (_runtime, ...call) => later(...call);
