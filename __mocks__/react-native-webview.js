// As in the library: only text passes, each way later, and only while mounted.
// A page on disk loads, and reads other files, only with each platform's props.
const fs = require("@dr.pogodin/react-native-fs");
const { wrap } = require("comlink");
const { Component, createElement } = require("react");
const { Platform, View } = require("react-native");
const { PAGE_INBOX, textLink } = require("@/core/video-export/bridge");
const { fakeWebView } = require("@/testing/phone/fake-web-view");

class WebView extends Component {
  link = textLink((data) =>
    this.later(() => this.props.onMessage({ nativeEvent: { data } })),
  );

  later(step) {
    Promise.resolve().then(() => this.gone || step());
  }

  async open(url) {
    const { allowFileAccess, allowingReadAccessToURL, source } = this.props;
    const isAllowed =
      Platform.OS === "android"
        ? allowFileAccess
        : url.startsWith(allowingReadAccessToURL ?? source.uri);
    if (!isAllowed) throw new Error("net::ERR_ACCESS_DENIED");
    return fs.readFile(url.replace("file://", ""), "base64");
  }

  loadFile = async (name) => {
    if (!this.props.allowFileAccessFromFileURLs) throw new Error("CORS");
    return this.open(this.props.source.uri.replace(/[^/]*$/, name));
  };

  componentDidMount() {
    fakeWebView.loads += 1;
    this.open(this.props.source.uri).then(
      () =>
        this.later(() =>
          fakeWebView.page(wrap(this.link.endpoint), this.loadFile),
        ),
      ({ message }) =>
        this.props.onError({ nativeEvent: { code: -1, description: message } }),
    );
  }

  componentWillUnmount() {
    this.gone = true;
  }

  injectJavaScript(script) {
    this.later(() => new Function(PAGE_INBOX, script)(this.link.receive));
  }

  render() {
    return createElement(View, { ...this.props, testID: "web-view" });
  }
}

module.exports = { WebView };
