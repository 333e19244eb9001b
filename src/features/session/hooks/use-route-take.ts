import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { takes, type Take } from "@/core/records/takes";

export interface RouteTake {
  readonly take: Take;
  readonly runDeletion: (deletion: () => Promise<unknown>) => Promise<unknown>;
}

/** The take that a screen shows. Once it is deleted, the screen closes. */
export function useRouteTake(id: string): RouteTake | null {
  const navigation = useNavigation();
  const take = takes.useAll(() => takes.find(id));
  const gone = !take || (take.holds.length === 0 && take.videoPath === null);
  useEffect(() => {
    if (gone && navigation.isFocused()) navigation.goBack();
  }, [gone, navigation]);

  // A deletion waits for files that are in use, so the page is put away meanwhile.
  const [deleting, setDeleting] = useState(false);
  const runDeletion: RouteTake["runDeletion"] = (deletion) => {
    setDeleting(true);
    return deletion().finally(() => setDeleting(false));
  };
  return gone || deleting ? null : { take, runDeletion };
}
