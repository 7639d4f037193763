DROP INDEX "backups_user_id_sequence_number_index";--> statement-breakpoint
ALTER TABLE "backups" ALTER COLUMN "sequence_number" SET DATA TYPE integer;--> statement-breakpoint
ALTER TABLE "backups" ALTER COLUMN "sequence_number" DROP IDENTITY;--> statement-breakpoint
ALTER TABLE "backups" ADD COLUMN "slot_index" integer;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_sequence_number" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "backups" SET "sequence_number" = "numbered"."row_number", "slot_index" = "numbered"."row_number" % 30
FROM (SELECT "id", row_number() OVER (PARTITION BY "user_id" ORDER BY "sequence_number") FROM "backups") AS "numbered"
WHERE "backups"."id" = "numbered"."id";--> statement-breakpoint
UPDATE "users" SET "last_sequence_number" = (SELECT count(*) FROM "backups" WHERE "user_id" = "users"."id");--> statement-breakpoint
ALTER TABLE "backups" ALTER COLUMN "slot_index" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "backups" ADD CONSTRAINT "backups_user_id_slot_index_unique" UNIQUE("user_id","slot_index");
