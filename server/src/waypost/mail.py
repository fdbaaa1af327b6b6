import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from urllib.parse import unquote

from waypost.settings import get_settings

SMTP_TIMEOUT_SECONDS = 10


def send_email(recipient: str, subject: str, text: str, html: str | None = None) -> None:
    """Sends one message through SMTP_URL. Raises OSError if the SMTP server does not accept it."""
    sender = get_settings().mail_sender
    message = EmailMessage()
    message["From"] = formataddr(("Waypost", sender))
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message.set_content(text)
    if html is not None:
        message.add_alternative(html, subtype="html")
    with _connect_smtp() as connection:
        connection.send_message(message)


def _connect_smtp() -> smtplib.SMTP:
    settings = get_settings()
    url = settings.smtp_url
    address = (url.host or "", url.port or 0, settings.public_base_url.host)
    connection: smtplib.SMTP
    if url.scheme == "smtps":
        context = ssl.create_default_context()
        connection = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    else:
        connection = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
    if url.scheme == "smtp+starttls":
        connection.starttls(context=ssl.create_default_context())
    if url.username:
        connection.login(unquote(url.username), unquote(url.password or ""))
    return connection
