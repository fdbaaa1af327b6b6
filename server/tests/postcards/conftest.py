import pytest
from fastapi import HTTPException

from dev.fakes.print_partner import api, orders
from tests.builders import LISBON
from tests.postcards.orders import create_postcard


@pytest.fixture
def spot(owner):
    return owner.create_spot(owner.create_trip(), **LISBON)


@pytest.fixture
def postcard(owner, spot):
    return create_postcard(owner, spot)


@pytest.fixture
def partner_orders():
    orders.orders.clear()
    return orders.orders


@pytest.fixture
def intercept_next_order(monkeypatch):
    """Runs callbacks in the fake partner, before and after it stores the next order."""
    store_order = api.store_order

    def intercept(before=lambda: None, after=lambda: None):
        def store_with_callbacks(*arguments):
            monkeypatch.setattr(api, "store_order", store_order)
            before()
            order = store_order(*arguments).model_copy()
            after()
            return order

        monkeypatch.setattr(api, "store_order", store_with_callbacks)

    return intercept


@pytest.fixture
def raise_gateway_error():
    def raise_error(*_arguments):
        raise HTTPException(502)

    return raise_error
