ALTER TABLE "attendances" ADD COLUMN "wentHome" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "match_events" ADD COLUMN "recordedBy" uuid;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "offIds" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "calledOffAt" bigint;