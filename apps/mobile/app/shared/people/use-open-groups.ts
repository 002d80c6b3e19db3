import { useNavigation } from "@react-navigation/native";
import { prefer } from "@/data/preferences";

/** Goes back to the Groups tab from anywhere, also from Goalkeeper mode. */
export function useOpenGroups(): () => void {
  const navigation = useNavigation();
  return () => {
    prefer({ mode: "player" });
    navigation.reset({ routes: [{ name: "Home" }] });
  };
}
