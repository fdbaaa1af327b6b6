from tests.builders import CREATED_AT, build_trip, edit_group


def test_edits_to_different_groups_both_win(owner):
    trip = owner.create_trip()
    owner.put_trip(edit_group(trip, "details", title="Porto Weekend"))

    merged = owner.put_trip(edit_group(trip, "visibility", visibility="public")).json()

    assert (merged["title"], merged["visibility"]) == ("Porto Weekend", "public")


def test_equal_timestamp_keeps_stored_value(owner):
    trip = owner.create_trip(title="Stored")

    merged = owner.put_trip(edit_group(trip, "details", CREATED_AT, title="Incoming")).json()

    assert merged["title"] == "Stored"


def test_repeated_write_changes_nothing(owner):
    trip = owner.create_trip()

    assert owner.put_trip(trip).json() == trip


def test_future_timestamp_is_rejected_as_clock_skew(owner):
    trip = edit_group(build_trip(), "details", "2150-01-01T00:00:00Z")

    assert owner.put_trip(trip).json()["code"] == "clock_skew"


def test_title_length_counts_code_points(owner):
    assert owner.put_trip(build_trip(title="\U0001f600" * 80)).status_code == 200


def test_title_over_limit_is_field_error(owner):
    assert "title" in owner.put_trip(build_trip(title="a" * 81)).json()["fields"]


def test_trip_of_another_user_returns_404(owner, reader):
    assert reader.put_trip(owner.create_trip()).status_code == 404
