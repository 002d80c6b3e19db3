import { foldText } from "./text";

export interface Coordinates {
  lat: number;
  lng: number;
}

const MAX_LENGTH = 2000;

// Best first: a place's own pin, then what was searched for, then merely the middle of the view.
const IN_LINK = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /(?:[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?|\/(?:place|search|dir\/?)\/)(-?\d+\.\d+),[+ ]*(-?\d+\.\d+)/,
  /(?:@|geo:|[?&](?:ll|center)=(?:ll\.)?)(-?\d+\.\d+),[+ ]*(-?\d+\.\d+)/,
];

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const DECIMAL = String.raw`[+-]?\d{1,3}[.,]\d+`;
const DECIMAL_PAIR = new RegExp(`^(${DECIMAL})°?(?: ?[,;/] ?| )(${DECIMAL})°?$`);
// Hemispheres in English or Portuguese: L is leste (east) and O is oeste (west).
const angle = (hemispheres: string) =>
  `(${NUMBER}) ?°? ?(?:(${NUMBER}) ?' ?)?(?:(${NUMBER}) ?(?:"|'') ?)?([${hemispheres}])`;
const ANGLE_PAIR = new RegExp(`^${angle("ns")} ?[,;/]? ?${angle("ewlo")}$`);

const number = (text = "0") => Number(text.replace(",", "."));

function degrees([whole, minutes, seconds, hemisphere = ""]: string[]): number {
  if (number(minutes) >= 60 || number(seconds) >= 60) return NaN;
  const size = number(whole) + number(minutes) / 60 + number(seconds) / 3600;
  return "swo".includes(hemisphere) ? -size : size;
}

function onEarth(lat: number, lng: number): Coordinates | null {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Latitude and longitude as maps apps copy them. A shortened link holds none, so it gives null. */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.length > MAX_LENGTH) return null;
  const typed = foldText(text.replace(/[º˚]/g, "°"));

  const link = typed.replaceAll("%2c", ",").replaceAll("%20", " ").replaceAll("%3a", ":");
  const linked = IN_LINK.map((pattern) => pattern.exec(link)).find(Boolean);
  if (linked) return onEarth(number(linked[1]), number(linked[2]));

  const pair = typed
    .replace(/\b(?:lat(?:itude)?|lon(?:g|gitude)?|lng) ?[:=]? ?|[()[\]]/g, "")
    .trim();
  const decimals = DECIMAL_PAIR.exec(pair);
  if (decimals) return onEarth(number(decimals[1]), number(decimals[2]));
  const angles = ANGLE_PAIR.exec(pair);
  return angles && onEarth(degrees(angles.slice(1, 5)), degrees(angles.slice(5)));
}
