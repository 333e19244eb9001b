// Metro builds the real page. The browser tests run that one.
module.exports = { exportPageHtml: "<!doctype html>" };
