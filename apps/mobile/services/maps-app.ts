import { t } from "i18next";
import { Linking, Platform } from "react-native";
import { showToast } from "@/component/toast";

export interface Venue {
  name: string;
  city: string;
  lat: number | null;
  lng: number | null;
}

/** The pin if there is one, else a search for the name in its city. */
function mapsLink({ name, city, lat, lng }: Venue): string {
  const pin = lat === null || lng === null ? null : `${lat},${lng}`;
  const search = pin ?? encodeURIComponent(`${name}, ${city}`);
  return Platform.select({
    ios: `https://maps.apple.com/?q=${pin ? `${encodeURIComponent(name)}&ll=${pin}` : search}`,
    // Android lets the person choose among their maps apps, Waze included.
    android: `geo:0,0?q=${search}`,
    default: `https://www.google.com/maps/search/?api=1&query=${search}`,
  });
}

/** A cheap Android phone may have no maps app. */
export async function openInMaps(venue: Venue): Promise<void> {
  await Linking.openURL(mapsLink(venue)).catch(() =>
    showToast({ text: t("schedule.glance.mapFailed"), tone: "error" }),
  );
}
