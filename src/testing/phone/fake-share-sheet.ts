// react-native-share. Follows RNShare.mm and ShareIntent.java.
import type { ShareOptions } from "react-native-share";
import { pathOf } from "./fake-disk";
import { phone } from "./fake-phone";

/** What a receiving app is handed by one sheet. */
export interface Offer {
  readonly text?: string;
  /** An absolute path, which the receiver may read long after the sheet closes. */
  readonly file?: string;
  readonly type?: string;
  /** Android's intent for several files, which many apps do not take. */
  readonly several?: boolean;
}

export const fakeShareSheet = {
  offers: [] as Offer[],
  /** What the user does, or `never` for a promise that does not settle. */
  answer: "send" as "send" | "cancel" | "never",
};

phone.onReset(() => {
  fakeShareSheet.offers = [];
  fakeShareSheet.answer = "send";
});

function offerOf({ url, urls, message, type }: ShareOptions): Offer {
  const address = urls?.[0] ?? url;
  if (!address) return { text: message };
  const file = pathOf(address);
  if (phone.os === "ios") return { file, type, text: message };
  // Android sends a bare path as text, and can hand out only the cache's files.
  if (file === address) return { text: address };
  return {
    file: file.startsWith("/caches/") ? file : undefined,
    type,
    text: message,
    several: urls && true,
  };
}

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: (url: string) => Promise.resolve(url.startsWith("data:")),

  async open(options: ShareOptions) {
    await Promise.resolve();
    phone.step("share.open");
    fakeShareSheet.offers.push(offerOf(options));
    if (fakeShareSheet.answer === "never") await new Promise(() => {});
    return { success: fakeShareSheet.answer === "send", message: "" };
  },
};
