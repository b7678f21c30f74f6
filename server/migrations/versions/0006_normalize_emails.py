"""Normalize emails"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    # Sign-in looks an address up in NFKC. If two accounts would share one, uq_users_email stops
    # the upgrade and names the address, instead of one account losing its sign-in.
    op.execute("""
        UPDATE users SET email = lower(normalize(email, NFKC))
        WHERE email IS NOT NFKC NORMALIZED
    """)


def downgrade() -> None:
    """A normalized address is also valid in the earlier revision."""
