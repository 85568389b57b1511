CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hash" text,
	"code_attempts" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"apple_subject" text,
	"apple_refresh_token" text,
	"username" text,
	"region" text,
	"services" text[] DEFAULT '{}' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"notifications_enabled" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"member_until" timestamp (3) with time zone,
	"is_sample" boolean DEFAULT false NOT NULL,
	"library_version" bigint DEFAULT 0 NOT NULL,
	"library_restored_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_appleSubject_unique" UNIQUE("apple_subject")
);
--> statement-breakpoint
CREATE TABLE "offer_loads" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "offer_loads_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"is_complete" boolean DEFAULT false NOT NULL,
	"is_sample" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"load_id" integer NOT NULL,
	"title_id" text NOT NULL,
	"region" text NOT NULL,
	"service_key" text NOT NULL,
	"type" text NOT NULL,
	"service" text NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "offers_load_id_title_id_region_service_key_type_pk" PRIMARY KEY("load_id","title_id","region","service_key","type")
);
--> statement-breakpoint
CREATE TABLE "catalog_loads" (
	"fingerprint" text PRIMARY KEY NOT NULL,
	"is_first" boolean NOT NULL,
	"is_finished" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_state" (
	"id" integer PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "title_aliases" (
	"alias" text PRIMARY KEY NOT NULL,
	"title_id" text NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "titles" (
	"id" text PRIMARY KEY NOT NULL,
	"media_type" text NOT NULL,
	"name" text NOT NULL,
	"alt_names" jsonb NOT NULL,
	"year" integer,
	"creators" jsonb NOT NULL,
	"genres" jsonb NOT NULL,
	"poster_url" text,
	"synopsis" text,
	"external_ids" jsonb NOT NULL,
	"runtime_minutes" integer,
	"pages" integer,
	"popularity" double precision NOT NULL,
	"average_rating" double precision,
	"owner_id" uuid,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "circle_members" (
	"user_id" uuid NOT NULL,
	"circle_id" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "circle_members_user_id_circle_id_pk" PRIMARY KEY("user_id","circle_id")
);
--> statement-breakpoint
CREATE TABLE "circle_titles" (
	"circle_id" text NOT NULL,
	"media_type" text NOT NULL,
	"position" integer NOT NULL,
	"title_id" text NOT NULL,
	"avg_rating" double precision NOT NULL,
	"rating_count" integer NOT NULL,
	CONSTRAINT "circle_titles_circle_id_media_type_position_pk" PRIMARY KEY("circle_id","media_type","position")
);
--> statement-breakpoint
CREATE TABLE "community_stats" (
	"week" date NOT NULL,
	"title_id" text NOT NULL,
	"media_type" text NOT NULL,
	"avg_rating" double precision NOT NULL,
	"rating_count" integer NOT NULL,
	"rating_std_dev" double precision NOT NULL,
	"rank" integer NOT NULL,
	"delta_rank" integer NOT NULL,
	CONSTRAINT "community_stats_week_title_id_pk" PRIMARY KEY("week","title_id")
);
--> statement-breakpoint
CREATE TABLE "community_weeks" (
	"week" date PRIMARY KEY NOT NULL,
	"computed_at" timestamp (3) with time zone NOT NULL,
	"has_samples" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"user_a" uuid NOT NULL,
	"user_b" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"status" text NOT NULL,
	"is_withdrawn" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"parted_at" timestamp (3) with time zone,
	CONSTRAINT "friendships_user_a_user_b_pk" PRIMARY KEY("user_a","user_b"),
	CONSTRAINT "friendships_order" CHECK ("friendships"."user_a" < "friendships"."user_b")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "import_changes" (
	"import_id" uuid NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "import_changes_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"packed" text NOT NULL,
	CONSTRAINT "import_changes_import_id_position_pk" PRIMARY KEY("import_id","position")
);
--> statement-breakpoint
CREATE TABLE "import_parts" (
	"import_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"packed" text NOT NULL,
	CONSTRAINT "import_parts_import_id_position_pk" PRIMARY KEY("import_id","position")
);
--> statement-breakpoint
CREATE TABLE "import_rows" (
	"import_id" uuid NOT NULL,
	"id" integer NOT NULL,
	"status" text NOT NULL,
	"title_id" text,
	"revision" integer NOT NULL,
	"facts" json NOT NULL,
	"edits" json NOT NULL,
	"details" json NOT NULL,
	CONSTRAINT "import_rows_import_id_id_pk" PRIMARY KEY("import_id","id")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"message" text,
	"format" text NOT NULL,
	"file_name" text,
	"media_type" text NOT NULL,
	"records" integer NOT NULL,
	"counts" json NOT NULL,
	"assumptions" json NOT NULL,
	"date_order" text,
	"lists" json NOT NULL,
	"files" json NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"run" integer DEFAULT 0 NOT NULL,
	"worked_at" timestamp (3) with time zone NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"saved_revision" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"saved_at" timestamp (3) with time zone,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "nightly_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"night" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_edits" (
	"user_id" uuid NOT NULL,
	"op_id" uuid NOT NULL,
	"change" jsonb,
	"applied_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "applied_edits_user_id_op_id_pk" PRIMARY KEY("user_id","op_id")
);
--> statement-breakpoint
CREATE TABLE "marks" (
	"user_id" uuid NOT NULL,
	"title_id" text NOT NULL,
	"state" text,
	"state_at" timestamp (3) with time zone,
	"source" text NOT NULL,
	"watched_on" date,
	"position" double precision,
	"rating" smallint,
	"rated_at" timestamp (3) with time zone,
	"is_private" boolean NOT NULL,
	"private_at" timestamp (3) with time zone,
	"rank_score" double precision NOT NULL,
	"comparisons" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "marks_user_id_title_id_pk" PRIMARY KEY("user_id","title_id")
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "list_items" (
	"user_id" uuid NOT NULL,
	"list_id" uuid NOT NULL,
	"title_id" text NOT NULL,
	"position" double precision NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "list_items_user_id_list_id_title_id_pk" PRIMARY KEY("user_id","list_id","title_id")
);
--> statement-breakpoint
CREATE TABLE "lists" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"named_at" timestamp (3) with time zone NOT NULL,
	"position" double precision NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "lists_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "local_subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"tier_id" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "matchups" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"winner_id" text NOT NULL,
	"loser_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "matchups_user_id_version_pk" PRIMARY KEY("user_id","version")
);
--> statement-breakpoint
CREATE TABLE "rec_items" (
	"request_id" uuid NOT NULL,
	"rank" smallint NOT NULL,
	"title_id" text NOT NULL,
	"reason" text NOT NULL,
	"quoted_user_id" uuid,
	CONSTRAINT "rec_items_request_id_rank_pk" PRIMARY KEY("request_id","rank")
);
--> statement-breakpoint
CREATE TABLE "rec_participants" (
	"request_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "rec_participants_request_id_user_id_pk" PRIMARY KEY("request_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rec_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"mode" text NOT NULL,
	"media_type" text NOT NULL,
	"answers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"question" text,
	"week" date,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "title_affinities" (
	"media_type" text PRIMARY KEY NOT NULL,
	"edition" uuid NOT NULL,
	"affinities" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reported_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"details" text,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shares_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"from_user" uuid NOT NULL,
	"to_user" uuid NOT NULL,
	"op_id" uuid NOT NULL,
	"title_id" text NOT NULL,
	"note" text NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shares_once" UNIQUE("from_user","to_user","op_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "titles" ADD CONSTRAINT "titles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_members" ADD CONSTRAINT "circle_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_user_a_users_id_fk" FOREIGN KEY ("user_a") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_user_b_users_id_fk" FOREIGN KEY ("user_b") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_changes" ADD CONSTRAINT "import_changes_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_parts" ADD CONSTRAINT "import_parts_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_rows" ADD CONSTRAINT "import_rows_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_edits" ADD CONSTRAINT "applied_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_items" ADD CONSTRAINT "list_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_items" ADD CONSTRAINT "list_items_user_id_list_id_lists_user_id_id_fk" FOREIGN KEY ("user_id","list_id") REFERENCES "public"."lists"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lists" ADD CONSTRAINT "lists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "local_subscriptions" ADD CONSTRAINT "local_subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matchups" ADD CONSTRAINT "matchups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rec_items" ADD CONSTRAINT "rec_items_request_id_rec_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."rec_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rec_items" ADD CONSTRAINT "rec_items_quoted_user_id_users_id_fk" FOREIGN KEY ("quoted_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rec_participants" ADD CONSTRAINT "rec_participants_request_id_rec_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."rec_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rec_participants" ADD CONSTRAINT "rec_participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rec_requests" ADD CONSTRAINT "rec_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_id_users_id_fk" FOREIGN KEY ("reported_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_from_user_users_id_fk" FOREIGN KEY ("from_user") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_to_user_users_id_fk" FOREIGN KEY ("to_user") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_links_email" ON "sign_in_links" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "users_username" ON "users" USING btree (lower("username") text_pattern_ops);--> statement-breakpoint
CREATE INDEX "users_push_token" ON "users" USING btree ("push_token") WHERE "users"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "offers_streams" ON "offers" USING btree ("service_key","region","load_id") WHERE "offers"."type" = 'stream';--> statement-breakpoint
CREATE INDEX "title_aliases_revision" ON "title_aliases" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "titles_owner" ON "titles" USING btree ("owner_id") WHERE "titles"."owner_id" is not null;--> statement-breakpoint
CREATE INDEX "titles_revision" ON "titles" USING btree ("revision") WHERE "titles"."owner_id" is null;--> statement-breakpoint
CREATE INDEX "circle_members_newest" ON "circle_members" USING btree ("circle_id","joined_at");--> statement-breakpoint
CREATE INDEX "community_by_average" ON "community_stats" USING btree ("week","media_type","avg_rating");--> statement-breakpoint
CREATE INDEX "community_by_rise" ON "community_stats" USING btree ("week","media_type","delta_rank");--> statement-breakpoint
CREATE INDEX "community_by_spread" ON "community_stats" USING btree ("week","media_type","rating_std_dev");--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "friendships_user_b" ON "friendships" USING btree ("user_b");--> statement-breakpoint
CREATE INDEX "import_rows_status" ON "import_rows" USING btree ("import_id","status","id");--> statement-breakpoint
CREATE INDEX "import_rows_changed" ON "import_rows" USING btree ("import_id","revision") WHERE "import_rows"."revision" > 0;--> statement-breakpoint
CREATE INDEX "imports_user" ON "imports" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "marks_changes" ON "marks" USING btree ("user_id","version","title_id");--> statement-breakpoint
CREATE INDEX "list_items_order" ON "list_items" USING btree ("user_id","list_id","position","title_id" collate "C") WHERE "list_items"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "rec_items_quoted" ON "rec_items" USING btree ("quoted_user_id");--> statement-breakpoint
CREATE INDEX "rec_participants_user" ON "rec_participants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rec_requests_user" ON "rec_requests" USING btree ("user_id","mode","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "rec_requests_week" ON "rec_requests" USING btree ("user_id","week");--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reported" ON "reports" USING btree ("reported_id");--> statement-breakpoint
CREATE INDEX "shares_inbox" ON "shares" USING btree ("to_user","arrival");