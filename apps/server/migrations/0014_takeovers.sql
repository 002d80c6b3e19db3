CREATE TABLE "takeovers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"memberId" uuid NOT NULL,
	"moved" boolean NOT NULL,
	"was" jsonb NOT NULL,
	"answers" jsonb NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "takeovers" ADD CONSTRAINT "takeovers_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "takeovers_groupId_version_index" ON "takeovers" USING btree ("groupId","version");