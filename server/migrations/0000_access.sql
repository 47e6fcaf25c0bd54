-- Requests run as pg_database_owner, which owns no table: it reaches only the rows that a policy allows.
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO pg_database_owner;
--> statement-breakpoint
CREATE FUNCTION acting_user() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('cashflow.user', true), '')::uuid;
--> statement-breakpoint
CREATE FUNCTION acting_time() RETURNS timestamptz LANGUAGE sql STABLE
RETURN coalesce(nullif(current_setting('cashflow.now', true), '')::timestamptz, now());
--> statement-breakpoint
-- The one definition of who may open a ledger. A member loses it when it is deleted or its owner's Pro ends.
-- An owner keeps it, but without Pro every ledger except their default is locked.
CREATE FUNCTION ledger_access(who uuid, moment timestamptz)
RETURNS TABLE ("ledgerId" uuid, role text, "ownerIsPro" boolean, locked boolean, deleted boolean)
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 5 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT l.id, m.role, e."userId" IS NOT NULL,
    e."userId" IS NULL AND l.id IS DISTINCT FROM (
      SELECT own.id FROM ledgers own JOIN users u ON u.id = own."ownerId"
      WHERE own."ownerId" = who AND own."deletedAt" IS NULL
      ORDER BY own.id IS DISTINCT FROM u."defaultLedgerId", own."createdAt", own.id LIMIT 1),
    l."deletedAt" IS NOT NULL
  FROM memberships m
  JOIN ledgers l ON l.id = m."ledgerId"
  LEFT JOIN entitlements e ON e."userId" = l."ownerId" AND e."expiresAt" > moment
  WHERE m."userId" = who AND (m.role = 'owner' OR (e."userId" IS NOT NULL AND l."deletedAt" IS NULL));
END $$;
--> statement-breakpoint
CREATE FUNCTION readable_ledgers() RETURNS SETOF uuid LANGUAGE plpgsql STABLE ROWS 5 AS $$
BEGIN
  RETURN QUERY SELECT a."ledgerId" FROM ledger_access(acting_user(), acting_time()) a WHERE NOT a.deleted;
END $$;
--> statement-breakpoint
CREATE FUNCTION writable_ledgers() RETURNS SETOF uuid LANGUAGE plpgsql STABLE ROWS 5 AS $$
BEGIN
  RETURN QUERY SELECT a."ledgerId" FROM ledger_access(acting_user(), acting_time()) a
  WHERE NOT a.deleted AND NOT a.locked AND a.role <> 'viewer';
END $$;
--> statement-breakpoint
-- By ledger id, when the acting user joined each ledger that someone else owns.
CREATE FUNCTION guest_since() RETURNS jsonb LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT jsonb_object_agg("ledgerId", "joinedAt") FROM memberships WHERE "userId" = acting_user() AND role <> 'owner');
END $$;
