import type { StaticScreenProps } from "@react-navigation/native";
import { usePreferences } from "@/data/preferences";
import { KeeperTabs } from "./keeper/layout";
import { PlayerTabs } from "./player/layout";

/** `screen` names the tab to open. */
export const Home: (props: StaticScreenProps<{ screen?: string } | undefined>) => React.ReactNode =
  function Home() {
    const mode = usePreferences((preferences) => preferences.mode);
    return mode === "keeper" ? <KeeperTabs /> : <PlayerTabs />;
  };
