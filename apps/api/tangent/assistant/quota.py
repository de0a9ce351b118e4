"""The free tier's daily allowances. Callers of the functions that write hold the write lock."""

from datetime import UTC, datetime, time, timedelta

from pydantic import Field
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from tangent.assistant.models import Allowance, Quota, QuotaReservation
from tangent.errors import PaymentRequiredError
from tangent.http.context import UserContext
from tangent.http.schemas import Schema

DAILY_LIMITS = {Allowance.QUESTION: 5, Allowance.ROADMAP: 1}
RESERVATION_LIFETIME = timedelta(seconds=30)

_REFUSALS = {
    Allowance.QUESTION: ("question_limit", "You’ve used today’s free questions."),
    Allowance.ROADMAP: ("roadmap_limit", "You’ve built today’s free roadmap."),
}


class QuotaStatus(Schema):
    questions_remaining: int | None = Field(description="Null with Premium: unlimited.")
    roadmaps_remaining: int | None = Field(description="Null with Premium: unlimited.")
    question_limit: int = Field(description="The free tier's daily limit.")
    roadmap_limit: int = Field(description="The free tier's daily limit.")
    resets_at: datetime


def get_quota_status(
    session: Session, user_id: str, now: datetime, *, has_premium: bool
) -> QuotaStatus:
    remaining = {} if has_premium else _count_remaining(session, user_id, now)
    return QuotaStatus(
        questions_remaining=remaining.get(Allowance.QUESTION),
        roadmaps_remaining=remaining.get(Allowance.ROADMAP),
        question_limit=DAILY_LIMITS[Allowance.QUESTION],
        roadmap_limit=DAILY_LIMITS[Allowance.ROADMAP],
        resets_at=datetime.combine(now.date() + timedelta(days=1), time.min, UTC),
    )


def reserve_quota(context: UserContext, allowance: Allowance, request_id: str) -> None:
    """Hold one unit, or raise 402. Concurrent attempts of one request share a reservation."""
    session, user_id = context.session, context.user.id
    is_own = QuotaReservation.user_id == user_id
    is_replaced = (QuotaReservation.expires_at <= context.now) | (
        QuotaReservation.request_id == request_id
    )
    session.execute(delete(QuotaReservation).where(is_own, is_replaced))
    count_query = select(func.count()).where(is_own, QuotaReservation.allowance == allowance)
    _require_remaining(context, allowance, session.execute(count_query).scalar_one())
    expires_at = context.now + RESERVATION_LIFETIME
    session.add(
        QuotaReservation(
            user_id=user_id, request_id=request_id, allowance=allowance, expires_at=expires_at
        )
    )


def release_quota(context: UserContext, request_id: str) -> None:
    context.session.execute(
        delete(QuotaReservation).where(
            QuotaReservation.user_id == context.user.id, QuotaReservation.request_id == request_id
        )
    )


def spend_quota(context: UserContext, allowance: Allowance) -> None:
    """Count one unit, or raise 402. It belongs in the transaction that stores the reply."""
    _require_remaining(context, allowance, reserved_count=0)
    key = {"user_id": context.user.id, "date": context.now.date()}
    quota = context.session.get(Quota, key) or Quota(**key, ai_questions=0, roadmaps=0)
    if allowance is Allowance.QUESTION:
        quota.ai_questions += 1
    else:
        quota.roadmaps += 1
    context.session.add(quota)
    context.session.flush()


def _require_remaining(context: UserContext, allowance: Allowance, reserved_count: int) -> None:
    if _count_remaining(context.session, context.user.id, context.now)[allowance] <= reserved_count:
        raise PaymentRequiredError(*_REFUSALS[allowance])


def _count_remaining(session: Session, user_id: str, now: datetime) -> dict[Allowance, int]:
    query = select(Quota.ai_questions, Quota.roadmaps).where(
        Quota.user_id == user_id, Quota.date == now.date()
    )
    question_count, roadmap_count = session.execute(query).one_or_none() or (0, 0)
    used = {Allowance.QUESTION: question_count, Allowance.ROADMAP: roadmap_count}
    return {allowance: max(limit - used[allowance], 0) for allowance, limit in DAILY_LIMITS.items()}
