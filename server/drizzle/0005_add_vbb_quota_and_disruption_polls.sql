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
