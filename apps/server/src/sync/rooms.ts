import type { Rooms } from "@pelada/core";
import type { Server } from "socket.io";

/** Other processes hear this much later at most. One NOTIFY then carries many commits. */
const RELAY_AFTER_MS = 20;

type News = { emit: Parameters<Rooms["emit"]> } | { setMember: Parameters<Rooms["setMember"]> };

function tell({ local, sockets }: Server, news: News): void {
  if ("emit" in news) {
    const [room, event, change] = news.emit;
    // A list that opens tells every member, and few of them have the app open.
    if (sockets.adapter.rooms.has(room)) local.to(room).emit(event, change);
    return;
  }
  const [userId, groupId, isMember] = news.setMember;
  if (isMember) local.in(userId).socketsJoin(groupId);
  else local.in(userId).socketsLeave(groupId);
}

/** Tells this process's sockets at once and, if it is `relaying`, the other processes' in batches. */
export function roomsOver(io: Server, relaying: boolean): Rooms & { flush(): void } {
  const waiting: News[] = [];
  // As one text, a long batch costs the adapter far less to check and encode.
  io.on("batch", (json: string) => (JSON.parse(json) as News[]).forEach((news) => tell(io, news)));

  function flush(): void {
    if (waiting.length > 0) io.serverSideEmit("batch", JSON.stringify(waiting.splice(0)));
  }
  function spread(news: News): void {
    tell(io, news);
    if (relaying && waiting.push(news) === 1) setTimeout(flush, RELAY_AFTER_MS);
  }
  return {
    emit: (...emit) => spread({ emit }),
    setMember: (...setMember) => spread({ setMember }),
    flush,
  };
}
