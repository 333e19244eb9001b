import Check from "lucide-react-native/icons/check";
import Download from "lucide-react-native/icons/download";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import type { TakeSharing } from "@/features/video/hooks/use-take-sharing";
import { space } from "@/theme/tokens";

/** The Save and Share buttons, which act on the version that the preview shows. */
export function SharingBar({ sharing }: { readonly sharing: TakeSharing }) {
  const { t } = useTranslation(["common", "video", "sharing"]);
  const { chosen, busy, saved } = sharing;
  const saveLabel = t(
    chosen?.version === "picture" ? "video:savePicture" : "video:saveVideo",
  );
  return (
    <View style={styles.buttons}>
      <Button
        label={saved ? t("sharing:saved") : saveLabel}
        icon={saved ? Check : Download}
        look={saved ? "outlined" : "filled"}
        busy={busy === "save"}
        disabled={busy === "share"}
        onPress={sharing.save}
        style={[styles.button, styles.save]}
      />
      <Button
        label={t("share")}
        icon={Share2}
        look="outlined"
        busy={busy === "share"}
        disabled={busy === "save"}
        onPress={sharing.share}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.md },
  // Save's width ignores its label, so that no button moves when it says Saved.
  save: { flexBasis: 136, flexGrow: 12 },
});
