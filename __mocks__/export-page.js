// Metro builds the real page. The browser tests run that one.
module.exports = { exportPageHtml: '<meta content="connect-src file:;">' };
