CREATE TABLE "outside_bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"keeperId" uuid NOT NULL,
	"client" text NOT NULL,
	"venueName" text NOT NULL,
	"date" date NOT NULL,
	"startTime" text NOT NULL,
	"durationMin" integer NOT NULL,
	"priceCents" integer NOT NULL,
	"startsAt" bigint NOT NULL,
	"endsAt" bigint NOT NULL,
	"weeks" integer,
	"skipped" jsonb NOT NULL,
	"paid" jsonb NOT NULL,
	"closed" boolean NOT NULL,
	"version" bigint NOT NULL,
	"dueAt" bigint
);
--> statement-breakpoint
CREATE TABLE "weekly_bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"keeperId" uuid NOT NULL,
	"seriesId" uuid NOT NULL,
	"slot" integer NOT NULL,
	"fromOrdinal" integer NOT NULL,
	"agreed" jsonb NOT NULL,
	"priceCents" integer NOT NULL,
	"lateCancelPercent" integer NOT NULL,
	"payBefore" boolean NOT NULL,
	"monthly" boolean NOT NULL,
	"active" boolean NOT NULL,
	"version" bigint NOT NULL,
	"secondVersion" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "organizerName" text;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "city" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "was" jsonb;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "weeklyId" uuid;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "monthly" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "payBefore" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "counterCents" integer;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "keeperPhone" text;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "groupPhone" text;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "groupPhoneBy" uuid;--> statement-breakpoint
ALTER TABLE "keeper_profiles" ADD COLUMN "payBefore" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "keeper_profiles" ADD COLUMN "yearsInGoal" integer;--> statement-breakpoint
ALTER TABLE "keeper_profiles" ADD COLUMN "heightCm" integer;--> statement-breakpoint
ALTER TABLE "keeper_profiles" ADD COLUMN "pitches" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "keeper_profiles" ADD COLUMN "contestedNoShows" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "owner_records" ADD COLUMN "contestedNoShows" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "outside_bookings" ADD CONSTRAINT "outside_bookings_keeperId_users_id_fk" FOREIGN KEY ("keeperId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_bookings" ADD CONSTRAINT "weekly_bookings_keeperId_users_id_fk" FOREIGN KEY ("keeperId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "outside_bookings_keeperId_version_index" ON "outside_bookings" USING btree ("keeperId","version");--> statement-breakpoint
CREATE INDEX "outside_bookings_dueAt_index" ON "outside_bookings" USING btree ("dueAt") WHERE "outside_bookings"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "outside_bookings_keeperId_closed_index" ON "outside_bookings" USING btree ("keeperId","closed");--> statement-breakpoint
CREATE INDEX "weekly_bookings_groupId_version_index" ON "weekly_bookings" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "weekly_bookings_keeperId_secondVersion_index" ON "weekly_bookings" USING btree ("keeperId","secondVersion");--> statement-breakpoint
CREATE INDEX "weekly_bookings_groupId_active_index" ON "weekly_bookings" USING btree ("groupId","active");--> statement-breakpoint
CREATE INDEX "weekly_bookings_keeperId_active_index" ON "weekly_bookings" USING btree ("keeperId","active");--> statement-breakpoint
CREATE INDEX "invites_groupPhoneBy_index" ON "invites" USING btree ("groupPhoneBy");--> statement-breakpoint
CREATE INDEX "invites_weeklyId_closed_index" ON "invites" USING btree ("weeklyId","closed");--> statement-breakpoint
-- Records are running totals, so what bookings already count for is counted again by the new rules.
UPDATE "owner_records" r SET
  "hired" = (SELECT count(*) FROM "invites" WHERE "ownerId" = r."id" AND "booking" = 'completed' AND ("paidCents" > 0 OR "owedCents" > 0)),
  "contestedNoShows" = (SELECT count(*) FROM "invites" WHERE "ownerId" = r."id" AND "noShowReport" = 'contested' AND ("inDispute" OR "waived") AND "keeperName" IS NOT NULL);--> statement-breakpoint
UPDATE "keeper_profiles" k SET
  "contestedNoShows" = (SELECT count(*) FROM "invites" WHERE "keeperId" = k."id" AND "noShowReport" = 'contested' AND ("inDispute" OR "waived"));--> statement-breakpoint
UPDATE "invites" SET "ownerRecord" = "ownerRecord" || '{"contestedNoShows": 0}' WHERE jsonb_typeof("ownerRecord") = 'object';
