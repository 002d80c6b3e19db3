ALTER TABLE "payments" ADD COLUMN "arrivedAt" bigint;--> statement-breakpoint
ALTER TABLE "second_marks" ADD COLUMN "arrivedAt" bigint;--> statement-breakpoint
UPDATE "payments" SET "arrivedAt" = "createdAt";--> statement-breakpoint
UPDATE "second_marks" SET "arrivedAt" = "createdAt";--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "arrivedAt" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "second_marks" ALTER COLUMN "arrivedAt" SET NOT NULL;
