/** Keeps the screen on while any caller passes true. */
export function useKeepAwake(active: boolean): void;
