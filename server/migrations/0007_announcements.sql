-- The server announces a write itself, after its commit. A new epoch can come from a restore, in another process.
CREATE OR REPLACE TRIGGER announce_ledger AFTER UPDATE OF epoch ON ledgers
FOR EACH ROW EXECUTE FUNCTION announce_ledger();
