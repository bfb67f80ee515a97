CREATE TABLE `deletion` (
	`list` text NOT NULL,
	`id` text NOT NULL,
	`deleted_at` text NOT NULL,
	`version` text NOT NULL,
	PRIMARY KEY(`list`, `id`)
);
--> statement-breakpoint
CREATE TABLE `greatest_name_count` (
	`id` integer PRIMARY KEY NOT NULL,
	`count` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lesson_position` (
	`course_id` text NOT NULL,
	`lesson_id` text NOT NULL,
	`depth` real NOT NULL,
	PRIMARY KEY(`course_id`, `lesson_id`)
);
--> statement-breakpoint
CREATE TABLE `pending_backup` (
	`edit` text PRIMARY KEY NOT NULL,
	`since` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stale_search_text` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `annotation` ADD `version` text;--> statement-breakpoint
ALTER TABLE `annotation` ADD `other_versions` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `course_progress` ADD `version` text;--> statement-breakpoint
ALTER TABLE `devotion_log` ADD `texts` text;--> statement-breakpoint
ALTER TABLE `devotion_log` ADD `version` text;--> statement-breakpoint
ALTER TABLE `journal_draft` ADD `passage_reference` text;--> statement-breakpoint
ALTER TABLE `journal_draft` ADD `version` text;--> statement-breakpoint
ALTER TABLE `journal_draft` ADD `other_version_of` text;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `passage_reference` text;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `version` text;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `other_version_of` text;--> statement-breakpoint
ALTER TABLE `note_draft` ADD `updated_at` text DEFAULT '1970-01-01T00:00:00.000Z' NOT NULL;--> statement-breakpoint
ALTER TABLE `note_draft` ADD `version` text;--> statement-breakpoint
ALTER TABLE `note_draft` ADD `other_versions` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `reading_position` ADD `depth` real DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `reading_position` ADD `version` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `remind_fast` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `hide_streak` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `obligatory_prayer` text DEFAULT 'short' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `answered_offer_date` text;--> statement-breakpoint
INSERT INTO `stale_search_text` SELECT `id` FROM `journal_entry`;--> statement-breakpoint
-- Release 1 could not tell a saved backup from a cancelled one, so its date goes, and all its texts await one.
UPDATE `settings` SET `last_backup_at` = NULL;--> statement-breakpoint
INSERT OR IGNORE INTO `pending_backup`
SELECT `updated_at` || '~' || length(`body`) || '#0', `created_at` FROM `journal_entry`
UNION ALL SELECT `updated_at` || '~' || length(`body`) || '#0', `updated_at` FROM `journal_draft`
UNION ALL SELECT `updated_at` || '~' || length(`body`) || '#0', strftime('%Y-%m-%dT%H:%M:%fZ') FROM `note_draft`
UNION ALL SELECT `updated_at` || '~' || length(`note_text`) || '#0', `created_at` FROM `annotation` WHERE `kind` = 'note';
