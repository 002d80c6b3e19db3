declare module "*.wav" {
  /** A module number on a phone and an address in a browser. */
  const sound: number | string;
  export default sound;
}
