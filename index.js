import "@/core/log/log-uncaught-errors";
// Hermes has no crypto, which ids need.
import "react-native-get-random-values";
// Metro would load it only at its first use, which comes after the first render.
import "@/i18n/i18n";
import { AppRegistry } from "react-native";
import { App } from "./App";
import { name } from "./app.json";

AppRegistry.registerComponent(name, () => App);
