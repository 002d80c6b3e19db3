ALTER TABLE "log_lines" DROP CONSTRAINT "log_lines_act";--> statement-breakpoint
ALTER TABLE "sessions" DROP CONSTRAINT "sessions_cancel_cause";--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "byDefault" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "inGoal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "billing_changes" ADD COLUMN "wasDays" json;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "keepersPlayFree" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "days" json;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "ended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "deadlineAt" bigint;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "placeRule" text DEFAULT 'firstCome' NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "keeperPlaces" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "opensOn" integer;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "deadlineOn" integer;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "firmDeadline" boolean DEFAULT true NOT NULL;--> statement-breakpoint
UPDATE "sessions" SET "placeRule" = 'monthlyFirst', "firmDeadline" = false,
	"deadlineAt" = "startsAt" - g."monthlyFirstHours" * 3600000::bigint,
	"deadlineOn" = extract(epoch FROM "startTime"::time) / 60 - g."monthlyFirstHours" * 60
FROM "groups" g WHERE g."id" = "groupId" AND g."monthlyFirstHours" IS NOT NULL;--> statement-breakpoint
UPDATE "series" SET "pattern" = ("pattern"::jsonb || jsonb_build_object(
	'everyWeeks', 1, 'keeperPlaces', 0, 'opensOn', null, 'firmDeadline', g."monthlyFirstHours" IS NULL,
	'placeRule', CASE WHEN g."monthlyFirstHours" IS NULL THEN 'firstCome' ELSE 'monthlyFirst' END,
	'deadlineOn', (extract(epoch FROM ("pattern"->>'startTime')::time) / 60 - g."monthlyFirstHours" * 60)::integer))::json
FROM "groups" g WHERE g."id" = "groupId";--> statement-breakpoint
UPDATE "attendances" SET "inGoal" = true
FROM "memberships" m WHERE m."id" = "membershipId" AND m."position" = 'GK';--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "monthlyFirstHours";--> statement-breakpoint
ALTER TABLE "log_lines" ADD CONSTRAINT "log_lines_act" CHECK ("log_lines"."act" in ('confirmed', 'waitlisted', 'declined', 'away', 'cleared', 'left', 'promoted', 'demoted', 'seated', 'toGoal', 'toLine', 'checkedIn', 'checkedOut'));--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_cancel_cause" CHECK ("sessions"."cancelCause" in ('admin', 'break', 'archive', 'overlap', 'ended'));