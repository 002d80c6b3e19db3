import type { Topic } from "../engine/topic";
import {
  callsFollowBookings,
  callsFollowGame,
  callsFollowGroup,
  closeCall,
  closeCalls,
  openCall,
} from "./calling";
import { askKeeper, clientsStayAlone, eraseClientName, setKeeperPage } from "./clients";
import { calls, keeperTowns, offers } from "./rows";
import {
  acceptOffer,
  declineOffer,
  eraseOffers,
  offerOnCall,
  offersFollowBookings,
  takeCall,
  withdrawOffer,
} from "./taking";
import { eraseTowns, townsFollowKeeper } from "./towns";

export const market = {
  tables: { calls, offers, keeperTowns },
  commands: {
    openCall,
    closeCall,
    takeCall,
    offerOnCall,
    withdrawOffer,
    acceptOffer,
    declineOffer,
    setKeeperPage,
    askKeeper,
  },
  reactions: [
    offersFollowBookings,
    callsFollowBookings,
    callsFollowGame,
    callsFollowGroup,
    townsFollowKeeper,
    clientsStayAlone,
    eraseOffers,
    eraseTowns,
    eraseClientName,
  ],
  timers: [closeCalls],
} satisfies Topic;
