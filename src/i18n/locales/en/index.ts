import common from "./common.json";
import diagnostics from "./diagnostics.json";
import exporting from "./export.json";
import history from "./history.json";
import measure from "./measure.json";
import protractor from "./protractor.json";
import session from "./session.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import storage from "./storage.json";
import video from "./video.json";

export const en = {
  common,
  diagnostics,
  export: exporting,
  history,
  measure,
  protractor,
  session,
  settings,
  sharing,
  storage,
  video,
};
