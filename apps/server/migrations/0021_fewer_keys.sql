ALTER TABLE "attendances" DROP CONSTRAINT "attendances_groupId_groups_id_fk";
--> statement-breakpoint
ALTER TABLE "log_lines" DROP CONSTRAINT "log_lines_groupId_groups_id_fk";
--> statement-breakpoint
ALTER TABLE "charges" DROP CONSTRAINT "charges_groupId_groups_id_fk";
--> statement-breakpoint
CREATE INDEX "sessions_groupId_endsAt_index" ON "sessions" USING btree ("groupId","endsAt");