import unicodedata
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

from waypost.postcards.models import FailureReason, Layout, Orientation, PostcardStatus
from waypost.schemas import ApiModel, Timestamp, constrain_text


def normalize_line(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(text.split()))


def normalize_message(text: str) -> str:
    return "\n".join(text.replace("\t", " ").splitlines())


SingleLine = AfterValidator(normalize_line)
Focus = Annotated[float, Field(ge=0, le=1, description="A fraction, as in CSS object-position.")]


class PostcardInput(ApiModel):
    id: UUID
    spot_id: UUID
    layout: Layout
    orientation: Orientation
    focus_x: Focus = 0.5
    focus_y: Focus = 0.5
    message: Annotated[str, constrain_text(350), AfterValidator(normalize_message)] = ""
    recipient_name: Annotated[str, constrain_text(60), SingleLine]
    line1: Annotated[str, constrain_text(80), SingleLine]
    line2: Annotated[str, constrain_text(80), SingleLine] = ""
    city: Annotated[str, constrain_text(60), SingleLine]
    region: Annotated[str, constrain_text(60), SingleLine] = ""
    postal_code: Annotated[str, constrain_text(20)] = ""
    country_code: Annotated[str, constrain_text(2), AfterValidator(str.upper)]


class PostcardOutput(ApiModel):
    id: UUID
    spot_id: UUID
    layout: Layout
    orientation: Orientation
    focus_x: Focus
    focus_y: Focus
    message: str
    recipient_name: str
    line1: str
    line2: str
    city: str
    region: str
    postal_code: str
    country_code: str
    caption: str
    place_name: str | None
    place_country_code: str | None
    local_date: date
    status: PostcardStatus
    failure_reason: FailureReason | None
    provider_order_id: str | None
    created_at: Timestamp

    @computed_field
    def photo_url(self) -> str:
        return f"/postcards/{self.id}/photo"


class PostcardQuota(ApiModel):
    limit: int
    period_days: int
    remaining_count: int
    next_available_at: Timestamp | None = Field(description="Set when remainingCount is 0.")


class RegionChoice(ApiModel):
    value: str = Field(description="What is sent and printed.")
    name: str
    local_name: str


class RegionRules(ApiModel):
    label: str
    is_required: bool
    choices: list[RegionChoice] = Field(description="Empty where the region is free text.")


class PostalCodeRules(ApiModel):
    label: str
    pattern: str = Field(description="An anchored JavaScript pattern of the normalised code.")
    examples: list[str] = Field(min_length=1)
    prefix: str = Field(description="A prefix that people type but that is no part of the code.")
    mask: str | None = Field(
        description="Set where the format is fixed: 9 is a digit, A a letter, * either."
    )


class AddressRules(ApiModel):
    country_code: str
    name: str
    city_label: str
    region: RegionRules | None = Field(description="Null where addresses have no region.")
    postal_code: PostalCodeRules | None = Field(
        description="Null where the country has no postal codes; elsewhere one is required."
    )
    line_templates: list[str] = Field(
        description="The printed lines, with placeholders such as {postalCode}. An empty field is "
        "dropped with the separator before it, and so is an empty line."
    )


class AddressRulesOutput(ApiModel):
    countries: list[AddressRules]
