from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from waypost.errors import ApiError, NotFoundError
from waypost.jobs import enqueue_job
from waypost.media.storage import read_photo
from waypost.postcards.models import Postcard
from waypost.postcards.photos import store_postcard_photo
from waypost.postcards.quotas import consume_server_quota, enforce_quotas, lock_quotas
from waypost.postcards.schemas import PostcardInput, PostcardOutput, normalize_line
from waypost.postcards.tasks import send_postcard
from waypost.postcards.validation import InvalidPostcardError, check_printable, validate_order
from waypost.schemas import Page
from waypost.trips.days import get_local_time
from waypost.trips.models import Spot, Trip

POSTCARD_PAGE_SIZE = 50


def submit_postcard(session: Session, sender_id: UUID, body: PostcardInput) -> Postcard:
    """Creates the order, or returns it if it exists. The caller holds the sender's row lock."""
    order = validate_order(body)
    lock_quotas(session)
    postcard = session.get(Postcard, order.id)
    if postcard is None:
        return _create_postcard(session, sender_id, order)
    is_repeat = all(getattr(postcard, field) == value for field, value in order)
    if postcard.sender_id != sender_id or not is_repeat:
        raise ApiError(409, "postcard_id_conflict", f"id {order.id} belongs to a different order")
    return postcard


def _create_postcard(session: Session, sender_id: UUID, order: PostcardInput) -> Postcard:
    spot = session.get(Spot, order.spot_id)
    if spot is None or spot.owner_id != sender_id:
        raise NotFoundError("spot")
    trip_zone = ZoneInfo(session.get_one(Trip, spot.trip_id).time_zone)
    postcard = Postcard(
        **order.model_dump(),
        sender_id=sender_id,
        place_name=spot.place_name and normalize_line(spot.place_name),
        place_country_code=spot.country_code,
        local_date=get_local_time(spot, trip_zone).date(),
    )
    if errors := check_printable("spot_id", postcard.caption, "caption"):
        raise InvalidPostcardError(errors)
    enforce_quotas(session, sender_id)
    session.add(postcard)
    session.flush()
    consume_server_quota(session, postcard.id)
    store_postcard_photo(postcard, read_photo(sender_id, spot.displayed_media_key))
    enqueue_job(session, send_postcard, postcard_id=str(postcard.id))
    return postcard


def get_own_postcard(session: Session, sender_id: UUID, postcard_id: UUID) -> Postcard:
    postcard = session.get(Postcard, postcard_id)
    if postcard is None or postcard.sender_id != sender_id:
        raise NotFoundError("postcard")
    return postcard


def list_postcards(session: Session, sender_id: UUID, cursor: UUID | None) -> Page[PostcardOutput]:
    """Returns the orders after the one with the id `cursor`, newest first."""
    query = (
        select(Postcard)
        .filter_by(sender_id=sender_id)
        .order_by(Postcard.created_at.desc(), Postcard.id.desc())
    )
    if cursor is not None:
        last = get_own_postcard(session, sender_id, cursor)
        query = query.where(tuple_(Postcard.created_at, Postcard.id) < (last.created_at, last.id))
    postcards = session.scalars(query.limit(POSTCARD_PAGE_SIZE + 1)).all()
    page = postcards[:POSTCARD_PAGE_SIZE]
    return Page(
        items=[PostcardOutput.model_validate(postcard) for postcard in page],
        next_cursor=str(page[-1].id) if len(postcards) > len(page) else None,
    )
