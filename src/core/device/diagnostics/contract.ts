// What the error log and Technical details need of the platform.

/**
 * One text, stored synchronously so that a write just before a crash lasts. It
 * is kept apart from the records, whose failures it must be able to hold.
 */
export interface LogStorage {
  read(): string | null;
  /** Null removes it. */
  write(text: string | null): void;
}

export declare const logStorage: LogStorage;

/** Reports exceptions and rejections that nothing handled, and lets them go on. */
export declare function onUncaughtError(
  listener: (kind: "exception" | "rejection", error: unknown) => void,
): void;

/** The system and its version, and the device's model where it is known. */
export declare function describeSystem(): string;
