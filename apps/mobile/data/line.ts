import { ApiError, apiErrorSchema, commandOf, syncResponseSchema } from "@pelada/core";
import type { ScopeChanged, SyncRequest, SyncResponse } from "@pelada/core";
import { addEventListener as watchNetwork, configure } from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { io } from "socket.io-client";
import { serverAddress } from "@/services/server-address";
import { callApi, REQUEST_TIMEOUT_MS } from "./api";

// Only our own server's answer counts. Left alone, iOS would also call Google's every minute.
configure({ reachabilityShouldRun: () => false });

export interface LineEvents {
  /** The signal or the server is back, or the app returned to the foreground. */
  up(): void;
  down(): void;
  changed(change: ScopeChanged): void;
}

/** A 0.1.0 server calls today's requests malformed, and names no protocol of its own. */
export function outdatedBy({ body: { error, protocol } }: ApiError): "app" | "server" | null {
  if (error === "app_outdated") return "app";
  const older = error === "server_outdated" || (error === "invalid_request" && !protocol);
  return older ? "server" : null;
}

export type Line = ReturnType<typeof openLine>;

/** A signed-in device's connection to the server, by HTTP and by socket. */
export function openLine(token: string | null, on: LineEvents) {
  const socket = io(serverAddress, {
    transports: ["websocket"],
    auth: token ? { token } : {},
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  socket.on("connect", () => on.up());
  socket.on("changed", (change: ScopeChanged) => on.changed(change));
  socket.on("message:new", (change: ScopeChanged) => on.changed(change));

  let reported = true;
  let hasSignal = true;
  /** The report may be stale: an iPhone app in the background hears of no change. */
  const assumeSignal = () => void (hasSignal = true);
  const stopWatching = watchNetwork(({ isConnected }) => {
    const before = reported;
    reported = isConnected !== false;
    if (reported === before) return;
    hasSignal = reported;
    // The old socket would look alive until its heartbeat ran out.
    socket.disconnect();
    if (hasSignal) on.up();
    else on.down();
    if (hasSignal) socket.connect();
  });
  const foreground = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    assumeSignal();
    on.up();
  });

  async function bySocket(event: string, request: SyncRequest): Promise<SyncResponse> {
    const answer: unknown = await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(event, request);
    const error = apiErrorSchema.safeParse(answer);
    if (error.success) throw new ApiError(error.data);
    return syncResponseSchema.parse(answer);
  }

  return {
    get hasSignal() {
      return hasSignal;
    },
    assumeSignal,
    async exchange(request: SyncRequest): Promise<SyncResponse> {
      const [head] = request.ops;
      const event = head && commandOf(head)?.event;
      if (event && socket.connected) return bySocket(event, { ...request, ops: [head] });
      const response = await callApi("POST", "/sync", syncResponseSchema, { body: request, token });
      // A handshake that the server turned down is not retried by the socket itself.
      if (!socket.active && hasSignal) socket.connect();
      return response;
    },
    close(): void {
      hasSignal = false;
      stopWatching();
      foreground.remove();
      socket.disconnect();
    },
  };
}

/** A request that is refused whole is narrowed to its first op, which fails if it is the cause. */
export async function sendNarrowing(line: Line, request: SyncRequest): Promise<SyncResponse> {
  try {
    return await line.exchange(request);
  } catch (error) {
    const [head] = request.ops;
    if (!head || !(error instanceof ApiError) || outdatedBy(error)) throw error;
    if (!["invalid_request", "too_large"].includes(error.body.error)) throw error;
    if (request.ops.length > 1) return sendNarrowing(line, { ...request, ops: [head] });
    const pulled = await line.exchange({ ...request, ops: [] });
    return { ...pulled, results: [{ id: head.id, refusal: { code: "invalid" } }] };
  }
}
