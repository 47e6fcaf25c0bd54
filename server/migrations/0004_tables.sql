CREATE TABLE "offer_notices" (
	"ledgerId" uuid PRIMARY KEY NOT NULL,
	"count" integer
);
--> statement-breakpoint
ALTER TABLE "offer_notices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "account_clues" (
	"ledgerId" uuid NOT NULL,
	"clueHash" text NOT NULL,
	"accountId" uuid NOT NULL,
	"choices" json NOT NULL,
	"lastWrite" bigint NOT NULL,
	CONSTRAINT "account_clues_ledgerId_clueHash_accountId_pk" PRIMARY KEY("ledgerId","clueHash","accountId")
);
--> statement-breakpoint
ALTER TABLE "account_clues" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "totals" (
	"ledgerId" uuid NOT NULL,
	"grain" text NOT NULL,
	"period" date NOT NULL,
	"categoryId" uuid NOT NULL,
	"type" text NOT NULL,
	"amountMinor" bigint NOT NULL,
	CONSTRAINT "totals_ledgerId_grain_period_categoryId_type_pk" PRIMARY KEY("ledgerId","grain","period","categoryId","type")
);
--> statement-breakpoint
ALTER TABLE "totals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ended_sessions" (
	"tokenHash" text PRIMARY KEY NOT NULL,
	"userId" uuid
);
--> statement-breakpoint
ALTER TABLE "ended_sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "last_restore" (
	"restoredAt" timestamp with time zone NOT NULL,
	"undoneAt" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "last_restore" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "server_clock" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"believedAt" timestamp with time zone NOT NULL,
	"leaptAt" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "server_clock" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "budgets" ALTER COLUMN "categoryId" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "numberEnd" text;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "isKindChosen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "budget_revisions" ADD COLUMN "carriesIn" boolean;--> statement-breakpoint
ALTER TABLE "budget_revisions" ADD COLUMN "prorated" boolean;--> statement-breakpoint
ALTER TABLE "budget_revisions" ADD COLUMN "spentMinor" bigint;--> statement-breakpoint
ALTER TABLE "categories" ADD COLUMN "purpose" text;--> statement-breakpoint
ALTER TABLE "categories" ADD COLUMN "unlessUsed" boolean;--> statement-breakpoint
ALTER TABLE "ledgers" ADD COLUMN "rhythm" text DEFAULT 'month' NOT NULL;--> statement-breakpoint
ALTER TABLE "ledgers" ADD COLUMN "payday" integer DEFAULT 25 NOT NULL;--> statement-breakpoint
ALTER TABLE "ledgers" ADD COLUMN "totalBudgetMinor" bigint;--> statement-breakpoint
ALTER TABLE "ledgers" ADD COLUMN "isBusiness" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ledgers" ADD COLUMN "yearStart" text DEFAULT '01-01' NOT NULL;--> statement-breakpoint
ALTER TABLE "merchant_choices" ADD COLUMN "mergedInto" text;--> statement-breakpoint
ALTER TABLE "merchant_choices" ADD COLUMN "isTransfer" boolean;--> statement-breakpoint
ALTER TABLE "statement_imports" ADD COLUMN "joined" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "statement_imports" ADD COLUMN "fileHash" text;--> statement-breakpoint
ALTER TABLE "statement_imports" ADD COLUMN "counts" json;--> statement-breakpoint
ALTER TABLE "statement_imports" ADD COLUMN "alsoHolds" json;--> statement-breakpoint
ALTER TABLE "tags" ADD COLUMN "unlessUsed" boolean;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "parts" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "otherLedgerId" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "otherSideId" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "linkDeclined" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "foreignAmountMinor" bigint;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "foreignCurrency" text;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "exchangeRate" text;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "purpose" text;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "joinedWith" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "mayJoin" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "joinIsUnsure" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "movedToId" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "movedBy" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "deletedAsOf" bigint;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "bankCode" text;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "fromApp" boolean;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "isTransferAlone" boolean;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "partedFrom" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "joinedFields" json;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "offerDeclined" boolean;--> statement-breakpoint
ALTER TABLE "offer_notices" ADD CONSTRAINT "offer_notices_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_clues" ADD CONSTRAINT "account_clues_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "totals" ADD CONSTRAINT "totals_ledgerId_ledgers_id_fk" FOREIGN KEY ("ledgerId") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ended_sessions" ADD CONSTRAINT "ended_sessions_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ended_sessions_userId_index" ON "ended_sessions" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "transactions_splits" ON "transactions" USING btree ("ledgerId","date") WHERE parts <> '[]';--> statement-breakpoint
CREATE POLICY "may_select" ON "totals" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING ("ledgerId" in (select readable_ledgers()));--> statement-breakpoint
CREATE POLICY "may_select" ON "last_restore" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (true);