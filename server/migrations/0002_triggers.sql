-- A foreign key for the "tagIds" arrays, checked once a statement.
CREATE FUNCTION check_tag_ids() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM (SELECT DISTINCT "ledgerId", unnest("tagIds") AS id FROM written WHERE "tagIds" <> '{}') named
    WHERE NOT EXISTS (SELECT FROM tags WHERE tags.id = named.id AND tags."ledgerId" = named."ledgerId")
  ) THEN
    RAISE foreign_key_violation USING MESSAGE = 'a tag is not in the row''s ledger';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER check_inserted_tags AFTER INSERT ON transactions
REFERENCING NEW TABLE AS written EXECUTE FUNCTION check_tag_ids();
--> statement-breakpoint
CREATE TRIGGER check_updated_tags AFTER UPDATE ON transactions
REFERENCING NEW TABLE AS written EXECUTE FUNCTION check_tag_ids();
--> statement-breakpoint
CREATE TRIGGER check_inserted_tags AFTER INSERT ON rules
REFERENCING NEW TABLE AS written EXECUTE FUNCTION check_tag_ids();
--> statement-breakpoint
CREATE TRIGGER check_updated_tags AFTER UPDATE ON rules
REFERENCING NEW TABLE AS written EXECUTE FUNCTION check_tag_ids();
--> statement-breakpoint
CREATE FUNCTION refuse_move() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE foreign_key_violation USING MESSAGE = 'a tag cannot move to another ledger';
END $$;
--> statement-breakpoint
CREATE TRIGGER stay_in_ledger BEFORE UPDATE ON tags FOR EACH ROW
WHEN ((OLD."ledgerId", OLD.id) <> (NEW."ledgerId", NEW.id)) EXECUTE FUNCTION refuse_move();
--> statement-breakpoint
-- Event streams listen on these two channels, so no writer has to remember them.
CREATE FUNCTION announce_ledger() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('ledger_moved', concat_ws(' ', NEW.id, NEW.epoch, NEW.seq));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER announce_ledger AFTER UPDATE OF seq, epoch ON ledgers FOR EACH ROW EXECUTE FUNCTION announce_ledger();
--> statement-breakpoint
-- The argument is the column that names the user whose access may have changed.
CREATE FUNCTION announce_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('access_changed', coalesce(to_jsonb(NEW), to_jsonb(OLD)) ->> TG_ARGV[0]);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER announce_access AFTER INSERT OR UPDATE OR DELETE ON memberships
FOR EACH ROW EXECUTE FUNCTION announce_access('userId');
--> statement-breakpoint
CREATE TRIGGER announce_access AFTER INSERT OR UPDATE OR DELETE ON entitlements
FOR EACH ROW EXECUTE FUNCTION announce_access('userId');
--> statement-breakpoint
CREATE TRIGGER announce_access AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION announce_access('userId');
--> statement-breakpoint
CREATE TRIGGER announce_access AFTER UPDATE ON users FOR EACH ROW EXECUTE FUNCTION announce_access('id');
--> statement-breakpoint
CREATE TRIGGER announce_access AFTER UPDATE OF "deletedAt" ON ledgers FOR EACH ROW EXECUTE FUNCTION announce_access('ownerId');
--> statement-breakpoint
-- Counts need not survive a crash, and this way counting a request waits for no disk.
ALTER TABLE rate_counts SET UNLOGGED;
