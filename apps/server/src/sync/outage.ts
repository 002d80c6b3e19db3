/** The database failed, not the op: the device must send it again. */
export class Outage extends Error {}

/** The database was loaded from a dump, and serves no device until it has a new epoch. */
export class Restored extends Outage {}

/** The request's token was good at its last use, and has been ended since. */
export class TokenEnded extends Outage {}
