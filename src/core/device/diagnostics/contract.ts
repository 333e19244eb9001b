// What the error log and Technical details need of the platform.

/** One text, kept apart from the records, whose failures it must be able to hold. */
export interface LogStorage {
  read(): string | null;
  /**
   * Resolves once the text would survive a kill. A phone has stored it when the
   * call returns, so a write just before a crash lasts.
   */
  write(text: string): Promise<void>;
}

export declare const logStorage: LogStorage;

/** Reports exceptions and rejections that nothing handled, and lets them go on. */
export declare function onUncaughtError(
  listener: (kind: "exception" | "rejection", error: unknown) => void,
): void;

/** The system and its version, and the device's model where it is known. */
export declare function describeSystem(): string;
