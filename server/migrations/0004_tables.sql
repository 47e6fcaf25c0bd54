CREATE TABLE "server_clock" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"believedAt" timestamp with time zone NOT NULL,
	"leaptAt" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "server_clock" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "budgets" ALTER COLUMN "categoryId" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "budget_revisions" ADD COLUMN "carriesIn" boolean;--> statement-breakpoint
ALTER TABLE "budget_revisions" ADD COLUMN "prorated" boolean;--> statement-breakpoint
ALTER TABLE "budget_revisions" ADD COLUMN "spentMinor" bigint;--> statement-breakpoint
ALTER TABLE "categories" ADD COLUMN "purpose" text;--> statement-breakpoint
ALTER TABLE "merchant_choices" ADD COLUMN "mergedInto" text;--> statement-breakpoint
ALTER TABLE "merchant_choices" ADD COLUMN "isTransfer" boolean;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "parts" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "purpose" text;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "joinedWith" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "mayJoin" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "joinIsUnsure" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "bankCode" text;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "fromApp" boolean;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "isTransferAlone" boolean;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "partedFrom" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "joinedFields" json;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "offerDeclined" boolean;--> statement-breakpoint
CREATE INDEX "transactions_splits" ON "transactions" USING btree ("ledgerId","date") WHERE parts <> '[]';