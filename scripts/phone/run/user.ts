// Drives a launched app by what is on its screen, and stops at the first fault.
import { errorLogValues } from "@/testing/phone/fake-mmkv";
import type { RunningApp } from "../native/launch";
import { controlsIn, textsIn, type Control } from "./screen";

type Name = string | RegExp;

const GLANCE_MS = 100;
/** The app ignores a tap on a control that has only just appeared. */
const REACTION_MS = 600;
const PATIENCE_MS = 30_000;

const fits = (text: string, name: Name) =>
  typeof name === "string" ? text === name : name.test(text);

export class User {
  /** With a part broken on purpose, the app is expected to log and warn. */
  constructor(
    private readonly running: RunningApp,
    private readonly expectsComplaints: boolean,
  ) {}

  get texts(): string[] {
    return textsIn(this.running.fabric.roots);
  }

  controls(name: Name, role: string): Control[] {
    return controlsIn(this.running.fabric.roots).filter(
      (control) =>
        control.role === role &&
        fits(control.name, name) &&
        !control.state.disabled,
    );
  }

  async wait(ms: number): Promise<void> {
    const { faults, complaints } = this.running.app;
    for (let left = ms; left > 0; left -= GLANCE_MS) {
      await this.running.run(Math.min(left, GLANCE_MS));
      const logged = [...errorLogValues.values()]
        .filter((log) => log !== "[]")
        .map((log) => `The error log holds ${log}`);
      const found = [
        ...faults,
        ...(this.expectsComplaints ? [] : [...complaints, ...logged]),
      ];
      if (found.length > 0) throw new Error(found[0]);
    }
  }

  async until<T>(what: string, look: () => T): Promise<NonNullable<T>> {
    for (let left = PATIENCE_MS; left > 0; left -= GLANCE_MS) {
      const found = look();
      if (found) return found;
      await this.wait(GLANCE_MS);
    }
    throw new Error(
      `Gave up waiting for ${what}. The screen shows: ${this.texts.join(" | ")}`,
    );
  }

  read(text: Name): Promise<string> {
    return this.until(`the text ${text}`, () =>
      this.texts.find((shown) => fits(shown, text)),
    );
  }

  /** The uppermost such control. */
  find(name: Name, role = "button"): Promise<Control> {
    return this.until(`the ${role} ${name}`, () =>
      this.controls(name, role).at(-1),
    );
  }

  async tap(name: Name, role = "button"): Promise<void> {
    await this.find(name, role);
    await this.wait(REACTION_MS);
    const { node } = await this.find(name, role);
    const touch = {
      identifier: 0,
      target: node.tag,
      pageX: 9,
      pageY: 9,
      timestamp: performance.now(),
    };
    for (const [type, touches] of [
      ["TouchStart", [touch]],
      ["TouchEnd", []],
    ] as const) {
      this.running.fabric.emit(node, type, {
        ...touch,
        touches,
        changedTouches: [touch],
      });
      await this.wait(GLANCE_MS);
    }
  }

  async gesture(
    ...gesture: Parameters<RunningApp["gestures"]["steps"]>
  ): Promise<void> {
    for (const step of this.running.gestures.steps(...gesture)) {
      step();
      await this.wait(GLANCE_MS);
    }
  }
}
