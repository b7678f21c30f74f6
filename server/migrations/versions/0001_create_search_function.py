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
            SELECT array_remove(letters, ' ') || ARRAY(
                SELECT letter || next_letter
                FROM (SELECT unnest(letters) AS letter, unnest(letters[2:]) AS next_letter) AS pairs
                WHERE letter <> ' ' AND next_letter <> ' '
            )
            FROM string_to_array(source, NULL) AS letters
        )
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION get_search_tokens")
