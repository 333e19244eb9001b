// Makes `tsc` hold each device's two implementations to its `contract.ts`.
// Callers import the folder: `tsconfig.json` resolves that to the contract, and
// the bundlers resolve it to `index.native` or `index.web`.
import type * as camera from "./camera/contract";
import type * as cameraNative from "./camera/index.native";
import type * as cameraWeb from "./camera/index.web";
import type * as diagnostics from "./diagnostics/contract";
import type * as diagnosticsNative from "./diagnostics/index.native";
import type * as diagnosticsWeb from "./diagnostics/index.web";
import type * as files from "./files/contract";
import type * as filesNative from "./files/index.native";
import type * as filesWeb from "./files/index.web";
import type * as gallery from "./gallery/contract";
import type * as galleryNative from "./gallery/index.native";
import type * as galleryWeb from "./gallery/index.web";
import type * as keepAwake from "./keep-awake/contract";
import type * as keepAwakeNative from "./keep-awake/index.native";
import type * as keepAwakeWeb from "./keep-awake/index.web";
import type * as keyValue from "./key-value/contract";
import type * as keyValueNative from "./key-value/index.native";
import type * as keyValueWeb from "./key-value/index.web";
import type * as modalLayer from "./modal-layer/contract";
import type * as modalLayerNative from "./modal-layer/index.native";
import type * as modalLayerWeb from "./modal-layer/index.web";
import type * as mouseAndKeys from "./mouse-and-keys/contract";
import type * as mouseAndKeysNative from "./mouse-and-keys/index.native";
import type * as mouseAndKeysWeb from "./mouse-and-keys/index.web";
import type * as permissions from "./permissions/contract";
import type * as permissionsNative from "./permissions/index.native";
import type * as permissionsWeb from "./permissions/index.web";
import type * as photoCamera from "./photo-camera/contract";
import type * as photoCameraNative from "./photo-camera/index.native";
import type * as photoCameraWeb from "./photo-camera/index.web";
import type * as photoDecoder from "./photo-decoder/contract";
import type * as photoDecoderNative from "./photo-decoder/index.native";
import type * as photoDecoderWeb from "./photo-decoder/index.web";
import type * as photoPicker from "./photo-picker/contract";
import type * as photoPickerNative from "./photo-picker/index.native";
import type * as photoPickerWeb from "./photo-picker/index.web";
import type * as player from "./player/contract";
import type * as playerNative from "./player/index.native";
import type * as playerWeb from "./player/index.web";
import type * as share from "./share/contract";
import type * as shareNative from "./share/index.native";
import type * as shareWeb from "./share/index.web";
import type * as tilt from "./tilt/contract";
import type * as tiltNative from "./tilt/index.native";
import type * as tiltWeb from "./tilt/index.web";
import type * as videoExport from "./video-export/contract";
import type * as videoExportNative from "./video-export/index.native";
import type * as videoExportWeb from "./video-export/index.web";

type Implements<Contract, Native extends Contract, Web extends Contract> = [
  Native,
  Web,
];

export type Implementations = [
  Implements<typeof camera, typeof cameraNative, typeof cameraWeb>,
  Implements<
    typeof diagnostics,
    typeof diagnosticsNative,
    typeof diagnosticsWeb
  >,
  Implements<typeof files, typeof filesNative, typeof filesWeb>,
  Implements<typeof gallery, typeof galleryNative, typeof galleryWeb>,
  Implements<typeof keepAwake, typeof keepAwakeNative, typeof keepAwakeWeb>,
  Implements<typeof keyValue, typeof keyValueNative, typeof keyValueWeb>,
  Implements<typeof modalLayer, typeof modalLayerNative, typeof modalLayerWeb>,
  Implements<
    typeof mouseAndKeys,
    typeof mouseAndKeysNative,
    typeof mouseAndKeysWeb
  >,
  Implements<
    typeof permissions,
    typeof permissionsNative,
    typeof permissionsWeb
  >,
  Implements<
    typeof photoCamera,
    typeof photoCameraNative,
    typeof photoCameraWeb
  >,
  Implements<
    typeof photoDecoder,
    typeof photoDecoderNative,
    typeof photoDecoderWeb
  >,
  Implements<
    typeof photoPicker,
    typeof photoPickerNative,
    typeof photoPickerWeb
  >,
  Implements<typeof player, typeof playerNative, typeof playerWeb>,
  Implements<typeof share, typeof shareNative, typeof shareWeb>,
  Implements<typeof tilt, typeof tiltNative, typeof tiltWeb>,
  Implements<
    typeof videoExport,
    typeof videoExportNative,
    typeof videoExportWeb
  >,
];
