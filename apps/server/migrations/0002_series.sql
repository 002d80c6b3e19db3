CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"breaks" json NOT NULL,
	"openedAt" bigint NOT NULL,
	"sleepsAt" bigint,
	"asleep" boolean NOT NULL,
	"version" bigint NOT NULL,
	"dueAt" bigint
);
--> statement-breakpoint
WITH heads AS (
	UPDATE "scopes" SET "version" = "version" + 1, "tables" = "tables" || jsonb_build_object('schedules', "version" + 1)
	WHERE "id" IN (SELECT "id" FROM "series") RETURNING "id", "version"
)
INSERT INTO "schedules" ("id", "breaks", "openedAt", "asleep", "version")
SELECT "id", "breaks", "openedAt", "asleep", heads."version" FROM "series" JOIN heads USING ("id");--> statement-breakpoint
-- Eight weeks after the last opening, not counting breaks. Their days are taken in Brasília time:
-- the next opening works it out again in the group's own zone.
DO $$
DECLARE
	awake record;
	pause json;
	moment bigint;
	starts bigint;
	ends bigint;
BEGIN
	FOR awake IN SELECT "id", "breaks", "openedAt" FROM "series" WHERE "makeAt" IS NOT NULL LOOP
		moment := awake."openedAt" + 56 * 86400000::bigint;
		FOR pause IN SELECT json_array_elements(awake."breaks") LOOP
			starts := greatest(((pause->>'from')::date - date '1970-01-01') * 86400000::bigint + 10800000, awake."openedAt");
			ends := ((pause->>'to')::date - date '1970-01-01' + 1) * 86400000::bigint + 10800000;
			IF starts < moment AND starts < ends THEN moment := moment + ends - starts; END IF;
		END LOOP;
		UPDATE "schedules" SET "sleepsAt" = moment, "dueAt" = moment WHERE "id" = awake."id";
	END LOOP;
END $$;--> statement-breakpoint
ALTER TABLE "series" DROP CONSTRAINT "series_id_groups_id_fk";--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "groupId" uuid;--> statement-breakpoint
UPDATE "series" SET "groupId" = g."id", "dueAt" = "makeAt", "pattern" = json_build_object(
	'weekday', g."weekday", 'startTime', g."startTime", 'durationMin', g."durationMin", 'venueName', g."venueName",
	'lat', g."lat", 'lng', g."lng", 'capacity', g."capacity", 'dailyFeeCents', g."dailyFeeCents")
FROM "groups" g WHERE g."id" = "series"."id";--> statement-breakpoint
ALTER TABLE "series" ALTER COLUMN "groupId" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "seriesId" uuid;--> statement-breakpoint
UPDATE "sessions" SET "seriesId" = "groupId";--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "seriesId" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "groups" DROP CONSTRAINT "groups_weekday";--> statement-breakpoint
ALTER TABLE "groups" DROP CONSTRAINT "groups_fees";--> statement-breakpoint
DROP INDEX "sessions_groupId_ordinal_index";--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_id_groups_id_fk" FOREIGN KEY ("id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "schedules_dueAt_index" ON "schedules" USING btree ("dueAt") WHERE "schedules"."dueAt" is not null;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "series_groupId_version_index" ON "series" USING btree ("groupId","version");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_seriesId_ordinal_index" ON "sessions" USING btree ("seriesId","ordinal");--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "weekday";--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "startTime";--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "durationMin";--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "venueName";--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "lat";--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "lng";--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "capacity";--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "dailyFeeCents";--> statement-breakpoint
ALTER TABLE "series" DROP COLUMN "breaks";--> statement-breakpoint
ALTER TABLE "series" DROP COLUMN "openedAt";--> statement-breakpoint
ALTER TABLE "series" DROP COLUMN "asleep";--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_fees" CHECK ("groups"."monthlyFeeCents" > 0);
