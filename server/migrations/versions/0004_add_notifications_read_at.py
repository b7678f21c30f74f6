"""Add notifications_read_at"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def replace_unread_index(column_names: list[str]) -> None:
    op.drop_index("ix_notifications_unread")
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        column_names,
        postgresql_where=sa.text("read_at IS NULL"),
    )


def upgrade() -> None:
    op.add_column("users", sa.Column("notifications_read_at", sa.DateTime(timezone=True)))
    replace_unread_index(["user_id", "created_at"])


def downgrade() -> None:
    op.execute("""
        UPDATE notifications SET read_at = users.notifications_read_at
        FROM users
        WHERE users.id = notifications.user_id
            AND notifications.read_at IS NULL
            AND notifications.created_at <= users.notifications_read_at
    """)
    replace_unread_index(["user_id"])
    op.drop_column("users", "notifications_read_at")
