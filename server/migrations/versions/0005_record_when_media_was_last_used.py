"""Record when media was last used."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column(
        "media",
        sa.Column(
            "last_used_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.execute("""
        CREATE FUNCTION record_spot_media_use() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE media SET last_used_at = now()
            WHERE owner_id = OLD.owner_id AND key IN (OLD.original_media_key, OLD.edited_media_key);
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER record_spot_media_use
        AFTER DELETE OR UPDATE OF original_media_key, edited_media_key ON spots
        FOR EACH ROW EXECUTE FUNCTION record_spot_media_use()
    """)
    op.execute("""
        CREATE FUNCTION record_avatar_media_use() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE media SET last_used_at = now()
            WHERE owner_id = OLD.id AND key = OLD.avatar_media_key;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER record_avatar_media_use
        AFTER UPDATE OF avatar_media_key ON users
        FOR EACH ROW EXECUTE FUNCTION record_avatar_media_use()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION record_spot_media_use, record_avatar_media_use CASCADE")
    op.drop_column("media", "last_used_at")
