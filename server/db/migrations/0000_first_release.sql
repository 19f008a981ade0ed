CREATE SEQUENCE "public"."change_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "alert_events" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alert_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"alert_version" integer NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"assignee_id" uuid,
	"status" text,
	"entry_id" uuid,
	"note" text,
	"at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "alert_events_alert_id_org_id_id_pk" PRIMARY KEY("alert_id","org_id","id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"asset_id" uuid,
	"entry_id" uuid,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"assignee_id" uuid,
	"assign_note" text,
	"reporter_ids" uuid[] DEFAULT '{}' NOT NULL,
	"ever_assigned_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"seq" bigint DEFAULT nextval('change_seq') NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "alerts_id_org_id_pk" PRIMARY KEY("id","org_id")
);
--> statement-breakpoint
CREATE TABLE "asset_aliases" (
	"id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"sent_as" jsonb NOT NULL,
	CONSTRAINT "asset_aliases_id_org_id_pk" PRIMARY KEY("id","org_id")
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"meter_unit" text NOT NULL,
	"has_fuel_sensor" boolean NOT NULL,
	"has_gps" boolean NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"tank_litres" double precision,
	"tracker_id" text,
	"last_reading" double precision,
	"last_reading_at" timestamp with time zone,
	"seq" bigint DEFAULT nextval('change_seq') NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "assets_id_org_id_pk" PRIMARY KEY("id","org_id")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"parent_type" text NOT NULL,
	"parent_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"mime" text NOT NULL,
	"name" text,
	"bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"storage_path" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"taken_at" timestamp with time zone DEFAULT now() NOT NULL,
	"watermarked" boolean NOT NULL,
	"shared" boolean NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"seq" bigint DEFAULT nextval('change_seq') NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "attachments_id_org_id_pk" PRIMARY KEY("id","org_id")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"litres" numeric(5, 1) NOT NULL,
	"is_full_tank" boolean NOT NULL,
	"is_bowser" boolean NOT NULL,
	"meter_reading" double precision,
	"meter_unit" text NOT NULL,
	"meter_not_working" boolean NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"notes" text NOT NULL,
	"deleted" boolean NOT NULL,
	"edits" jsonb NOT NULL,
	"logged_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"placed_at" timestamp with time zone NOT NULL,
	"seq" bigint DEFAULT nextval('change_seq') NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "entries_id_org_id_pk" PRIMARY KEY("id","org_id")
);
--> statement-breakpoint
CREATE TABLE "entry_revisions" (
	"entry_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"base_version" integer NOT NULL,
	"author_id" uuid NOT NULL,
	"content" jsonb,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "entry_revisions_entry_id_org_id_version_pk" PRIMARY KEY("entry_id","org_id","version")
);
--> statement-breakpoint
CREATE TABLE "epochs" (
	"current" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "last_syncs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"invite_code" text NOT NULL,
	"tracker_key_hash" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"seq" bigint DEFAULT nextval('change_seq') NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "organisations_inviteCode_unique" UNIQUE("invite_code"),
	CONSTRAINT "organisations_trackerKeyHash_unique" UNIQUE("tracker_key_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"contact" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "telemetry" (
	"org_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"reported_at" timestamp with time zone NOT NULL,
	"position_at" timestamp with time zone,
	"lat" double precision,
	"lng" double precision,
	"speed_kmh" double precision,
	"odometer_km" double precision,
	"engine_hours" double precision,
	"fuel_at" timestamp with time zone,
	"fuel_level_pct" double precision,
	"low_since" timestamp with time zone,
	"low_reports" integer NOT NULL,
	"low_alerted" boolean NOT NULL,
	CONSTRAINT "telemetry_org_id_asset_id_pk" PRIMARY KEY("org_id","asset_id")
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"contact" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"seq" bigint DEFAULT nextval('change_seq') NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "users_contact_unique" UNIQUE("contact")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asset_aliases" ADD CONSTRAINT "asset_aliases_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "last_syncs" ADD CONSTRAINT "last_syncs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "telemetry" ADD CONSTRAINT "telemetry_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_events_entry_id_index" ON "alert_events" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "alerts_org_id_seq_index" ON "alerts" USING btree ("org_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "one_unresolved_meter_fault" ON "alerts" USING btree ("asset_id","org_id") WHERE type = 'meter_fault' and status <> 'resolved';--> statement-breakpoint
CREATE INDEX "assets_org_id_seq_index" ON "assets" USING btree ("org_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "assets_code_org_id_index" ON "assets" USING btree ("code","org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "assets_tracker_id_org_id_index" ON "assets" USING btree ("tracker_id","org_id");--> statement-breakpoint
CREATE INDEX "attachments_org_id_seq_index" ON "attachments" USING btree ("org_id","seq");--> statement-breakpoint
CREATE INDEX "attachments_parent_id_index" ON "attachments" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "entries_org_id_seq_index" ON "entries" USING btree ("org_id","seq");--> statement-breakpoint
CREATE INDEX "entries_asset_id_org_id_placed_at_index" ON "entries" USING btree ("asset_id","org_id","placed_at");--> statement-breakpoint
CREATE INDEX "users_org_id_seq_index" ON "users" USING btree ("org_id","seq");--> statement-breakpoint
INSERT INTO "epochs" VALUES (left(md5(random()::text), 12));
