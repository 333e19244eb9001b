// Closes the take on every way out of its screen: a button, the system's Back or
// a swipe. Where that deletes a video that has been sent nowhere, it asks first.
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "@/core/notices/confirm";
import { useSettings } from "@/core/records/settings";
import type { Take } from "@/core/records/takes";
import { closeTake, keepsVideo } from "@/core/takes/close-take";
import { hasSessions } from "@/core/takes/sessions";
import type { TakeSharing } from "@/features/video/hooks/use-take-sharing";

/** Gives whether leaving deletes the video. `intercept` runs in place of leaving. */
export function useClosing(
  take: Take,
  { video, videoSent }: TakeSharing,
  intercept: (() => void) | null,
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

  const guarded = intercept !== null || (deletesVideo && !videoSent);
  usePreventRemove(guarded, ({ data }) => {
    if (intercept) return intercept();
    const cause = hasSessions(take) ? "setting" : "noAngle";
    void confirm({
      title: t("unsavedVideo.title"),
      body: `${t(`unsavedVideo.${cause}`)} ${t("copiesStay")}`,
      confirmLabel: t("unsavedVideo.confirm"),
      destructive: true,
    }).then((confirmed) => {
      if (!confirmed) return;
      void closeTake(take.id);
      // The action records that this screen has seen it, so the guard lets it pass.
      navigation.dispatch(data.action);
    });
  });

  // An unmount, as after a render error, is not leaving.
  useEffect(() => {
    if (guarded) return undefined;
    return navigation.addListener(
      "beforeRemove",
      () => void closeTake(take.id),
    );
  }, [navigation, guarded, take.id]);

  return deletesVideo;
}
