CREATE TABLE `animals` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`tag` text,
	`name` text,
	`species` text NOT NULL,
	`breed` text,
	`sex` text NOT NULL,
	`birth_date` text,
	`is_birth_date_approximate` integer DEFAULT false NOT NULL,
	`weight_kg` real,
	`weighed_on` text,
	`is_weight_estimated` integer DEFAULT false NOT NULL,
	`group_id` text,
	`photo_id` text,
	`notes` text,
	`status` text DEFAULT 'active' NOT NULL,
	`disposal_reason` text,
	`disposed_on` text,
	`disposal_price_uzs` integer,
	`disposal_cause` text,
	`acquired_on` text,
	`mother_id` text,
	`father_id` text,
	`is_flock` integer DEFAULT false NOT NULL,
	`registered_on` text,
	`sold_lot_id` text,
	`tag_key` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `animals_tag_key` ON `animals` (`tag_key`);--> statement-breakpoint
CREATE INDEX `animals_group_id` ON `animals` (`group_id`);--> statement-breakpoint
CREATE INDEX `animals_mother_id` ON `animals` (`mother_id`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`fields` text NOT NULL,
	`is_creation` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_entity_id` ON `outbox` (`entity_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rejections` (
	`entity_id` text PRIMARY KEY NOT NULL,
	`entity_type` text NOT NULL,
	`reason` text NOT NULL,
	`blocking_parent_id` text,
	`server_fields` text
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` integer NOT NULL,
	`epoch` text,
	`registry_signature` text NOT NULL,
	`clock_offset_ms` integer NOT NULL,
	`last_synced_at` integer
);
