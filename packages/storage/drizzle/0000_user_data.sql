CREATE TABLE `annotation` (
	`id` text PRIMARY KEY NOT NULL,
	`paragraph_id` text NOT NULL,
	`kind` text NOT NULL,
	`colour` text,
	`note_text` text,
	`citation` text NOT NULL,
	`opening_words` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `annotation_once` ON `annotation` (`paragraph_id`,`kind`);--> statement-breakpoint
CREATE INDEX `annotation_recent` ON `annotation` (`kind`,`updated_at`);--> statement-breakpoint
CREATE TABLE `course_progress` (
	`course_id` text NOT NULL,
	`lesson_id` text NOT NULL,
	`completed_at` text NOT NULL,
	PRIMARY KEY(`course_id`, `lesson_id`)
);
--> statement-breakpoint
CREATE TABLE `devotion_log` (
	`id` text NOT NULL,
	`local_date` text NOT NULL,
	`occasion` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`completed_at` text NOT NULL,
	PRIMARY KEY(`local_date`, `occasion`)
);
--> statement-breakpoint
CREATE INDEX `devotion_log_days` ON `devotion_log` (`local_date`,`occasion`,`utc_offset_minutes`);--> statement-breakpoint
CREATE TABLE `journal_draft` (
	`id` text PRIMARY KEY NOT NULL,
	`local_date` text NOT NULL,
	`question_day_index` integer,
	`updated_at` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `journal_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`local_date` text NOT NULL,
	`question_day_index` integer,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`search_text` text NOT NULL,
	`body` text NOT NULL,
	CONSTRAINT "journal_entry_length" CHECK(length("journal_entry"."body") between 1 and 20000)
);
--> statement-breakpoint
CREATE INDEX `journal_entry_by_date` ON `journal_entry` (`local_date`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `note_draft` (
	`paragraph_id` text PRIMARY KEY NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reading_position` (
	`book_id` text PRIMARY KEY NOT NULL,
	`paragraph_id` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scheduled_reminder` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`target_date` text NOT NULL,
	`fire_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`location_mode` text NOT NULL,
	`lat` real,
	`lon` real,
	`tz` text,
	`place_name` text,
	`place_utc_offset_minutes` integer,
	`morning_time` text NOT NULL,
	`evening_time` text NOT NULL,
	`remind_holy_days` integer NOT NULL,
	`remind_feasts` integer NOT NULL,
	`remind_morning` integer NOT NULL,
	`remind_evening` integer NOT NULL,
	`journal_lock` integer NOT NULL,
	`theme` text NOT NULL,
	`text_size` integer NOT NULL,
	`onboarded` integer NOT NULL,
	`last_backup_at` text,
	CONSTRAINT "settings_one_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_text_size" CHECK("settings"."text_size" between 16 and 28)
);
