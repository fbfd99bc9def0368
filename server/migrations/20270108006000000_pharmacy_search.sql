-- Up Migration
-- Stored, because a search that lowercases every row spends most of its time on that.
ALTER TABLE pharmacies
	ADD COLUMN search_text text NOT NULL GENERATED ALWAYS AS (lower(name || ' ' || address)) STORED;

-- Down Migration
ALTER TABLE pharmacies DROP COLUMN search_text;
