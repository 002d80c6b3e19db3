// A browser's controls act on clicks, which services/quick-taps guards for the whole page.
export { Fragment as TapGuard } from "react";
