import type { Quinta } from "@pelada/core/testing";

export const gamePath = (fc: Quinta) => `/g/${fc.groupId}/game/${fc.sessionId}`;
export const checkInPath = (fc: Quinta) => `${gamePath(fc)}/check-in`;
