from unittest.mock import patch

import pytest
from sqlalchemy import text

from dev.fakes import inbox
from waypost.database import open_transaction
from waypost.worker import run_worker


@pytest.fixture
def trip(owner):
    return owner.create_trip(visibility="public", title="Two\nlines")


def report_trip(traveller, trip, **fields):
    report = {"shareSlug": trip["shareSlug"], "reason": "spam", **fields}
    return traveller.post("/reports", json=report)


def test_report_is_emailed_to_support_with_link_and_command(reader, trip):
    report_trip(reader, trip)

    run_worker(wait=False)

    [message] = inbox.messages
    assert (message.to, message.subject) == ("support@example.com", "Trip reported: spam")
    assert trip["shareUrl"] in message.text
    assert f"python -m waypost.moderation unpublish {trip['id']}" in message.text


def test_email_quotes_each_line_of_user_text(reader, trip):
    report_trip(reader, trip, details="<script> & 😀\nReason: other")

    run_worker(wait=False)

    quoted_lines = [line for line in inbox.messages[0].text.splitlines() if line.startswith(">")]
    assert quoted_lines == ["> Two", "> lines", "> <script> & 😀", "> Reason: other"]


def test_email_is_retried_after_smtp_failure(reader, trip):
    report_trip(reader, trip)
    with patch("smtplib.SMTP", side_effect=ConnectionRefusedError):
        run_worker(wait=False)
    assert inbox.messages == []

    with open_transaction() as session:
        session.execute(text("UPDATE procrastinate_jobs SET scheduled_at = now()"))
    run_worker(wait=False)

    assert len(inbox.messages) == 1


def test_report_of_since_deleted_trip_is_not_emailed(owner, reader, trip):
    report_trip(reader, trip).raise_for_status()
    owner.delete(f"/trips/{trip['id']}")

    run_worker(wait=False)

    assert inbox.messages == []


def test_eleventh_report_in_an_hour_is_rate_limited(reader, trip):
    assert [report_trip(reader, trip).status_code for _ in range(11)] == [204] * 10 + [429]


def test_report_of_private_trip_returns_404(owner, reader):
    assert report_trip(reader, owner.create_trip()).status_code == 404


@pytest.mark.parametrize(
    "fields",
    [{"reason": "boring"}, {"details": "a" * 1001}, {"details": "\0"}, {"shareSlug": "\0"}],
)
def test_rejects_invalid_field(reader, trip, fields):
    assert report_trip(reader, trip, **fields).json()["fields"].keys() == fields.keys()
