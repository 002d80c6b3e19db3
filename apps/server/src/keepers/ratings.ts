import { RATINGS_SHOWN } from "@pelada/core";

/** A keeper's latest ratings as JSON, in the shape of core's `keeperReviews`. */
export const ratingsOf = (keeperId: string) => `(
  select coalesce(json_agg(rating), '[]') from (
    select to_char(date, 'YYYY-MM') as month, stars, comment, reply, "inDispute" as disputed
    from invites where "keeperId" = ${keeperId} and "ratedAt" is not null
    order by "ratedAt" desc limit ${RATINGS_SHOWN}
  ) rating)`;
