import type { Refusal } from "../engine/refusal";
import type { CommandName } from "../rulebook";
import type { SyncResponse } from "../sync/protocol";
import { Replica } from "../sync/replica";
import type { Backend } from "./backend";

/** A device with no screen and no disk. It is offline until told to sync. */
export class Phone extends Replica {
  /** How far its clock is ahead of the server's. */
  skew = 0;

  constructor(
    private readonly backend: Backend,
    userId: string,
    private readonly defaults: object = {},
  ) {
    super(userId, { rows: [], cursors: [], outbox: [] }, (error) => {
      throw error;
    });
  }

  tap(command: CommandName, input: object = {}): Refusal | null {
    return this.dispatch({
      id: this.backend.newId(),
      command,
      input: { ...this.defaults, ...input },
      actedAt: this.backend.clock.now() + this.skew,
    });
  }

  /** One request, whose answer the phone has not received yet. Both cross the wire as JSON. */
  async send(): Promise<SyncResponse> {
    return overTheWire(await this.backend.service.sync(overTheWire(this.request())));
  }

  async sync(): Promise<this> {
    for (;;) {
      const response = await this.send();
      this.receive(response);
      if (!response.more && this.request().ops.length === 0) return this;
    }
  }

  get failed() {
    return this.outbox.filter(({ state }) => state === "refused");
  }
}

const overTheWire = <T>(value: T) => JSON.parse(JSON.stringify(value)) as T;
