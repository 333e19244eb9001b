import type { ReactVideoProps } from "react-native-video";
import { disk, pathOf } from "./fake-disk";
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

/** Opens a file as the native player does. Returns its error event, if it cannot. */
export function loadInPlayer(uri: string) {
  try {
    phone.step(`player.load ${uri}`);
    disk.read(pathOf(uri));
  } catch (error) {
    return { error: { errorString: (error as Error).message } };
  }
  fakePlayer.atSec = 0;
  return null;
}
