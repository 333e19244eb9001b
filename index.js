import "@/core/log/log-uncaught-errors";
// Hermes has neither TextDecoder (for mediabunny) nor crypto (for ids).
import "@bacons/text-decoder/install";
import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import { App } from "./App";
import { name } from "./app.json";

AppRegistry.registerComponent(name, () => App);
