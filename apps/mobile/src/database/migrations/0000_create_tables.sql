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
	`is_awaiting_tag` integer DEFAULT false NOT NULL,
	`registered_on` text,
	`sold_lot_id` text,
	`tag_key` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `animals_tag_key` ON `animals` (`tag_key`);--> statement-breakpoint
CREATE INDEX `animals_group_id` ON `animals` (`group_id`);--> statement-breakpoint
CREATE INDEX `animals_mother_id` ON `animals` (`mother_id`);--> statement-breakpoint
CREATE INDEX `animals_father_id` ON `animals` (`father_id`);--> statement-breakpoint
CREATE TABLE `breedings` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`animal_id` text NOT NULL,
	`method` text NOT NULL,
	`bred_on` text NOT NULL,
	`sire_id` text,
	`sire_name` text,
	`expected_birth_on` text,
	`confirmed_on` text,
	`outcome` text,
	`ended_on` text
);
--> statement-breakpoint
CREATE INDEX `breedings_animal_id` ON `breedings` (`animal_id`,`bred_on`);--> statement-breakpoint
CREATE TABLE `daily_yields` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`product` text NOT NULL,
	`date` text NOT NULL,
	`quantity` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `daily_yields_target` ON `daily_yields` (`target_id`,`date`);--> statement-breakpoint
CREATE INDEX `daily_yields_date` ON `daily_yields` (`date`);--> statement-breakpoint
CREATE TABLE `feeding_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`items` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `feeding_plans_target_id` ON `feeding_plans` (`target_id`);--> statement-breakpoint
CREATE TABLE `flock_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`animal_id` text NOT NULL,
	`date` text NOT NULL,
	`reason` text NOT NULL,
	`head_count_change` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `flock_changes_animal_id` ON `flock_changes` (`animal_id`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_records` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`animal_id` text NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`diagnosis` text,
	`medication_id` text,
	`medication_name` text,
	`dose_ml` real,
	`course_day_count` integer DEFAULT 1 NOT NULL,
	`meat_withdrawal` text,
	`milk_withdrawal` text,
	`egg_withdrawal` text,
	`vet_name` text,
	`notes` text,
	`confirmed_by_vet_id` text,
	`meat_withdrawal_key` text,
	`milk_withdrawal_key` text,
	`egg_withdrawal_key` text
);
--> statement-breakpoint
CREATE INDEX `health_records_animal_date` ON `health_records` (`animal_id`,`date`);--> statement-breakpoint
CREATE INDEX `health_records_meat_withdrawal` ON `health_records` (`meat_withdrawal_key`,`is_deleted`,`date`,`animal_id`) WHERE "meat_withdrawal_key" is not null;--> statement-breakpoint
CREATE INDEX `health_records_milk_withdrawal` ON `health_records` (`milk_withdrawal_key`,`is_deleted`,`date`,`animal_id`) WHERE "milk_withdrawal_key" is not null;--> statement-breakpoint
CREATE INDEX `health_records_egg_withdrawal` ON `health_records` (`egg_withdrawal_key`,`is_deleted`,`date`,`animal_id`) WHERE "egg_withdrawal_key" is not null;--> statement-breakpoint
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
CREATE TABLE `reference_items` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`is_retired` integer NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reference_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`next_since` text NOT NULL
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
--> statement-breakpoint
CREATE TABLE `unsent_messages` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`conversation_id` text NOT NULL,
	`text` text NOT NULL,
	`photo_id` text,
	`failure_reason` text
);
--> statement-breakpoint
CREATE TABLE `vaccinations` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`animal_id` text NOT NULL,
	`vaccine` text NOT NULL,
	`template_id` text,
	`due_date` text NOT NULL,
	`done_date` text,
	`booster_after_days` integer,
	`repeat_interval_months` integer,
	`vet_name` text,
	`notes` text,
	`confirmed_by_vet_id` text
);
--> statement-breakpoint
CREATE INDEX `vaccinations_animal_id` ON `vaccinations` (`animal_id`);--> statement-breakpoint
CREATE INDEX `vaccinations_open` ON `vaccinations` (`done_date`,`is_deleted`,`due_date`);--> statement-breakpoint
CREATE TABLE `vet_storage` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`region` text NOT NULL,
	`clinic` text NOT NULL,
	`address` text,
	`phone` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`emergency_until` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weighings` (
	`id` text PRIMARY KEY NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`animal_id` text NOT NULL,
	`weight_kg` real NOT NULL,
	`weighed_on` text NOT NULL,
	`is_estimated` integer DEFAULT false NOT NULL,
	`recorded_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weighings_latest` ON `weighings` (`animal_id`,`weighed_on`,`recorded_at_ms`,`id`);