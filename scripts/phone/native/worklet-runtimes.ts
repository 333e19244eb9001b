// react-native-worklets' runtimes, each a context of its own. Follows
// JSIWorkletsModuleProxy.cpp and WorkletRuntimeDecorator.cpp.
import { memoized } from "../rules/source";
import type { AppProcess } from "./app-process";
import { clock } from "./clock";
import { Realm, type Callable, type Members } from "./realm";
import {
  refTo,
  serializableMakers,
  serializableOf,
  type Serializable,
} from "./serializables";

/** The app's runtime and the UI's have their kind as their id. */
const KIND = { app: 1, ui: 2, worker: 3 };

const later = (task: () => unknown, ms = 0) =>
  void clock.timers.setTimeout(task, ms);

const prefixed = (prefix: string, members: Members) =>
  Object.fromEntries(
    Object.entries(members).map(([name, member]) => [prefix + name, member]),
  );

export const runWorklet = (realm: Realm, ref: unknown, ...args: unknown[]) =>
  (serializableOf(ref)(realm) as Callable)(...args.map(realm.adopt));

export class WorkletRuntimes {
  private readonly runtimes = new Map<number, Realm>();
  private readonly customTypes: Serializable[] = [];
  private readonly synchronized = new WeakMap<Serializable, Serializable>();
  private unpackers: string[] = [];

  constructor(private readonly app: AppProcess) {}

  installTurboModule(): boolean {
    this.app.main.define({
      __RUNTIME_KIND: KIND.app,
      _WORKLET: false,
      __workletsModuleProxy: this.proxyFor(this.app.main),
    });
    return true;
  }

  start(): boolean {
    this.createRuntime(KIND.ui, "UI");
    this.ui.define({ __nativeRequestAnimationFrame: clock.nextFrame });
    return true;
  }

  get ui(): Realm {
    return this.runtimes.get(KIND.ui)!;
  }

  private createRuntime(kind: number, name: string): number {
    const realm = new Realm();
    realm.define({
      ...prefixed("_createSerializable", serializableMakers(realm)),
      _createSerializableSynchronizable: (ref: unknown) =>
        refTo(realm, serializableOf(ref)),
      _scheduleTimeoutCallback: (ms: number, id: number) =>
        later(() => realm.call("__runTimeoutCallback", id), ms),
      _WORKLET: true,
      __DEV__: false,
      __RUNTIME_KIND: kind,
      __RUNTIME_NAME: name,
      __workletsModuleProxy: this.proxyFor(realm),
      global: realm.global,
      performance: { now: clock.now },
    });
    for (const code of this.unpackers) realm.evaluate(`(${code})();`);
    const id = KIND.ui + this.runtimes.size;
    this.runtimes.set(id, realm);
    this.loadCustomTypes();
    return id;
  }

  private loadCustomTypes(): void {
    for (const realm of this.runtimes.values()) {
      const registry = realm.global.__customSerializationRegistry as unknown[];
      registry.push(
        ...this.customTypes.slice(registry.length).map((type) => type(realm)),
      );
    }
  }

  private proxyFor(home: Realm): Members {
    const makers = serializableMakers(home);
    return {
      ...prefixed("createSerializable", makers),
      ...this.scheduling(home),
      ...this.sharing(home),
      // Each unpacker comes as its code, location and source map.
      loadUnpackers: (...texts: string[]) =>
        (this.unpackers = texts.filter((_, at) => at % 3 === 0)),
      registerCustomSerializable: (
        determine: unknown,
        pack: unknown,
        unpack: unknown,
      ) => {
        this.customTypes.push(
          serializableOf(makers.Object({ determine, pack, unpack })),
        );
        this.loadCustomTypes();
      },
      createCustomSerializable: (data: unknown, typeId: number) =>
        refTo(home, (realm) =>
          realm.call(
            "__customSerializableUnpacker",
            serializableOf(data)(realm),
            typeId,
          ),
        ),
      createWorkletRuntime: (name: string, initializer: unknown) => {
        const runtimeId = this.createRuntime(KIND.worker, name);
        runWorklet(this.runtimes.get(runtimeId)!, initializer);
        return home.hostObject(() => ({ name, runtimeId }));
      },
      getStaticFeatureFlag: () => false,
      getUIRuntimeHolder: () => ({}),
      getUISchedulerHolder: () => ({}),
    };
  }

  private runtimeFor(call: string, id: number | undefined): Realm {
    return (
      this.runtimes.get(id!) ??
      this.app.refuse(`${call} is not given a worklet runtime`)
    );
  }

  private scheduling(home: Realm) {
    const { app } = this;
    const { main } = app;
    const schedule = (id: number | undefined, worklet: unknown) => {
      const realm = this.runtimeFor("scheduleOnRuntime", id);
      later(() => runWorklet(realm, worklet));
    };
    const runSync = (id: number, worklet: unknown) =>
      serializableOf(
        runWorklet(this.runtimeFor("runOnRuntimeSync", id), worklet),
      )(home);
    return {
      scheduleOnRuntime: (
        runtime: { runtimeId: number } | undefined,
        worklet: unknown,
      ) => schedule(runtime?.runtimeId, worklet),
      scheduleOnRuntimeWithId: schedule,
      runOnRuntimeSyncWithId: runSync,
      runOnUISync: (worklet: unknown) => runSync(KIND.ui, worklet),
      scheduleOnUI: (worklets: unknown) =>
        later(() => {
          for (const run of serializableOf(worklets)(this.ui) as Callable[])
            run();
          this.ui.call("__callMicrotasks");
        }),
      scheduleOnRN(remote: Members, args: unknown) {
        if (!remote.__remoteFunction) {
          app.refuse(
            "scheduleOnRN is given a function that was made in a worklet",
          );
        }
        later(() =>
          runWorklet(
            main,
            remote,
            ...((serializableOf(args)(main) ?? []) as unknown[]),
          ),
        );
      },
    };
  }

  /** Follows Synchronizable.cpp and Shareable.cpp, which shared values are made of. */
  private sharing(home: Realm) {
    const read = (ref: unknown) =>
      this.synchronized.get(serializableOf(ref))!(home);
    const write = (ref: unknown, value: unknown) =>
      void this.synchronized.set(serializableOf(ref), serializableOf(value));
    return {
      createSynchronizable(initial: unknown) {
        const self: Serializable = (realm) =>
          realm.call("__synchronizableUnpacker", refTo(realm, self));
        const ref = refTo(home, self);
        write(ref, initial);
        return ref;
      },
      synchronizableGetDirty: read,
      synchronizableGetBlocking: read,
      synchronizableSetBlocking: write,
      synchronizableLock() {},
      synchronizableUnlock() {},
      createShareable: (
        hostId: number,
        initial: unknown,
        _now: boolean,
        ...decorators: unknown[]
      ) => {
        const [ofHost, ofGuest] = decorators.map(serializableOf);
        const hosted = memoized((host: Realm) =>
          host.call(
            "__shareableHostUnpacker",
            serializableOf(initial)(host),
            ofHost(host),
          ),
        );
        const self: Serializable = (realm) =>
          realm === this.runtimes.get(hostId)
            ? hosted(realm)
            : realm.call(
                "__shareableGuestUnpacker",
                hostId,
                refTo(realm, self),
                ofGuest(realm),
              );
        return refTo(home, self);
      },
    };
  }
}
