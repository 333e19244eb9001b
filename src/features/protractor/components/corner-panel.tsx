import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AlertText } from "@/components/alert-text";
import { AppText } from "@/components/app-text";
import { Chips } from "@/components/chips";
import { LabelledSwitch } from "@/components/labelled-switch";
import { TextField } from "@/components/text-field";
import {
  CORNER_SHAPES,
  validateCorners,
  type CornerForm,
} from "@/features/protractor/domain/corner-form";
import type { Editor } from "@/features/protractor/hooks/use-editor";
import { colors, space } from "@/theme/tokens";

interface CornerPanelProps {
  readonly editor: Editor;
  readonly form: CornerForm;
}

const SIDE_LENGTH_LIMIT = 7;

/** The four-corner step: the shape, what to do next, and a rectangle's sides. */
export function CornerPanel({ editor, form }: CornerPanelProps) {
  const { t } = useTranslation("protractor");
  const { state, dispatch } = editor;
  const edit = (change: Partial<CornerForm>) =>
    dispatch({ type: "editCorners", change });

  const result = validateCorners(state.photo, form);
  const isValid = typeof result !== "string";
  const usesLens = isValid && !result.square && !result.sideLengths;
  const status = isValid ? (usesLens ? "usesLens" : "ready") : result;
  const message = t(`corners.status.${status}`);
  const isError = status === "notConvex" || (state.fixRefused && !isValid);
  const [first, second] = form.sides;

  return (
    <>
      <LabelledSwitch
        label={t("topDown.label")}
        value
        onChange={(on) => dispatch({ type: "switchFix", on })}
      />
      <Chips
        label={t("corners.shape")}
        options={CORNER_SHAPES}
        labelOf={(shape) => t(`corners.${shape}`)}
        value={form.shape}
        onChange={(shape) => edit({ shape })}
      />
      {isError ? (
        <AlertText variant="label" color={colors.danger}>
          {message}
        </AlertText>
      ) : (
        <AppText variant="caption" color={colors.secondText}>
          {message}
        </AppText>
      )}
      {form.shape === "rectangle" && (
        <View style={styles.sides}>
          {form.sides.map((text, index) => (
            <View key={index} style={styles.side}>
              <TextField
                numeric
                label={t("corners.side", { number: index + 1 })}
                value={text}
                limit={SIDE_LENGTH_LIMIT}
                onChange={(typed) =>
                  edit({
                    sides: index === 0 ? [typed, second] : [first, typed],
                  })
                }
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: "row", gap: space.sm },
  side: { flex: 1 },
});
