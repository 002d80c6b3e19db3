CREATE TABLE "heldNames" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"browser" text NOT NULL,
	"how" text NOT NULL,
	"since" bigint NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listLinks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"enabled" boolean NOT NULL,
	"key" uuid NOT NULL,
	"replaced" jsonb NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "personLinks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"membershipId" uuid NOT NULL,
	"kind" text NOT NULL,
	"asked" jsonb NOT NULL,
	"expiresAt" bigint,
	"version" bigint NOT NULL,
	"dueAt" bigint
);
--> statement-breakpoint
ALTER TABLE "heldNames" ADD CONSTRAINT "heldNames_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listLinks" ADD CONSTRAINT "listLinks_id_groups_id_fk" FOREIGN KEY ("id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personLinks" ADD CONSTRAINT "personLinks_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "heldNames_groupId_version_index" ON "heldNames" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "heldNames_browser_index" ON "heldNames" USING btree ("browser");--> statement-breakpoint
CREATE INDEX "personLinks_groupId_version_index" ON "personLinks" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "personLinks_groupId_kind_index" ON "personLinks" USING btree ("groupId","kind");--> statement-breakpoint
CREATE INDEX "personLinks_membershipId_index" ON "personLinks" USING btree ("membershipId");--> statement-breakpoint
CREATE INDEX "personLinks_dueAt_index" ON "personLinks" USING btree ("dueAt") WHERE "personLinks"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "charges_payerId_owed_index" ON "charges" USING btree ("payerId","owed");--> statement-breakpoint
CREATE INDEX "pix_cards_payerId_state_index" ON "pix_cards" USING btree ("payerId","state");--> statement-breakpoint
WITH heads AS (
	UPDATE "scopes" SET "version" = "version" + 1, "tables" = "tables" || jsonb_build_object('listLinks', "version" + 1)
	WHERE "id" IN (SELECT "id" FROM "groups") RETURNING "id", "version"
)
INSERT INTO "listLinks" ("id", "enabled", "key", "replaced", "version")
SELECT "id", true, gen_random_uuid(), '{}', "version" FROM heads;
