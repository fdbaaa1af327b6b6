from waypost.sync import changes


def test_cursor_excludes_earlier_changes(owner):
    trip = owner.create_trip()
    cursor = owner.pull_changes()["cursor"]
    spot = owner.create_spot(trip)

    page = owner.pull_changes(cursor)

    assert (page["trips"], page["spots"]) == ([], [spot])


def test_pages_return_each_record_once(owner, monkeypatch):
    monkeypatch.setattr(changes, "CHANGES_PAGE_SIZE", 2)
    trip = owner.create_trip()
    expected_spots = [owner.create_spot(trip), owner.create_spot(trip)]

    first_page = owner.pull_changes()
    second_page = owner.pull_changes(first_page["cursor"])

    assert first_page["spots"] + second_page["spots"] == expected_spots
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_changes_exclude_other_users(owner, reader):
    owner.create_trip()

    assert reader.pull_changes()["trips"] == []
