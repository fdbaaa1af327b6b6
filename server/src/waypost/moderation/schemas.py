from typing import Annotated

from pydantic import Field

from waypost.moderation.models import ReportReason
from waypost.schemas import TEXT_PATTERN, ApiModel, constrain_text

MAX_REPORT_DETAILS_LENGTH = 1000


class ReportInput(ApiModel):
    share_slug: str = Field(pattern=TEXT_PATTERN)
    reason: ReportReason
    details: Annotated[str, constrain_text(MAX_REPORT_DETAILS_LENGTH)] | None = None
