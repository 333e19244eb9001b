import { createMMKV, type MMKV } from "react-native-mmkv";

// In a browser MMKV keeps its values in localStorage.
const store = createMMKV({ id: "records" });

export function keyValueStore(): MMKV {
  return store;
}
