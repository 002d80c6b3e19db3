import "./app/account-part";
import "./app/global.css";
import "./services/validation";
import "./locales";
import "./app/background";
import { registerRootComponent } from "expo";
import { RootLayout } from "./app/layout";
import { watchBackButton } from "./services/back-button";
import { fitAboveKeyboard } from "./services/keyboard";
import { keepShellOffline } from "./services/offline-shell";
import { watchTaps } from "./services/quick-taps";

keepShellOffline();
watchBackButton();
fitAboveKeyboard();
watchTaps();
registerRootComponent(RootLayout);
