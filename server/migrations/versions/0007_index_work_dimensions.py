"""Index work dimensions"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

FILTER_COLUMN_NAMES = ["category", "region", "sale_type", "current_price", "longer_side_cm"]


def replace_sort_indexes(filter_column_names: list[str]) -> None:
    for column_name in ("published_at", "current_price", "available_until"):
        op.drop_index(f"ix_works_sort_{column_name}")
        op.create_index(
            f"ix_works_sort_{column_name}",
            "works",
            [column_name, "id", *(name for name in filter_column_names if name != column_name)],
            postgresql_where=sa.text("status = 'active'"),
        )


def upgrade() -> None:
    replace_sort_indexes([*FILTER_COLUMN_NAMES, "width_cm", "height_cm"])


def downgrade() -> None:
    replace_sort_indexes(FILTER_COLUMN_NAMES)
