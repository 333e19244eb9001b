// Reports the fake phone's languages.
const { phone } = require("@/testing/phone/fake-phone");

exports.getLocales = () =>
  phone.languages.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.split("-")[0],
  }));
