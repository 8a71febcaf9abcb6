CREATE TABLE "feed_clock" (
	"id" smallint PRIMARY KEY NOT NULL,
	"last_updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_records" (
	"id" text PRIMARY KEY NOT NULL,
	"origin" text NOT NULL,
	"kind" text NOT NULL,
	"hash" text,
	"en" json,
	"de" json,
	"expires_at" timestamp with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "images" (
	"name" text PRIMARY KEY NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX "feed_records_updated_at_index" ON "feed_records" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "feed_records_origin_index" ON "feed_records" USING btree ("origin") WHERE hash IS NOT NULL;