import type { Topic } from "../engine/topic";
import * as booking from "./booking";
import { eraseFromMarketplace } from "./erasure";
import { invitesFollowCheckIn, invitesFollowGame, listFollowsBookings } from "./follow-game";
import { cancellingCostsFees } from "./game-fees";
import * as payment from "./payment";
import {
  cardsFollowPixKey,
  editKeeperProfile,
  keeperFollowsUser,
  saveKeeperProfile,
} from "./profile";
import { rateKeeper, replyToRating } from "./rating";
import { booksFollowPayments, recordsFollowInvites } from "./records";
import { invites, keeperProfiles, keeperTies, ownerBlocks, ownerRecords } from "./rows";
import { inviteDeadlines } from "./save";
import { inviteKeepers } from "./sending";
import { blockOtherSide, favourKeeper, unblockOtherSide } from "./ties";

export const keepers = {
  tables: { keeperProfiles, ownerRecords, invites, keeperTies, ownerBlocks },
  commands: {
    saveKeeperProfile,
    editKeeperProfile,
    favourKeeper,
    inviteKeepers,
    ...booking,
    ...payment,
    rateKeeper,
    replyToRating,
    blockOtherSide,
    unblockOtherSide,
  },
  reactions: [
    keeperFollowsUser,
    cardsFollowPixKey,
    cancellingCostsFees,
    invitesFollowGame,
    invitesFollowCheckIn,
    listFollowsBookings,
    recordsFollowInvites,
    booksFollowPayments,
    eraseFromMarketplace,
  ],
  timers: [inviteDeadlines],
} satisfies Topic;
