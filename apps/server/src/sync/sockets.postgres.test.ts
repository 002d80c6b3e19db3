import { foundQuinta } from "@pelada/core/testing";
import { io } from "socket.io-client";
import { expect, it, onTestFinished, vi } from "vitest";
import { startTestServer } from "../testing/test-server";

it("carries changes and sign-outs to a socket on another server", async () => {
  const first = await startTestServer();
  const second = await startTestServer({ database: first.place, clock: first.clock });
  onTestFinished(() => second.close().then(() => first.close()));
  const fc = await foundQuinta(first.backend, { players: 3 });
  const { token, call } = await first.signIn(fc.p(3).contact);
  const socket = io(second.url, { transports: ["websocket"], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.close());
  const heard = [];
  socket.on("changed", ({ scope }) => heard.push(scope));
  await new Promise((resolve) => socket.on("connect", resolve));

  await fc.p(1).do("setRating", { rating: 4 });
  await vi.waitFor(() => expect(heard).toContain(fc.groupId), { timeout: 10_000 });

  await call("POST", "/auth/sign-out");
  await vi.waitFor(() => expect(socket.connected).toBe(false), { timeout: 10_000 });
});
