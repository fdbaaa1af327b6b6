import hmac
import time
from typing import Annotated

from fastapi import Header, Request

from waypost.errors import ApiError
from waypost.postcards.settings import get_postcard_settings

TIMESTAMP_TOLERANCE_SECONDS = 300


async def verify_webhook_signature(
    request: Request,
    timestamp: Annotated[int, Header(alias="X-Print-Timestamp")] = 0,
    signature: Annotated[str, Header(alias="X-Print-Signature")] = "",
) -> None:
    secret = get_postcard_settings().print_partner_webhook_secret.get_secret_value()
    signed_content = f"{timestamp}.".encode() + await request.body()
    expected_signature = hmac.new(secret.encode(), signed_content, "sha256").hexdigest()
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise ApiError(401, "invalid_signature", "X-Print-Signature does not match the request")
    if abs(int(time.time()) - timestamp) > TIMESTAMP_TOLERANCE_SECONDS:
        message = f"X-Print-Timestamp is over {TIMESTAMP_TOLERANCE_SECONDS} s from the server time"
        raise ApiError(401, "stale_timestamp", message)
