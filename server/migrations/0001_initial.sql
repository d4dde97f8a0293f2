CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text DEFAULT '' NOT NULL,
	"avatar_url" text,
	"language" text DEFAULT 'pl' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alarms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brigade_id" uuid NOT NULL,
	"type" text NOT NULL,
	"incident_class" text NOT NULL,
	"address" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"is_approximate" boolean DEFAULT false NOT NULL,
	"is_test" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"source" text DEFAULT 'app' NOT NULL,
	"external_id" text,
	"content_hash" text,
	"idempotency_hash" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_alerted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"driver_id" uuid,
	"commander_id" uuid
);
--> statement-breakpoint
CREATE TABLE "alarm_deliveries" (
	"alarm_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "alarm_deliveries_alarm_id_user_id_pk" PRIMARY KEY("alarm_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "responses" (
	"alarm_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"choice" text NOT NULL,
	"first_responded_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"responded_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"device_responded_at" timestamp (3) with time zone,
	"response_session_id" uuid,
	"recorded_by" uuid,
	"sharing_ends_at" timestamp (3) with time zone,
	"sharing_session_id" uuid,
	"lat" double precision,
	"lng" double precision,
	"position_at" timestamp (3) with time zone,
	"road_duration_seconds" integer,
	"routed_position_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "responses_alarm_id_user_id_pk" PRIMARY KEY("alarm_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "alarm_timeline_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"alarm_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "board_answers" (
	"item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	"first_answered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "board_answers_item_id_user_id_pk" PRIMARY KEY("item_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "board_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brigade_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"event_at" timestamp (3) with time zone,
	"mandatory" boolean DEFAULT false NOT NULL,
	"deadline" timestamp (3) with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	CONSTRAINT "calendar_feeds_membershipId_unique" UNIQUE("membership_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brigade_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	"caption" text,
	"featured_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "photos_mediaId_unique" UNIQUE("media_id")
);
--> statement-breakpoint
CREATE TABLE "brigades" (
	"id" uuid PRIMARY KEY DEFAULT (left(gen_random_uuid()::text, 13) || '-8000-8000-000000000000')::uuid NOT NULL,
	"registry_id" text NOT NULL,
	"name" text NOT NULL,
	"official_name" text,
	"kind" text NOT NULL,
	"in_rescue_system" boolean,
	"founded_year" integer,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"location" geometry(Point,4326) GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)) STORED,
	"address" text,
	"locality" text,
	"gmina" text,
	"county" text,
	"phone" text,
	"email" text,
	"crew_count" integer,
	"minimum_crew_count" integer DEFAULT 4 NOT NULL,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"search_prefixes" text[] GENERATED ALWAYS AS (list_prefixes(split_words(name) || split_words(kind || ' Straż Pożarna') || split_words(official_name) || split_words(locality) || split_words(gmina))) STORED
);
--> statement-breakpoint
CREATE TABLE "medical_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"brigade_id" uuid NOT NULL,
	"reminded_stage" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"date" date NOT NULL,
	"valid_until" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "qualifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"brigade_id" uuid NOT NULL,
	"reminded_stage" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"type" text NOT NULL,
	"valid_until" date,
	"document_id" uuid
);
--> statement-breakpoint
CREATE TABLE "data_versions" (
	"name" text PRIMARY KEY NOT NULL,
	"version" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "map_features" (
	"id" text NOT NULL,
	"kind" text NOT NULL,
	"hydrant_type" text,
	"hydrant_position" text,
	"diameter_millimeters" integer,
	"road_ref" text,
	"distance_kilometers" double precision,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"location" geometry(Point,4326) GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)) STORED
);
--> statement-breakpoint
CREATE TABLE "osm_addresses" (
	"house_number" text NOT NULL,
	"street" text,
	"place" text,
	"city" text,
	"postcode" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"location" geometry(Point,4326) GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)) STORED
);
--> statement-breakpoint
CREATE TABLE "osm_areas" (
	"class" text NOT NULL,
	"name" text,
	"area" real NOT NULL,
	"geom" geometry(Geometry,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "osm_boundaries" (
	"admin_level" smallint NOT NULL,
	"name" text NOT NULL,
	"terc" text,
	"geom" geometry(Geometry,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "osm_buildings" (
	"geom" geometry(Geometry,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "osm_coastlines" (
	"geom" geometry(LineString,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "osm_localities" (
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"population" integer,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"location" geometry(Point,4326) GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)) STORED
);
--> statement-breakpoint
CREATE TABLE "osm_railways" (
	"class" text NOT NULL,
	"is_bridge" boolean NOT NULL,
	"is_tunnel" boolean NOT NULL,
	"geom" geometry(LineString,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "osm_roads" (
	"class" text NOT NULL,
	"name" text,
	"ref" text,
	"network" text,
	"is_link" boolean NOT NULL,
	"is_one_way" boolean NOT NULL,
	"is_bridge" boolean NOT NULL,
	"is_tunnel" boolean NOT NULL,
	"layer" smallint NOT NULL,
	"geom" geometry(LineString,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "osm_stations" (
	"osm_id" text NOT NULL,
	"tags" jsonb NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"location" geometry(Point,4326) GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)) STORED
);
--> statement-breakpoint
CREATE TABLE "osm_waterways" (
	"class" text NOT NULL,
	"name" text,
	"is_tunnel" boolean NOT NULL,
	"geom" geometry(LineString,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pay_rates" (
	"brigade_id" uuid PRIMARY KEY NOT NULL,
	"hourly_rate_grosze" integer NOT NULL,
	"training_hourly_rate_grosze" integer
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"alarm_id" uuid PRIMARY KEY NOT NULL,
	"is_manual" boolean DEFAULT false NOT NULL,
	"type" text NOT NULL,
	"incident_class" text NOT NULL,
	"address" text NOT NULL,
	"control_room_number" text DEFAULT '' NOT NULL,
	"departed_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"vehicle_ids" uuid[] NOT NULL,
	"crew_ids" uuid[] NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"author_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "intake_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brigade_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "intake_keys_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "function_marks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brigade_id" uuid NOT NULL,
	"label" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"color" text NOT NULL,
	"required_qual_types" text[] NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "function_marks_brigadeId_label_unique" UNIQUE("brigade_id","label")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"mime_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"brigade_id" uuid NOT NULL,
	"status" text NOT NULL,
	"roles" text[] DEFAULT '{member}' NOT NULL,
	"mark_ids" uuid[] DEFAULT '{}' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"requested_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"joined_at" timestamp (3) with time zone,
	"unavailable_until" timestamp (3) with time zone,
	CONSTRAINT "memberships_userId_brigadeId_unique" UNIQUE("user_id","brigade_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"brigade_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "oidc_identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "oidc_identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"can_ring" boolean DEFAULT true NOT NULL,
	"allows_critical_alerts" boolean DEFAULT true NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_sessionId_unique" UNIQUE("session_id"),
	CONSTRAINT "devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "push_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid,
	"tag" text NOT NULL,
	"title" text NOT NULL,
	"message" text NOT NULL,
	"data" jsonb NOT NULL,
	"priority" integer NOT NULL,
	"sent_device_ids" uuid[] DEFAULT '{}' NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "push_jobs_userId_tag_unique" UNIQUE("user_id","tag")
);
--> statement-breakpoint
CREATE TABLE "brigade_sources" (
	"source_id" text PRIMARY KEY NOT NULL,
	"brigade_id" uuid NOT NULL,
	"is_approximate" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ksrg_listings" (
	"brigade_id" uuid PRIMARY KEY NOT NULL,
	"area_key" text NOT NULL,
	"name_key" text NOT NULL,
	"is_listed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "register_addresses" (
	"id" text PRIMARY KEY NOT NULL,
	"locality" text NOT NULL,
	"street" text,
	"house_number" text NOT NULL,
	"postcode" text,
	"gmina" text,
	"county" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_house_numbers" (
	"place_id" integer NOT NULL,
	"ordinal" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"house_number" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_places" (
	"id" integer PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"locality_id" integer NOT NULL,
	"name" text NOT NULL,
	"locality" text,
	"gmina" text,
	"county" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"importance" real NOT NULL,
	"extent" geometry(Geometry,4326) NOT NULL,
	"name_words" text[] NOT NULL,
	"parent_words" text[] NOT NULL,
	"name_prefixes" text[] NOT NULL,
	"prefixes" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_vocabulary" (
	"prefix" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "display_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brigade_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "display_links_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "boundary_lines" (
	"admin_level" smallint NOT NULL,
	"geom" geometry(Geometry,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coast_areas" (
	"is_water" boolean NOT NULL,
	"geom" geometry(Geometry,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "generalized_areas" (
	"zoom" smallint NOT NULL,
	"class" text NOT NULL,
	"name" text,
	"area" real NOT NULL,
	"geom" geometry(Geometry,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "generalized_lines" (
	"zoom" smallint NOT NULL,
	"class" text NOT NULL,
	"name" text,
	"ref" text,
	"geom" geometry(Geometry,3857) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brigade_id" uuid NOT NULL,
	"name" text NOT NULL,
	"callsign" text NOT NULL,
	"seats" integer NOT NULL,
	"licence_category" text DEFAULT 'C' NOT NULL,
	"photo_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "alarms" ADD CONSTRAINT "alarms_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarms" ADD CONSTRAINT "alarms_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarms" ADD CONSTRAINT "alarms_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarms" ADD CONSTRAINT "alarms_commander_id_users_id_fk" FOREIGN KEY ("commander_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarm_deliveries" ADD CONSTRAINT "alarm_deliveries_alarm_id_alarms_id_fk" FOREIGN KEY ("alarm_id") REFERENCES "public"."alarms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarm_deliveries" ADD CONSTRAINT "alarm_deliveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_alarm_id_alarms_id_fk" FOREIGN KEY ("alarm_id") REFERENCES "public"."alarms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarm_timeline_entries" ADD CONSTRAINT "alarm_timeline_entries_alarm_id_alarms_id_fk" FOREIGN KEY ("alarm_id") REFERENCES "public"."alarms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarm_timeline_entries" ADD CONSTRAINT "alarm_timeline_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarm_timeline_entries" ADD CONSTRAINT "alarm_timeline_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_answers" ADD CONSTRAINT "board_answers_item_id_board_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."board_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_answers" ADD CONSTRAINT "board_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_items" ADD CONSTRAINT "board_items_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_items" ADD CONSTRAINT "board_items_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_checks" ADD CONSTRAINT "medical_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_checks" ADD CONSTRAINT "medical_checks_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_document_id_media_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_rates" ADD CONSTRAINT "pay_rates_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_alarm_id_alarms_id_fk" FOREIGN KEY ("alarm_id") REFERENCES "public"."alarms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intake_keys" ADD CONSTRAINT "intake_keys_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intake_keys" ADD CONSTRAINT "intake_keys_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "function_marks" ADD CONSTRAINT "function_marks_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "oidc_identities" ADD CONSTRAINT "oidc_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_jobs" ADD CONSTRAINT "push_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brigade_sources" ADD CONSTRAINT "brigade_sources_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ksrg_listings" ADD CONSTRAINT "ksrg_listings_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "display_links" ADD CONSTRAINT "display_links_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "display_links" ADD CONSTRAINT "display_links_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_brigade_id_brigades_id_fk" FOREIGN KEY ("brigade_id") REFERENCES "public"."brigades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_photo_id_media_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alarms_brigade_id_created_at_index" ON "alarms" USING btree ("brigade_id","created_at");--> statement-breakpoint
CREATE INDEX "alarms_active_index" ON "alarms" USING btree ("brigade_id") WHERE status = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "alarms_idempotency_hash_index" ON "alarms" USING btree ("idempotency_hash") WHERE idempotency_hash is not null;--> statement-breakpoint
CREATE INDEX "responses_user_id_index" ON "responses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "responses_sharing_index" ON "responses" USING btree ("sharing_ends_at") WHERE sharing_ends_at is not null;--> statement-breakpoint
CREATE INDEX "alarm_timeline_entries_alarm_id_index" ON "alarm_timeline_entries" USING btree ("alarm_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "board_answers_user_id_index" ON "board_answers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "board_items_brigade_id_created_at_index" ON "board_items" USING btree ("brigade_id","created_at");--> statement-breakpoint
CREATE INDEX "board_items_brigade_id_event_at_index" ON "board_items" USING btree ("brigade_id","event_at") WHERE "board_items"."event_at" is not null;--> statement-breakpoint
CREATE INDEX "board_items_brigade_id_deadline_index" ON "board_items" USING btree ("brigade_id","deadline") WHERE "board_items"."deadline" is not null;--> statement-breakpoint
CREATE INDEX "photos_brigade_id_index" ON "photos" USING btree ("brigade_id");--> statement-breakpoint
CREATE UNIQUE INDEX "brigades_registry_id_index" ON "brigades" USING btree ("registry_id") WHERE registry_id <> '';--> statement-breakpoint
CREATE INDEX "brigades_location_index" ON "brigades" USING gist ("location");--> statement-breakpoint
CREATE INDEX "brigades_search_prefixes_index" ON "brigades" USING gin ("search_prefixes");--> statement-breakpoint
CREATE INDEX "medical_checks_brigade_id_user_id_index" ON "medical_checks" USING btree ("brigade_id","user_id");--> statement-breakpoint
CREATE INDEX "medical_checks_user_id_index" ON "medical_checks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "medical_checks_valid_until_index" ON "medical_checks" USING btree ("valid_until");--> statement-breakpoint
CREATE INDEX "qualifications_brigade_id_user_id_index" ON "qualifications" USING btree ("brigade_id","user_id");--> statement-breakpoint
CREATE INDEX "qualifications_user_id_index" ON "qualifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "qualifications_valid_until_index" ON "qualifications" USING btree ("valid_until");--> statement-breakpoint
CREATE INDEX "qualifications_document_id_index" ON "qualifications" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "map_features_location_index" ON "map_features" USING gist ("location");--> statement-breakpoint
CREATE INDEX "map_features_chainage_index" ON "map_features" USING btree (split_part("road_ref", chr(59), 1),"distance_kilometers");--> statement-breakpoint
CREATE INDEX "osm_addresses_location_index" ON "osm_addresses" USING gist ("location");--> statement-breakpoint
CREATE INDEX "osm_areas_geom_index" ON "osm_areas" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "osm_boundaries_geom_index" ON "osm_boundaries" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "osm_buildings_geom_index" ON "osm_buildings" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "osm_coastlines_geom_index" ON "osm_coastlines" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "osm_localities_location_index" ON "osm_localities" USING gist ("location");--> statement-breakpoint
CREATE INDEX "osm_railways_geom_index" ON "osm_railways" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "osm_roads_geom_index" ON "osm_roads" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "osm_waterways_geom_index" ON "osm_waterways" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "intake_keys_brigade_id_index" ON "intake_keys" USING btree ("brigade_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_created_at_index" ON "media" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "memberships_brigade_id_index" ON "memberships" USING btree ("brigade_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_index" ON "notifications" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "oidc_identities_user_id_index" ON "oidc_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_jobs_due_at_index" ON "push_jobs" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "brigade_sources_brigade_id_index" ON "brigade_sources" USING btree ("brigade_id");--> statement-breakpoint
CREATE INDEX "register_addresses_location_index" ON "register_addresses" USING gist (ST_Point(lng, lat, 4326));--> statement-breakpoint
CREATE INDEX "search_house_numbers_place_id_ordinal_index" ON "search_house_numbers" USING btree ("place_id","ordinal");--> statement-breakpoint
CREATE INDEX "search_places_prefixes_name_prefixes_index" ON "search_places" USING gin ("prefixes","name_prefixes");--> statement-breakpoint
CREATE INDEX "search_places_extent_index" ON "search_places" USING gist ("extent");--> statement-breakpoint
CREATE INDEX "search_places_name_words_index" ON "search_places" USING btree ("name_words");--> statement-breakpoint
CREATE INDEX "search_places_locality_id_index" ON "search_places" USING btree ("locality_id");--> statement-breakpoint
CREATE INDEX "display_links_brigade_id_index" ON "display_links" USING btree ("brigade_id");--> statement-breakpoint
CREATE INDEX "boundary_lines_geom_index" ON "boundary_lines" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "coast_areas_geom_index" ON "coast_areas" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "generalized_areas_zoom_7_index" ON "generalized_areas" USING gist ("geom") WHERE zoom = 7;--> statement-breakpoint
CREATE INDEX "generalized_areas_zoom_9_index" ON "generalized_areas" USING gist ("geom") WHERE zoom = 9;--> statement-breakpoint
CREATE INDEX "generalized_areas_zoom_11_index" ON "generalized_areas" USING gist ("geom") WHERE zoom = 11;--> statement-breakpoint
CREATE INDEX "generalized_lines_zoom_7_index" ON "generalized_lines" USING gist ("geom") WHERE zoom = 7;--> statement-breakpoint
CREATE INDEX "generalized_lines_zoom_9_index" ON "generalized_lines" USING gist ("geom") WHERE zoom = 9;--> statement-breakpoint
CREATE INDEX "generalized_lines_zoom_11_index" ON "generalized_lines" USING gist ("geom") WHERE zoom = 11;--> statement-breakpoint
CREATE INDEX "vehicles_brigade_id_index" ON "vehicles" USING btree ("brigade_id");--> statement-breakpoint
CREATE INDEX "vehicles_photo_id_index" ON "vehicles" USING btree ("photo_id");