// A child process that measures each file that it is sent.
import { loadModels } from "@/testing/node-pipeline";
import { measureFile } from "./measure-file";

const loading = loadModels();

process.on("message", (file: string) => {
  void loading.then(async (models) =>
    process.send?.(await measureFile(models, file)),
  );
});
