CREATE TABLE "knownDevices" (
	"keyHash" text PRIMARY KEY NOT NULL,
	"accountId" uuid NOT NULL,
	"usedAt" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "codes" ADD COLUMN "earlier" jsonb;--> statement-breakpoint
ALTER TABLE "knownDevices" ADD CONSTRAINT "knownDevices_accountId_accounts_id_fk" FOREIGN KEY ("accountId") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "knownDevices_accountId_index" ON "knownDevices" USING btree ("accountId");