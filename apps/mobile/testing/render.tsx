import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Overlays } from "@/component/overlays";
import { ToastHost } from "@/component/toast";

const Stack = createNativeStackNavigator();
const Blank = () => null;

/** Shows `element` as the route "Screen", opened from a blank route "Home". */
export function renderScreen(element) {
  const navigation = createNavigationContainerRef();
  render(
    <SafeAreaProvider>
      <ToastHost />
      <NavigationContainer
        ref={navigation}
        initialState={{ index: 1, routes: [{ name: "Home" }, { name: "Screen" }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={Blank} />
          <Stack.Screen name="Screen">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <Overlays />
    </SafeAreaProvider>,
  );
  return navigation;
}
