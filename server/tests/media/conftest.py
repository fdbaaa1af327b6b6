import pytest


@pytest.fixture
def list_stored_files(media_directory):
    return lambda: sorted(path for path in media_directory.rglob("*") if path.is_file())
