ALTER TABLE "log_lines" DROP CONSTRAINT "log_lines_act";--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "guestsEach" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "log_lines" ADD CONSTRAINT "log_lines_act" CHECK ("log_lines"."act" in ('confirmed', 'waitlisted', 'declined', 'away', 'cleared', 'left', 'promoted', 'demoted', 'seated', 'unseated', 'movedUp', 'swappedIn', 'swappedOut', 'toGoal', 'toLine', 'checkedIn', 'checkedOut'));
