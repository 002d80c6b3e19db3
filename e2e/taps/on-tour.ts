import type { Page } from "@playwright/test";

declare global {
  interface Window {
    doubleTapEveryControl(): string[];
  }
}

/** Runs in the page. Its touches go through the app's own listeners. */
function install(): void {
  if (Object.hasOwn(window, "doubleTapEveryControl")) return;
  const CONTROL = "a, input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]";
  /** What is made to take every tap: steppers, arrows and added time. */
  const REPEATS = /^(Aumentar|Diminuir|Mês anterior|Próximo mês|\+1 min)/;

  const controlOf = (target: Element) => target.closest(CONTROL) ?? target;
  const nameOf = (control: Element) => control.getAttribute("aria-label") ?? control.textContent;

  /** Whether the touch pressed anything. The press is then held back, to leave the tour as it was. */
  function presses(target: Element, x: number, y: number, at: number): boolean {
    const options = { bubbles: true, cancelable: true, clientX: x, clientY: y };
    const touch = [new Touch({ identifier: 1, target, clientX: x, clientY: y })];
    const send = (event: Event) =>
      target.dispatchEvent(Object.defineProperty(event, "timeStamp", { value: at }));
    const pressed: Event[] = [];
    const holdBack = (click: Event) => {
      pressed.push(click);
      click.preventDefault();
      click.stopPropagation();
    };
    document.addEventListener("click", holdBack, true);
    send(new PointerEvent("pointerdown", { ...options, pointerId: 1 }));
    send(new TouchEvent("touchstart", { ...options, touches: touch, changedTouches: touch }));
    send(new PointerEvent("pointerup", { ...options, pointerId: 1 }));
    const leftToBrowser = send(new TouchEvent("touchend", { ...options, changedTouches: touch }));
    document.removeEventListener("click", holdBack, true);
    return leftToBrowser || pressed.length > 0;
  }

  // Every press of the tour gets a tail, on whatever the press has left at that spot.
  let sendTail: (() => void) | null = null;
  addEventListener("pointerdown", ({ isTrusted }) => isTrusted && sendTail?.(), true);
  addEventListener(
    "pointerup",
    ({ isTrusted, target, clientX: x, clientY: y, timeStamp }) => {
      if (!isTrusted) return;
      const first = controlOf(target as Element);
      const name = nameOf(first);
      const timer = setTimeout(() => sendTail?.(), 150);
      sendTail = () => {
        sendTail = null;
        clearTimeout(timer);
        const under = document.elementFromPoint(x, y);
        if (!under || !presses(under, x, y, timeStamp + 150)) return;
        const second = controlOf(under);
        if (second === first && (REPEATS.test(name) || first.matches("input, textarea"))) return;
        console.error(`A double tap on "${name}" also pressed "${nameOf(second)}"`);
      };
    },
    true,
  );

  window.doubleTapEveryControl = () => {
    sendTail?.();
    let at = performance.now();
    const controls = [...document.querySelectorAll(CONTROL)].filter(
      (control) => control.checkVisibility() && !control.matches("textarea, input:not([role])"),
    );
    const faulty = controls.filter((control) => {
      const { x, y, width, height } = control.getBoundingClientRect();
      const tap = (after: number) => presses(control, x + width / 2, y + height / 2, (at += after));
      const disabled = control.matches(":disabled, [aria-disabled=true]");
      return !disabled && (!tap(1000) || tap(150));
    });
    // Ends the run of taps, whose clock has gone ahead of the page's.
    document.body.dispatchEvent(new PointerEvent("pointerdown"));
    return faulty.map(nameOf);
  };
}

/** From now on, a press whose tail presses something else logs an error. */
export const addTails = (page: Page) => page.addInitScript(install);

/** The names of the controls on show that a double tap does not press exactly once. */
export async function doubleTapFlaws(page: Page): Promise<string[]> {
  await page.evaluate(install);
  return page.evaluate(() => window.doubleTapEveryControl());
}
