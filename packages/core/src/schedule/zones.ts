import { IANAZone, Info } from "luxon";
import type { Zone } from "luxon";
import { DAY } from "../engine/time";

const KEPT_DAYS = 20_000;
const offsets = new Map<string, number>();

/** Luxon asks `Intl` for every offset, which is most of what a date costs. This asks once a day. */
class RememberingZone extends IANAZone {
  private atStartOf(day: number): number {
    const key = `${day} ${this.name}`;
    if (offsets.size >= KEPT_DAYS) offsets.clear();
    const offset = offsets.get(key) ?? super.offset(day * DAY);
    offsets.set(key, offset);
    return offset;
  }

  override offset(instant: number): number {
    const day = Math.floor(instant / DAY);
    const offset = this.atStartOf(day);
    return offset === this.atStartOf(day + 1) ? offset : super.offset(instant);
  }
}

const zones = new Map<string, Zone>();

/** Takes every name that Luxon does, such as "system" for the device's own zone. */
export function zoneNamed(name: string): Zone {
  const known = zones.get(name);
  if (known) return known;
  const plain = Info.normalizeZone(name);
  const zone = plain instanceof IANAZone ? new RememberingZone(name) : plain;
  zones.set(name, zone);
  return zone;
}
