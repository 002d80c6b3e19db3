import { useImperativeHandle } from "react";
import { Pressable, View } from "react-native";

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  return <View {...props} />;
}

export function Marker({ title, onPress }) {
  return <Pressable role="button" aria-label={title} onPress={onPress} />;
}
