import type { SkImage } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";
import { decodeImage } from "@/core/overlay/decode-image";

/** The decoded photo, for as long as the component shows it. */
export function usePhotoImage(jpeg: Uint8Array): SkImage | null {
  const [image, setImage] = useState<SkImage | null>(null);
  useEffect(() => {
    const decoded = decodeImage(jpeg);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Skia's memory is an outside resource, which only an effect can free
    setImage(decoded);
    return () => {
      setImage(null);
      decoded?.dispose();
    };
  }, [jpeg]);
  return image;
}
