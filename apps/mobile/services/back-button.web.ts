import type * as Phone from "./back-button";

/** React Navigation keeps an entry's `id`, and nothing else of its state. */
type Entry = { id?: string; trap?: true; aboveTrap?: true } | null;

const FIRST = "first";

const entry = () => history.state as Entry;
const catchers: (() => void)[] = [];
/** The page that has a trap just behind it. */
let trapped: { id?: string; address: string } | null = null;

/** A page cannot stop Back from leaving the site, so it puts a copy of itself behind, to land on. */
function setTrap(): void {
  const id = entry()?.id;
  if (!entry()?.aboveTrap && (!trapped || trapped.id !== id)) {
    history.replaceState({ trap: true }, "");
    history.pushState({ id, aboveTrap: true }, "");
  }
  trapped = { id, address: location.href };
}

/** Must run before the navigator starts, which is not to hear of the trap. */
export const watchBackButton: typeof Phone.watchBackButton = () => {
  if (!entry()) history.replaceState({ id: FIRST }, "");
  addEventListener("popstate", (event) => {
    if (!entry()?.trap) return;
    event.stopImmediatePropagation();
    history.replaceState({ id: trapped?.id ?? FIRST }, "", trapped?.address);
    trapped = null;
    const onBack = catchers.at(-1);
    if (onBack) onBack();
    else history.back();
    // Whatever is still open once that has been drawn takes the next press.
    setTimeout(() => catchers.length > 0 && setTrap());
  });
};

export const isFirstPage: typeof Phone.isFirstPage = () => entry()?.id === FIRST;

export const catchBack: typeof Phone.catchBack = (onBack) => {
  catchers.push(onBack);
  setTrap();
  return () => void catchers.splice(catchers.indexOf(onBack), 1);
};
