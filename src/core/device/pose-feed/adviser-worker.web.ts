// BlazePose has a worker of its own, so that the overlay never waits for it.
import blazePose from "@assets/models/blazepose-heavy.tflite";
import { expose } from "comlink";
import { formOpinion, type Question } from "@/core/pose/opinion";
import { loadModel } from "./model.web";

const loading = loadModel(blazePose);

const adviser = {
  async ready() {
    await loading;
  },
  async consider(question: Question) {
    const run = await loading;
    return formOpinion(question, await run(question.input));
  },
};

export type AdviserWorker = typeof adviser;
expose(adviser);
