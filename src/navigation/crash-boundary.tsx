// The error boundary of each screen and of the app, and what it shows in their place.
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { PropsWithChildren } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Message } from "@/components/message";
import { describeError } from "@/core/log/describe-error";
import { logError } from "@/core/log/error-log";
import { shareText } from "@/core/sharing/share";
import {
  currentReport,
  reportText,
} from "@/features/diagnostics/domain/report";

interface CrashBoundaryProps {
  /** Its name in the error log. */
  readonly source: string;
  /** Given for a pushed screen, which has no tab bar to leave by. */
  readonly onBack?: () => void;
}

function CrashScreen({
  error,
  resetErrorBoundary,
  onBack,
}: FallbackProps & Pick<CrashBoundaryProps, "onBack">) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Message
          icon={TriangleAlert}
          title={t("crash.title")}
          body={t("crash.body")}
        >
          <Button label={t("tryAgain")} onPress={resetErrorBoundary} />
          <Button
            label={t("crash.share")}
            look="outlined"
            onPress={() => void shareText(reportText(currentReport()))}
          />
          {onBack && (
            <Button label={t("goBack")} look="link" onPress={onBack} />
          )}
          <AppText variant="caption" selectable centered>
            {describeError(error)}
          </AppText>
        </Message>
      </ScrollView>
    </SafeAreaView>
  );
}

/**
 * Metro loads a module at its first use, so a native library that fails to load
 * throws inside the boundary of the screen that needs it.
 */
export function CrashBoundary({
  source,
  onBack,
  children,
}: PropsWithChildren<CrashBoundaryProps>) {
  return (
    <ErrorBoundary
      onError={(error) => logError(source, error)}
      fallbackRender={(crash) => <CrashScreen {...crash} onBack={onBack} />}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
