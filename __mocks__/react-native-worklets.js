const {
  acrossThreads,
  nativeObject,
  onAppThread,
} = require("@/testing/phone/worklet-runtime");

exports.scheduleOnRN = nativeObject((callback, ...args) => {
  const sent = acrossThreads(args);
  void Promise.resolve().then(() => onAppThread(callback)(...sent));
});

exports.createSynchronizable = (initial) => {
  let value = acrossThreads(initial);
  const get = () => acrossThreads(value);
  return nativeObject({
    getDirty: get,
    getBlocking: get,
    setBlocking(next) {
      value = acrossThreads(typeof next === "function" ? next(get()) : next);
    },
  });
};
