// react-native-video has no codegen spec. Its managers declare its props and calls.
import * as v from "valibot";
import type { ModuleSpec, ViewSpec } from "./codegen";
import { NATIVE_TYPES } from "./option-maps";
import { argumentsOf, matches, source, type Platform } from "./source";

const objectiveC = () =>
  source("react-native-video/ios/Video/RCTVideoManager.m");
const kotlin = (file: string) =>
  source(`react-native-video/android/src/main/java/com/brentvatne/${file}.kt`);

const ruleOf = (type: string) => NATIVE_TYPES[type] ?? v.unknown();

/** Each prop's name and type. An event is a prop whose name begins with "on". */
function declaredProps(platform: Platform): string[][] {
  if (platform === "ios") {
    return matches(objectiveC(), /RCT_EXPORT_VIEW_PROPERTY\((\w+), (\w+)\)/g);
  }
  const manager = kotlin("exoplayer/ReactExoplayerViewManager");
  const props = matches(
    manager,
    /@ReactProp\(name = (\w+).*\s+fun .*: (\w+)\??\)/g,
  );
  return [
    ...props.map(([constant, type]) => [
      matches(manager, new RegExp(`val ${constant} =\\s*"(\\w+)"`, "g"))[0][0],
      type,
    ]),
    ...matches(
      kotlin("common/react/VideoEventEmitter"),
      /EVENT_\w+\("(\w+)"\)/g,
    ),
  ];
}

export const videoView = (platform: Platform): ViewSpec => ({
  props: Object.fromEntries(
    declaredProps(platform).map(([name, type]) => [name, ruleOf(type)]),
  ),
  commands: {},
});

/** Its commands, which return nothing. */
export function videoManager(platform: Platform): ModuleSpec {
  const [methods, parameter] =
    platform === "ios"
      ? [
          matches(objectiveC(), /RCT_EXTERN_METHOD\((\w+Cmd) (.*)/g),
          /\((?:nonnull )?(\w+)/g,
        ]
      : [
          matches(kotlin("react/VideoManagerModule"), /fun (\w+Cmd)\((.*)\)/g),
          /: (\w+)/g,
        ];
  return Object.fromEntries(
    methods.map(([name, parameters]) => {
      const rules = matches(parameters, parameter).map(([type]) =>
        ruleOf(type),
      );
      return [name, { takes: argumentsOf(rules), returns: "nothing" }];
    }),
  );
}
