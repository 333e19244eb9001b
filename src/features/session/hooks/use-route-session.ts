import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import type { Session } from "@/core/records/sessions";
import { useSession } from "@/core/sessions/lookup";

/** The session that a screen shows. Once it is deleted, the screen closes. */
export function useRouteSession(id: string): Session | undefined {
  const navigation = useNavigation();
  const session = useSession(id);
  const gone = session === undefined;
  useEffect(() => {
    if (gone && navigation.isFocused()) navigation.goBack();
  }, [gone, navigation]);
  return session;
}
