CREATE TABLE `erased_ids` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `erasures` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writeId` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`recordIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `purged_dependents` (
	`id` text PRIMARY KEY NOT NULL,
	`mistakeId` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `mistakes` ADD `locallyDeletedAt` integer;