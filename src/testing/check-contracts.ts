// Makes `tsc` hold each device's two implementations to its `contract.ts`.
// Callers import the folder: `tsconfig.json` resolves that to the contract, and
// the bundlers resolve it to `index.native` or `index.web`.
import type * as camera from "@/core/device/camera/contract";
import type * as cameraNative from "@/core/device/camera/index.native";
import type * as cameraWeb from "@/core/device/camera/index.web";
import type * as diagnostics from "@/core/device/diagnostics/contract";
import type * as diagnosticsNative from "@/core/device/diagnostics/index.native";
import type * as diagnosticsWeb from "@/core/device/diagnostics/index.web";
import type * as files from "@/core/device/files/contract";
import type * as filesNative from "@/core/device/files/index.native";
import type * as filesWeb from "@/core/device/files/index.web";
import type * as gallery from "@/core/device/gallery/contract";
import type * as galleryNative from "@/core/device/gallery/index.native";
import type * as galleryWeb from "@/core/device/gallery/index.web";
import type * as keepAwake from "@/core/device/keep-awake/contract";
import type * as keepAwakeNative from "@/core/device/keep-awake/index.native";
import type * as keepAwakeWeb from "@/core/device/keep-awake/index.web";
import type * as keyValue from "@/core/device/key-value/contract";
import type * as keyValueNative from "@/core/device/key-value/index.native";
import type * as keyValueWeb from "@/core/device/key-value/index.web";
import type * as modalLayer from "@/core/device/modal-layer/contract";
import type * as modalLayerNative from "@/core/device/modal-layer/index.native";
import type * as modalLayerWeb from "@/core/device/modal-layer/index.web";
import type * as mouseAndKeys from "@/core/device/mouse-and-keys/contract";
import type * as mouseAndKeysNative from "@/core/device/mouse-and-keys/index.native";
import type * as mouseAndKeysWeb from "@/core/device/mouse-and-keys/index.web";
import type * as permissions from "@/core/device/permissions/contract";
import type * as permissionsNative from "@/core/device/permissions/index.native";
import type * as permissionsWeb from "@/core/device/permissions/index.web";
import type * as photoCamera from "@/core/device/photo-camera/contract";
import type * as photoCameraNative from "@/core/device/photo-camera/index.native";
import type * as photoCameraWeb from "@/core/device/photo-camera/index.web";
import type * as photoDecoder from "@/core/device/photo-decoder/contract";
import type * as photoDecoderNative from "@/core/device/photo-decoder/index.native";
import type * as photoDecoderWeb from "@/core/device/photo-decoder/index.web";
import type * as photoPicker from "@/core/device/photo-picker/contract";
import type * as photoPickerNative from "@/core/device/photo-picker/index.native";
import type * as photoPickerWeb from "@/core/device/photo-picker/index.web";
import type * as player from "@/core/device/player/contract";
import type * as playerNative from "@/core/device/player/index.native";
import type * as playerWeb from "@/core/device/player/index.web";
import type * as share from "@/core/device/share/contract";
import type * as shareNative from "@/core/device/share/index.native";
import type * as shareWeb from "@/core/device/share/index.web";
import type * as tilt from "@/core/device/tilt/contract";
import type * as tiltNative from "@/core/device/tilt/index.native";
import type * as tiltWeb from "@/core/device/tilt/index.web";
import type * as videoExport from "@/core/device/video-export/contract";
import type * as videoExportNative from "@/core/device/video-export/index.native";
import type * as videoExportWeb from "@/core/device/video-export/index.web";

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
