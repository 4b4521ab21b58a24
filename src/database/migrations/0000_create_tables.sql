CREATE TABLE `analyses` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writeId` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`cause` text NOT NULL,
	`solutionSteps` text NOT NULL,
	`knowledgePoints` text NOT NULL,
	`suggestion` text NOT NULL,
	`model` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `analysis_requests` (
	`mistakeId` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mistake_knowledge_points` (
	`mistakeId` text NOT NULL,
	`name` text NOT NULL,
	PRIMARY KEY(`mistakeId`, `name`)
);
--> statement-breakpoint
CREATE INDEX `mistake_knowledge_points_name` ON `mistake_knowledge_points` (`name`,`mistakeId`);--> statement-breakpoint
CREATE TABLE `weak_summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writeId` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`generatedAt` integer NOT NULL,
	`text` text NOT NULL,
	`topPoints` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writeId` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`createdAt` integer NOT NULL,
	`normalizedName` text DEFAULT '' NOT NULL,
	`searchText` text DEFAULT '' NOT NULL,
	`canonicalId` text,
	`targetSubjectId` text
);
--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writeId` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`createdAt` integer NOT NULL,
	`normalizedName` text DEFAULT '' NOT NULL,
	`searchText` text DEFAULT '' NOT NULL,
	`canonicalId` text
);
--> statement-breakpoint
CREATE TABLE `images` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writeId` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`mistakeId` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `images_mistake` ON `images` (`mistakeId`);--> statement-breakpoint
CREATE TABLE `mistake_tags` (
	`mistakeId` text NOT NULL,
	`tagId` text NOT NULL,
	PRIMARY KEY(`mistakeId`, `tagId`)
);
--> statement-breakpoint
CREATE INDEX `mistake_tags_tag` ON `mistake_tags` (`tagId`,`mistakeId`);--> statement-breakpoint
CREATE TABLE `mistake_words` (
	`word` text NOT NULL,
	`mistakeId` text NOT NULL,
	PRIMARY KEY(`word`, `mistakeId`)
);
--> statement-breakpoint
CREATE TABLE `mistakes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writeId` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`createdAt` integer NOT NULL,
	`createdOn` text NOT NULL,
	`subjectId` text NOT NULL,
	`errorType` text NOT NULL,
	`imageId` text,
	`answerImageId` text,
	`title` text DEFAULT '' NOT NULL,
	`searchText` text DEFAULT '' NOT NULL,
	`imageMasks` text NOT NULL,
	`problemText` text NOT NULL,
	`ocrRawText` text NOT NULL,
	`wrongAnswer` text NOT NULL,
	`correctAnswer` text NOT NULL,
	`locallyDeletedAt` integer
);
--> statement-breakpoint
CREATE INDEX `mistakes_newest` ON `mistakes` (`deleted`,`createdAt`,`id`,`subjectId`,`errorType`,`searchText`);--> statement-breakpoint
CREATE INDEX `mistakes_subject` ON `mistakes` (`deleted`,`subjectId`,`errorType`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writeId` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_words` (
	`word` text PRIMARY KEY NOT NULL,
	`mistakeCount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `review_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writeId` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`mistakeId` text NOT NULL,
	`type` text NOT NULL,
	`reviewedAt` integer NOT NULL,
	`reviewedOn` text NOT NULL,
	`intervalAfter` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `review_logs_mistake` ON `review_logs` (`mistakeId`,`reviewedAt`);--> statement-breakpoint
CREATE INDEX `review_logs_date` ON `review_logs` (`deleted`,`reviewedOn`,`type`);--> statement-breakpoint
CREATE TABLE `review_schedules` (
	`mistakeId` text PRIMARY KEY NOT NULL,
	`intervalDays` integer NOT NULL,
	`ease` real NOT NULL,
	`dueAt` text NOT NULL,
	`repetitions` integer NOT NULL,
	`lapses` integer NOT NULL,
	`isMarkedMastered` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `review_schedules_queue` ON `review_schedules` (`isMarkedMastered`,`dueAt`,`mistakeId`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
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
