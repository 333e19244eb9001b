// Tells the user of stored data that could not be read.
import * as v from "valibot";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { i18n } from "@/i18n/i18n";
import { claimValues, unreadStorage, writeValues } from "./storage";

const WARNED_KEY = "warnedOf";

/** Enough to tell one unread text from another: a record starts with its id. */
const fingerprintOf = (text: string) => `${text.length} ${text.slice(0, 64)}`;

/** Warns once of each damaged value, and at every launch at which the read fails. */
export async function warnOfUnread(): Promise<void> {
  const warned = new Set(claimValues(WARNED_KEY, v.array(v.string())).flat());
  const { entries, readFailed } = unreadStorage();
  const fingerprints = entries.map(([, text]) => fingerprintOf(text));
  if (readFailed) {
    notify({ tone: "problem", text: i18n.t("storage:readFailed") });
  } else if (fingerprints.some((each) => !warned.has(each))) {
    notify({ tone: "problem", text: i18n.t("storage:damaged") });
    await writeValues([[WARNED_KEY, fingerprints]]).catch((error: unknown) =>
      logError("records.noteWarning", error),
    );
  }
}
