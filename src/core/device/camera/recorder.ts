// What each platform's recorder adds to the contract for the camera's own use.
import type { Recorder, Recording, RecordingRequest } from "./contract";

export interface InterruptibleRecording extends Recording {
  /** Stops it because the camera or the microphone was lost. */
  interrupt(): void;
}

export interface InterruptibleRecorder extends Recorder {
  start(request: RecordingRequest): Promise<InterruptibleRecording>;
}
