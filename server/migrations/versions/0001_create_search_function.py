"""Create search function"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Returns the characters and character pairs of a text, which index substring search in any
    # script. It is not PARALLEL SAFE, because starting workers costs more than a search does.
    op.execute("""
        CREATE FUNCTION get_search_tokens(source text) RETURNS text[]
        LANGUAGE sql IMMUTABLE STRICT
        RETURN (
            SELECT coalesce(array_agg(DISTINCT token COLLATE "C"), '{}')
            FROM generate_series(1, length(source)) AS start_index,
                 LATERAL (VALUES (substr(source, start_index, 1)), (substr(source, start_index, 2)))
                     AS tokens (token)
            WHERE strpos(token, ' ') = 0
        )
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION get_search_tokens")
