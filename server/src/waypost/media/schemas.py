from typing import Annotated

from fastapi import Query

from waypost.media.storage import RenditionSize

RenditionSizeQuery = Annotated[RenditionSize | None, Query(alias="maxEdgePx")]
