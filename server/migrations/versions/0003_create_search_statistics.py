"""Create search statistics"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # The planner ignores a partial index's statistics, so the expression needs its own.
    op.execute("CREATE STATISTICS works_search_tokens ON get_search_tokens(search_text) FROM works")
    op.execute("CREATE STATISTICS users_search_tokens ON get_search_tokens(search_text) FROM users")


def downgrade() -> None:
    op.execute("DROP STATISTICS works_search_tokens, users_search_tokens")
