import type { ReactVideoProps } from "react-native-video";
import { phone } from "./fake-phone";

export const fakePlayer = {
  /** The mounted player's props, through which a test sends its events. */
  props: null as ReactVideoProps | null,
  /** Where it was last told to go. */
  atSec: 0,
  /** Whether a player was allowed to manage iOS's audio session, which recording needs. */
  tookAudioSession: false,
};

phone.onReset(() => {
  fakePlayer.atSec = 0;
  fakePlayer.tookAudioSession = false;
});
