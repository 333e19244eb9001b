// BlazePose has a worker of its own, so that the overlay never waits for it.
import blazePose from "@assets/models/blazepose-heavy.tflite";
import { expose } from "comlink";
import {
  decodeVerification,
  type VerifyRequest,
} from "@/core/pose/verification/verification";
import { loadModel } from "./model.web";

const loading = loadModel(blazePose);

const verifier = {
  async ready() {
    await loading;
  },
  async verify(request: VerifyRequest) {
    const run = await loading;
    return decodeVerification(request, await run(request.input));
  },
};

export type VerifierWorker = typeof verifier;
expose(verifier);
