CREATE TABLE "edits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid,
	"userId" uuid,
	"editedAt" jsonb NOT NULL,
	"version" bigint,
	"secondVersion" bigint
);
--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "answeredAt" bigint;--> statement-breakpoint
ALTER TABLE "log_lines" ADD COLUMN "undone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "match_events" ADD COLUMN "twinOf" uuid;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "scorerId" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "movedToId" uuid;--> statement-breakpoint
ALTER TABLE "edits" ADD CONSTRAINT "edits_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "edits_groupId_version_index" ON "edits" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "edits_userId_secondVersion_index" ON "edits" USING btree ("userId","secondVersion");