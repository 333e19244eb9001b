// Picks a photo with react-native-image-picker, and removes the copies that it makes.
import { CachesDirectoryPath, readdir } from "@dr.pogodin/react-native-fs";
import ImageEditor from "@react-native-community/image-editor";
import { Platform } from "react-native";
import { launchImageLibrary } from "react-native-image-picker";
import {
  subsampledSize,
  SUBSAMPLING,
} from "@/core/device/photo-decoder/size-limits";
import type { Size } from "@/core/geometry/point";
import { logError } from "@/core/log/error-log";
import type * as contract from "./contract";
import { readTempFile, removeTempFiles } from "./temp-files.native";

/**
 * Android's picker leaves a second copy, with its location, and does not return
 * its path. The path that it does return may be an original from a file manager,
 * so its copies are found by name.
 */
async function androidCopies(): Promise<string[]> {
  const names = await readdir(CachesDirectoryPath).catch((error: unknown) => {
    logError("picker.listCopies", error);
    return [];
  });
  return names
    .filter((name) => name.startsWith("rn_image_picker_lib_temp_"))
    .map((name) => `${CachesDirectoryPath}/${name}`);
}

/**
 * Android subsamples while decoding, and copies the orientation and focal length.
 * Both sizes are upright. On iOS this library would decode at full size.
 */
async function readSubsampled(uri: string, size: Size): Promise<Uint8Array> {
  const { path } = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    // An exact multiple, or rounding would reach past the decoded bitmap.
    size: {
      width: size.width * SUBSAMPLING,
      height: size.height * SUBSAMPLING,
    },
    displaySize: size,
    format: "jpeg",
  });
  return readTempFile(path).finally(() => removeTempFiles([path]));
}

export const pickPhoto: typeof contract.pickPhoto = async (maxBytes) => {
  // Given a size or a quality, the picker encodes the photo again and drops its
  // focal length. `compatible` has HEIC turned into JPEG, which Skia can read.
  const { didCancel, assets, errorCode, errorMessage } =
    await launchImageLibrary({
      mediaType: "photo",
      assetRepresentationMode: "compatible",
    });
  if (didCancel) return { kind: "cancelled" };
  const { uri, fileSize = 0, width = 0, height = 0 } = assets?.[0] ?? {};
  if (!uri)
    throw new Error(errorMessage ?? errorCode ?? "The picker gave no file");
  const path = decodeURIComponent(uri.replace(/^file:\/\//, ""));
  try {
    if (fileSize > maxBytes) return { kind: "tooLarge" };
    const smaller =
      Platform.OS === "android" && subsampledSize({ width, height });
    const reading = smaller ? readSubsampled(uri, smaller) : readTempFile(path);
    return { kind: "picked", bytes: await reading };
  } finally {
    await removeTempFiles(
      Platform.OS === "ios" ? [path] : await androidCopies(),
    );
  }
};
