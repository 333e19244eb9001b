// It loads a file that is on the fake disk, and reports an error for any other.
const { useEffect, useEffectEvent, useImperativeHandle } = require("react");
const { disk } = require("@/testing/phone/fake-disk");
const { phone } = require("@/testing/phone/fake-phone");
const { fakePlayer } = require("@/testing/phone/fake-player");

function Video({ ref, ...props }) {
  const { uri } = props.source;
  useImperativeHandle(ref, () => ({
    seek: (seconds) => void (fakePlayer.atSec = seconds),
  }));

  useEffect(() => {
    fakePlayer.props = props;
    if (!props.disableAudioSessionManagement) {
      fakePlayer.tookAudioSession = true;
    }
    return () => void (fakePlayer.props = null);
  });

  const load = useEffectEvent(() => {
    try {
      phone.step(`player.load ${uri}`);
      if (!disk.files.has(uri.replace(/^file:\/\//, ""))) throw new Error(uri);
    } catch (error) {
      return props.onError({ error: { errorString: error.message } });
    }
    fakePlayer.atSec = 0;
    props.onLoad({ currentTime: 0 });
  });
  useEffect(() => {
    const timer = setTimeout(load, 0);
    return () => clearTimeout(timer);
  }, [uri]);

  return null;
}

module.exports = { Video };
