CREATE EXTENSION IF NOT EXISTS postgis;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
-- The words of a name in lower case and without diacritics, as the search compares them.
CREATE FUNCTION split_words(name text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(regexp_split_to_array(lower(unaccent('unaccent', name)), '[^a-z0-9]+'), '');--> statement-breakpoint
CREATE FUNCTION list_prefixes(words text[]) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT left(word, size) FROM unnest(words) AS word, generate_series(1, length(word)) AS size);
