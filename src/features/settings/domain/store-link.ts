/** The Play address that follows from the application id. Set it on publishing. */
export const STORE_LINK =
  "https://play.google.com/store/apps/details?id=com.balletlegangle.app";
