/** Keeps the screen on while any caller passes true. */
export declare function useKeepAwake(active: boolean): void;
