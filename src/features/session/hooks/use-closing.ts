// Closes the take when its screen is left. Where that deletes a video that has
// been sent nowhere, it asks first.
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "@/core/records/settings";
import type { Take } from "@/core/records/takes";
import { closeTake, keepsVideo } from "@/core/takes/close-take";
import { hasSessions } from "@/core/takes/sessions";
import type { TakeSharing } from "@/features/video/hooks/use-take-sharing";
import { useLeaveGuard, type LeaveRules } from "./use-leave-guard";

/** Gives whether leaving deletes the video. */
export function useClosing(
  take: Take,
  { video, videoSent }: TakeSharing,
  intercept: LeaveRules["intercept"],
): boolean {
  const { t } = useTranslation("session");
  const navigation = useNavigation();
  const keepVideos = useSettings((state) => state.keepVideos);
  const deletesVideo = "path" in video && !keepsVideo(take, keepVideos);

  // An accidental swipe back must not delete the video.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !deletesVideo }),
    [navigation, deletesVideo],
  );

  const cause = t(`unsavedVideo.${hasSessions(take) ? "setting" : "noAngle"}`);
  const question = {
    title: t("unsavedVideo.title"),
    body: `${cause} ${t("copiesStay")}`,
    confirmLabel: t("unsavedVideo.confirm"),
    destructive: true,
  };
  useLeaveGuard({
    intercept,
    question: deletesVideo && !videoSent ? question : null,
    onLeave: () => void closeTake(take.id),
  });
  return deletesVideo;
}
