/** What recordings and exports aim at: 30 MB a minute. */
export const VIDEO_BITS_PER_SECOND = 4_000_000;
