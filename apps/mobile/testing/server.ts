// The app's fetch and socket.io-client, answered by the in-memory stand-in.
import { EventEmitter } from "node:events";
import { createStandIn } from "@pelada/core/testing";
import { serverAddress } from "@/services/server-address";
import { needSignal } from "./netinfo";

let server;

/** `intercept` can answer a request in the server's place, or throw as a dead line does. */
export function startStandIn() {
  server = { ...createStandIn(), intercept: () => undefined };
  globalThis.fetch = async (url, { method, headers, body }) => {
    needSignal();
    const request = {
      token: headers.authorization?.slice("Bearer ".length),
      body: body && JSON.parse(body),
    };
    const path = url.slice(serverAddress.length);
    const answer =
      (await server.intercept(path, request)) ?? (await server.call(method, path, request));
    const text = JSON.stringify(answer.body);
    return { status: answer.status, ok: answer.status < 400, json: async () => JSON.parse(text) };
  };
  return server;
}

export function io(_address, { auth }) {
  const events = new EventEmitter();
  let connection = null;
  const socket = Object.assign(events, {
    active: false,
    connected: false,
    connect() {
      socket.active = true;
      const joined = server.connect(auth.token, (event, change) => events.emit(event, change));
      joined.then(
        (opened) => {
          if (!socket.active) return opened.close();
          connection = opened;
          socket.connected = true;
          events.emit("connect");
        },
        () => (socket.active = false),
      );
    },
    disconnect() {
      connection?.close();
      socket.active = socket.connected = false;
    },
    timeout: () => ({ emitWithAck: (event, body) => connection.send(event, body) }),
  });
  socket.connect();
  return socket;
}
