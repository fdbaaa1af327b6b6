from alembic import context

from waypost.database import Base, get_engine
from waypost.domains import import_domain_modules
from waypost.settings import validate_settings


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Excludes the job queue's tables, which procrastinate's own revisions manage."""
    return not (object_type == "table" and str(name).startswith("procrastinate_"))


import_domain_modules("models")
validate_settings()

with get_engine().connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=is_application_object,
        transaction_per_migration=True,
    )
    with context.begin_transaction():
        context.run_migrations()
