// A child process that measures each file that it is sent.
import { loadModels } from "@/testing/node-pipeline";
import type { MeasureJob } from "./measure-all";
import { measureFile } from "./measure-file";
import { measureWithPeer } from "./peer";

const measure = process.argv[2] === "peer" ? measureWithPeer : measureFile;
const loading = loadModels();

process.on("message", ({ file, speed }: MeasureJob) => {
  void loading.then(async (models) =>
    process.send?.(await measure(models, file, speed)),
  );
});
