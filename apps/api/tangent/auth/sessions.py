"""Bearer tokens. Each refers to a revocable `AuthSession` row."""

from datetime import datetime, timedelta

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from tangent.auth.models import AuthSession
from tangent.errors import UnauthorizedError
from tangent.settings import Settings
from tangent.users.models import User

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"

# Built once: every signed-in request runs it.
SESSION_USER_QUERY = (
    select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))
)


def create_token(session: Session, settings: Settings, user: User, now: datetime) -> str:
    auth_session = AuthSession(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    claims = {"sub": user.id, "sid": auth_session.id, "exp": auth_session.expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def authenticate_token(session: Session, settings: Settings, token: str | None) -> tuple[User, str]:
    """Return the token's user and session id."""
    try:
        claims = jwt.decode(
            token or "",
            settings.secret_key.get_secret_value(),
            [TOKEN_ALGORITHM],
            options={"require": ["exp", "sid", "sub"]},
        )
    except jwt.InvalidTokenError:
        pass
    else:
        if user := find_session_user(session, claims["sid"]):
            return user, claims["sid"]
        # This code tells the user's other phones to delete their offline copy.
        user = session.get(User, claims["sub"])
        if user is None or user.deleted_at is not None:
            raise UnauthorizedError("account_deleted", "This account was deleted.")
    raise UnauthorizedError("invalid_token", "Please sign in again.")


def find_session_user(session: Session, auth_session_id: str) -> User | None:
    return session.scalar(SESSION_USER_QUERY, {"auth_session_id": auth_session_id})


def revoke_session(session: Session, auth_session_id: str) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
