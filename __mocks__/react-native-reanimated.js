// Shared values and reactions on one thread, and the gravity sensor. The rest is
// what react-native-gesture-handler asks of Reanimated.
const { useEffect, useState } = require("react");
const { fakeTilt } = require("@/testing/phone/fake-tilt");

const reactions = new Set();

function sharedValue(value) {
  return {
    _isReanimatedSharedValue: true,
    get: () => value,
    set(next) {
      value = typeof next === "function" ? next(value) : next;
      reactions.forEach((reaction) => reaction());
    },
  };
}

function useAnimatedReaction(prepare, react) {
  const [last] = useState({ value: null });
  useEffect(() => {
    const reaction = () => {
      const [value, previous] = [prepare(), last.value];
      Object.assign(last, { value });
      if (value !== previous) react(value, previous);
    };
    reactions.add(reaction);
    reaction();
    return () => reactions.delete(reaction);
  });
}

const gravity = { get: fakeTilt.reading };

module.exports = {
  __esModule: true,
  default: { createAnimatedComponent: (component) => component },
  SensorType: { GRAVITY: 3 },
  useAnimatedSensor: () => ({ sensor: gravity }),
  useSharedValue: (initial) => useState(() => sharedValue(initial))[0],
  useAnimatedReaction,

  isSharedValue: (value) => value?._isReanimatedSharedValue === true,
  isWorkletFunction: (value) => Boolean(value?.__workletHash),
  useHandler: () => ({ context: useState({})[0], doDependenciesDiffer: false }),
  useEvent: (handler) => handler,
  useComposedEventHandler: (handlers) => (event) =>
    handlers.forEach((handler) => handler?.(event)),
};
