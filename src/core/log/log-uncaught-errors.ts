// Imported first by each entry point, so that a failure while the app's modules
// load is logged too.
import { onUncaughtError } from "@/core/device/diagnostics";
import { logError } from "./error-log";

onUncaughtError((kind, error) => logError(`uncaught.${kind}`, error));
