export const isAndroid = () => navigator.userAgent.includes("Android");

/** A page inside Instagram, Facebook or the like, rather than in a browser of its own. */
export function isInAppBrowser(): boolean {
  const { userAgent } = navigator;
  if (isAndroid()) return !("share" in navigator);
  return /iPhone|iPad/.test(userAgent) && !userAgent.includes("Safari/");
}
