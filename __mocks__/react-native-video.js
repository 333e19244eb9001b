// The fake player as a component.
const { useEffect, useEffectEvent, useImperativeHandle } = require("react");
const { fakePlayer, loadInPlayer } = require("@/testing/phone/fake-player");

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
    const failure = loadInPlayer(uri);
    if (failure) props.onError(failure);
    else props.onLoad({ currentTime: 0 });
  });
  useEffect(() => {
    const timer = setTimeout(load, 0);
    return () => clearTimeout(timer);
  }, [uri]);

  return null;
}

module.exports = { Video };
