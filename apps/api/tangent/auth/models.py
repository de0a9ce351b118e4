from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base, generate_id
from tangent.users.models import UserId


class SignInCode(Base):
    """One requested code. Rows outlive their codes because the rate limits count them."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(primary_key=True)
    email_hash: Mapped[str] = mapped_column(index=True)
    client_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]
