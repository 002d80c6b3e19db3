import { IANAZone } from "luxon";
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

const zones = new Map<string, IANAZone>();

export function zoneNamed(name: string): IANAZone {
  const zone = zones.get(name) ?? new RememberingZone(name);
  zones.set(name, zone);
  return zone;
}
