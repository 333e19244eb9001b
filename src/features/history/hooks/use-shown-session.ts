import { useState } from "react";
import { useSession } from "@/core/records/session-actions";
import type { Session } from "@/core/records/sessions";

/** The session, which stays on show while its screen slides away after it has gone. */
export function useShownSession(id: string): Session | undefined {
  const session = useSession(id);
  const [last, setLast] = useState(session);
  if (session && session !== last) setLast(session);
  return session ?? last;
}
