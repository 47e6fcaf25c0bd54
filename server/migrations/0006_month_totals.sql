CREATE TABLE "month_totals" (
	"ledgerId" uuid NOT NULL,
	"month" date NOT NULL,
	"categoryId" uuid NOT NULL,
	"type" text NOT NULL,
	"upToDay" bigint[] NOT NULL,
	CONSTRAINT "month_totals_ledgerId_month_categoryId_type_pk" PRIMARY KEY("ledgerId","month","categoryId","type")
);
--> statement-breakpoint
ALTER TABLE "month_totals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "month_totals" ADD CONSTRAINT "month_totals_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "transactions_bank_dates" ON "transactions" USING btree ("ledgerId","bankDate") WHERE "linkId" is not null or "bankDate" <> date;--> statement-breakpoint
CREATE POLICY "may_select" ON "month_totals" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
DROP POLICY "may_select" ON "totals" CASCADE;--> statement-breakpoint
DROP TABLE "totals" CASCADE;
--> statement-breakpoint
-- Where one transaction counts in `month_totals`, if it does. A test holds this equal to `linesOf`.
CREATE FUNCTION place_in_totals(
  dated date, category uuid, "deletedAt" timestamptz, "bankState" text, "reviewState" text, parts jsonb
) RETURNS TABLE (month date, day int, "categoryKey" uuid) LANGUAGE sql IMMUTABLE AS $$
  SELECT dated - date_part('day', dated)::int + 1, date_part('day', dated)::int,
    coalesce(category, '00000000-0000-0000-0000-000000000000')
  WHERE "deletedAt" IS NULL AND "bankState" = 'posted' AND "reviewState" = 'accepted' AND parts = '[]'
$$;
--> statement-breakpoint
-- For each of a month's 31 days, the sum of the amounts on that day and before it.
CREATE FUNCTION running_sums(days int[], amounts bigint[]) RETURNS bigint[] LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  sums bigint[] := array_fill(0::bigint, '{31}');
BEGIN
  FOR place IN 1..cardinality(days) LOOP
    sums[days[place]] := sums[days[place]] + amounts[place];
  END LOOP;
  FOR day IN 2..31 LOOP
    sums[day] := sums[day] + sums[day - 1];
  END LOOP;
  RETURN sums;
END $$;
--> statement-breakpoint
-- Once a statement, so that an import pays for its months and not for its rows. Users may not write totals themselves.
CREATE OR REPLACE FUNCTION keep_totals() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    INSERT INTO month_totals ("ledgerId", month, "categoryId", type, "upToDay")
    SELECT "ledgerId", month, "categoryKey", type, running_sums(array_agg(day), array_agg(-"amountMinor"))
    FROM removed, place_in_totals(date, "categoryId", "deletedAt", "bankState", "reviewState", parts) GROUP BY 1, 2, 3, 4
    -- The rows may be going because their ledger is.
    HAVING EXISTS (SELECT FROM ledgers WHERE id = "ledgerId")
    ON CONFLICT ("ledgerId", month, "categoryId", type) DO UPDATE
    SET "upToDay" = ARRAY(SELECT unnest(month_totals."upToDay") + unnest(excluded."upToDay"));
  END IF;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO month_totals ("ledgerId", month, "categoryId", type, "upToDay")
    SELECT "ledgerId", month, "categoryKey", type, running_sums(array_agg(day), array_agg("amountMinor"))
    FROM added, place_in_totals(date, "categoryId", "deletedAt", "bankState", "reviewState", parts) GROUP BY 1, 2, 3, 4
    ON CONFLICT ("ledgerId", month, "categoryId", type) DO UPDATE
    SET "upToDay" = ARRAY(SELECT unnest(month_totals."upToDay") + unnest(excluded."upToDay"));
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Restoring a backup from an earlier version calls this too.
CREATE OR REPLACE FUNCTION count_totals() RETURNS void LANGUAGE sql AS $$
  INSERT INTO month_totals ("ledgerId", month, "categoryId", type, "upToDay")
  SELECT "ledgerId", month, "categoryKey", type, running_sums(array_agg(day), array_agg("amountMinor"))
  FROM transactions, place_in_totals(date, "categoryId", "deletedAt", "bankState", "reviewState", parts) GROUP BY 1, 2, 3, 4
$$;
--> statement-breakpoint
SELECT count_totals();
--> statement-breakpoint
DROP FUNCTION totals_of;
