// Gesture Handler's module. It recognises nothing: the run says which gesture was made.
import { nodesUnder, type Fabric } from "./fabric";
import type { Members } from "./realm";
import type { Reanimated } from "./reanimated";

/** As in GestureHandler.kt. */
const STATE = { undetermined: 0, began: 2, active: 4, end: 5 };

export class Gestures {
  private readonly handlers = new Map<
    number,
    { kind: string; config: Members }
  >();

  constructor(
    private readonly fabric: Fabric,
    private readonly reanimated: Reanimated,
  ) {}

  readonly module = {
    installUIRuntimeBindings: () => true,
    createGestureHandler: (kind: string, tag: number, config: Members) =>
      Boolean(this.handlers.set(tag, { kind, config })),
    setGestureHandlerConfig: (tag: number, config: Members) =>
      Object.assign(this.handlers.get(tag) ?? {}, { config }),
    dropGestureHandler: (tag: number) => this.handlers.delete(tag),
  };

  /** The steps of a gesture for each mounted handler of its kind, to be run with pauses between. */
  steps(kind: "Pan" | "Pinch", start: object, end: object): (() => void)[] {
    const { undetermined, began, active } = STATE;
    return [
      { oldState: undetermined, state: began, handlerData: start },
      { oldState: began, state: active, handlerData: start },
      { state: active, handlerData: end },
      { oldState: active, state: STATE.end, handlerData: end },
    ].map((event) => () => this.send(`${kind}GestureHandler`, event));
  }

  private send(kind: string, event: object): void {
    const type = "oldState" in event ? "StateChange" : "Event";
    for (const detector of nodesUnder(this.fabric.roots)) {
      for (const handlerTag of (detector.props.handlerTags ?? []) as number[]) {
        const handler = this.handlers.get(handlerTag);
        if (handler?.kind !== kind) continue;
        const tagged = { ...event, handlerTag };
        if (handler.config.dispatchesReanimatedEvents) {
          this.reanimated.handleEvent(
            detector.tag,
            `onGestureHandlerReanimated${type}`,
            tagged,
          );
        } else this.fabric.emit(detector, `GestureHandler${type}`, tagged);
      }
    }
  }
}
