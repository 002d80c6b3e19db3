// Expo installs the loader of downloaded parts.
import "expo";

// One import for the screens and the device: Metro would load what two parts share with the first.
export const loadAccountPart = () => import("./account");

// It downloads while the rest starts, or a newcomer signs in. Whoever needs it sees any failure.
loadAccountPart().catch(() => null);
