import { runParts } from "./lib/parts";
import { exportPhoneBundles } from "./lib/phone-bundles";

await runParts([{ name: "Bundles: iOS, Android", run: exportPhoneBundles }], 1);
