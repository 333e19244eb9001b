// Follows RNShare.mm, ShareIntent.java and the library's own JavaScript.
const { Platform } = require("react-native");
const { phone } = require("@/testing/phone/fake-phone");
const { fakeShareSheet } = require("@/testing/phone/fake-share-sheet");

function offerOf({ url, urls, message, type }) {
  const address = urls?.[0] ?? url;
  if (!address) return { text: message };
  const file = address.replace(/^file:\/\//, "");
  if (Platform.OS === "ios") return { file, type, text: message };
  // Android sends a bare path as text, and can hand out only the cache's files.
  if (file === address) return { text: address };
  return {
    file: file.startsWith("/caches/") ? file : undefined,
    type,
    text: message,
    several: urls && true,
  };
}

async function open(options) {
  await null;
  phone.step("share.open");
  fakeShareSheet.offers.push(offerOf(options));
  if (fakeShareSheet.answer === "never") return new Promise(() => {});
  if (fakeShareSheet.answer === "send") return { success: true, message: "OK" };
  if (options.failOnCancel ?? true) throw new Error("User did not share");
  return { success: false, dismissedAction: true, message: "" };
}

module.exports = { __esModule: true, default: { open } };
