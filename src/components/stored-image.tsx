import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { colors, radii, sizes } from "@/theme/tokens";
import { useFileUri } from "./use-file-uri";

interface StoredImageProps {
  /** Phones cache pictures by URI, so a changed picture needs a new path. */
  readonly path: string | null;
  /** Gives the box its size. */
  readonly style: StyleProp<ViewStyle>;
}

/** The whole picture, as a crop would cut the feet off a split. */
export function StoredImage({ path, style }: StoredImageProps) {
  const file = useFileUri(path);
  const [damagedPath, setDamagedPath] = useState<string | null>();
  const missing = file.kind === "missing" || damagedPath === path;
  return (
    <View style={[styles.box, style]}>
      {missing && <ImageOff color={colors.quietText} size={sizes.icon} />}
      {!missing && file.kind === "open" && (
        <Image
          source={{ uri: file.uri }}
          resizeMode="contain"
          onError={() => setDamagedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
});
