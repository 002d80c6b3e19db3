CREATE TABLE "messageLinks" (
	"secretHash" text PRIMARY KEY NOT NULL,
	"userId" uuid NOT NULL,
	"noticeIds" jsonb NOT NULL,
	"urgent" boolean NOT NULL,
	"sentAt" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "channels" ADD COLUMN "keeperWrote" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "channels" ADD COLUMN "groupWrote" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "channels" ADD COLUMN "urgentAt" bigint;--> statement-breakpoint
ALTER TABLE "channels" ADD COLUMN "dueAt" bigint;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "urgent" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "noticeSettings" ADD COLUMN "mailOff" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "email" text;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "setAt" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "messageLinks_userId_index" ON "messageLinks" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "messageLinks_sentAt_index" ON "messageLinks" USING btree ("sentAt");--> statement-breakpoint
CREATE INDEX "channels_dueAt_index" ON "channels" USING btree ("dueAt") WHERE "channels"."dueAt" is not null;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_email_unique" UNIQUE("email");