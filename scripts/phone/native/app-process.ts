// One launch of the app, and the boundary that each of its native calls crosses.
import * as v from "valibot";
import type { MethodSpec } from "../rules/codegen";
import type { Platform, Rule } from "../rules/source";
import { clock } from "./clock";
import { Realm, type Callable, type Members } from "./realm";

export class AppProcess {
  readonly main = new Realm();

  /** What would go wrong on a phone, whether or not the app catches it. */
  readonly faults: string[] = [];
  /** Errors that the app caught and reported, and warnings. */
  readonly complaints: string[] = [];
  /** The JavaScript modules that native code can call. */
  readonly callableModules = new Map<string, () => Record<string, Callable>>();

  hasMetBrokenPart = false;

  /** `broken` names native parts that are missing, or their calls that fail. */
  constructor(
    readonly platform: Platform,
    private readonly broken?: RegExp,
  ) {}

  isBroken(name: string): boolean {
    const isBroken = this.broken?.test(name) ?? false;
    this.hasMetBrokenPart ||= isBroken;
    return isBroken;
  }

  refuse(message: string): never {
    this.faults.push(message);
    throw new Error(message);
  }

  /** The value as native code receives it. */
  accept(name: string, rule: Rule, value: unknown): unknown {
    const { output, issues } = v.safeParse(rule, value, { abortEarly: true });
    if (!issues) return output;
    const place = v.getDotPath(issues[0]) ?? "its value";
    return this.refuse(
      `${name} refuses ${place.replace(/^\d/, "argument $&")}: ${issues[0].message}`,
    );
  }

  /** A member of a fake. One that returns nothing may be left out, and then does nothing. */
  memberOf(
    fake: object,
    name: string,
    returns: MethodSpec["returns"],
  ): unknown {
    const key = name.slice(name.lastIndexOf(".") + 1);
    if (key in fake) {
      const member = (fake as Members)[key];
      return typeof member === "function" ? member.bind(fake) : member;
    }
    return returns === "nothing"
      ? () => {}
      : this.refuse(`${name} has no fake yet`);
  }

  /** The function that `realm` sees for a native one. */
  nativeFunction(
    realm: Realm,
    name: string,
    { takes, returns }: MethodSpec,
    run: (args: unknown[], self: object) => unknown,
  ) {
    const act = (args: unknown[], self: object) => {
      if (this.isBroken(name)) throw new Error(`${name} is broken`);
      return run(args, self);
    };
    const call = (given: unknown[], self: object) => {
      const args = this.accept(name, takes, given) as unknown[];
      if (returns === "promise")
        return new Promise((resolve) => resolve(act(args, self)));
      const result = act(args, self);
      return returns === "value" ? result : undefined;
    };
    return function (this: object, ...given: unknown[]) {
      try {
        return realm.adopt(call(given, this));
      } catch (error) {
        throw realm.adopt(error);
      }
    };
  }

  /** Native code calls back in a later task, never within the app's own call. */
  callback(realm: Realm, listener: Callable): Callable {
    return (...args) =>
      void clock.timers.setTimeout(() => listener(...args.map(realm.adopt)));
  }

  callModule(module: string, method: string, ...args: unknown[]): void {
    this.callback(this.main, (...adopted) =>
      this.callableModules
        .get(module)?.()
        [method](...adopted),
    )(...args);
  }
}
