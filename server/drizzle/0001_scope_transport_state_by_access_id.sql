CREATE TABLE "disruption_poll_failures" (
	"access_id_hash" text NOT NULL,
	"language" text NOT NULL,
	"error_code" text NOT NULL,
	"retry_delay_ms" integer NOT NULL,
	"retry_at" timestamp with time zone NOT NULL,
	CONSTRAINT "disruption_poll_failures_access_id_hash_language_pk" PRIMARY KEY("access_id_hash","language")
);
--> statement-breakpoint
-- Edited after generation: drizzle-kit omits the old primary key's name and adds keys before their columns.
-- The existing rows belong to no known access id.
TRUNCATE "disruption_polls", "vbb_request_counts";--> statement-breakpoint
ALTER TABLE "disruption_polls" DROP CONSTRAINT "disruption_polls_pkey";--> statement-breakpoint
ALTER TABLE "disruption_polls" DROP COLUMN "source_name";--> statement-breakpoint
ALTER TABLE "disruption_polls" ADD COLUMN "access_id_hash" text NOT NULL;--> statement-breakpoint
ALTER TABLE "disruption_polls" ADD CONSTRAINT "disruption_polls_access_id_hash_language_pk" PRIMARY KEY("access_id_hash","language");--> statement-breakpoint
ALTER TABLE "vbb_request_counts" DROP CONSTRAINT "vbb_request_counts_service_period_period_start_pk";--> statement-breakpoint
ALTER TABLE "vbb_request_counts" ADD COLUMN "access_id_hash" text NOT NULL;--> statement-breakpoint
ALTER TABLE "vbb_request_counts" ADD CONSTRAINT "vbb_request_counts_pk" PRIMARY KEY("access_id_hash","service","period","period_start");
