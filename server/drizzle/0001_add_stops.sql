CREATE TABLE "stops" (
	"stop_id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"weight" real NOT NULL,
	"lines" jsonb NOT NULL
);
--> statement-breakpoint
CREATE INDEX "stops_position_index" ON "stops" USING btree ("lat","lng");