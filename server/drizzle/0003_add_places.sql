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
CREATE INDEX "addresses_number_index" ON "addresses" USING btree ("street_id","number_key");--> statement-breakpoint
CREATE INDEX "places_position_index" ON "places" USING btree ("category","lat","lng");--> statement-breakpoint
CREATE INDEX "search_terms_term_index" ON "search_terms" USING btree ("term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "streets_search_key_index" ON "streets" USING btree ("search_key");