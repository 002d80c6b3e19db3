CREATE TABLE "billing_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"membershipId" uuid NOT NULL,
	"was" text NOT NULL,
	"at" bigint NOT NULL,
	"turn" integer NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fixed_expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"description" text NOT NULL,
	"amountCents" integer NOT NULL,
	"firstDate" date NOT NULL,
	"nextDate" date NOT NULL,
	"nextAt" bigint NOT NULL,
	"createdBy" uuid NOT NULL,
	"version" bigint NOT NULL,
	"dueAt" bigint
);
--> statement-breakpoint
CREATE TABLE "incomes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"description" text NOT NULL,
	"amountCents" integer NOT NULL,
	"date" date NOT NULL,
	"period" text NOT NULL,
	"createdBy" uuid,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "incomes_amount" CHECK ("incomes"."amountCents" > 0)
);
--> statement-breakpoint
CREATE TABLE "second_marks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"paymentId" uuid NOT NULL,
	"recordedBy" uuid NOT NULL,
	"createdAt" bigint NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "statements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"groupId" uuid NOT NULL,
	"period" text NOT NULL,
	"expected" bigint NOT NULL,
	"received" bigint NOT NULL,
	"spent" bigint NOT NULL,
	"expenses" jsonb NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "chargeId" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "books" ADD COLUMN "openingCents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "books" ADD COLUMN "fineCents" integer;--> statement-breakpoint
ALTER TABLE "books" ADD COLUMN "open" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "description" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "paymentIds" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "createdBy" uuid;--> statement-breakpoint
ALTER TABLE "billing_changes" ADD CONSTRAINT "billing_changes_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "billing_changes" ADD CONSTRAINT "billing_changes_membershipId_memberships_id_fk" FOREIGN KEY ("membershipId") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixed_expenses" ADD CONSTRAINT "fixed_expenses_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incomes" ADD CONSTRAINT "incomes_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "second_marks" ADD CONSTRAINT "second_marks_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "second_marks" ADD CONSTRAINT "second_marks_paymentId_payments_id_fk" FOREIGN KEY ("paymentId") REFERENCES "public"."payments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_groupId_groups_id_fk" FOREIGN KEY ("groupId") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "billing_changes_groupId_version_index" ON "billing_changes" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "billing_changes_membershipId_index" ON "billing_changes" USING btree ("membershipId");--> statement-breakpoint
CREATE INDEX "fixed_expenses_groupId_version_index" ON "fixed_expenses" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "fixed_expenses_dueAt_index" ON "fixed_expenses" USING btree ("dueAt") WHERE "fixed_expenses"."dueAt" is not null;--> statement-breakpoint
CREATE INDEX "incomes_groupId_version_index" ON "incomes" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "second_marks_groupId_version_index" ON "second_marks" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "second_marks_paymentId_index" ON "second_marks" USING btree ("paymentId");--> statement-breakpoint
CREATE INDEX "statements_groupId_version_index" ON "statements" USING btree ("groupId","version");--> statement-breakpoint
CREATE INDEX "charges_membershipId_period_index" ON "charges" USING btree ("membershipId","period");--> statement-breakpoint
UPDATE "charges" SET "paymentIds" = standing.ids
FROM (
	SELECT "chargeId", jsonb_agg(id ORDER BY version) AS ids FROM "payments"
	-- A payment that was undone has no shares left, and a reversal never has any.
	WHERE EXISTS (SELECT FROM "shares" WHERE "paymentId" = "payments".id)
	GROUP BY "chargeId"
) standing
WHERE standing."chargeId" = "charges".id;--> statement-breakpoint
ALTER TABLE "charges" DROP COLUMN "round";
