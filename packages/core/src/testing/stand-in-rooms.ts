import type { Rooms } from "../sync/announce";
import type { ScopeChanged } from "../sync/protocol";

export type Listener = (event: string, change: ScopeChanged) => void;

/** The socket's rooms as an in-process emitter. */
export class StandInRooms implements Rooms {
  private readonly sockets = new Map<Listener, Set<string>>();

  join(listener: Listener, rooms: string[]): () => void {
    this.sockets.set(listener, new Set(rooms));
    return () => this.sockets.delete(listener);
  }

  emit(room: string, event: string, change: ScopeChanged): void {
    for (const [listener, rooms] of this.sockets) if (rooms.has(room)) listener(event, change);
  }

  setMember(userId: string, groupId: string, isMember: boolean): void {
    for (const rooms of this.sockets.values()) {
      if (!rooms.has(userId)) continue;
      if (isMember) rooms.add(groupId);
      else rooms.delete(groupId);
    }
  }
}
