// Jest resolves the library's iOS files, which name no Android permission.
module.exports = {
  PERMISSIONS: require("react-native-permissions/mock").PERMISSIONS,
  ...require("@/testing/phone/fake-permissions").RNPermissions,
};
