// Replaces the app when a render or the launch throws, and logs why.
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Message } from "@/components/message";
import { logError } from "@/core/log/error-log";

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  useEffect(() => logError("app.crash", error), [error]);
  return (
    <Message
      icon={TriangleAlert}
      title={t("crash.title")}
      body={t("crash.body")}
    >
      <Button label={t("tryAgain")} onPress={resetErrorBoundary} />
    </Message>
  );
}
