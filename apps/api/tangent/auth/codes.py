"""Sign-in codes and their rate limits."""

import hmac
import math
import secrets
from datetime import datetime, timedelta
from ipaddress import ip_network
from typing import NamedTuple

import structlog
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from tangent.auth.mailer import MailDeliveryError
from tangent.auth.models import SignInCode
from tangent.errors import RateLimitedError, UnauthorizedError, UnavailableError
from tangent.http.context import PublicContext
from tangent.settings import Settings

logger = structlog.get_logger()


class RateLimit(NamedTuple):
    request_count: int
    window: timedelta


CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
LONGEST_WINDOW = timedelta(days=1)
# A successful sign-in clears the address's requests, so these limits count unused codes.
EMAIL_LIMITS = (RateLimit(5, timedelta(minutes=10)), RateLimit(20, LONGEST_WINDOW))
CLIENT_LIMITS = (RateLimit(30, timedelta(minutes=10)),)


def send_code(context: PublicContext, email: str, client_address: str) -> None:
    """Store a new code, which replaces earlier ones, and mail it after the commit."""
    session, settings = context.session, context.settings
    email_hash = _hash_value(settings, email)
    client_hash = _hash_value(settings, _get_client_network(client_address))
    _enforce_limits(session, SignInCode.email_hash == email_hash, EMAIL_LIMITS, context.now)
    _enforce_limits(session, SignInCode.client_hash == client_hash, CLIENT_LIMITS, context.now)

    code = f"{secrets.randbelow(1_000_000):06d}"
    row = SignInCode(
        email_hash=email_hash,
        client_hash=client_hash,
        code_hash=_hash_value(settings, f"{email}:{code}"),
        created_at=context.now,
    )
    session.add(row)
    session.commit()
    try:
        context.services.mailer.send_sign_in_code(email, code, CODE_LIFETIME_MINUTES)
    except MailDeliveryError as error:
        logger.error("mail_delivery_failed", reason=str(error))
        # A code that was guessed at meanwhile stays, so that its attempts still count.
        session.execute(
            delete(SignInCode).where(SignInCode.id == row.id, SignInCode.attempt_count == 0)
        )
        session.commit()
        raise UnavailableError(
            "mail_unavailable", "We couldn't send your code. Try again in a few minutes."
        ) from None


def consume_code(context: PublicContext, email: str, code: str) -> None:
    """Accept the address's latest code once, or count a failed attempt and raise."""
    session, settings = context.session, context.settings
    is_for_email = SignInCode.email_hash == _hash_value(settings, email)
    row = session.scalar(
        select(SignInCode).where(is_for_email).order_by(SignInCode.id.desc()).limit(1)
    )
    if row is not None and _is_usable(row, context.now):
        if hmac.compare_digest(row.code_hash, _hash_value(settings, f"{email}:{code}")):
            session.execute(delete(SignInCode).where(is_for_email))
            return
        row.attempt_count += 1
        session.commit()
    raise UnauthorizedError("invalid_code", "That code is wrong or has expired. Try again.")


def _is_usable(row: SignInCode, now: datetime) -> bool:
    expires_at = row.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    return row.attempt_count < MAX_ATTEMPT_COUNT and now < expires_at


def _enforce_limits(
    session: Session, condition: ColumnElement[bool], limits: tuple[RateLimit, ...], now: datetime
) -> None:
    for limit in limits:
        oldest_counted_time = session.scalar(
            select(SignInCode.created_at)
            .where(condition, SignInCode.created_at > now - limit.window)
            .order_by(SignInCode.id.desc())
            .offset(limit.request_count - 1)
            .limit(1)
        )
        if oldest_counted_time is not None:
            wait_sec = math.ceil((oldest_counted_time + limit.window - now).total_seconds())
            raise RateLimitedError(
                "too_many_codes",
                f"Too many codes requested. Try again in {math.ceil(wait_sec / 60)} min.",
                retry_after_sec=wait_sec,
            )


def _get_client_network(client_address: str) -> str:
    """An IPv6 client controls a whole /64, so the network identifies it."""
    if ":" not in client_address or "." in client_address:
        return client_address
    try:
        return str(ip_network((client_address, 64), strict=False))
    except ValueError:
        return client_address


def _hash_value(settings: Settings, value: str) -> str:
    return hmac.digest(
        settings.secret_key.get_secret_value().encode(), f"sign-in:{value}".encode(), "sha256"
    ).hex()
