ALTER TABLE "invites" ADD COLUMN "freeUntil" bigint;--> statement-breakpoint
ALTER TABLE "keeper_profiles" ADD COLUMN "otherCities" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "keeper_profiles" ADD COLUMN "pageKey" uuid;--> statement-breakpoint
CREATE UNIQUE INDEX "keeper_profiles_pageKey_index" ON "keeper_profiles" USING btree ("pageKey");