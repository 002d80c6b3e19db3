import { expect, test } from "vitest";
import { lanAddress } from "./lan-address";

const at = (...addresses) => addresses.map((address) => ({ address }));

test("prefers the Wi-Fi to containers and tunnels", () => {
  const interfaces = {
    lo: at("127.0.0.1"),
    docker0: at("172.17.0.1"),
    utun3: at("192.168.200.2"),
    en0: at("fe80::1", "10.0.0.7"),
  };
  expect(lanAddress(interfaces)).toBe("10.0.0.7");
});

test("never offers a public address", () => {
  expect(lanAddress({ lo: at("127.0.0.1"), eth0: at("203.0.113.9") })).toBeUndefined();
});
