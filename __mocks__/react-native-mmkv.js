// The library's own JavaScript would switch to its in-memory mock under Jest.
module.exports = require("@/testing/phone/fake-mmkv").MMKVFactory;
