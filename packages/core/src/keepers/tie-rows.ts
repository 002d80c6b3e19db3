import { derivedId } from "../engine/ids";
import { toAdmins, toSelf } from "../engine/table";
import type { Table } from "../engine/table";

/** What a group keeps about a keeper. */
export interface KeeperTie {
  id: string;
  groupId: string;
  keeperId: string;
  favourite: boolean;
  hired: boolean;
  blocked: boolean;
}

/** A keeper's block. It covers all that owner's groups, and this group whoever comes to own it. */
export interface OwnerBlock {
  id: string;
  keeperId: string;
  ownerId: string;
  groupId: string;
}

declare module "../engine/table" {
  interface Rows {
    keeperTies: KeeperTie;
    ownerBlocks: OwnerBlock;
  }
}

export const keeperTies: Table<KeeperTie> = {
  scopes: ["groupId"],
  lookups: [["keeperId"]],
  current: {},
  show: toAdmins,
};

export const ownerBlocks: Table<OwnerBlock> = {
  scopes: ["keeperId"],
  lookups: [["keeperId"]],
  current: {},
  show: toSelf,
};

export function keeperTieIdOf(groupId: string, keeperId: string): string {
  return derivedId("keeper tie", groupId, keeperId);
}
