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
