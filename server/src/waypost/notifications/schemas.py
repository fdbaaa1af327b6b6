from typing import Annotated

from pydantic import Field

from waypost.notifications.models import NotificationKind, PushPlatform
from waypost.postcards.schemas import PostcardOutput
from waypost.schemas import ApiModel, Timestamp, constrain_text


class PushTokenInput(ApiModel):
    token: Annotated[str, constrain_text(255, min_length=1)]
    platform: PushPlatform


class PushTokenOutput(PushTokenInput):
    initial_cursor: int = Field(description="The cursor of an installation that has stored none.")


class NotificationOutput(ApiModel):
    id: int
    kind: NotificationKind
    postcard: PostcardOutput
    created_at: Timestamp


class NotificationPage(ApiModel):
    items: list[NotificationOutput]
    next_cursor: int = Field(description="The cursor of the next request, also on the last page.")
    has_more: bool
