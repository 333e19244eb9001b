// The error log's storage (localStorage) and error hooks in a browser.
import type * as contract from "./contract";

const KEY = "errorLog";

export const logStorage: contract.LogStorage = {
  read: () => localStorage.getItem(KEY),
  write(text) {
    if (text === null) localStorage.removeItem(KEY);
    else localStorage.setItem(KEY, text);
  },
};

export const onUncaughtError: typeof contract.onUncaughtError = (listener) => {
  addEventListener("error", ({ error, message }) =>
    listener("exception", error ?? message),
  );
  addEventListener("unhandledrejection", ({ reason }) =>
    listener("rejection", reason),
  );
};

export const describeSystem = () => navigator.userAgent;
