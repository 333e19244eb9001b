// Text in the app's type scale, with a font that has the language's letters.
import { useTranslation } from "react-i18next";
import { Text, type TextProps, type TextStyle } from "react-native";
import { colors, fonts, typeScale } from "@/theme/tokens";

type Variant = keyof typeof typeScale;

interface AppTextProps extends TextProps {
  readonly variant?: Variant;
  readonly color?: string;
  readonly centered?: boolean;
}

/** Our fonts have no Korean or Japanese, and Lexend has no Cyrillic. */
export function useTypeStyle(variant: Variant): TextStyle {
  const language = useTranslation().i18n.resolvedLanguage;
  const { face, ...size } = typeScale[variant];
  if (face !== "bold" && (language === "ko" || language === "ja")) {
    return { ...size, fontWeight: face === "regular" ? "400" : "600" };
  }
  const cyrillicTitle = face === "display" && language === "ru";
  return { ...size, fontFamily: fonts[cyrillicTitle ? "bold" : face] };
}

export function AppText({
  variant = "body",
  color = colors.text,
  centered = false,
  style,
  ...rest
}: AppTextProps) {
  const type = useTypeStyle(variant);
  const isHeading = variant === "title" || variant === "heading";
  return (
    <Text
      role={isHeading ? "heading" : undefined}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={variant === "figure" ? 1.2 : 2}
      style={[type, { color, textAlign: centered ? "center" : "auto" }, style]}
      {...rest}
    />
  );
}
