-- The one definition of who may open a ledger. A member loses it when it is deleted or its owner's Pro ends.
-- An owner keeps it, but without Pro every ledger except their default is locked.
CREATE OR REPLACE FUNCTION ledger_access(who uuid, moment timestamptz)
RETURNS TABLE ("ledgerId" uuid, role text, "ownerIsPro" boolean, locked boolean, deleted boolean)
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 5 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT l.id, m.role, e."userId" IS NOT NULL,
    e."userId" IS NULL AND l.id IS DISTINCT FROM (
      SELECT own.id FROM ledgers own JOIN users u ON u.id = own."ownerId"
      WHERE own."ownerId" = who AND own."deletedAt" IS NULL
      ORDER BY own."archivedAt" IS NOT NULL, own.id IS DISTINCT FROM u."defaultLedgerId", own."createdAt", own.id LIMIT 1),
    l."deletedAt" IS NOT NULL
  FROM memberships m
  JOIN ledgers l ON l.id = m."ledgerId"
  LEFT JOIN entitlements e ON e."userId" = l."ownerId" AND e."expiresAt" > moment
  WHERE m."userId" = who AND (m.role = 'owner' OR (e."userId" IS NOT NULL AND l."deletedAt" IS NULL));
END $$;
--> statement-breakpoint
-- The names of a ledger's members by their ids, for one of them. Users cannot read each other's rows.
CREATE FUNCTION member_names(who uuid, ledger uuid) RETURNS jsonb
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN coalesce((
    SELECT jsonb_object_agg(u.id, u."displayName") FROM memberships m JOIN users u ON u.id = m."userId"
    WHERE m."ledgerId" = ledger HAVING bool_or(u.id = who)), '{}');
END $$;
