import re
from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from waypost.schemas import ApiModel
from waypost.users.schemas import UserOutput


def remove_separators(code: str) -> str:
    return re.sub(r"[^0-9]", "", code)


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
SignInCode = Annotated[
    str, StringConstraints(pattern=r"^\s*([0-9][\s-]*){6}$"), AfterValidator(remove_separators)
]


class EmailInput(ApiModel):
    email: EmailAddress


class EmailCodeInput(EmailInput):
    code: SignInCode


class SignInOutput(ApiModel):
    token: str
    user: UserOutput
