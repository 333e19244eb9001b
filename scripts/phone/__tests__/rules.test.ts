// The rules are read from the installed libraries' native source. If an update
// changes that source's form, a rule could quietly come to accept anything.
import * as v from "valibot";
import { linkedSpecs } from "../rules/codegen";
import { hybridSpec, registeredHybrids, ruleOfCpp } from "../rules/nitro";
import { skiaClassOf, skiaSpec } from "../rules/skia";

describe("Skia's headers", () => {
  const paint = {};
  skiaClassOf.set(paint, "JsiSkPaint");
  const oval = { x: 0, y: 0, width: 9, height: 9 };

  test.each([
    ["JsiSkFont", "setSubpixel", [1], [true]],
    ["JsiSkFont", "setLinearMetrics", [true], [1]],
    ["JsiSkFont", "getGlyphWidths", [[7]], [[7], undefined]],
    ["JsiSkCanvas", "drawCircle", [0, 0, 9, paint], [0, 0, 9]],
    ["JsiSkCanvas", "drawCircle", [0, 0, 9, paint], [0, 0, 9, {}]],
    ["JsiSkCanvas", "drawOval", [oval, paint], [{ x: 0, y: 0 }, paint]],
    ["JsiSkImage", "encodeToBytes", [], ["jpeg"]],
  ])("%s.%s takes %j and refuses %j", (owner, method, right, wrong) => {
    const { takes } = skiaSpec(owner).methods.find((it) => it.name === method);
    expect([v.is(takes, right), v.is(takes, wrong)]).toEqual([true, false]);
  });
});

describe("Nitro's generated specs", () => {
  const references = { hybrid: () => v.never(), callback: () => v.function() };

  test.each([
    ["MMKV", "getString", "key", undefined],
    ["MMKVFactory", "createMMKV", { id: "a" }, { id: "a", path: null }],
    [
      "MMKVFactory",
      "createMMKV",
      { id: "a", mode: "multi-process" },
      { id: "a", mode: "multi" },
    ],
    ["TfliteModel", "runSync", [new ArrayBuffer(4)], [new Uint8Array(4)]],
    ["Image", "toEncodedImageData", "jpg", "jpeg"],
    ["CameraFrameOutput", "setOnFrameCallback", undefined, null],
  ])("%s.%s takes %j and refuses %j", (owner, method, right, wrong) => {
    const { parameters } = hybridSpec(owner).members.find(
      (it) => it.name === method,
    );
    const rule = ruleOfCpp(parameters[0], owner, references);
    expect([v.is(rule, right), v.is(rule, wrong)]).toEqual([true, false]);
  });

  test.each(["android", "ios"])(
    "%s creates only registered objects by name",
    (platform) => {
      expect(registeredHybrids(platform)).toContain("CameraFactory");
      expect(registeredHybrids(platform)).not.toContain("Recorder");
    },
  );
});

describe.each(["android", "ios"])("the modules and views on %s", (platform) => {
  test.each([
    ["ReactNativeFs", "read", ["/a", 9, 0], ["/a", "9", 0]],
    ["RNPermissions", "check", ["camera"], ["camera", "microphone"]],
    ["VideoManager", "seekCmd", [1, 2.5, 0], [1, 2.5]],
    [
      "RNShare",
      "open",
      [{ url: "a" }],
      platform === "ios" ? ["a"] : [{ url: ["a"] }],
    ],
  ])("%s.%s takes %j and refuses %j", (module, method, right, wrong) => {
    const { takes } = linkedSpecs(platform).modules.get(module)[method];
    expect([v.is(takes, right), v.is(takes, wrong)]).toEqual([true, false]);
  });

  test.each([
    ["RNSScreen", "stackPresentation", "modal", "sheet"],
    ["RNCWebView", "allowFileAccess", true, "true"],
    ["RCTVideo", "paused", true, 1],
  ])("%s.%s takes %j and refuses %j", (view, prop, right, wrong) => {
    const rule = linkedSpecs(platform).views.get(view).props[prop];
    expect([v.is(rule, right), v.is(rule, wrong)]).toEqual([true, false]);
  });
});
