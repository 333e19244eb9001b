export const VIDEO_SIZE = { width: 1280, height: 720 };
export const VIDEO_FPS = 30;

/** 30 MB a minute. */
export const VIDEO_BITS_PER_SECOND = 4_000_000;
