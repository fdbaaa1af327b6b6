from sqlalchemy import select

from waypost.auth.models import EmailCode, UserSession
from waypost.database import open_transaction


def read_only_row(model):
    with open_transaction() as session:
        return [str(value) for value in session.execute(select(model.__table__)).one()]


def test_session_row_does_not_hold_token(owner):
    token = owner.headers["Authorization"].removeprefix("Bearer ")

    assert token not in " ".join(read_only_row(UserSession))


def test_code_row_does_not_hold_code(request_code):
    code = request_code()

    assert code not in read_only_row(EmailCode)
