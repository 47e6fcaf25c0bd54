-- Archiving a ledger can change which one stays editable without Pro.
CREATE OR REPLACE TRIGGER announce_access AFTER UPDATE OF "deletedAt", "archivedAt" ON ledgers
FOR EACH ROW EXECUTE FUNCTION announce_access('ownerId');
--> statement-breakpoint
-- The account is gone by the time its deletion reaches the sessions, and then the id is null.
CREATE FUNCTION remember_ended_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ended_sessions ("tokenHash", "userId")
  VALUES (OLD."tokenHash", (SELECT id FROM users WHERE id = OLD."userId")) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER remember_ended_session AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION remember_ended_session();
--> statement-breakpoint
-- Earlier moves did not name their copy. Its id differs from the original's only in the last 12 digits.
UPDATE transactions moved SET "movedToId" = copy.id FROM transactions copy
WHERE moved."deletedAt" IS NOT NULL AND copy."deletedAt" IS NULL AND copy."ledgerId" <> moved."ledgerId"
  AND left(copy.id::text, 24) = left(moved.id::text, 24) AND copy.date = moved.date AND copy.type = moved.type;
--> statement-breakpoint
-- 0.1.0 counted money by its direction alone, and `isTransfer` alone changed nothing. Such rows must not turn into
-- refunds or transfers, so each row that runs against its category's kind goes to an archived twin of the other kind.
-- Restoring a backup from 0.1.0 calls this too.
CREATE FUNCTION keep_figures_from_before_refunds() RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  ledger uuid;
  next_seq bigint;
BEGIN
  -- The app tells these ledgers' users of the transfers, refunds and doubles that it can find for them.
  INSERT INTO offer_notices ("ledgerId")
  SELECT DISTINCT "ledgerId" FROM transactions WHERE "bankText" IS NOT NULL ON CONFLICT DO NOTHING;
  FOR ledger IN
    SELECT DISTINCT t."ledgerId" FROM transactions t LEFT JOIN categories c ON c.id = t."categoryId"
    WHERE t."deletedAt" IS NULL AND (c.kind <> t.type OR (t."isTransfer" AND t."reviewState" <> 'dismissed'))
  LOOP
    UPDATE ledgers SET seq = seq + 1 WHERE id = ledger RETURNING seq INTO next_seq;
    -- An import that was killed leaves hidden rows under this very number.
    DELETE FROM transactions WHERE "ledgerId" = ledger AND seq = next_seq;
    DELETE FROM categories WHERE "ledgerId" = ledger AND seq = next_seq;
    DELETE FROM tags WHERE "ledgerId" = ledger AND seq = next_seq;
    DELETE FROM accounts WHERE "ledgerId" = ledger AND seq = next_seq;

    INSERT INTO categories (id, "ledgerId", seq, stamps, "createdAt", "updatedAt", name, kind, icon, color, position, archived)
    SELECT DISTINCT ON (c.id) md5(c.id || ' twin')::uuid, ledger, next_seq, c.stamps, c."createdAt", c."updatedAt",
      c.name, t.type, c.icon, c.color, c.position, true
    FROM transactions t JOIN categories c ON c.id = t."categoryId"
    WHERE t."ledgerId" = ledger AND t."deletedAt" IS NULL AND c.kind <> t.type;
    UPDATE transactions t SET "categoryId" = md5(c.id || ' twin')::uuid, seq = next_seq FROM categories c
    WHERE t."ledgerId" = ledger AND t."deletedAt" IS NULL AND c.id = t."categoryId" AND c.kind <> t.type;
    UPDATE transactions SET "isTransfer" = false, seq = next_seq
    WHERE "ledgerId" = ledger AND "deletedAt" IS NULL AND "isTransfer" AND "reviewState" <> 'dismissed';
  END LOOP;
END $$;
--> statement-breakpoint
REVOKE ALL ON FUNCTION keep_figures_from_before_refunds() FROM PUBLIC;
--> statement-breakpoint
SELECT keep_figures_from_before_refunds();
--> statement-breakpoint
-- What one transaction adds to `totals`. A test holds this equal to `linesOf`.
CREATE FUNCTION totals_of(
  day date, category uuid, "deletedAt" timestamptz, "bankState" text, "reviewState" text, parts jsonb
) RETURNS TABLE (grain text, period date, "categoryKey" uuid) LANGUAGE sql IMMUTABLE AS $$
  SELECT grain, period, coalesce(category, '00000000-0000-0000-0000-000000000000')
  FROM (VALUES ('day', day), ('month', day - extract(day FROM day)::int + 1)) periods(grain, period)
  WHERE "deletedAt" IS NULL AND "bankState" = 'posted' AND "reviewState" = 'accepted' AND parts = '[]'
$$;
--> statement-breakpoint
-- Once a statement, so that an import pays for its days and not for its rows. Users may not write totals themselves.
CREATE FUNCTION keep_totals() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    INSERT INTO totals ("ledgerId", grain, period, "categoryId", type, "amountMinor")
    SELECT "ledgerId", grain, period, "categoryKey", type, -sum("amountMinor")
    FROM removed, totals_of(date, "categoryId", "deletedAt", "bankState", "reviewState", parts) GROUP BY 1, 2, 3, 4, 5
    -- The rows may be going because their ledger is.
    HAVING EXISTS (SELECT FROM ledgers WHERE id = "ledgerId")
    ON CONFLICT ("ledgerId", grain, period, "categoryId", type)
    DO UPDATE SET "amountMinor" = totals."amountMinor" + excluded."amountMinor";
  END IF;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO totals ("ledgerId", grain, period, "categoryId", type, "amountMinor")
    SELECT "ledgerId", grain, period, "categoryKey", type, sum("amountMinor")
    FROM added, totals_of(date, "categoryId", "deletedAt", "bankState", "reviewState", parts) GROUP BY 1, 2, 3, 4, 5
    ON CONFLICT ("ledgerId", grain, period, "categoryId", type)
    DO UPDATE SET "amountMinor" = totals."amountMinor" + excluded."amountMinor";
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Restoring a backup from 0.1.0 calls this too.
CREATE FUNCTION count_totals() RETURNS void LANGUAGE sql AS $$
  INSERT INTO totals ("ledgerId", grain, period, "categoryId", type, "amountMinor")
  SELECT "ledgerId", grain, period, "categoryKey", type, sum("amountMinor")
  FROM transactions, totals_of(date, "categoryId", "deletedAt", "bankState", "reviewState", parts) GROUP BY 1, 2, 3, 4, 5
$$;
--> statement-breakpoint
REVOKE ALL ON FUNCTION count_totals(), keep_totals() FROM PUBLIC;
--> statement-breakpoint
SELECT count_totals();
--> statement-breakpoint
CREATE TRIGGER total_added AFTER INSERT ON transactions REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION keep_totals();
--> statement-breakpoint
-- A large import turns ordinary triggers off, to skip the checks of foreign keys.
ALTER TABLE transactions ENABLE ALWAYS TRIGGER total_added;
--> statement-breakpoint
CREATE TRIGGER total_edited AFTER UPDATE ON transactions REFERENCING OLD TABLE AS removed NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION keep_totals();
--> statement-breakpoint
CREATE TRIGGER total_removed AFTER DELETE ON transactions REFERENCING OLD TABLE AS removed
FOR EACH STATEMENT EXECUTE FUNCTION keep_totals();
