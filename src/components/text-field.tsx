import { StyleSheet, TextInput, View } from "react-native";
import { colors, radii, sizes, space } from "@/theme/tokens";
import { AppText, useTypeStyle } from "./app-text";
import { limitEdit } from "./limit-edit";

interface TextFieldProps {
  readonly label: string;
  readonly placeholder?: string;
  readonly value: string;
  readonly onChange: (text: string) => void;
  /** In Unicode characters. `maxLength` would count an emoji twice and may halve it. */
  readonly limit: number;
  readonly multiline?: boolean;
  /** Shows the decimal keypad, and no character count. */
  readonly numeric?: boolean;
}

export function TextField({
  label,
  placeholder,
  value,
  onChange,
  limit,
  multiline = false,
  numeric = false,
}: TextFieldProps) {
  const { lineHeight, ...type } = useTypeStyle("body");
  const length = Array.from(value).length;

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="label">{label}</AppText>
        {!numeric && (
          <AppText variant="caption" color={colors.quietText}>
            {`${length} / ${limit}`}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.quietText}
        value={value}
        onChangeText={(edited) => onChange(limitEdit(value, edited, limit))}
        multiline={multiline}
        inputMode={numeric ? "decimal" : "text"}
        style={[styles.input, type, multiline && styles.tall]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  heading: { flexDirection: "row", justifyContent: "space-between" },
  input: {
    minHeight: sizes.touch,
    padding: space.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
    color: colors.text,
  },
  tall: { minHeight: 96, textAlignVertical: "top" },
});
