import { hash } from "node:crypto";

const ROOM_FOR_A_NAME = 512;
const MOST_BYTES_A_UNIT = 3;

/**
 * Version 5 ids (RFC 9562), of which an op makes about two. The uuid package, which core uses, takes
 * five times as long: it makes a hash object and three buffers for each.
 */
export function nativeV5In(namespace: Uint8Array): (name: string) => string {
  const withRoom = (room: number) => Buffer.concat([namespace], namespace.length + room);
  const usual = withRoom(ROOM_FOR_A_NAME);
  return (name) => {
    const most = name.length * MOST_BYTES_A_UNIT;
    const bytes = most <= ROOM_FOR_A_NAME ? usual : withRoom(most);
    const length = namespace.length + bytes.write(name, namespace.length);
    const hex = hash("sha1", new Uint8Array(bytes.buffer, bytes.byteOffset, length), "hex");
    const variant = "89ab".charAt(parseInt(hex.charAt(16), 16) & 3);
    const [third, fourth] = [`5${hex.slice(13, 16)}`, variant + hex.slice(17, 20)];
    // Joining makes one flat string, which is quicker to look up than a chain of pieces.
    return [hex.slice(0, 8), hex.slice(8, 12), third, fourth, hex.slice(20, 32)].join("-");
  };
}
