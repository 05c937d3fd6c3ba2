"""Index the console's queries, and keep a suspended seller's products listed"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

# Name, table, column and condition.
PARTIAL_INDEXES = (
    ("ix_product_seller_id", "product", "seller_id", "is_listed"),
    ("ix_seller_suspended", "seller", "profile_id", "is_suspended"),
)
SEARCH_TEXT = (
    "regexp_replace("
    "coalesce(account_text, '') || ' ' || coalesce(title, '') || ' ' || coalesce(reason, '')"
    " || ' ' || coalesce(content->>'nameRu', '') || ' ' || coalesce(content->>'titleRu', '')"
    ", '[''`\u2018\u2019\u02bb\u02bc\u00b4\u02b9\u2032]', '', 'g')"
)
CREATE_TRIGGER = """
    CREATE FUNCTION copy_account_text() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        UPDATE audit_detail SET account_text = concat_ws(' ', NEW.name, NEW.email)
        WHERE account_id = NEW.id;
        RETURN NULL;
    END $$;
    CREATE TRIGGER copy_account_text AFTER UPDATE OF name, email ON profile
    FOR EACH ROW EXECUTE FUNCTION copy_account_text()
"""


def set_suspended_listings(is_listed: str) -> None:
    op.execute(
        f"UPDATE product SET is_listed = {is_listed} FROM seller "
        "WHERE seller.profile_id = seller_id AND is_suspended"
    )


def upgrade() -> None:
    set_suspended_listings(
        "active AND NOT is_hidden AND NOT is_deleted "
        "AND (category <> 'medicine' OR licence_status = 'approved')"
    )
    for name, table, column, condition in PARTIAL_INDEXES:
        op.create_index(op.f(name), table, [column], postgresql_where=sa.text(condition))

    op.add_column("audit_detail", sa.Column("account_text", sa.String()))
    op.execute(
        "UPDATE audit_detail SET account_text = concat_ws(' ', name, email) "
        "FROM profile WHERE profile.id = account_id"
    )
    op.execute(CREATE_TRIGGER)
    search_text = sa.Computed(SEARCH_TEXT, persisted=True)
    op.add_column(
        "audit_detail", sa.Column("search_text", sa.String(), search_text, nullable=False)
    )
    op.create_index(
        op.f("ix_audit_detail_search_text"),
        "audit_detail",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION copy_account_text CASCADE")
    op.drop_column("audit_detail", "search_text")
    op.drop_column("audit_detail", "account_text")
    for name, table, _, _ in PARTIAL_INDEXES:
        op.drop_index(op.f(name), table)
    set_suspended_listings("false")
