CREATE TABLE "devices" (
	"userId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"recent" json NOT NULL,
	CONSTRAINT "devices_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
CREATE TABLE "seal" (
	"secret" text PRIMARY KEY NOT NULL,
	"since" bigint,
	"writtenBy" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "deletions" ADD COLUMN "audience" text[];--> statement-breakpoint
ALTER TABLE "deletions" ADD COLUMN "at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "scopes" ADD COLUMN "forgotten" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "deletions_at_index" ON "deletions" USING btree ("at");