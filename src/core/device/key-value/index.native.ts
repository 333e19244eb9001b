import { createMMKV, type MMKV } from "react-native-mmkv";
import { DATA_ROOT } from "@/core/device/files/paths.native";

let store: MMKV | undefined;

export function keyValueStore(): MMKV {
  store ??= createMMKV({
    id: "records",
    path: `${DATA_ROOT}/records`,
    // By default MMKV throws the whole file away when its checksum is off.
    recoveryStrategy: "recover-on-error",
  });
  return store;
}
