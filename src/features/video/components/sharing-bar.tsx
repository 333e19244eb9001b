import Check from "lucide-react-native/icons/check";
import Download from "lucide-react-native/icons/download";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Chips } from "@/components/chips";
import { settings } from "@/core/records/settings";
import type { SessionSharing } from "@/features/video/hooks/use-session-sharing";
import { colors, space } from "@/theme/tokens";

interface SharingBarProps {
  readonly sharing: SessionSharing;
  /** Adds a Done button. */
  readonly onDone?: () => void;
}

/** The choice of version over Save and Share, for a page's bottom bar. */
export function SharingBar({ sharing, onDone }: SharingBarProps) {
  const { t } = useTranslation(["common", "video", "sharing"]);
  const { chosen, versions, lack, busy, saved } = sharing;
  const saveLabel = t(
    chosen === "picture" ? "video:savePicture" : "video:saveVideo",
  );
  return (
    <>
      {chosen && chosen !== "picture" && versions.length > 1 && (
        <Chips
          label={t("video:versionLabel")}
          options={versions}
          labelOf={(version) => t(`video:version.${version}`)}
          value={chosen}
          onChange={(videoVersion) => settings.change({ videoVersion })}
          disabled={busy !== null}
        />
      )}
      {lack && (
        <AppText variant="caption" color={colors.secondText}>
          {t(`video:lack.${lack}`)}
        </AppText>
      )}
      <View style={styles.buttons}>
        {chosen && (
          <>
            <Button
              label={saved ? t("sharing:saved") : saveLabel}
              icon={saved ? Check : Download}
              look={saved ? "outlined" : "filled"}
              busy={busy === "save"}
              disabled={busy === "share"}
              onPress={sharing.save}
              style={[styles.button, onDone ? styles.ownRow : styles.sharedRow]}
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
          </>
        )}
        {onDone && (
          <Button
            label={t("done")}
            look={saved || !chosen ? "filled" : "outlined"}
            disabled={busy !== null}
            onPress={onDone}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
  // Save's width ignores its label, so that no button moves when it says Saved.
  ownRow: { flexBasis: 288 },
  sharedRow: { flexBasis: 160, flexGrow: 12 },
});
