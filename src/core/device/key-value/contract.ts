import type { MMKV } from "react-native-mmkv";

/** Any call may throw. On a phone, `files.prepare` must have finished first. */
export declare function keyValueStore(): MMKV;
