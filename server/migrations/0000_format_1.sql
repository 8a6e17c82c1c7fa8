CREATE TABLE "allowances" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"swimmer_id" text NOT NULL,
	"record_id" text NOT NULL,
	"owner_id" text NOT NULL,
	"seq" bigint NOT NULL,
	CONSTRAINT "notices_swimmer_id_record_id_pk" PRIMARY KEY("swimmer_id","record_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"image" "bytea" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"owner_id" text NOT NULL,
	"swimmer_id" text,
	"meet_id" text,
	"version" integer NOT NULL,
	"seq" bigint NOT NULL,
	"edited_ms" bigint NOT NULL,
	"body" json,
	"deleted_at" text,
	"receipts" json NOT NULL,
	"displaced" json
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"owner_id" text NOT NULL,
	"run" text NOT NULL,
	"last_seq" bigint NOT NULL,
	CONSTRAINT "runs_owner_id_run_pk" PRIMARY KEY("owner_id","run")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" text PRIMARY KEY NOT NULL,
	"swimmer_id" text NOT NULL,
	"owner_id" text NOT NULL,
	"viewer_email" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_logins" (
	"secret_hash" text PRIMARY KEY NOT NULL,
	"state" text,
	"verifier" text NOT NULL,
	"return_to" text NOT NULL,
	"email" text,
	"code_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "social_logins_state_unique" UNIQUE("state")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"plan_expires_at" timestamp with time zone,
	"trial_used" boolean DEFAULT false NOT NULL,
	"last_seq" bigint DEFAULT 0 NOT NULL,
	"last_run" text DEFAULT '' NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_by_owner" ON "notices" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "records_by_owner" ON "records" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "records_by_swimmer" ON "records" USING btree ("swimmer_id","seq");--> statement-breakpoint
CREATE INDEX "records_by_meet" ON "records" USING btree ("meet_id") WHERE "records"."meet_id" is not null;--> statement-breakpoint
CREATE INDEX "swimmers_by_owner" ON "records" USING btree ("owner_id") WHERE "records"."kind" = 'swimmer';--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_share_a_viewer" ON "shares" USING btree ("swimmer_id","viewer_email");--> statement-breakpoint
CREATE INDEX "shares_by_owner" ON "shares" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "shares_by_viewer" ON "shares" USING btree ("viewer_email");