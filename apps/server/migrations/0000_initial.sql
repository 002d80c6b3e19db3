CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"contact" text,
	"createdAt" bigint NOT NULL,
	"deletedAt" bigint,
	CONSTRAINT "accounts_contact_unique" UNIQUE("contact")
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"contactHash" text PRIMARY KEY NOT NULL,
	"codeHash" text NOT NULL,
	"expiresAt" bigint NOT NULL,
	"wrongTries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resetsAt" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"tokenHash" text PRIMARY KEY NOT NULL,
	"accountId" uuid NOT NULL,
	"lastUsedAt" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_accountId_accounts_id_fk" FOREIGN KEY ("accountId") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "codes_expiresAt_index" ON "codes" USING btree ("expiresAt");--> statement-breakpoint
CREATE INDEX "counters_resetsAt_index" ON "counters" USING btree ("resetsAt");--> statement-breakpoint
CREATE INDEX "tokens_accountId_index" ON "tokens" USING btree ("accountId");--> statement-breakpoint
CREATE INDEX "tokens_lastUsedAt_index" ON "tokens" USING btree ("lastUsedAt");