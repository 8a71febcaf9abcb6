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
CREATE TABLE "addresses" (
	"street_id" integer NOT NULL,
	"number_key" text NOT NULL,
	"house_number" text NOT NULL,
	"postcode" text,
	"area" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"place_id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"area" text,
	"details" jsonb NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"term" text NOT NULL,
	"rank" integer NOT NULL,
	"street_id" integer,
	"place_id" text
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"street_id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"search_key" text NOT NULL,
	"area" text,
	"postcodes" text[] NOT NULL,
	"radius_meters" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stops" (
	"stop_id" text PRIMARY KEY NOT NULL,
	"parent_stop_id" text,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"weight" real NOT NULL,
	"lines" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disruption_polls" (
	"language" text PRIMARY KEY NOT NULL,
	"source_name" text NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"disruptions" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vbb_request_counts" (
	"service" text NOT NULL,
	"period" text NOT NULL,
	"period_start" timestamp with time zone NOT NULL,
	"request_count" integer NOT NULL,
	CONSTRAINT "vbb_request_counts_service_period_period_start_pk" PRIMARY KEY("service","period","period_start")
);
--> statement-breakpoint
CREATE UNIQUE INDEX "feed_records_updated_at_index" ON "feed_records" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "feed_records_origin_index" ON "feed_records" USING btree ("origin") WHERE hash IS NOT NULL;--> statement-breakpoint
CREATE INDEX "addresses_number_index" ON "addresses" USING btree ("street_id","number_key");--> statement-breakpoint
CREATE INDEX "places_position_index" ON "places" USING btree ("category","lat","lng");--> statement-breakpoint
CREATE INDEX "search_terms_term_index" ON "search_terms" USING btree ("term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "streets_search_key_index" ON "streets" USING btree ("search_key");--> statement-breakpoint
CREATE INDEX "stops_position_index" ON "stops" USING btree ("lat","lng");