// TurboModules and views, by the schema from which codegen writes their native code.
import { createRequire } from "node:module";
import * as v from "valibot";
import { optionMapOf } from "./option-maps";
import {
  anyObject,
  argumentsOf,
  installed,
  LIBRARIES,
  memoized,
  source,
  type Platform,
  type Rule,
} from "./source";
import { videoManager, videoView } from "./video";

export interface MethodSpec {
  readonly takes: Rule;
  readonly returns: "nothing" | "promise" | "value";
}

export type ModuleSpec = Record<string, MethodSpec>;

export interface ViewSpec {
  readonly props: Record<string, Rule>;
  readonly commands: ModuleSpec;
}

// What is read of CodegenSchema.d.ts, whose own unions run to hundreds of cases.
interface Member {
  readonly name: string;
  readonly optional: boolean;
  readonly typeAnnotation: Annotation;
}

interface Annotation {
  readonly type: string;
  readonly name: string;
  readonly value: string | number;
  readonly options: string[];
  readonly types: Annotation[];
  readonly properties: Member[];
  readonly params: Member[];
  readonly elementType: Annotation;
  readonly typeAnnotation: Annotation;
  readonly returnTypeAnnotation: Annotation;
}

interface Definition {
  readonly excludedPlatforms?: string[];
  readonly moduleName?: string;
  readonly aliasMap: Record<string, Annotation>;
  readonly spec: { readonly methods: Member[] };
  readonly components?: Record<string, Definition>;
  readonly paperComponentName?: string;
  readonly props: Member[];
  readonly commands: Member[];
}

interface CodegenConfig {
  readonly jsSrcsDir: string;
  readonly libraries?: CodegenConfig[];
}

interface Scope {
  readonly aliases: Definition["aliasMap"];
  /** For a value that the schema calls only `Object`. */
  readonly untyped: Rule;
}

const { combineSchemasInFileList } = createRequire(__filename)(
  "@react-native/codegen/lib/cli/combine/combine-js-to-schema",
) as {
  combineSchemasInFileList: (
    folders: string[],
    platform: Platform,
  ) => { modules: Record<string, Definition> };
};

function ruleOf(annotation: Annotation, scope: Scope): Rule {
  const inner = (part: Annotation) => ruleOf(part, scope);
  switch (annotation.type.replace("TypeAnnotation", "")) {
    case "Boolean":
      return v.boolean();
    case "String":
      return v.string();
    case "Number":
    case "Double":
    case "Float":
    case "Int32":
      return v.number();
    case "StringLiteral":
      return v.literal(annotation.value);
    case "StringEnum":
      return v.picklist(annotation.options);
    case "Union":
      return v.union(annotation.types.map(inner));
    case "Nullable":
      return v.nullish(inner(annotation.typeAnnotation));
    case "Array":
      return v.array(inner(annotation.elementType));
    case "Object":
      return v.looseObject(rulesOf(annotation.properties, scope));
    case "GenericObject":
      return scope.untyped;
    case "TypeAlias":
      return inner(scope.aliases[annotation.name]);
    case "Function":
      return v.function();
    default:
      // Mixed values, and the colours, points and images that React Native converts.
      return v.unknown();
  }
}

function rulesOf(members: Member[], scope: Scope): Record<string, Rule> {
  return Object.fromEntries(
    members.map(({ name, optional, typeAnnotation }) => {
      const rule = ruleOf(typeAnnotation, scope);
      return [name, optional ? v.nullish(rule) : rule];
    }),
  );
}

const RETURNS: Record<string, MethodSpec["returns"]> = {
  VoidTypeAnnotation: "nothing",
  PromiseTypeAnnotation: "promise",
};

function methodsOf(methods: Member[], scope: Scope): ModuleSpec {
  return Object.fromEntries(
    methods.map(({ name, typeAnnotation: method }) => {
      const { params, returnTypeAnnotation } = method.typeAnnotation ?? method;
      const takes = argumentsOf(Object.values(rulesOf(params, scope)));
      return [
        name,
        { takes, returns: RETURNS[returnTypeAnnotation.type] ?? "value" },
      ];
    }),
  );
}

function definitionsIn(library: string, platform: Platform): Definition[] {
  const { codegenConfig } = JSON.parse(source(`${library}/package.json`)) as {
    codegenConfig?: CodegenConfig;
  };
  if (!codegenConfig) return [];
  const folders = (codegenConfig.libraries ?? [codegenConfig]).map(
    ({ jsSrcsDir }) => installed(`${library}/${jsSrcsDir}`),
  );
  return Object.values(combineSchemasInFileList(folders, platform).modules);
}

/** Every TurboModule and view that the app links, by its native name. */
export const linkedSpecs = memoized((platform: Platform) => {
  const modules = new Map([["VideoManager", videoManager(platform)]]);
  const views = new Map([["RCTVideo", videoView(platform)]]);
  // A module written in C++ is marked as excluded from both platforms' own code.
  const isLinked = ({ excludedPlatforms = [] }: Definition) =>
    excludedPlatforms.join().toLowerCase() !== platform;

  for (const library of LIBRARIES) {
    for (const module of definitionsIn(library, platform).filter(isLinked)) {
      const { moduleName, aliasMap: aliases, components = {} } = module;
      if (moduleName) {
        const untyped =
          platform === "android" ? optionMapOf(library) : anyObject;
        modules.set(
          moduleName,
          methodsOf(module.spec.methods, { aliases, untyped }),
        );
      }
      for (const [name, view] of Object.entries(components)) {
        if (!isLinked(view)) continue;
        const scope = { aliases, untyped: anyObject };
        views.set(view.paperComponentName ?? name, {
          props: rulesOf(view.props, scope),
          commands: methodsOf(view.commands, scope),
        });
      }
    }
  }
  return { modules, views };
});
