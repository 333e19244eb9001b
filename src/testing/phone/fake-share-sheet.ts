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
