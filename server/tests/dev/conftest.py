import pytest


@pytest.fixture
def sample_photo_directory(tmp_path, monkeypatch):
    monkeypatch.setenv("SAMPLE_PHOTO_DIRECTORY", str(tmp_path))
    return tmp_path
