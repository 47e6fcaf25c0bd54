-- Archiving a ledger can change which one stays editable without Pro.
CREATE OR REPLACE TRIGGER announce_access AFTER UPDATE OF "deletedAt", "archivedAt" ON ledgers
FOR EACH ROW EXECUTE FUNCTION announce_access('ownerId');
