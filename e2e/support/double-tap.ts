import { expect } from "@playwright/test";

const CONTROLS = "[role=button], [role=radio], [role=tab], [role=switch]";
const GAPS_MS = [60, 400, 200];

/**
 * Runs in the page: repeats the next click on whatever lies there `gapMs`
 * later. The page's own timer keeps the gap true on a busy machine.
 */
function repeatNextClick([gapMs, controls]) {
  const nameOf = (element) =>
    (element.ariaLabel || element.innerText)
      .split("\n")[0]
      .replace(/[\d.:]+/g, "#")
      .replace(/^[\w ]+, #°/, "Hold");
  const repeat = ({ target, clientX, clientY }, resolve) => {
    const first = nameOf(target.closest(controls));
    setTimeout(() => {
      const under = document.elementFromPoint(clientX, clientY);
      const hit = under.closest(`${controls}, [role=slider], input, textarea`);
      under.dispatchEvent(
        new MouseEvent("click", { bubbles: true, clientX, clientY }),
      );
      resolve({ first, second: hit && nameOf(hit) });
    }, gapMs);
  };
  const taps = new Promise((resolve) =>
    addEventListener("click", (event) => repeat(event, resolve), {
      capture: true,
      once: true,
    }),
  );
  const onScreen = [...document.querySelectorAll(controls)].filter(
    (element) =>
      element.checkVisibility() &&
      !element.closest("[aria-hidden=true], [aria-disabled=true]"),
  );
  return { taps, offered: onScreen.map(nameOf) };
}

/** Double-taps controls, and knows which of those on screen were left out. */
export function doubleTapper() {
  const offered = new Set<string>();
  const tapped = [];
  return {
    async doubleTap(control) {
      await expect(control).toBeEnabled();
      const gapMs = GAPS_MS[tapped.length % GAPS_MS.length];
      const armed = await control
        .page()
        .evaluateHandle(repeatNextClick, [gapMs, CONTROLS]);
      await control.tap();
      const result = await armed.evaluate(async (state) => ({
        ...(await state.taps),
        offered: state.offered,
      }));
      expect(result.second, `${gapMs} ms after ${result.first}`).toBeNull();
      tapped.push(result.first);
      result.offered.forEach((name) => offered.add(name));
    },
    neverTapped: () => [...offered].filter((name) => !tapped.includes(name)),
  };
}
