ALTER TABLE "matches" ADD COLUMN "kickOffIds" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "rivalId" uuid;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "scorerPhoneId" uuid;