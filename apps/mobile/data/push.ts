import { MINUTE, unseenNoticesView } from "@pelada/core";
import type { Notice } from "@pelada/core";
import { askPermission } from "@/services/notifications";
import type { Permission } from "@/services/reminder";
import { serverNow } from "./ops";
import { useStatus } from "./status";
import { readView } from "./views";

/** What a push vendor would have to provide. */
export interface Push {
  /** Asks the system's permission, so only on a tap. A refusal changes nothing else. */
  register(): Promise<Permission>;
  /** Returns how to stop. */
  onNotification(listener: (notice: Notice) => void): () => void;
}

/** A notice that waited for the app to open is for the inbox, not for an interruption. */
const NEWS_FOR = MINUTE;

/** With no vendor, a notification is a notice that reaches the app. See also `phone-notices`. */
export const push: Push = {
  register: askPermission,
  onNotification(listener) {
    const unseen = () => (useStatus.getState().device ? readView(unseenNoticesView) : []);
    const known = new Set(unseen().map(({ id }) => id));
    return useStatus.subscribe((_, before) => {
      for (const notice of unseen().reverse()) {
        if (known.has(notice.id)) continue;
        known.add(notice.id);
        if (before.hasPulled && serverNow() - notice.createdAt < NEWS_FOR) listener(notice);
      }
    });
  },
};
