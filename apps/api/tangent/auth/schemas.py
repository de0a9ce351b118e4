from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from tangent.http.schemas import Schema
from tangent.users.schemas import Profile

# `EmailStr` strips surrounding whitespace.
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(Schema):
    email: EmailAddress


class CodeVerification(Schema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=32)]


class SignInResponse(Schema):
    token: str
    user: Profile
