export { upgradeOutbox, upgradeRows } from "./apply";
