ALTER TABLE "personLinks" ADD COLUMN "sentBy" uuid;--> statement-breakpoint
CREATE INDEX "personLinks_sentBy_index" ON "personLinks" USING btree ("sentBy");