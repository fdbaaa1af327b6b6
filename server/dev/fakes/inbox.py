"""An SMTP server that keeps its messages in memory and prints each subject."""

import email.policy
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter, FastAPI
from pydantic import BaseModel

from dev.environment import LOOPBACK_HOST, get_port


class InboxMessage(BaseModel):
    to: str
    subject: str
    text: str
    html: str | None


messages: list[InboxMessage] = []


class InboxHandler:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        parsed = email.message_from_bytes(content, policy=email.policy.default)
        text_part, html_part = parsed.get_body(("plain",)), parsed.get_body(("html",))
        message = InboxMessage(
            to=envelope.rcpt_tos[0],
            subject=str(parsed["Subject"]),
            text=text_part.get_content() if text_part else "",
            html=html_part.get_content() if html_part else None,
        )
        messages.append(message)
        print(f"E-mail to {message.to}: {message.subject}", flush=True)
        return "250 OK"


@asynccontextmanager
async def run_smtp_server(_app: FastAPI) -> AsyncIterator[None]:
    controller = Controller(
        InboxHandler(),
        hostname=LOOPBACK_HOST,
        port=get_port("SMTP_PORT"),
        server_hostname="localhost",
        ready_timeout=60,
    )
    controller.start()
    yield
    controller.stop()


router = APIRouter(lifespan=run_smtp_server)


@router.get("/messages")
def list_messages(to: str | None = None) -> list[InboxMessage]:
    """Returns the messages, newest first."""
    return [message for message in reversed(messages) if not to or message.to == to.strip().lower()]
