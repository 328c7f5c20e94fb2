-- The import now also stores a lexeme for each pair of adjacent tokens.
DELETE FROM search_index;
