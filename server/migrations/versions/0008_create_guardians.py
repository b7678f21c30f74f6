"""Create guardians"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "guardians",
        sa.Column("minor_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("email", sa.Text(), primary_key=True),
        sa.Column("has_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("has_link_without_email", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute("""
        INSERT INTO guardians (minor_id, email, has_withdrawn, has_link_without_email, created_at)
        SELECT
            id, lower(normalize(guardian_email, NFKC)), consent_withdrawn_at IS NOT NULL, true,
            created_at
        FROM users
        WHERE guardian_email IS NOT NULL
    """)


def downgrade() -> None:
    op.drop_table("guardians")
