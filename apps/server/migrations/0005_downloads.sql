CREATE TABLE "downloads" (
	"accountId" uuid PRIMARY KEY NOT NULL,
	"keyHash" text NOT NULL,
	"name" text NOT NULL,
	"base64" text NOT NULL,
	"expiresAt" bigint NOT NULL,
	CONSTRAINT "downloads_keyHash_unique" UNIQUE("keyHash")
);
--> statement-breakpoint
ALTER TABLE "downloads" ADD CONSTRAINT "downloads_accountId_accounts_id_fk" FOREIGN KEY ("accountId") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;