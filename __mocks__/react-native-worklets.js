// Runs worklets on the test's thread, copying values as the library does.
const {
  acrossThreads,
  nativeObject,
  onAppThread,
} = require("@/testing/phone/worklet-runtime");

/** On the way out of a worklet, the library copies bytes as a plain object. */
function refuseBytes(value) {
  if (Object(value) !== value) return;
  if ("byteLength" in value)
    throw new Error("Bytes do not survive scheduleOnRN");
  Object.values(value).forEach(refuseBytes);
}

exports.scheduleOnRN = nativeObject((callback, ...args) => {
  refuseBytes(args);
  const sent = acrossThreads(args);
  void Promise.resolve().then(() => onAppThread(callback)(...sent));
});

exports.scheduleOnRuntime = (_runtime, worklet, ...args) => {
  const [copy, ...sent] = acrossThreads([worklet, ...args]);
  void Promise.resolve().then(() => copy(...sent));
};
