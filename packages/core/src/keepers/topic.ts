import type { Topic } from "../engine/topic";
import * as booking from "./booking";
import { eraseFromMarketplace } from "./erasure";
import { invitesFollowCheckIn, invitesFollowGame, listFollowsBookings } from "./follow-game";
import { cancellingCostsFees } from "./game-fees";
import {
  addOutsideBooking,
  closeOutsideBookings,
  editOutsideBooking,
  endOutsideBooking,
  markOutsideGame,
} from "./outside";
import { outsideBookings } from "./outside-rows";
import * as payment from "./payment";
import {
  cardsFollowPixKey,
  editKeeperProfile,
  keeperFollowsUser,
  saveKeeperProfile,
} from "./profile";
import { rateKeeper, replyToRating } from "./rating";
import { booksFollowPayments, recordsFollowInvites } from "./records";
import { keeperProfiles, ownerRecords } from "./profile-rows";
import { invites } from "./rows";
import { keeperTies, ownerBlocks } from "./tie-rows";
import { inviteDeadlines } from "./save";
import { inviteKeepers } from "./sending";
import { blockOtherSide, favourKeeper, unblockOtherSide } from "./ties";
import {
  weekliesEndWithTheirDay,
  weekliesEndWithTheirGroup,
  weekliesFollowGames,
  weekliesFollowOffers,
} from "./weekly";
import * as weekly from "./weekly-commands";
import { answerWeeklyPrice, proposeWeeklyPrice } from "./weekly-price";
import { weeklyBookings } from "./weekly-rows";
import { hideWhatsApp, shareWhatsApp } from "./whatsapp";

export const keepers = {
  tables: {
    keeperProfiles,
    ownerRecords,
    invites,
    keeperTies,
    ownerBlocks,
    weeklyBookings,
    outsideBookings,
  },
  commands: {
    saveKeeperProfile,
    editKeeperProfile,
    favourKeeper,
    inviteKeepers,
    ...booking,
    ...payment,
    ...weekly,
    proposeWeeklyPrice,
    answerWeeklyPrice,
    addOutsideBooking,
    editOutsideBooking,
    markOutsideGame,
    endOutsideBooking,
    shareWhatsApp,
    hideWhatsApp,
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
    weekliesFollowOffers,
    weekliesFollowGames,
    weekliesEndWithTheirDay,
    weekliesEndWithTheirGroup,
    invitesFollowCheckIn,
    listFollowsBookings,
    recordsFollowInvites,
    booksFollowPayments,
    eraseFromMarketplace,
  ],
  timers: [inviteDeadlines, closeOutsideBookings],
} satisfies Topic;
