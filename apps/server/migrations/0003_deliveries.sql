CREATE TABLE "deliveries" (
	"noticeId" uuid PRIMARY KEY NOT NULL,
	"userId" uuid NOT NULL,
	"source" uuid NOT NULL,
	"dueAt" bigint NOT NULL
);--> statement-breakpoint
DROP INDEX "notices_createdAt_index";--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_noticeId_notices_id_fk" FOREIGN KEY ("noticeId") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deliveries_dueAt_index" ON "deliveries" USING btree ("dueAt");--> statement-breakpoint
CREATE INDEX "deliveries_userId_source_index" ON "deliveries" USING btree ("userId","source");--> statement-breakpoint
-- A game's date, time and venue are a notice's facts only if it cannot have changed since.
UPDATE notices n
SET details = n.details || jsonb_build_object('date', g.date, 'startTime', g."startTime", 'venueName', g."venueName")
FROM sessions g WHERE g.id = (n.details ->> 'sessionId')::uuid AND g.revision = 0;--> statement-breakpoint
UPDATE notices n
SET details = n.details || jsonb_build_object('date', i.date, 'startTime', i."startTime", 'venueName', i."venueName")
FROM invites i WHERE i.id = (n.details ->> 'inviteId')::uuid AND NOT EXISTS (
	SELECT FROM jsonb_array_elements(i.history) step
	WHERE step ->> 'event' IN ('changed', 'acceptedChange') AND (step ->> 'at')::bigint >= n."createdAt");--> statement-breakpoint
-- The close games that made news of the schedule urgent: its own, or those that it called off.
UPDATE notices n
SET details = n.details || jsonb_build_object('near', CASE
	WHEN n.details ->> 'sessionId' IS NOT NULL THEN jsonb_build_array(n.details -> 'sessionId')
	ELSE (SELECT coalesce(jsonb_agg(g.id), '[]') FROM sessions g
		WHERE g."groupId" = (n.details ->> 'groupId')::uuid AND NOT g.closed
			AND g."cancelledAt" = n."createdAt" AND g."startsAt" <= n."createdAt" + 72 * 3600000) END)
WHERE n.urgent AND n."seenAt" IS NULL AND n.kind ~ '^(game|schedule|break|group)_';--> statement-breakpoint
INSERT INTO deliveries ("noticeId", "userId", source, "dueAt")
SELECT n.id, n."userId", coalesce((n.details ->> 'groupId')::uuid, n."userId"), coalesce(c."retryAt", n."createdAt" + 60000)
FROM notices n LEFT JOIN "noticeClaims" c ON c."noticeId" = n.id
WHERE n.urgent AND n."seenAt" IS NULL AND (c."noticeId" IS NULL OR c."retryAt" IS NOT NULL);--> statement-breakpoint
ALTER TABLE "noticeClaims" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "noticeClaims" CASCADE;
