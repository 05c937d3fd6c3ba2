"""Omit null references from the indexes of synced tables"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

OPTIONAL_REFERENCES = (
    ("animal", "father_id"),
    ("animal", "group_id"),
    ("animal", "mother_id"),
    ("breeding", "sire_id"),
)


def replace_indexes(*, is_sparse: bool) -> None:
    for table, column in OPTIONAL_REFERENCES:
        name = op.f(f"ix_{table}_{column}")
        condition = sa.text(f"{column} IS NOT NULL") if is_sparse else None
        op.drop_index(name, table)
        op.create_index(name, table, [column], postgresql_where=condition)


def upgrade() -> None:
    replace_indexes(is_sparse=True)


def downgrade() -> None:
    replace_indexes(is_sparse=False)
