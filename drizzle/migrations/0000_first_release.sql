CREATE TYPE "public"."term" AS ENUM('autumn', 'spring');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('zh', 'en');--> statement-breakpoint
CREATE TYPE "public"."subject" AS ENUM('maths', 'english');--> statement-breakpoint
CREATE TYPE "public"."lesson_status" AS ENUM('locked', 'available', 'inProgress', 'completed');--> statement-breakpoint
CREATE TYPE "public"."unit_section" AS ENUM('cards', 'spelling', 'patterns', 'listening', 'speaking');--> statement-breakpoint
CREATE TYPE "public"."evidence_outcome" AS ENUM('alone', 'helped', 'missed');--> statement-breakpoint
CREATE TYPE "public"."evidence_source" AS ENUM('lesson', 'quiz', 'paper');--> statement-breakpoint
CREATE TYPE "public"."error_type" AS ENUM('calculation', 'concept', 'method', 'misread', 'notation', 'spelling', 'vocabulary', 'grammar', 'unanswered');--> statement-breakpoint
CREATE TYPE "public"."paper_error" AS ENUM('unreadable', 'unanswered', 'timeout', 'unavailable');--> statement-breakpoint
CREATE TYPE "public"."paper_status" AS ENUM('uploading', 'queued', 'analysing', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."message_role" AS ENUM('tutor', 'child');--> statement-breakpoint
CREATE TYPE "public"."mood_signal" AS ENUM('ok', 'frustrated', 'bored');--> statement-breakpoint
CREATE TYPE "public"."tutor_mode" AS ENUM('mathsLesson', 'englishDialogue');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_user_id" text NOT NULL,
	"password_hash" text,
	"subscription_expires_at" timestamp with time zone,
	"time_zone" text DEFAULT 'Asia/Shanghai' NOT NULL,
	"limits" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_auth_user_id" UNIQUE("auth_user_id")
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"may_set_password_until" timestamp with time zone,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"identifier_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activation_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"plan_id" text NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"account_id" uuid,
	"redeemed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "active_minutes" (
	"child_id" uuid NOT NULL,
	"minute" timestamp with time zone NOT NULL,
	CONSTRAINT "active_minutes_pkey" PRIMARY KEY("child_id","minute")
);
--> statement-breakpoint
CREATE TABLE "child_profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"nickname" text NOT NULL,
	"avatar" text NOT NULL,
	"grade" integer NOT NULL,
	"term" "term" NOT NULL,
	"maths_edition_id" text NOT NULL,
	"english_edition_id" text NOT NULL,
	"language" "language" NOT NULL,
	"consent_version" integer NOT NULL,
	"consented_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lesson_progress" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"child_id" uuid NOT NULL,
	"lesson_id" text NOT NULL,
	"course_id" text NOT NULL,
	"status" "lesson_status" NOT NULL,
	"last_message_index" integer DEFAULT 0 NOT NULL,
	"stars" integer DEFAULT 0 NOT NULL,
	"completed_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "school_places" (
	"child_id" uuid NOT NULL,
	"course_id" text NOT NULL,
	"page" integer,
	"lesson_id" text,
	CONSTRAINT "school_places_pkey" PRIMARY KEY("child_id","course_id")
);
--> statement-breakpoint
CREATE TABLE "section_rounds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"child_id" uuid NOT NULL,
	"lesson_id" text NOT NULL,
	"section" "unit_section" NOT NULL,
	"round" integer NOT NULL,
	"outcomes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "speaking_scores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"child_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"transcript" text NOT NULL,
	"score" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "evidence" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "evidence_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"child_id" uuid NOT NULL,
	"subject" "subject" NOT NULL,
	"knowledge_point_id" text NOT NULL,
	"outcome" "evidence_outcome" NOT NULL,
	"source" "evidence_source" NOT NULL,
	"source_id" uuid NOT NULL,
	"problem_id" text NOT NULL,
	"misconception_id" text,
	"question" jsonb NOT NULL,
	"given" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mistake_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"child_id" uuid NOT NULL,
	"subject" "subject" NOT NULL,
	"item_id" text NOT NULL,
	"item" jsonb NOT NULL,
	"source_text" text NOT NULL,
	"given" text,
	"knowledge_point_id" text NOT NULL,
	"error_type" "error_type" NOT NULL,
	"misconception_id" text,
	"source" "evidence_source" NOT NULL,
	"source_id" uuid NOT NULL,
	"missed_at" timestamp with time zone NOT NULL,
	"mastered" boolean DEFAULT false NOT NULL,
	"right_in_a_row" smallint DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diagnosis_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"upload_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"worksheet" jsonb,
	"pages" jsonb NOT NULL,
	"questions" jsonb NOT NULL,
	"subject" "subject" NOT NULL,
	"right" integer NOT NULL,
	"total" integer NOT NULL,
	"headline" jsonb NOT NULL,
	"mastery" jsonb NOT NULL,
	"error_groups" jsonb NOT NULL,
	"abilities" jsonb NOT NULL,
	"ability_summary" jsonb NOT NULL,
	"recommended_lesson_ids" text[] NOT NULL,
	CONSTRAINT "diagnosis_reports_upload" UNIQUE("upload_id")
);
--> statement-breakpoint
CREATE TABLE "paper_uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"child_id" uuid NOT NULL,
	"grade" integer NOT NULL,
	"image_paths" text[] NOT NULL,
	"status" "paper_status" NOT NULL,
	"error_code" "paper_error",
	"queued_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quiz_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"child_id" uuid NOT NULL,
	"lesson_id" text NOT NULL,
	"course_id" text NOT NULL,
	"subject" "subject" NOT NULL,
	"quiz_seconds" integer NOT NULL,
	"items" jsonb NOT NULL,
	"answers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"score" integer DEFAULT 0 NOT NULL,
	"total" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	"submitted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "care_flags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"child_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"seen_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "reply_reports" (
	"session_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reply_reports_pkey" PRIMARY KEY("session_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "tutor_messages" (
	"id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"role" "message_role" NOT NULL,
	"text" text NOT NULL,
	"action" text,
	"feedback" text,
	"verdict" text,
	"mood_signal" "mood_signal",
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tutor_messages_pkey" PRIMARY KEY("session_id","id")
);
--> statement-breakpoint
CREATE TABLE "tutor_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"child_id" uuid NOT NULL,
	"lesson_id" text,
	"mode" "tutor_mode" NOT NULL,
	"scenario" text,
	"title" jsonb NOT NULL,
	"resume_key" text,
	"state" json NOT NULL,
	"turns" integer DEFAULT 0 NOT NULL,
	"last_message_index" integer NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activation_codes" ADD CONSTRAINT "activation_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "active_minutes" ADD CONSTRAINT "active_minutes_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "child_profiles" ADD CONSTRAINT "child_profiles_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "school_places" ADD CONSTRAINT "school_places_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "section_rounds" ADD CONSTRAINT "section_rounds_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "speaking_scores" ADD CONSTRAINT "speaking_scores_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence" ADD CONSTRAINT "evidence_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mistake_entries" ADD CONSTRAINT "mistake_entries_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diagnosis_reports" ADD CONSTRAINT "diagnosis_reports_upload_id_paper_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."paper_uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diagnosis_reports" ADD CONSTRAINT "diagnosis_reports_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paper_uploads" ADD CONSTRAINT "paper_uploads_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_attempts" ADD CONSTRAINT "quiz_attempts_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_flags" ADD CONSTRAINT "care_flags_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_reports" ADD CONSTRAINT "reply_reports_message" FOREIGN KEY ("session_id","message_id") REFERENCES "public"."tutor_messages"("session_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutor_messages" ADD CONSTRAINT "tutor_messages_session_id_tutor_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."tutor_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutor_sessions" ADD CONSTRAINT "tutor_sessions_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_account" ON "auth_tokens" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expiry" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "activation_codes_account" ON "activation_codes" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "child_profiles_account" ON "child_profiles" USING btree ("account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "lesson_progress_lesson" ON "lesson_progress" USING btree ("child_id","lesson_id");--> statement-breakpoint
CREATE INDEX "lesson_progress_course" ON "lesson_progress" USING btree ("child_id","course_id");--> statement-breakpoint
CREATE INDEX "lesson_progress_completed" ON "lesson_progress" USING btree ("child_id","completed_at");--> statement-breakpoint
CREATE UNIQUE INDEX "section_rounds_round" ON "section_rounds" USING btree ("child_id","lesson_id","section","round");--> statement-breakpoint
CREATE INDEX "speaking_scores_item" ON "speaking_scores" USING btree ("child_id","item_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "evidence_problem" ON "evidence" USING btree ("source_id","problem_id");--> statement-breakpoint
CREATE INDEX "evidence_point" ON "evidence" USING btree ("child_id","knowledge_point_id","created_at");--> statement-breakpoint
CREATE INDEX "evidence_recent" ON "evidence" USING btree ("child_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "mistake_entries_item" ON "mistake_entries" USING btree ("child_id","item_id");--> statement-breakpoint
CREATE INDEX "mistake_entries_open" ON "mistake_entries" USING btree ("child_id","mastered","subject","due_at");--> statement-breakpoint
CREATE INDEX "diagnosis_reports_child" ON "diagnosis_reports" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "paper_uploads_child" ON "paper_uploads" USING btree ("child_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "quiz_attempts_open" ON "quiz_attempts" USING btree ("child_id","lesson_id") WHERE "quiz_attempts"."submitted_at" is null;--> statement-breakpoint
CREATE INDEX "quiz_attempts_submitted" ON "quiz_attempts" USING btree ("child_id","submitted_at");--> statement-breakpoint
CREATE INDEX "care_flags_child" ON "care_flags" USING btree ("child_id","created_at");--> statement-breakpoint
CREATE INDEX "reply_reports_created" ON "reply_reports" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "tutor_messages_position" ON "tutor_messages" USING btree ("session_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "tutor_sessions_resume" ON "tutor_sessions" USING btree ("child_id","resume_key");--> statement-breakpoint
CREATE INDEX "tutor_sessions_started" ON "tutor_sessions" USING btree ("child_id","started_at");--> statement-breakpoint
CREATE INDEX "tutor_sessions_ended" ON "tutor_sessions" USING btree ("child_id","ended_at");