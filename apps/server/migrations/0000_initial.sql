CREATE TABLE "absences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"membershipId" uuid NOT NULL,
	"firstDate" date NOT NULL,
	"lastDate" date NOT NULL,
	"endsAt" bigint NOT NULL,
	"version" bigint NOT NULL,
	"dueAt" bigint
);
--> statement-breakpoint
CREATE TABLE "attendances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"sessionId" uuid NOT NULL,
	"membershipId" uuid NOT NULL,
	"status" text NOT NULL,
	"place" integer,
	"confirmedAt" bigint,
	"away" boolean NOT NULL,
	"promotionUnseen" boolean NOT NULL,
	"seenRevision" integer NOT NULL,
	"droppedLate" boolean NOT NULL,
	"checkedIn" boolean NOT NULL,
	"arrivedAt" bigint,
	"checkInAt" bigint,
	"checkInBy" uuid,
	"version" bigint NOT NULL,
	CONSTRAINT "attendances_status" CHECK ("attendances"."status" in ('none', 'confirmed', 'waitlist', 'declined', 'hired'))
);
--> statement-breakpoint
CREATE TABLE "log_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"sessionId" uuid NOT NULL,
	"membershipId" uuid NOT NULL,
	"act" text NOT NULL,
	"byId" uuid,
	"at" bigint NOT NULL,
	"turn" integer NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "log_lines_act" CHECK ("log_lines"."act" in ('confirmed', 'waitlisted', 'declined', 'away', 'cleared', 'left', 'promoted', 'demoted', 'checkedIn', 'checkedOut'))
);
--> statement-breakpoint
CREATE TABLE "roll_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"sessionId" uuid NOT NULL,
	"remindersDone" integer NOT NULL,
	"remindAt" bigint,
	"releaseAt" bigint,
	"nudgedAt" bigint,
	"postponedAt" bigint,
	"version" bigint NOT NULL,
	"dueAt" bigint
);
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"groupId" uuid NOT NULL,
	"keeperId" uuid,
	"goesWith" uuid GENERATED ALWAYS AS (case when "keeperId" is null then "groupId" end) STORED,
	"version" bigint NOT NULL,
	"secondVersion" bigint
);
--> statement-breakpoint
CREATE TABLE "chatMarks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"userId" uuid NOT NULL,
	"readUpTo" integer NOT NULL,
	"burstFrom" bigint NOT NULL,
	"burstCount" integer NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"channelId" uuid NOT NULL,
	"number" integer NOT NULL,
	"page" integer NOT NULL,
	"authorId" uuid NOT NULL,
	"text" text,
	"createdAt" bigint NOT NULL,
	"groupId" uuid NOT NULL,
	"keeperId" uuid,
	"version" bigint NOT NULL,
	"secondVersion" bigint
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"keeperId" uuid NOT NULL,
	"sessionId" uuid NOT NULL,
	"slot" integer NOT NULL,
	"ownerId" uuid NOT NULL,
	"ownerRecord" jsonb,
	"keeperName" text,
	"groupName" text NOT NULL,
	"gameType" text NOT NULL,
	"date" date NOT NULL,
	"startTime" text NOT NULL,
	"zone" text NOT NULL,
	"startsAt" bigint NOT NULL,
	"endsAt" bigint NOT NULL,
	"venueName" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"revision" integer NOT NULL,
	"priceCents" integer NOT NULL,
	"lateCancelPercent" integer NOT NULL,
	"sentAt" bigint NOT NULL,
	"booking" text NOT NULL,
	"reason" text,
	"acceptedAt" bigint,
	"endedAt" bigint,
	"late" boolean NOT NULL,
	"change" text,
	"checkedIn" boolean NOT NULL,
	"noShowReport" text,
	"payment" text NOT NULL,
	"owedCents" integer NOT NULL,
	"claimedCents" integer NOT NULL,
	"paidCents" integer NOT NULL,
	"refundedCents" integer NOT NULL,
	"inDispute" boolean NOT NULL,
	"waived" boolean NOT NULL,
	"pastDue" boolean NOT NULL,
	"pix" jsonb,
	"stars" integer,
	"comment" text,
	"ratedAt" bigint,
	"ratedBy" uuid,
	"reply" text,
	"blockedByKeeper" boolean NOT NULL,
	"blockedByGroup" boolean NOT NULL,
	"history" jsonb NOT NULL,
	"closed" boolean NOT NULL,
	"version" bigint NOT NULL,
	"secondVersion" bigint NOT NULL,
	"dueAt" bigint,
	CONSTRAINT "invites_booking" CHECK ("invites"."booking" in ('sent', 'accepted', 'declined', 'expired', 'cancelled', 'completed', 'withdrawn', 'noShow')),
	CONSTRAINT "invites_payment" CHECK ("invites"."payment" in ('open', 'claimed', 'paid', 'disputed', 'waived', 'refundDue', 'refunded')),
	CONSTRAINT "invites_stars" CHECK ("invites"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "keeper_profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"nickname" text NOT NULL,
	"priceCents" integer NOT NULL,
	"city" text NOT NULL,
	"state" text NOT NULL,
	"pixKey" text NOT NULL,
	"payeeName" text NOT NULL,
	"slots" jsonb NOT NULL,
	"blockedDates" jsonb NOT NULL,
	"paused" boolean NOT NULL,
	"gapMin" integer NOT NULL,
	"lateCancelPercent" integer NOT NULL,
	"bio" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"radiusKm" integer NOT NULL,
	"town" text NOT NULL,
	"hours" jsonb NOT NULL,
	"score" integer NOT NULL,
	"playedUntil" bigint NOT NULL,
	"ratingCount" integer NOT NULL,
	"ratingSum" integer NOT NULL,
	"raters" integer NOT NULL,
	"gamesPlayed" integer NOT NULL,
	"lateWithdrawals" integer NOT NULL,
	"noShows" integer NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keeper_ties" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"keeperId" uuid NOT NULL,
	"favourite" boolean NOT NULL,
	"hired" boolean NOT NULL,
	"blocked" boolean NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "owner_blocks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"keeperId" uuid NOT NULL,
	"ownerId" uuid NOT NULL,
	"groupId" uuid NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "owner_records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hired" integer NOT NULL,
	"paid" integer NOT NULL,
	"overdue" integer NOT NULL,
	"disputed" integer NOT NULL,
	"cancelledLate" integer NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "match_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"sessionId" uuid NOT NULL,
	"version" bigint NOT NULL,
	"matchId" uuid NOT NULL,
	"type" text NOT NULL,
	"playerId" uuid NOT NULL,
	"shirt" integer NOT NULL,
	"clockSec" integer NOT NULL,
	"linkedGoalId" uuid,
	"deleted" boolean NOT NULL,
	"createdAt" bigint NOT NULL,
	CONSTRAINT "match_events_type" CHECK ("match_events"."type" in ('goal', 'assist', 'own_goal'))
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"sessionId" uuid NOT NULL,
	"version" bigint NOT NULL,
	"number" integer NOT NULL,
	"homeShirt" integer NOT NULL,
	"awayShirt" integer NOT NULL,
	"homePlayerIds" jsonb NOT NULL,
	"awayPlayerIds" jsonb NOT NULL,
	"regulationSec" integer NOT NULL,
	"addedSec" integer NOT NULL,
	"state" text NOT NULL,
	"startedAt" bigint NOT NULL,
	"endedAt" bigint,
	"playedMs" integer NOT NULL,
	"clockAt" bigint NOT NULL,
	CONSTRAINT "matches_state" CHECK ("matches"."state" in ('running', 'paused', 'ended'))
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"sessionId" uuid NOT NULL,
	"version" bigint NOT NULL,
	"shirt" integer NOT NULL,
	"playerIds" jsonb NOT NULL,
	"queuePos" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "books" (
	"id" uuid PRIMARY KEY NOT NULL,
	"nextPeriod" text NOT NULL,
	"chargeAt" bigint NOT NULL,
	"keyVersion" integer NOT NULL,
	"version" bigint NOT NULL,
	"dueAt" bigint
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"membershipId" uuid NOT NULL,
	"payerId" uuid NOT NULL,
	"hostId" uuid,
	"kind" text NOT NULL,
	"period" text NOT NULL,
	"date" date NOT NULL,
	"sessionId" uuid,
	"amountCents" integer NOT NULL,
	"paidCents" integer NOT NULL,
	"state" text NOT NULL,
	"owed" boolean NOT NULL,
	"calledOff" boolean NOT NULL,
	"claimId" uuid,
	"round" integer NOT NULL,
	"chargedAt" bigint NOT NULL,
	"lateAt" bigint,
	"paidAt" bigint,
	"version" bigint NOT NULL,
	CONSTRAINT "charges_state" CHECK ("charges"."state" in ('open', 'claimed', 'paid', 'waived', 'void')),
	CONSTRAINT "charges_amount" CHECK ("charges"."amountCents" > 0),
	CONSTRAINT "charges_paid" CHECK ("charges"."paidCents" between 0 and "charges"."amountCents")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"kind" text NOT NULL,
	"description" text NOT NULL,
	"amountCents" integer NOT NULL,
	"date" date NOT NULL,
	"period" text NOT NULL,
	"createdBy" uuid,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "expenses_amount" CHECK ("expenses"."amountCents" > 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"membershipId" uuid NOT NULL,
	"chargeId" uuid NOT NULL,
	"cents" integer NOT NULL,
	"method" text NOT NULL,
	"period" text NOT NULL,
	"recordedBy" uuid NOT NULL,
	"createdAt" bigint NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "payments_cents" CHECK ("payments"."cents" <> 0)
);
--> statement-breakpoint
CREATE TABLE "pix_cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"payerId" uuid NOT NULL,
	"chargeIds" jsonb NOT NULL,
	"state" text NOT NULL,
	"claim" jsonb NOT NULL,
	"keyVersion" integer NOT NULL,
	"createdAt" bigint NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"membershipId" uuid NOT NULL,
	"hostId" uuid,
	"paymentId" uuid NOT NULL,
	"chargeId" uuid,
	"spare" boolean NOT NULL,
	"cents" integer NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "shares_cents" CHECK ("shares"."cents" > 0),
	CONSTRAINT "shares_spare" CHECK ("shares"."spare" = ("shares"."chargeId" is null))
);
--> statement-breakpoint
CREATE TABLE "aliases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"membershipId" uuid NOT NULL,
	"name" text NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "noticeClaims" (
	"noticeId" uuid PRIMARY KEY NOT NULL,
	"retryAt" bigint
);
--> statement-breakpoint
CREATE TABLE "noticeSettings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"muted" jsonb NOT NULL,
	"urgentByContact" boolean NOT NULL,
	"calendarKey" uuid,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"userId" uuid NOT NULL,
	"kind" text NOT NULL,
	"details" jsonb NOT NULL,
	"urgent" boolean NOT NULL,
	"createdAt" bigint NOT NULL,
	"seenAt" bigint,
	"version" bigint NOT NULL,
	"dueAt" bigint
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ownerId" uuid NOT NULL,
	"name" text NOT NULL,
	"gameType" text NOT NULL,
	"weekday" integer NOT NULL,
	"startTime" text NOT NULL,
	"durationMin" integer NOT NULL,
	"venueName" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"city" text NOT NULL,
	"state" text NOT NULL,
	"zone" text NOT NULL,
	"playersPerTeam" integer NOT NULL,
	"capacity" integer,
	"monthlyFeeCents" integer,
	"dailyFeeCents" integer,
	"pixKey" text,
	"payeeName" text,
	"inviteCode" text NOT NULL,
	"monthlyFirstHours" integer,
	"guestsAllowed" boolean NOT NULL,
	"selfCheckIn" boolean NOT NULL,
	"firstToTwo" boolean NOT NULL,
	"archived" boolean NOT NULL,
	"heirId" uuid,
	"createdAt" bigint NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "groups_weekday" CHECK ("groups"."weekday" between 0 and 6),
	CONSTRAINT "groups_fees" CHECK ("groups"."monthlyFeeCents" > 0 and "groups"."dailyFeeCents" > 0)
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"kind" text NOT NULL,
	"userId" uuid,
	"keeperId" uuid,
	"name" text,
	"nickname" text NOT NULL,
	"position" text,
	"role" text NOT NULL,
	"billing" text NOT NULL,
	"rating" double precision NOT NULL,
	"active" boolean NOT NULL,
	"barred" boolean NOT NULL,
	"leftOwing" boolean NOT NULL,
	"hostId" uuid,
	"linkedTo" uuid,
	"joinedAt" bigint NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "memberships_role" CHECK ("memberships"."role" in ('owner', 'coadmin', 'player')),
	CONSTRAINT "memberships_access" CHECK (("memberships"."kind" = 'member') = ("memberships"."userId" is not null)),
	CONSTRAINT "memberships_rating" CHECK ("memberships"."rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"nickname" text NOT NULL,
	"position" text,
	"city" text,
	"state" text,
	"lat" double precision,
	"lng" double precision,
	"isGoalkeeperFreelancer" boolean NOT NULL,
	"language" text NOT NULL,
	"proUntil" bigint,
	"createdAt" bigint NOT NULL,
	"deletedAt" bigint,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" uuid PRIMARY KEY NOT NULL,
	"nextOrdinal" integer NOT NULL,
	"nextDate" date NOT NULL,
	"makeAt" bigint,
	"pattern" json NOT NULL,
	"breaks" json NOT NULL,
	"openedAt" bigint NOT NULL,
	"asleep" boolean NOT NULL,
	"version" bigint NOT NULL,
	"dueAt" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"ordinal" integer,
	"weeklyDate" date,
	"date" date NOT NULL,
	"startTime" text NOT NULL,
	"zone" text NOT NULL,
	"durationMin" integer NOT NULL,
	"startsAt" bigint NOT NULL,
	"endsAt" bigint NOT NULL,
	"opensAt" bigint NOT NULL,
	"venueName" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"capacity" integer NOT NULL,
	"dailyFeeCents" integer,
	"revision" integer NOT NULL,
	"own" json NOT NULL,
	"was" json NOT NULL,
	"cancelledAt" bigint,
	"cancelCause" text,
	"cancelReason" text,
	"finishedAt" bigint,
	"drawn" boolean NOT NULL,
	"matchRunning" boolean NOT NULL,
	"hasResult" boolean NOT NULL,
	"closed" boolean NOT NULL,
	"version" bigint NOT NULL,
	"dueAt" bigint,
	CONSTRAINT "sessions_cancel_cause" CHECK ("sessions"."cancelCause" in ('admin', 'break', 'archive', 'overlap'))
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"contact" text,
	"createdAt" bigint NOT NULL,
	"deletedAt" bigint,
	CONSTRAINT "accounts_contact_unique" UNIQUE("contact")
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"contactHash" text PRIMARY KEY NOT NULL,
	"codeHash" text NOT NULL,
	"expiresAt" bigint NOT NULL,
	"wrongTries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resetsAt" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"tokenHash" text PRIMARY KEY NOT NULL,
	"accountId" uuid NOT NULL,
	"lastUsedAt" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletions" (
	"scope" uuid NOT NULL,
	"version" bigint NOT NULL,
	"table" text NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deletions_scope_version_pk" PRIMARY KEY("scope","version")
);
--> statement-breakpoint
CREATE TABLE "epoch" (
	"value" uuid PRIMARY KEY NOT NULL,
	"backedUpAt" bigint
);
--> statement-breakpoint
CREATE TABLE "ops" (
	"userId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"refusal" jsonb,
	CONSTRAINT "ops_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
CREATE TABLE "scopes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"tables" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_sessionId_sessions_id_fk" FOREIGN KEY ("sessionId") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_membershipId_memberships_id_fk" FOREIGN KEY ("membershipId") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_lines" ADD CONSTRAINT "log_lines_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_lines" ADD CONSTRAINT "log_lines_sessionId_sessions_id_fk" FOREIGN KEY ("sessionId") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_id_sessions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_keeperId_users_id_fk" FOREIGN KEY ("keeperId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_goesWith_groups_id_fk" FOREIGN KEY ("goesWith") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chatMarks" ADD CONSTRAINT "chatMarks_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_channelId_channels_id_fk" FOREIGN KEY ("channelId") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_authorId_users_id_fk" FOREIGN KEY ("authorId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_keeperId_users_id_fk" FOREIGN KEY ("keeperId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_keeperId_users_id_fk" FOREIGN KEY ("keeperId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keeper_profiles" ADD CONSTRAINT "keeper_profiles_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keeper_ties" ADD CONSTRAINT "keeper_ties_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keeper_ties" ADD CONSTRAINT "keeper_ties_keeperId_users_id_fk" FOREIGN KEY ("keeperId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owner_blocks" ADD CONSTRAINT "owner_blocks_keeperId_users_id_fk" FOREIGN KEY ("keeperId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owner_records" ADD CONSTRAINT "owner_records_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_sessionId_sessions_id_fk" FOREIGN KEY ("sessionId") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_matchId_matches_id_fk" FOREIGN KEY ("matchId") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_playerId_memberships_id_fk" FOREIGN KEY ("playerId") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_sessionId_sessions_id_fk" FOREIGN KEY ("sessionId") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_sessionId_sessions_id_fk" FOREIGN KEY ("sessionId") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "books" ADD CONSTRAINT "books_id_groups_id_fk" FOREIGN KEY ("id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_membershipId_memberships_id_fk" FOREIGN KEY ("membershipId") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_chargeId_charges_id_fk" FOREIGN KEY ("chargeId") REFERENCES "public"."charges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pix_cards" ADD CONSTRAINT "pix_cards_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_paymentId_payments_id_fk" FOREIGN KEY ("paymentId") REFERENCES "public"."payments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_chargeId_charges_id_fk" FOREIGN KEY ("chargeId") REFERENCES "public"."charges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "aliases" ADD CONSTRAINT "aliases_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "aliases" ADD CONSTRAINT "aliases_membershipId_memberships_id_fk" FOREIGN KEY ("membershipId") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "noticeClaims" ADD CONSTRAINT "noticeClaims_noticeId_notices_id_fk" FOREIGN KEY ("noticeId") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "noticeSettings" ADD CONSTRAINT "noticeSettings_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_keeperId_users_id_fk" FOREIGN KEY ("keeperId") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_id_groups_id_fk" FOREIGN KEY ("id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_accountId_accounts_id_fk" FOREIGN KEY ("accountId") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "absences_groupId_version_index" ON "absences" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "absences_dueAt_index" ON "absences" USING btree ("dueAt") WHERE "absences"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "attendances_groupId_version_index" ON "attendances" USING btree ("groupId","version");--> statement-breakpoint
CREATE UNIQUE INDEX "attendances_sessionId_membershipId_index" ON "attendances" USING btree ("sessionId","membershipId");--> statement-breakpoint
CREATE INDEX "attendances_membershipId_index" ON "attendances" USING btree ("membershipId");--> statement-breakpoint
CREATE INDEX "log_lines_groupId_version_index" ON "log_lines" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "log_lines_sessionId_index" ON "log_lines" USING btree ("sessionId");--> statement-breakpoint
CREATE INDEX "roll_calls_groupId_version_index" ON "roll_calls" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "roll_calls_dueAt_index" ON "roll_calls" USING btree ("dueAt") WHERE "roll_calls"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "roll_calls_sessionId_index" ON "roll_calls" USING btree ("sessionId");--> statement-breakpoint
CREATE INDEX "channels_groupId_version_index" ON "channels" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "channels_keeperId_secondVersion_index" ON "channels" USING btree ("keeperId","secondVersion");--> statement-breakpoint
CREATE INDEX "channels_goesWith_index" ON "channels" USING btree ("goesWith");--> statement-breakpoint
CREATE INDEX "chatMarks_userId_version_index" ON "chatMarks" USING btree ("userId","version");--> statement-breakpoint
CREATE INDEX "messages_groupId_version_index" ON "messages" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "messages_keeperId_secondVersion_index" ON "messages" USING btree ("keeperId","secondVersion");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_channelId_number_index" ON "messages" USING btree ("channelId","number");--> statement-breakpoint
CREATE INDEX "messages_authorId_index" ON "messages" USING btree ("authorId");--> statement-breakpoint
CREATE INDEX "invites_groupId_version_index" ON "invites" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "invites_keeperId_secondVersion_index" ON "invites" USING btree ("keeperId","secondVersion");--> statement-breakpoint
CREATE INDEX "invites_dueAt_index" ON "invites" USING btree ("dueAt") WHERE "invites"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "invites_sessionId_index" ON "invites" USING btree ("sessionId");--> statement-breakpoint
CREATE INDEX "invites_keeperId_booking_endsAt_index" ON "invites" USING btree ("keeperId","booking","endsAt");--> statement-breakpoint
CREATE INDEX "invites_keeperId_closed_index" ON "invites" USING btree ("keeperId","closed");--> statement-breakpoint
CREATE INDEX "invites_groupId_closed_index" ON "invites" USING btree ("groupId","closed");--> statement-breakpoint
CREATE INDEX "invites_keeperId_groupId_index" ON "invites" USING btree ("keeperId","groupId");--> statement-breakpoint
CREATE INDEX "invites_keeperId_ownerId_index" ON "invites" USING btree ("keeperId","ownerId");--> statement-breakpoint
CREATE INDEX "invites_ownerId_booking_index" ON "invites" USING btree ("ownerId","booking");--> statement-breakpoint
CREATE INDEX "invites_ratedBy_index" ON "invites" USING btree ("ratedBy");--> statement-breakpoint
CREATE INDEX "invites_keeperId_ratedAt_index" ON "invites" USING btree ("keeperId","ratedAt");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_one_keeper_a_slot" ON "invites" USING btree ("sessionId","slot") WHERE "invites"."booking" in ('accepted', 'completed', 'noShow');--> statement-breakpoint
CREATE INDEX "keepers_by_best" ON "keeper_profiles" USING btree ("town","score" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "keepers_by_price" ON "keeper_profiles" USING btree ("town","priceCents","id");--> statement-breakpoint
CREATE INDEX "keepers_with_no_position" ON "keeper_profiles" USING btree ("town","id") WHERE "keeper_profiles"."lat" is null;--> statement-breakpoint
CREATE INDEX "keepers_by_home" ON "keeper_profiles" USING gist (int8range(hashtextextended(town, 0), hashtextextended(town, 0), '[]'),(point(radians(lng), asinh(tan(radians(lat)))))) WHERE "keeper_profiles"."lat" is not null;--> statement-breakpoint
CREATE INDEX "keepers_by_reach" ON "keeper_profiles" USING gist (int8range(hashtextextended(town, 0), hashtextextended(town, 0), '[]'),box(point(lng - (("radiusKm" / 110.0::float8) / greatest(cos(radians(lat)), 0.01::float8)), lat - ("radiusKm" / 110.0::float8)), point(lng + (("radiusKm" / 110.0::float8) / greatest(cos(radians(lat)), 0.01::float8)), lat + ("radiusKm" / 110.0::float8)))) WHERE "keeper_profiles"."lat" is not null;--> statement-breakpoint
CREATE INDEX "keeper_ties_groupId_version_index" ON "keeper_ties" USING btree ("groupId","version");--> statement-breakpoint
CREATE UNIQUE INDEX "keeper_ties_keeperId_groupId_index" ON "keeper_ties" USING btree ("keeperId","groupId");--> statement-breakpoint
CREATE INDEX "owner_blocks_keeperId_version_index" ON "owner_blocks" USING btree ("keeperId","version");--> statement-breakpoint
CREATE INDEX "match_events_groupId_version_index" ON "match_events" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "match_events_sessionId_index" ON "match_events" USING btree ("sessionId");--> statement-breakpoint
CREATE INDEX "match_events_matchId_index" ON "match_events" USING btree ("matchId");--> statement-breakpoint
CREATE INDEX "match_events_playerId_index" ON "match_events" USING btree ("playerId");--> statement-breakpoint
CREATE INDEX "matches_groupId_version_index" ON "matches" USING btree ("groupId","version");--> statement-breakpoint
CREATE UNIQUE INDEX "matches_sessionId_number_index" ON "matches" USING btree ("sessionId","number");--> statement-breakpoint
CREATE INDEX "teams_groupId_version_index" ON "teams" USING btree ("groupId","version");--> statement-breakpoint
CREATE UNIQUE INDEX "teams_sessionId_shirt_index" ON "teams" USING btree ("sessionId","shirt");--> statement-breakpoint
CREATE INDEX "books_dueAt_index" ON "books" USING btree ("dueAt") WHERE "books"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "charges_groupId_version_index" ON "charges" USING btree ("groupId","version");--> statement-breakpoint
CREATE UNIQUE INDEX "charges_sessionId_membershipId_index" ON "charges" USING btree ("sessionId","membershipId");--> statement-breakpoint
CREATE INDEX "charges_membershipId_owed_index" ON "charges" USING btree ("membershipId","owed");--> statement-breakpoint
CREATE INDEX "charges_groupId_period_index" ON "charges" USING btree ("groupId","period");--> statement-breakpoint
CREATE INDEX "charges_groupId_owed_index" ON "charges" USING btree ("groupId","owed");--> statement-breakpoint
CREATE INDEX "expenses_groupId_version_index" ON "expenses" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "payments_groupId_version_index" ON "payments" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "payments_chargeId_index" ON "payments" USING btree ("chargeId");--> statement-breakpoint
CREATE INDEX "pix_cards_groupId_version_index" ON "pix_cards" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "pix_cards_groupId_state_index" ON "pix_cards" USING btree ("groupId","state");--> statement-breakpoint
CREATE INDEX "shares_groupId_version_index" ON "shares" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "shares_paymentId_index" ON "shares" USING btree ("paymentId");--> statement-breakpoint
CREATE INDEX "shares_chargeId_index" ON "shares" USING btree ("chargeId");--> statement-breakpoint
CREATE INDEX "shares_membershipId_spare_index" ON "shares" USING btree ("membershipId","spare");--> statement-breakpoint
CREATE INDEX "shares_groupId_spare_index" ON "shares" USING btree ("groupId","spare");--> statement-breakpoint
CREATE INDEX "aliases_groupId_version_index" ON "aliases" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "aliases_membershipId_index" ON "aliases" USING btree ("membershipId");--> statement-breakpoint
CREATE INDEX "notices_userId_version_index" ON "notices" USING btree ("userId","version");--> statement-breakpoint
CREATE INDEX "notices_dueAt_index" ON "notices" USING btree ("dueAt") WHERE "notices"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "notices_createdAt_index" ON "notices" USING btree ("createdAt") WHERE "notices"."urgent" and "notices"."seenAt" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "groups_inviteCode_index" ON "groups" USING btree ("inviteCode");--> statement-breakpoint
CREATE INDEX "groups_ownerId_index" ON "groups" USING btree ("ownerId");--> statement-breakpoint
CREATE INDEX "memberships_groupId_version_index" ON "memberships" USING btree ("groupId","version");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_userId_groupId_index" ON "memberships" USING btree ("userId","groupId");--> statement-breakpoint
CREATE INDEX "memberships_groupId_active_index" ON "memberships" USING btree ("groupId","active");--> statement-breakpoint
CREATE INDEX "memberships_keeperId_index" ON "memberships" USING btree ("keeperId");--> statement-breakpoint
CREATE INDEX "memberships_hostId_index" ON "memberships" USING btree ("hostId");--> statement-breakpoint
CREATE INDEX "memberships_linkedTo_index" ON "memberships" USING btree ("linkedTo");--> statement-breakpoint
CREATE INDEX "series_dueAt_index" ON "series" USING btree ("dueAt") WHERE "series"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "sessions_groupId_version_index" ON "sessions" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "sessions_dueAt_index" ON "sessions" USING btree ("dueAt") WHERE "sessions"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "sessions_groupId_closed_index" ON "sessions" USING btree ("groupId","closed");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_groupId_ordinal_index" ON "sessions" USING btree ("groupId","ordinal");--> statement-breakpoint
CREATE INDEX "codes_expiresAt_index" ON "codes" USING btree ("expiresAt");--> statement-breakpoint
CREATE INDEX "counters_resetsAt_index" ON "counters" USING btree ("resetsAt");--> statement-breakpoint
CREATE INDEX "tokens_accountId_index" ON "tokens" USING btree ("accountId");--> statement-breakpoint
CREATE INDEX "tokens_lastUsedAt_index" ON "tokens" USING btree ("lastUsedAt");--> statement-breakpoint
CREATE INDEX "socket_io_attachments_created_at_index" ON "socket_io_attachments" USING btree ("created_at");