// The fake WebView as a component.
const { Component, createElement } = require("react");
const { View } = require("react-native");
const { openWebView } = require("@/testing/phone/fake-web-view");

class WebView extends Component {
  componentDidMount() {
    this.view = openWebView(
      this.props.source.uri,
      this.props,
      (nativeEvent) => this.props.onMessage({ nativeEvent }),
      (nativeEvent) => this.props.onError({ nativeEvent }),
    );
  }

  componentWillUnmount() {
    this.view.close();
  }

  injectJavaScript(script) {
    this.view.injectJavaScript(script);
  }

  render() {
    return createElement(View, { ...this.props, testID: "web-view" });
  }
}

module.exports = { WebView };
