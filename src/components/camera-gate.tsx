// The camera permission gate: it asks, explains a refusal, and checks again on return.
import { useFocusEffect } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { onAppReturn } from "@/core/device/app-state";
import { permissions, type Access } from "@/core/device/permissions";
import { logError } from "@/core/log/error-log";
import { openSystemSettings } from "@/core/notices/notify";
import { Button } from "./button";
import { CameraMessage } from "./camera-layout";

/** Shows its children once the camera is allowed. Goes inside a `CameraLayout`. */
export function CameraGate({ children }: { readonly children: ReactNode }) {
  const { t } = useTranslation();
  const [access, setAccess] = useState<Access | null>(null);
  const [asked, setAsked] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const check = () =>
        void permissions.check("camera").then(setAccess, (error: unknown) => {
          logError("permissions.checkCamera", error);
          setAccess((known) => known ?? "denied");
        });
      check();
      return onAppReturn(check);
    }, []),
  );

  async function ask() {
    try {
      setAccess(await permissions.request("camera"));
    } catch (error) {
      logError("permissions.requestCamera", error);
      setAccess("denied");
    }
    setAsked(true);
  }

  if (access === "granted") return children;
  if (access === null) return null;

  // Android does not call a first refusal "blocked", so any refusal counts.
  const refused = asked || access === "blocked";
  return (
    <CameraMessage
      icon={Camera}
      title={t("gate.title")}
      body={[t("gate.reason"), ...(refused ? [t("gate.denied")] : [])].join(
        "\n\n",
      )}
    >
      {access === "denied" && (
        <Button label={t("gate.allow")} onPress={() => void ask()} />
      )}
      {refused && (
        <Button
          label={t("openSettings")}
          look={access === "denied" ? "room" : "filled"}
          onPress={openSystemSettings}
        />
      )}
    </CameraMessage>
  );
}
