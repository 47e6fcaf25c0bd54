ALTER TABLE "categories" ADD COLUMN "purpose" text;--> statement-breakpoint
ALTER TABLE "merchant_choices" ADD COLUMN "isTransfer" boolean;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "parts" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "transactions_splits" ON "transactions" USING btree ("ledgerId","date") WHERE parts <> '[]';