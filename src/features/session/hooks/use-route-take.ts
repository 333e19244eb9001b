import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { takes, type Take } from "@/core/records/takes";

/** The take that a screen shows. Once it is deleted, the screen closes. */
export function useRouteTake(id: string): Take | null {
  const navigation = useNavigation();
  const take = takes.useAll(() => takes.find(id));
  const gone = !take || (take.holds.length === 0 && take.videoPath === null);
  useEffect(() => {
    if (gone && navigation.isFocused()) navigation.goBack();
  }, [gone, navigation]);
  return gone ? null : take;
}
