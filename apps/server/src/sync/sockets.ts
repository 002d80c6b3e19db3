import { ApiError, OP_EVENTS, readSyncRequest } from "@pelada/core";
import type { ApiErrorBody } from "@pelada/core";
import { Server } from "socket.io";
import type { Socket } from "socket.io";
import { BODY_LIMIT_BYTES } from "../http/app";
import type { App } from "../http/app";
import { logFailure } from "../log";
import type { Settings } from "../settings";
import type { Authentication } from "../sign-in/authentication";
import { postgresAdapter } from "./adapter";
import { roomsOver } from "./rooms";
import { answerSync } from "./route";
import type { SyncParts } from "./within-limits";

interface SocketParts extends SyncParts, Pick<Authentication, "authenticate"> {
  settings: Pick<Settings, "databaseUrl">;
}

function explain(error: unknown): ApiErrorBody {
  if (error instanceof ApiError) return error.body;
  logFailure("A socket event", error);
  return { error: "server_error" };
}

/** The server alone puts sockets in rooms: no event lets a client choose one. */
export function addSockets(app: App, parts: SocketParts) {
  const { sync, authenticate, pace, settings } = parts;
  const io = new Server(app.server, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: BODY_LIMIT_BYTES,
  });
  const shared = settings.databaseUrl ? postgresAdapter(settings.databaseUrl) : null;
  if (shared) io.adapter(shared.adapter);

  /** A handshake and an event each count as a request. */
  async function callerOf({ handshake: { headers, auth } }: Socket) {
    const token: unknown = auth.token;
    const caller = await authenticate(
      typeof token === "string" ? { authorization: `Bearer ${token}` } : headers,
    );
    pace.requests.spend(caller.userId);
    return caller;
  }

  async function admit(socket: Socket): Promise<void> {
    const { userId, sessionId } = await callerOf(socket);
    await socket.join([sessionId, ...(await sync.roomsOf(userId))]);
  }

  /** The token is checked for every op, since it can be revoked while the socket is open. */
  async function runOps(socket: Socket, body: unknown) {
    const { userId } = await callerOf(socket);
    const request = readSyncRequest(body);
    if ("error" in request) throw new ApiError(request);
    return answerSync(parts, userId, request);
  }

  io.use((socket, next) => {
    admit(socket).then(next as () => void, (error: unknown) =>
      next(new Error(explain(error).error)),
    );
  });
  io.on("connection", (socket) => {
    for (const event of OP_EVENTS) {
      socket.on(event, (body: unknown, acknowledge: unknown) => {
        if (typeof acknowledge !== "function") return;
        void runOps(socket, body)
          .catch(explain)
          .then(acknowledge as (answer: unknown) => void);
      });
    }
  });

  const rooms = roomsOver(io, shared !== null);
  sync.announceIn(rooms);

  // Closing the transports, unlike disconnecting, lets devices reconnect by themselves.
  app.addHook("preClose", async () => {
    rooms.flush();
    io.engine.close();
    await io.of("/").adapter.close();
  });
  app.addHook("onClose", async () => shared?.close());

  return {
    onSignedOut: (sessionId: string) => io.in(sessionId).disconnectSockets(true),
    /** A device syncs as it reconnects. After a restore it would take any event for old news. */
    reconnectAll: () => io.of("/").sockets.forEach(({ conn }) => conn.close()),
  };
}
