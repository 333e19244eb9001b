// The app's address in each store.
const GOOGLE_PLAY =
  "https://play.google.com/store/apps/details?id=com.balletlegangle.app";

/** Apple's short link, which follows from the app's name. Its id is given on registering. */
const APP_STORE = "https://appstore.com/balletlegangle";

/** `system` is a phone's system, or a browser's user agent, where an iPad says Macintosh. */
export const storeLinkFor = (system: string) =>
  /^iOS|iPhone|iPad|Macintosh/.test(system) ? APP_STORE : GOOGLE_PLAY;
