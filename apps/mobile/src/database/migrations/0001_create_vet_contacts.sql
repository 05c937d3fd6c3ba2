CREATE TABLE `vet_contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text,
	`phone` text NOT NULL,
	`vet_id` text
);
