const path = require("node:path");
const CopyPlugin = require("copy-webpack-plugin");
const HtmlPlugin = require("html-webpack-plugin");
const TerserPlugin = require("terser-webpack-plugin");
const webpack = require("webpack");

const here = (...parts) => path.resolve(__dirname, ...parts);

// These publish JSX or worklets, which must go through Babel like our own code.
const NEED_BABEL = [
  "@shopify/react-native-skia",
  "react-native-gesture-handler",
  "react-native-reanimated",
  "react-native-toast-message",
  "react-native-worklets",
].map((name) => here("node_modules", name));

module.exports = (env, { mode }) => ({
  name: env.demo ? "demo" : "app",
  entry: [...(env.demo ? ["./web/demo-camera.ts"] : []), "./web/main.ts"],
  output: {
    path: here("web-dist"),
    filename: "[name].[contenthash:8].js",
    clean: true,
  },
  cache: { type: "filesystem", buildDependencies: { config: [__filename] } },
  resolve: {
    extensions: [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".js"],
    alias: {
      "react-native$": "react-native-web",
      "react-native/Libraries/Image/AssetRegistry": false,
      "@": here("src"),
      "@assets": here("assets"),
    },
    fallback: { fs: false, path: false },
  },
  module: {
    rules: [
      { test: /\.m?js$/, resolve: { fullySpecified: false } },
      {
        test: /\.[jt]sx?$/,
        include: [here("App.tsx"), here("src"), here("web"), ...NEED_BABEL],
        type: "javascript/auto",
        loader: "babel-loader",
        options: {
          configFile: false,
          presets: [
            [
              "module:@react-native/babel-preset",
              {
                disableImportExportTransform: true,
                enableBabelRuntime: false,
                unstable_transformProfile: "hermes-stable",
              },
            ],
          ],
          // A browser never runs a worklet from its source text.
          plugins: [
            ["react-native-worklets/plugin", { omitNativeOnlyData: true }],
          ],
        },
      },
      { test: /\.(png|ttf|tflite)$/, type: "asset/resource" },
    ],
  },
  plugins: [
    new webpack.DefinePlugin({
      __DEV__: mode !== "production",
      "process.env.JEST_WORKER_ID": undefined,
    }),
    new HtmlPlugin({ template: "web/index.html" }),
    new CopyPlugin({
      patterns: [
        "node_modules/canvaskit-wasm/bin/full/canvaskit.wasm",
        { from: "node_modules/@litertjs/core/wasm", to: "litert" },
        { from: "assets/fonts", to: "fonts" },
        "web/icon.png",
      ],
    }),
  ],
  optimization: {
    // webpack 5.114's own minifier gives an inlined function's locals the names
    // of live outer bindings, so esbuild minifies instead.
    minimizer: [
      new TerserPlugin({
        minify: TerserPlugin.esbuildMinify,
        terserOptions: { target: "es2022" },
      }),
    ],
  },
  performance: false,
  stats: "errors-warnings",
  devServer: {
    host: "127.0.0.1",
    port: process.env.PORT ?? 8080,
    static: false,
    compress: false,
    hot: false,
    webSocketServer: mode === "production" ? false : "ws",
  },
});
