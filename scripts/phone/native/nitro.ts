// Nitro's runtime: gives the app each fake as a hybrid object of its generated spec.
import * as v from "valibot";
import { nativeFake } from "@/testing/phone/native-fakes";
import type { MethodSpec } from "../rules/codegen";
import {
  hybridNameOf,
  hybridSpec,
  registeredHybrids,
  ruleOfCpp,
  type CppType,
  type HybridMember,
  type References,
} from "../rules/nitro";
import { argumentsOf, memoized, type Rule } from "../rules/source";
import type { AppProcess } from "./app-process";
import type { Callable, Members, Realm } from "./realm";

/** What stands behind each hybrid object until it is disposed. */
const nativeStates = new WeakMap<object, { name: string; fake: object }>();

const PROXY = "NitroModulesProxy";
const RETURNS: Record<string, MethodSpec["returns"]> = {
  void: "nothing",
  Promise: "promise",
};

/** Nitro as one runtime sees it. */
export class Nitro {
  constructor(
    private readonly app: AppProcess,
    private readonly realm: Realm,
    private readonly inRealm: (realm: Realm) => Nitro,
  ) {}

  static of(app: AppProcess): Nitro {
    const inRealm = memoized(
      (realm: Realm): Nitro => new Nitro(app, realm, inRealm),
    );
    return inRealm(app.main);
  }

  install(): void {
    this.realm.define({ [PROXY]: this.hybrid(PROXY, {}) });
  }

  /** A hybrid view's props. A function is passed as `{ f }`. */
  propsOf(view: string): Record<string, Rule> {
    const setters = hybridSpec(view).members.filter(
      ({ kind }) => kind === "Setter",
    );
    return Object.fromEntries(
      setters.map(({ name, parameters: [type] }) => {
        const rule = ruleOfCpp(type, view, this.references);
        return [
          name,
          type.parts[0]?.name === "function" ? v.object({ f: rule }) : rule,
        ];
      }),
    );
  }

  private hybrid(name: string, fake: object): object {
    const object = Object.create(this.prototypeOf(name)) as object;
    nativeStates.set(object, { name, fake });
    return object;
  }

  private toJs(type: CppType, value: unknown): unknown {
    const part = (item: unknown) => this.toJs(type.parts[0], item);
    if (value === undefined) return value;
    if (type.name === "Promise") return Promise.resolve(value).then(part);
    if (type.name === "vector") return (value as unknown[]).map(part);
    if (type.name === "optional") return part(value);
    const name = hybridNameOf(type);
    return name ? this.hybrid(name, value as object) : value;
  }

  private readonly references: References = {
    hybrid: (name) =>
      v.pipe(
        v.custom<object>((value) => {
          const state = nativeStates.get(value as object);
          return !!state && hybridSpec(state.name).lineage.includes(name);
        }, `Expected a ${name} that is not disposed`),
        v.transform((object) => nativeStates.get(object)?.fake),
      ),
    callback: ({ parts: [result, ...parameters] }) =>
      v.pipe(
        v.function(),
        v.check(
          () => result.name === "void" || this.realm !== this.app.main,
          "Expected a function of the thread that will call it",
        ),
        v.transform((listener): Callable => {
          // One that returns a value is called at once, on its own thread.
          const call =
            result.name === "void"
              ? this.app.callback(this.realm, listener)
              : listener;
          return (...args) =>
            call(...parameters.map((type, at) => this.toJs(type, args[at])));
        }),
      ),
  };

  private readonly prototypeOf = memoized((owner: string) => {
    const prototype = new this.realm.global.Object();
    if (owner === PROXY) return Object.assign(prototype, this.proxyMembers());
    for (const member of hybridSpec(owner).members) {
      const slot = { Method: "value", Getter: "get", Setter: "set" }[
        member.kind
      ];
      Object.defineProperty(prototype, member.name, {
        [slot]: this.nativeMember(owner, member),
        configurable: true,
      });
    }
    return Object.assign(prototype, {
      dispose(this: object) {
        (nativeStates.get(this)?.fake as { dispose?(): void })?.dispose?.();
        nativeStates.delete(this);
      },
      // HybridWorkletQueueFactory.cpp registers this beside its generated members.
      ...(owner === "WorkletQueueFactory" && { installDispatcher() {} }),
    });
  });

  private nativeMember(owner: string, member: HybridMember) {
    const { app, realm, references } = this;
    const name = `${owner}.${member.name}`;
    const returns = RETURNS[member.result.name] ?? "value";
    let rule: Rule | undefined;
    const takes = v.lazy(
      () =>
        (rule ??= argumentsOf(
          member.parameters.map((type) => ruleOfCpp(type, owner, references)),
        )),
    );
    return app.nativeFunction(realm, name, { takes, returns }, (args, self) => {
      const { fake } =
        nativeStates.get(self) ??
        app.refuse(`${name} is used without a live ${owner}`);
      if (member.kind === "Setter")
        return ((fake as Members)[member.name] = args[0]);
      const found = app.memberOf(fake, name, returns);
      return this.toJs(
        member.result,
        member.kind === "Getter" ? found : (found as Callable)(...args),
      );
    });
  }

  /** Follows HybridNitroModulesProxy.cpp. */
  private proxyMembers() {
    const { app, realm, inRealm } = this;
    return {
      createHybridObject: (name: string) => {
        if (
          !registeredHybrids(app.platform).includes(name) ||
          app.isBroken(name)
        ) {
          throw new realm.global.Error(
            `Cannot create an instance of HybridObject "${name}"`,
          );
        }
        return this.hybrid(name, nativeFake(name) ?? {});
      },
      isHybridObject: (value: object) => nativeStates.has(value),
      box(object: object) {
        const { name, fake } = nativeStates.get(object)!;
        return realm.hostObject((other) => ({
          unbox: () => inRealm(other).hybrid(name, fake),
        }));
      },
    };
  }
}
