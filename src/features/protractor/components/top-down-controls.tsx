import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AlertText } from "@/components/alert-text";
import { Button } from "@/components/button";
import { LabelledSwitch } from "@/components/labelled-switch";
import type { Editor } from "@/features/protractor/hooks/use-editor";
import { colors } from "@/theme/tokens";

/** The top-down switch, what it did or why it is unreliable, and the way to the corners. */
export function TopDownControls({ editor }: { readonly editor: Editor }) {
  const { t } = useTranslation("protractor");
  const { state, dispatch } = editor;
  const { topDownMethod } = state.draft;
  const usesTilt = state.photo.tilt && topDownMethod !== "fourPoint";
  const isOn = topDownMethod !== "none";
  const warning = state.fixRefused ? "veeOffFloor" : editor.warning;

  return (
    <>
      <View>
        <LabelledSwitch
          label={t("topDown.label")}
          detail={warning ? undefined : t(`topDown.${topDownMethod}`)}
          value={isOn}
          onChange={(on) => dispatch({ type: "switchFix", on })}
        />
        {warning && (
          <AlertText variant="label" color={colors.caution}>
            {t(`topDown.${warning}`)}
          </AlertText>
        )}
      </View>
      {(isOn || state.fixRefused) && (
        <Button
          label={t(usesTilt ? "corners.useInstead" : "corners.move")}
          look="outlined"
          onPress={() => dispatch({ type: "openCorners" })}
        />
      )}
    </>
  );
}
