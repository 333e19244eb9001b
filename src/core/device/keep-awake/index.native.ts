// Keeps a phone's screen on.
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from "@sayem314/react-native-keep-awake";
import { useEffect } from "react";
import type * as contract from "./contract";

// The library is a plain switch, so the callers are counted here.
let holders = 0;

export const useKeepAwake: typeof contract.useKeepAwake = (active) => {
  useEffect(() => {
    if (!active) return undefined;
    if (holders++ === 0) activateKeepAwake();
    return () => {
      if (--holders === 0) deactivateKeepAwake();
    };
  }, [active]);
};
