import logging

import pytest
from fastapi import HTTPException
from sqlalchemy import delete, text, update

from dev.processes import STARTUP_TIMEOUT_SECONDS, start_module
from tests.postcards.orders import (
    GB_ADDRESS,
    create_postcard,
    list_job_arguments,
    list_postcards,
    list_statuses,
    post_event,
)
from waypost.database import open_transaction
from waypost.jobs import enqueue_job
from waypost.postcards.models import Postcard
from waypost.postcards.tasks import send_postcard
from waypost.queue_maintenance.tasks import retry_stalled_jobs
from waypost.users.models import User
from waypost.worker import run_worker


def execute_sql(statement):
    with open_transaction() as session:
        session.execute(text(statement))


def run_worker_with_one_retry():
    run_worker(wait=False)
    execute_sql("UPDATE procrastinate_jobs SET scheduled_at = now()")
    run_worker(wait=False)


def run_jobs_of_killed_worker():
    execute_sql("UPDATE procrastinate_workers SET last_heartbeat = now() - interval '1 minute'")
    execute_sql("DELETE FROM procrastinate_jobs WHERE task_name <> 'send_postcard'")
    with open_transaction() as session:
        enqueue_job(session, retry_stalled_jobs, timestamp=0)
    run_worker_with_one_retry()


def test_worker_sends_the_pdf_and_the_address(postcard, partner_orders):
    run_worker(wait=False)

    [order] = partner_orders
    assert order.recipient == GB_ADDRESS | {"line2": "", "region": ""}
    assert order.pdf.startswith(b"%PDF")


@pytest.mark.parametrize("phase", ["before", "after"], ids=["outage", "lost response"])
def test_retry_yields_one_order_at_the_partner(
    owner, postcard, partner_orders, intercept_next_order, raise_gateway_error, phase
):
    intercept_next_order(**{phase: raise_gateway_error})

    run_worker_with_one_retry()

    [order] = partner_orders
    assert list_postcards(owner)[0]["providerOrderId"] == order.order_id


def test_worker_killed_after_sending_yields_one_order_at_the_partner(
    owner, postcard, partner_orders, intercept_next_order
):
    def kill_worker():
        worker.kill()
        worker.wait()

    intercept_next_order(after=kill_worker)
    with start_module("dev.worker") as worker:
        worker.wait(STARTUP_TIMEOUT_SECONDS)
    assert list_postcards(owner)[0]["providerOrderId"] is None

    run_jobs_of_killed_worker()

    [order] = partner_orders
    assert list_postcards(owner)[0]["providerOrderId"] == order.order_id


def test_refusal_fails_the_order_without_a_retry(owner, spot):
    create_postcard(owner, spot, line1="1 Nowhere Lane")

    run_worker(wait=False)

    [postcard] = list_postcards(owner)
    assert (postcard["status"], postcard["failureReason"]) == ("failed", "address_not_found")
    assert list_job_arguments() == []


def test_response_does_not_revert_an_earlier_webhook(owner, client, postcard, intercept_next_order):
    intercept_next_order(after=lambda: post_event(client, postcard, "printing"))

    send_postcard(postcard["id"])

    assert list_statuses(owner) == ["printing"]


def test_missing_glyph_fails_the_order_instead_of_printing_a_box(owner, postcard, partner_orders):
    with open_transaction() as session:
        session.execute(update(Postcard).values(message="\u0378"))

    send_postcard(postcard["id"])

    assert list_postcards(owner)[0]["failureReason"] == "print_error"
    assert partner_orders == []


def test_render_error_does_not_fail_an_order_that_the_partner_may_have(owner, postcard):
    with open_transaction() as session:
        session.execute(update(Postcard).values(message="\u0378", is_send_attempted=True))

    run_worker(wait=False)

    assert list_statuses(owner) == ["submitted"]


def test_job_of_a_deleted_account_sends_nothing(postcard, partner_orders):
    with open_transaction() as session:
        session.execute(delete(User))

    run_worker(wait=False)

    assert list_job_arguments() == partner_orders == []


def test_response_that_quotes_the_address_is_not_logged(postcard, intercept_next_order, caplog):
    def raise_error_with_address():
        raise HTTPException(422, GB_ADDRESS["line1"])

    intercept_next_order(before=raise_error_with_address)
    caplog.set_level(logging.INFO)

    run_worker(wait=False)

    assert "PartnerUnavailableError" in caplog.text
    assert GB_ADDRESS["line1"] not in caplog.text
