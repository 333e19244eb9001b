// What both platforms ask of the measuring camera.
export const VIDEO_SIZE = { width: 1280, height: 720 };
export const VIDEO_FPS = 30;
