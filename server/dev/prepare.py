"""Creates the development database if it is absent, and migrates it."""

from dev.databases import create_database_if_absent, migrate_database
from dev.environment import apply_development_defaults

if __name__ == "__main__":
    apply_development_defaults()
    create_database_if_absent()
    migrate_database()
