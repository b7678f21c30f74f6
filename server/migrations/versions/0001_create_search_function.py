"""Create search function"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Returns a text's characters and character pairs, which index substring search in any script,
    # and its ASCII triples, because a pair of Latin letters occurs in too many texts.
    # It is not PARALLEL SAFE, because starting workers costs more than a search does.
    op.execute("""
        CREATE FUNCTION get_search_tokens(source text) RETURNS text[]
        LANGUAGE sql IMMUTABLE STRICT
        RETURN (
            SELECT array_remove(letters, ' ') || ARRAY(
                SELECT pair
                FROM (SELECT unnest(letters) || unnest(letters[2:])) AS pairs (pair)
                WHERE strpos(pair, ' ') = 0
            ) || ARRAY(
                SELECT triple
                FROM (SELECT unnest(letters) || unnest(letters[2:]) || unnest(letters[3:]))
                    AS triples (triple)
                WHERE octet_length(triple) = 3 AND strpos(triple, ' ') = 0
            )
            FROM string_to_array(source, NULL) AS letters
        )
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION get_search_tokens")
