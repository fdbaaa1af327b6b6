"""Creates the development database if it is absent, migrates it, and seeds it once."""

from dev.databases import create_database_if_absent, migrate_database
from dev.environment import apply_development_defaults
from dev.seed.service import seed_database_once
from dev.seed.travellers import TEST_LOGIN_EMAIL

if __name__ == "__main__":
    apply_development_defaults()
    create_database_if_absent()
    migrate_database()
    try:
        seed_database_once()
    except OSError as error:
        raise SystemExit(f"Seeding failed and was rolled back: {error}") from None
    print(f"Test login: {TEST_LOGIN_EMAIL} (the fake inbox prints the sign-in code)")
