import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from waypost.schemas import ApiModel, Timestamp
from waypost.users.models import AuthProvider
from waypost.users.schemas import UserOutput


def remove_separators(code: str) -> str:
    return re.sub(r"[^0-9]", "", code)


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
SignInCode = Annotated[
    str, StringConstraints(pattern=r"^\s*([0-9][\s-]*){6}$"), AfterValidator(remove_separators)
]
FacebookToken = Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=8192)]


class EmailInput(ApiModel):
    email: EmailAddress


class EmailCodeInput(EmailInput):
    code: SignInCode


class SignInOutput(ApiModel):
    token: str
    user: UserOutput


class FacebookAccessTokenInput(ApiModel):
    access_token: FacebookToken


class FacebookLimitedLoginInput(ApiModel):
    """The OIDC token of a Limited Login with a nonce from `POST /auth/facebook/nonce`."""

    authentication_token: FacebookToken


class FacebookNonceOutput(ApiModel):
    nonce: str


class ConfiguredMethodsOutput(ApiModel):
    email: bool
    facebook: bool
    passkey: bool


class SignInMethodOutput(ApiModel):
    """`label` is the e-mail address or the name at Facebook, and null for a passkey."""

    id: UUID
    provider: AuthProvider
    label: str | None
    created_at: Timestamp
