import { useRef, useState } from "react";

/**
 * Runs one asynchronous task at a time, and ignores a start while one runs.
 * Gives the running task's name, for busy buttons. A task must not reject.
 */
export function useTask<Name extends string>() {
  const [busy, setBusy] = useState<Name | null>(null);
  // A second tap can come before the buttons have been drawn as busy.
  const running = useRef(false);

  function run(name: Name, task: () => Promise<void>): void {
    if (running.current) return;
    running.current = true;
    setBusy(name);
    void task().finally(() => {
      running.current = false;
      setBusy(null);
    });
  }

  return [busy, run] as const;
}
