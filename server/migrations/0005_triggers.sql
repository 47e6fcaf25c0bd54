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
