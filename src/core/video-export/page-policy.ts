// Narrows the export page's Content Security Policy to the page's own folder.

/**
 * Android's WebView has no setting for this: its file access covers every file
 * of the app. A policy's source needs a host, and `*` matches the empty one.
 */
export const limitReadsTo = (folder: string, pageHtml: string): string =>
  pageHtml.replace(
    "connect-src file:",
    () => `connect-src file://*${encodeURI(folder)}/`,
  );
