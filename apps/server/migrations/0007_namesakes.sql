ALTER TABLE "memberships" ADD COLUMN "namesake" integer;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "chosenLanguage" text;--> statement-breakpoint
CREATE INDEX "memberships_groupId_kind_index" ON "memberships" USING btree ("groupId","kind");--> statement-breakpoint
UPDATE "users" SET "chosenLanguage" = 'en' WHERE "language" = 'en';--> statement-breakpoint
WITH "folded" AS (
	SELECT "id", "groupId", "active", "joinedAt",
		lower(regexp_replace(normalize("name", NFKD), '[\u0300-\u036f]', '', 'g')) AS "full",
		lower(regexp_replace(normalize(coalesce(nullif("nickname", ''), "name"), NFKD), '[\u0300-\u036f]', '', 'g')) AS "called"
	FROM "memberships" WHERE "kind" <> 'guest' AND "linkedTo" IS NULL AND "name" IS NOT NULL
), "counted" AS (
	SELECT *,
		row_number() OVER (PARTITION BY "groupId", "called" ORDER BY "active" DESC, "joinedAt", "id") AS "number",
		count(*) OVER (PARTITION BY "groupId", "called" ORDER BY "active" DESC) AS "rivals",
		count(*) OVER (PARTITION BY "groupId", "called", left("full", 12) ORDER BY "active" DESC) AS "bearers"
	FROM "folded"
)
UPDATE "memberships" SET "namesake" = CASE WHEN c."full" <> c."called" AND c."bearers" = 1 THEN 0 ELSE c."number" END
FROM "counted" c WHERE c."id" = "memberships"."id" AND c."rivals" > 1;
