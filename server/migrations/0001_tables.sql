CREATE TABLE "apple_accounts" (
	"subject" text PRIMARY KEY NOT NULL,
	"userId" uuid NOT NULL,
	"refreshToken" text
);
--> statement-breakpoint
ALTER TABLE "apple_accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"tokenHash" text PRIMARY KEY NOT NULL,
	"userId" uuid NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"codeHash" text NOT NULL,
	"attempts" integer NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"authSubject" text NOT NULL,
	"email" text,
	"displayName" text NOT NULL,
	"notificationsEnabled" boolean NOT NULL,
	"ledgerOrder" uuid[] DEFAULT '{}' NOT NULL,
	"defaultLedgerId" uuid,
	"stamps" json NOT NULL,
	"createdAt" timestamp with time zone NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	CONSTRAINT "users_authSubject_unique" UNIQUE("authSubject"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"connectionId" uuid,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"currency" text NOT NULL,
	"balanceMinor" bigint,
	"updatedAt" timestamp with time zone NOT NULL,
	"providerRef" text,
	"fingerprint" text,
	CONSTRAINT "accounts_ledgerId_id_unique" UNIQUE("ledgerId","id")
);
--> statement-breakpoint
ALTER TABLE "accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"provider" text NOT NULL,
	"institutionName" text NOT NULL,
	"status" text NOT NULL,
	"statusMessage" text,
	"lastSyncAt" timestamp with time zone,
	CONSTRAINT "connections_ledgerId_id_unique" UNIQUE("ledgerId","id")
);
--> statement-breakpoint
ALTER TABLE "connections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bank_feeds" (
	"connectionId" uuid PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"cursor" text,
	"cursorScope" text,
	"version" integer DEFAULT 0 NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"nextSyncAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bank_feeds" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bank_link_sessions" (
	"tokenHash" text PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"userId" uuid NOT NULL,
	"provider" text NOT NULL,
	"connectionId" uuid,
	"draft" text,
	"openedFrom" text,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bank_link_sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "net_worth_snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"date" date NOT NULL,
	"assetsMinor" bigint NOT NULL,
	"liabilitiesMinor" bigint NOT NULL,
	CONSTRAINT "net_worth_snapshots_ledgerId_date_unique" UNIQUE("ledgerId","date")
);
--> statement-breakpoint
ALTER TABLE "net_worth_snapshots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "entitlements" (
	"userId" uuid PRIMARY KEY NOT NULL,
	"productId" text NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL,
	"source" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "entitlements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "budget_alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"budgetId" uuid NOT NULL,
	"periodStart" date NOT NULL,
	"periodEnd" date NOT NULL,
	"spentMinor" bigint NOT NULL,
	"limitMinor" bigint NOT NULL,
	"recipientIds" uuid[] DEFAULT '{}' NOT NULL,
	"sentAt" timestamp with time zone NOT NULL,
	CONSTRAINT "budget_alerts_ledgerId_budgetId_periodStart_unique" UNIQUE("ledgerId","budgetId","periodStart")
);
--> statement-breakpoint
ALTER TABLE "budget_alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "budget_revisions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"stamps" json NOT NULL,
	"createdAt" timestamp with time zone NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"budgetId" uuid NOT NULL,
	"effectiveFrom" date NOT NULL,
	"scope" text NOT NULL,
	"limitMinor" bigint,
	"period" text,
	"customDays" integer,
	"anchorDate" date,
	"active" boolean,
	"rollover" boolean
);
--> statement-breakpoint
ALTER TABLE "budget_revisions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "budgets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"stamps" json NOT NULL,
	"createdAt" timestamp with time zone NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"categoryId" uuid NOT NULL,
	"alertPercent" integer,
	CONSTRAINT "budgets_ledgerId_id_unique" UNIQUE("ledgerId","id")
);
--> statement-breakpoint
ALTER TABLE "budgets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"stamps" json NOT NULL,
	"createdAt" timestamp with time zone NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"icon" text NOT NULL,
	"color" text NOT NULL,
	"position" integer NOT NULL,
	"archived" boolean NOT NULL,
	"replacedById" uuid,
	CONSTRAINT "categories_ledgerId_id_unique" UNIQUE("ledgerId","id")
);
--> statement-breakpoint
ALTER TABLE "categories" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_counts" (
	"keyHash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_counts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "external_ids" (
	"ledgerId" uuid NOT NULL,
	"accountId" uuid NOT NULL,
	"externalId" text NOT NULL,
	"transactionId" uuid NOT NULL,
	CONSTRAINT "external_ids_ledgerId_accountId_externalId_pk" PRIMARY KEY("ledgerId","accountId","externalId")
);
--> statement-breakpoint
ALTER TABLE "external_ids" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledgers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ownerId" uuid NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"icon" text NOT NULL,
	"color" text NOT NULL,
	"timeZone" text NOT NULL,
	"importMode" text NOT NULL,
	"showMerchantLogos" boolean NOT NULL,
	"archivedAt" timestamp with time zone,
	"deletedAt" timestamp with time zone,
	"stamps" json NOT NULL,
	"createdAt" timestamp with time zone NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"seq" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"hasDraft" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ledgers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "memberships" (
	"ledgerId" uuid NOT NULL,
	"userId" uuid NOT NULL,
	"role" text NOT NULL,
	"joinedAt" timestamp with time zone NOT NULL,
	CONSTRAINT "memberships_ledgerId_userId_pk" PRIMARY KEY("ledgerId","userId")
);
--> statement-breakpoint
ALTER TABLE "memberships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "applied_catalogue" (
	"version" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "applied_catalogue" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "merchant_choices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"stamps" json NOT NULL,
	"createdAt" timestamp with time zone NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"merchantKey" text NOT NULL,
	"catalogueId" text,
	"name" text,
	"useCategoryIcon" boolean NOT NULL,
	"categoryId" uuid
);
--> statement-breakpoint
ALTER TABLE "merchant_choices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"stamps" json NOT NULL,
	"createdAt" timestamp with time zone NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"amountMinor" bigint NOT NULL,
	"type" text NOT NULL,
	"categoryId" uuid,
	"note" text NOT NULL,
	"tagIds" uuid[] DEFAULT '{}' NOT NULL,
	"frequency" text NOT NULL,
	"interval" integer NOT NULL,
	"nextRun" date NOT NULL,
	"anchorDay" integer NOT NULL,
	"endDate" date,
	"createdBy" uuid,
	"advancedAt" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"secretHash" text NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "statement_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"fileName" text NOT NULL,
	"added" integer NOT NULL,
	"createdAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "statement_imports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "statement_shapes" (
	"ledgerId" uuid NOT NULL,
	"shapeHash" text NOT NULL,
	"choices" json NOT NULL,
	CONSTRAINT "statement_shapes_ledgerId_shapeHash_pk" PRIMARY KEY("ledgerId","shapeHash")
);
--> statement-breakpoint
ALTER TABLE "statement_shapes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "applied_operations" (
	"userId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"appliedAt" timestamp with time zone NOT NULL,
	CONSTRAINT "applied_operations_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
