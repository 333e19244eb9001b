import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Message } from "@/components/message";

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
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
