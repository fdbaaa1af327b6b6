"""Create listings, saves, blocks and reports."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_user_id"), "blocks", ["blocked_user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("details", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_reports_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_trip_id"), "reports", ["trip_id"], unique=False)
    op.create_table(
        "saved_trips",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_saved_trips_trip_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_trips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "trip_id", name=op.f("pk_saved_trips")),
    )
    op.create_index(op.f("ix_saved_trips_trip_id"), "saved_trips", ["trip_id"], unique=False)
    op.create_table(
        "trip_listings",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("day_count", sa.Integer(), nullable=False),
        sa.Column("spot_count", sa.Integer(), nullable=False),
        sa.Column("city_count", sa.Integer(), nullable=False),
        sa.Column("places", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("country_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photos", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_unsaved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_listings_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", name=op.f("pk_trip_listings")),
    )
    op.create_index(
        op.f("ix_trip_listings_last_unsaved_at"), "trip_listings", ["last_unsaved_at"], unique=False
    )
    op.create_table(
        "trip_search_terms",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("save_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_search_terms_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "term", name=op.f("pk_trip_search_terms")),
    )
    op.create_index(
        op.f("ix_trip_search_terms_published_at_trip_id_term"),
        "trip_search_terms",
        ["published_at", "trip_id", "term"],
        unique=False,
        postgresql_include=["owner_id"],
    )
    op.create_index(
        op.f("ix_trip_search_terms_save_count_published_at_trip_id_term"),
        "trip_search_terms",
        ["save_count", "published_at", "trip_id", "term"],
        unique=False,
        postgresql_include=["owner_id"],
    )
    op.create_index(
        op.f("ix_trip_search_terms_term"),
        "trip_search_terms",
        ["term"],
        unique=False,
        postgresql_include=["save_count", "published_at", "trip_id", "owner_id"],
    )
    # The planner chooses an index by the frequency of a prefix, which needs a fine histogram.
    op.execute("ALTER TABLE trip_search_terms ALTER COLUMN term SET STATISTICS 1000")


def downgrade() -> None:
    op.drop_index(
        op.f("ix_trip_search_terms_term"),
        table_name="trip_search_terms",
        postgresql_include=["save_count", "published_at", "trip_id", "owner_id"],
    )
    op.drop_index(
        op.f("ix_trip_search_terms_save_count_published_at_trip_id_term"),
        table_name="trip_search_terms",
        postgresql_include=["owner_id"],
    )
    op.drop_index(
        op.f("ix_trip_search_terms_published_at_trip_id_term"),
        table_name="trip_search_terms",
        postgresql_include=["owner_id"],
    )
    op.drop_table("trip_search_terms")
    op.drop_index(op.f("ix_trip_listings_last_unsaved_at"), table_name="trip_listings")
    op.drop_table("trip_listings")
    op.drop_index(op.f("ix_saved_trips_trip_id"), table_name="saved_trips")
    op.drop_table("saved_trips")
    op.drop_index(op.f("ix_reports_trip_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_blocks_blocked_user_id"), table_name="blocks")
    op.drop_table("blocks")