ALTER TABLE "applied_operations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"stamps" json NOT NULL,
	"createdAt" timestamp with time zone NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"replacedById" uuid,
	CONSTRAINT "tags_ledgerId_id_unique" UNIQUE("ledgerId","id")
);
--> statement-breakpoint
ALTER TABLE "tags" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledgerId" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"deletedAt" timestamp with time zone,
	"stamps" json NOT NULL,
	"createdAt" timestamp with time zone NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"amountMinor" bigint NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"categoryId" uuid,
	"note" text NOT NULL,
	"tagIds" uuid[] DEFAULT '{}' NOT NULL,
	"accountId" uuid,
	"source" text NOT NULL,
	"bankState" text NOT NULL,
	"reviewState" text NOT NULL,
	"isTransfer" boolean NOT NULL,
	"bankText" text,
	"merchantKey" text,
	"merchantName" text,
	"merchantLogoUrl" text,
	"externalId" text,
	"recurringId" uuid,
	"createdBy" uuid,
	"bankDate" date,
	"bankAmount" double precision,
	"bankAccountId" uuid,
	"transferHint" boolean,
	"linkId" uuid,
	"batchId" uuid,
	"pairedWith" uuid,
	"withdrawnAt" timestamp with time zone,
	"deletedByBank" boolean,
	CONSTRAINT "transactions_amount_positive" CHECK ("amountMinor" > 0)
);
--> statement-breakpoint
ALTER TABLE "transactions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "apple_accounts" ADD CONSTRAINT "apple_accounts_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_connectionId_fk" FOREIGN KEY ("ledgerId","connectionId") REFERENCES "public"."connections"("ledgerId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_feeds" ADD CONSTRAINT "bank_feeds_connectionId_connections_id_fk" FOREIGN KEY ("connectionId") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_link_sessions" ADD CONSTRAINT "bank_link_sessions_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_link_sessions" ADD CONSTRAINT "bank_link_sessions_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "net_worth_snapshots" ADD CONSTRAINT "net_worth_snapshots_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budget_alerts" ADD CONSTRAINT "budget_alerts_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budget_alerts" ADD CONSTRAINT "budget_alerts_budgetId_fk" FOREIGN KEY ("ledgerId","budgetId") REFERENCES "public"."budgets"("ledgerId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budget_revisions" ADD CONSTRAINT "budget_revisions_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budget_revisions" ADD CONSTRAINT "budget_revisions_budgetId_fk" FOREIGN KEY ("ledgerId","budgetId") REFERENCES "public"."budgets"("ledgerId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budgets" ADD CONSTRAINT "budgets_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budgets" ADD CONSTRAINT "budgets_categoryId_fk" FOREIGN KEY ("ledgerId","categoryId") REFERENCES "public"."categories"("ledgerId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_replacedById_fk" FOREIGN KEY ("ledgerId","replacedById") REFERENCES "public"."categories"("ledgerId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "external_ids" ADD CONSTRAINT "external_ids_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledgers" ADD CONSTRAINT "ledgers_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchant_choices" ADD CONSTRAINT "merchant_choices_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchant_choices" ADD CONSTRAINT "merchant_choices_categoryId_fk" FOREIGN KEY ("ledgerId","categoryId") REFERENCES "public"."categories"("ledgerId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_createdBy_users_id_fk" FOREIGN KEY ("createdBy") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_categoryId_fk" FOREIGN KEY ("ledgerId","categoryId") REFERENCES "public"."categories"("ledgerId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statement_imports" ADD CONSTRAINT "statement_imports_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statement_shapes" ADD CONSTRAINT "statement_shapes_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_operations" ADD CONSTRAINT "applied_operations_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_replacedById_fk" FOREIGN KEY ("ledgerId","replacedById") REFERENCES "public"."tags"("ledgerId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_categoryId_fk" FOREIGN KEY ("ledgerId","categoryId") REFERENCES "public"."categories"("ledgerId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_accountId_fk" FOREIGN KEY ("ledgerId","accountId") REFERENCES "public"."accounts"("ledgerId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_accounts_userId_index" ON "apple_accounts" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "sessions_userId_index" ON "sessions" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "bank_feeds_nextSyncAt_index" ON "bank_feeds" USING btree ("nextSyncAt");--> statement-breakpoint
CREATE INDEX "budget_revisions_ledgerId_budgetId_index" ON "budget_revisions" USING btree ("ledgerId","budgetId");--> statement-breakpoint
CREATE INDEX "ledgers_ownerId_index" ON "ledgers" USING btree ("ownerId");--> statement-breakpoint
CREATE INDEX "ledgers_with_drafts" ON "ledgers" USING btree ("id") WHERE "hasDraft";--> statement-breakpoint
CREATE INDEX "memberships_userId_index" ON "memberships" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "merchant_choices_ledgerId_index" ON "merchant_choices" USING btree ("ledgerId");--> statement-breakpoint
CREATE INDEX "rules_ledgerId_index" ON "rules" USING btree ("ledgerId");--> statement-breakpoint
CREATE INDEX "invites_ledgerId_index" ON "invites" USING btree ("ledgerId");--> statement-breakpoint
CREATE INDEX "invites_email_index" ON "invites" USING btree ("email");--> statement-breakpoint
CREATE INDEX "statement_imports_ledgerId_createdAt_index" ON "statement_imports" USING btree ("ledgerId","createdAt");--> statement-breakpoint
CREATE INDEX "transactions_ledgerId_seq_id_index" ON "transactions" USING btree ("ledgerId","seq","id");--> statement-breakpoint
CREATE INDEX "transactions_ledgerId_date_id_index" ON "transactions" USING btree ("ledgerId","date","id");--> statement-breakpoint
CREATE INDEX "transactions_categoryId_index" ON "transactions" USING btree ("categoryId");--> statement-breakpoint
CREATE POLICY "may_select" ON "users" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("id" = (select acting_user()));--> statement-breakpoint
CREATE POLICY "may_update" ON "users" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING ("id" = (select acting_user()));--> statement-breakpoint
CREATE POLICY "may_select" ON "accounts" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "hide_drafts" ON "accounts" AS RESTRICTIVE FOR SELECT TO "pg_database_owner" USING (("ledgerId", seq) not in (select id, seq + 1 from ledgers where "hasDraft"));--> statement-breakpoint
CREATE POLICY "may_select" ON "connections" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_select" ON "net_worth_snapshots" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_select" ON "entitlements" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("userId" = (select acting_user()));--> statement-breakpoint
CREATE POLICY "may_select" ON "budget_alerts" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_select" ON "budget_revisions" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "budget_revisions" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_update" ON "budget_revisions" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_select" ON "budgets" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "budgets" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_update" ON "budgets" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_select" ON "categories" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "categories" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_update" ON "categories" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "hide_drafts" ON "categories" AS RESTRICTIVE FOR SELECT TO "pg_database_owner" USING (("ledgerId", seq) not in (select id, seq + 1 from ledgers where "hasDraft"));--> statement-breakpoint
CREATE POLICY "may_select" ON "ledgers" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ownerId" = (select acting_user()) or id in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_update" ON "ledgers" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING ("ownerId" = (select acting_user()));--> statement-breakpoint
CREATE POLICY "may_select" ON "memberships" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_select" ON "merchant_choices" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "merchant_choices" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_update" ON "merchant_choices" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_select" ON "rules" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "rules" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_update" ON "rules" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_select" ON "statement_imports" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_select" ON "tags" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "tags" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_update" ON "tags" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "hide_drafts" ON "tags" AS RESTRICTIVE FOR SELECT TO "pg_database_owner" USING (("ledgerId", seq) not in (select id, seq + 1 from ledgers where "hasDraft"));--> statement-breakpoint
CREATE POLICY "may_select" ON "transactions" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "transactions" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_update" ON "transactions" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING ("ledgerId" in (select writable_ledgers()));--> statement-breakpoint
CREATE POLICY "hide_drafts" ON "transactions" AS RESTRICTIVE FOR SELECT TO "pg_database_owner" USING (("ledgerId", seq) not in (select id, seq + 1 from ledgers where "hasDraft"));