import Constants from "expo-constants";
import { useEffect, useMemo, useRef } from "react";
import { Platform, View } from "react-native";
import MapView, { Marker, type LatLng } from "react-native-maps";
import { colors, type Color } from "@/component/colors";
import type { Position } from "./position";

/** iOS draws Apple's map with no key; Android's map crashes without one. */
export const hasMap = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasMapsKey === true;

const KM_PER_DEGREE = 111;

type Props = {
  label: string;
  center: Position;
  pins?: readonly (Position & {
    id: string;
    title?: string;
    description?: string;
    color?: Color;
  })[];
  onPick?: (position: Position) => void;
  onPinPress?: (id: string) => void;
  spanKm?: number;
  height?: number;
};

export function PinMap({
  label,
  center,
  pins = [],
  onPick,
  onPinPress,
  spanKm = 1,
  height = 200,
}: Props) {
  const map = useRef<MapView>(null);
  const region = useMemo(() => {
    const span = spanKm / KM_PER_DEGREE;
    return {
      latitude: center.lat,
      longitude: center.lng,
      latitudeDelta: span,
      longitudeDelta: span,
    };
  }, [center.lat, center.lng, spanKm]);
  useEffect(() => map.current?.animateToRegion(region), [region]);
  if (!hasMap) return null;
  const pick = ({ latitude, longitude }: LatLng) => onPick?.({ lat: latitude, lng: longitude });

  return (
    <View className="overflow-hidden rounded-2xl border border-line" style={{ height }}>
      <MapView
        ref={map}
        accessibilityLabel={label}
        style={{ flex: 1 }}
        initialRegion={region}
        toolbarEnabled={false}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action !== "marker-press") pick(coordinate);
        }}
        // Google's map reports a tap on a named place, such as the court itself, only here.
        onPoiClick={({ nativeEvent: { coordinate } }) => pick(coordinate)}
      >
        {pins.map(({ id, lat, lng, title, description, color = "brand" }) => (
          <Marker
            key={id}
            coordinate={{ latitude: lat, longitude: lng }}
            title={title}
            description={description}
            pinColor={colors[color]}
            onPress={() => onPinPress?.(id)}
          />
        ))}
      </MapView>
    </View>
  );
}
