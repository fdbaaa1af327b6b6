import shutil
import threading

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.environment import get_fakes_url, get_port
from dev.fakes import inbox
from dev.fakes.app import create_fakes_server
from dev.isolation import isolate_environment
from dev.processes import wait_for_port
from tests.traveller import Traveller
from waypost.auth.identities import get_or_create_user
from waypost.auth.sessions import start_session
from waypost.database import Base, open_transaction
from waypost.main import create_app
from waypost.media.storage import get_object_store


@pytest.fixture(scope="session")
def app():
    with isolate_environment():
        fakes_server = create_fakes_server()
        thread = threading.Thread(target=fakes_server.run)
        thread.start()
        try:
            wait_for_port(get_port("FAKES_PORT"))
            yield create_app()
        finally:
            fakes_server.should_exit = True
            thread.join()


@pytest.fixture
def media_directory(app):
    return get_object_store().prefix


@pytest.fixture(autouse=True)
def reset_storage(media_directory):
    with open_transaction() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
        session.execute(text("DELETE FROM procrastinate_jobs"))
    for user_directory in media_directory.iterdir():
        shutil.rmtree(user_directory)
    inbox.messages.clear()


@pytest.fixture
def client(app):
    """A visitor without a session."""
    return TestClient(app)


@pytest.fixture(scope="session")
def fakes_client(app):
    with httpx2.Client(base_url=get_fakes_url()) as client:
        yield client


@pytest.fixture
def create_traveller(app):
    def create(display_name):
        email = f"{display_name.split()[0].lower()}@example.com"
        with open_transaction() as session:
            token = start_session(session, get_or_create_user(session, "email", email)).token
        traveller = Traveller(app, headers={"Authorization": f"Bearer {token}"})
        traveller.email = email
        traveller.user = traveller.patch("/me", json={"displayName": display_name}).json()
        return traveller

    return create


@pytest.fixture
def owner(create_traveller):
    return create_traveller("Olivia Owner")


@pytest.fixture
def reader(create_traveller):
    return create_traveller("Robin Reader")
