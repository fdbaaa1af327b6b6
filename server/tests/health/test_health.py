from sqlalchemy import create_engine


def test_health_is_ok_without_session(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_returns_503_when_database_is_unreachable(client, monkeypatch, tmp_path):
    engine = create_engine(f"postgresql+psycopg:///waypost?host={tmp_path}")
    monkeypatch.setattr("waypost.database.get_engine", lambda: engine)

    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
