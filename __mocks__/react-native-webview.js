// As in the library: only text passes, each way later, and only while mounted.
const { wrap } = require("comlink");
const { Component, createElement } = require("react");
const { View } = require("react-native");
const { PAGE_INBOX, textLink } = require("@/core/video-export/bridge");
const { fakeWebView } = require("@/testing/phone/fake-web-view");

class WebView extends Component {
  link = textLink((data) =>
    this.later(() => this.props.onMessage({ nativeEvent: { data } })),
  );

  later(step) {
    Promise.resolve().then(() => this.gone || step());
  }

  componentDidMount() {
    fakeWebView.loads += 1;
    this.later(() => fakeWebView.page(wrap(this.link.endpoint)));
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
