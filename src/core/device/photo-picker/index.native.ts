import { CachesDirectoryPath, readdir } from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import { launchImageLibrary } from "react-native-image-picker";
import type * as contract from "./contract";
import { readLooseFile, removeLooseFiles } from "./loose-file.native";

/**
 * Android's picker makes a second copy, location and all, and never names it.
 * The path that it does name may be an original, offered by a file manager.
 */
async function androidCopies(): Promise<string[]> {
  const names = await readdir(CachesDirectoryPath).catch(() => []);
  return names
    .filter((name) => name.startsWith("rn_image_picker_lib_temp_"))
    .map((name) => `${CachesDirectoryPath}/${name}`);
}

export const pickPhoto: typeof contract.pickPhoto = async (maxBytes) => {
  // Given a size or a quality, the picker encodes the photo again and drops its
  // focal length. `compatible` has HEIC turned into JPEG, which Skia can read.
  const { didCancel, assets, errorMessage } = await launchImageLibrary({
    mediaType: "photo",
    assetRepresentationMode: "compatible",
  });
  if (didCancel) return { kind: "cancelled" };
  const { uri, fileSize = 0 } = assets?.[0] ?? {};
  if (!uri) throw new Error(errorMessage ?? "The picker gave no file");
  const path = decodeURIComponent(uri.replace(/^file:\/\//, ""));
  try {
    if (fileSize > maxBytes) return { kind: "tooLarge" };
    return { kind: "picked", bytes: await readLooseFile(path) };
  } finally {
    await removeLooseFiles(
      Platform.OS === "ios" ? [path] : await androidCopies(),
    );
  }
};
