"""Index ASCII quadruples"""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    # Returns a text's characters and character pairs, which index substring search in any script,
    # and its ASCII triples and quadruples, because shorter ASCII sequences match too many rows.
    # It is not PARALLEL SAFE, because starting workers costs more than a search does.
    # It is not LANGUAGE sql, because the planner would parse its body for every statement.
    op.execute("""
        CREATE OR REPLACE FUNCTION get_search_tokens(source text) RETURNS text[]
        LANGUAGE plpgsql IMMUTABLE STRICT
        AS $$ BEGIN RETURN (
            SELECT array_remove(letters, ' ') || ARRAY(
                SELECT pair
                FROM (SELECT unnest(letters) || unnest(letters[2:])) AS pairs (pair)
                WHERE strpos(pair, ' ') = 0
            ) || ARRAY(
                SELECT substr(word, generate_series(1, length(word) - size + 1), size)
                FROM regexp_split_to_table(source, '[^!-~]+') AS word,
                    (VALUES (3), (4)) AS sizes (size)
            )
            FROM string_to_array(source, NULL) AS letters
        ); END $$
    """)
    # Every search reads the whole pending list, to which every offer adds a work's tokens.
    op.execute("ALTER INDEX ix_works_search SET (gin_pending_list_limit = 512)")
    op.execute("REINDEX INDEX ix_works_search")
    op.execute("REINDEX INDEX ix_users_search")
    # A work search samples rows instead of relying on the planner's estimate.
    op.execute("DROP STATISTICS works_search_tokens")


def downgrade() -> None:
    # The function stays, because its tokens include those of the earlier revision.
    op.execute("ALTER INDEX ix_works_search RESET (gin_pending_list_limit)")
    op.execute("CREATE STATISTICS works_search_tokens ON get_search_tokens(search_text) FROM works")
