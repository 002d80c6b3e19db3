CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"sessionId" uuid NOT NULL,
	"slot" integer NOT NULL,
	"priceCents" integer NOT NULL,
	"choosing" boolean NOT NULL,
	"listed" boolean NOT NULL,
	"announced" boolean NOT NULL,
	"state" text NOT NULL,
	"openedAt" bigint NOT NULL,
	"closesAt" bigint NOT NULL,
	"town" text NOT NULL,
	"date" date NOT NULL,
	"startsAt" bigint NOT NULL,
	"endsAt" bigint NOT NULL,
	"span" jsonb NOT NULL,
	"version" bigint NOT NULL,
	"dueAt" bigint,
	CONSTRAINT "calls_state" CHECK ("calls"."state" in ('open', 'filled', 'closed'))
);
--> statement-breakpoint
CREATE TABLE "keeper_towns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"keeperId" uuid NOT NULL,
	"town" text NOT NULL,
	"score" integer NOT NULL,
	"priceCents" integer NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"callId" uuid NOT NULL,
	"groupId" uuid NOT NULL,
	"keeperId" uuid NOT NULL,
	"cents" integer NOT NULL,
	"offeredAt" bigint NOT NULL,
	"keeper" jsonb NOT NULL,
	"groupName" text NOT NULL,
	"date" date NOT NULL,
	"startTime" text NOT NULL,
	"venueName" text NOT NULL,
	"startsAt" bigint NOT NULL,
	"endsAt" bigint NOT NULL,
	"version" bigint NOT NULL,
	"secondVersion" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keeper_towns" ADD CONSTRAINT "keeper_towns_keeperId_users_id_fk" FOREIGN KEY ("keeperId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_keeperId_users_id_fk" FOREIGN KEY ("keeperId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "calls_groupId_version_index" ON "calls" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "calls_dueAt_index" ON "calls" USING btree ("dueAt") WHERE "calls"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "calls_sessionId_index" ON "calls" USING btree ("sessionId");--> statement-breakpoint
CREATE INDEX "calls_groupId_state_index" ON "calls" USING btree ("groupId","state");--> statement-breakpoint
CREATE INDEX "calls_on_the_board" ON "calls" USING btree ("town","startsAt","id") WHERE "calls"."state" = 'open' and "calls"."listed";--> statement-breakpoint
CREATE INDEX "calls_to_announce" ON "calls" USING btree ("startsAt") WHERE "calls"."state" = 'open' and "calls"."listed" and not "calls"."announced";--> statement-breakpoint
CREATE INDEX "keeper_towns_keeperId_version_index" ON "keeper_towns" USING btree ("keeperId","version");--> statement-breakpoint
CREATE INDEX "visitors_by_best" ON "keeper_towns" USING btree ("town","score" DESC NULLS FIRST,"keeperId");--> statement-breakpoint
CREATE INDEX "visitors_by_price" ON "keeper_towns" USING btree ("town","priceCents","keeperId");--> statement-breakpoint
CREATE INDEX "visitors_with_no_position" ON "keeper_towns" USING btree ("town","keeperId") WHERE "keeper_towns"."lat" is null;--> statement-breakpoint
CREATE INDEX "visitors_by_home" ON "keeper_towns" USING gist (int8range(hashtextextended(town, 0), hashtextextended(town, 0), '[]'),(point(radians(lng), asinh(tan(radians(lat)))))) WHERE "keeper_towns"."lat" is not null;--> statement-breakpoint
CREATE INDEX "offers_groupId_version_index" ON "offers" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "offers_keeperId_secondVersion_index" ON "offers" USING btree ("keeperId","secondVersion");--> statement-breakpoint
CREATE INDEX "offers_callId_index" ON "offers" USING btree ("callId");