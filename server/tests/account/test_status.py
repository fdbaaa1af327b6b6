def test_status_without_token_reports_existing_account(client, owner):
    response = client.get(f"/accounts/{owner.user['id']}/status")

    assert response.json() == {"exists": True}


def test_status_without_token_reports_deleted_account(client, owner):
    owner.delete("/me").raise_for_status()

    response = client.get(f"/accounts/{owner.user['id']}/status")

    assert response.json() == {"exists": False}
