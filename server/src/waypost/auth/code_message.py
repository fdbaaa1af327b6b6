from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from waypost.mail import send_email
from waypost.settings import get_settings

templates = Environment(
    loader=PackageLoader("waypost.auth"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def send_code_message(email: str, code: str, lifetime_minutes: int) -> None:
    context = {
        "code": code,
        "lifetime_minutes": lifetime_minutes,
        "support_email": get_settings().support_email,
    }
    send_email(
        email,
        subject=f"{code} is your Waypost code",
        text=templates.get_template("sign_in_code.txt").render(context),
        html=templates.get_template("sign_in_code.html").render(context),
    )
