"""Daily review. The last write wins by the time of the action."""

from datetime import datetime

from sqlalchemy import select

from tangent.billing.access import had_premium_access
from tangent.errors import PaymentRequiredError
from tangent.http.context import UserContext
from tangent.review.models import HighlightReview
from tangent.review.schemas import ReviewList, ReviewRecord, ReviewRequest

FEATURE_ID = "daily_review"


def list_reviews(context: UserContext) -> ReviewList:
    _require_early_access(context, context.now)
    query = select(*HighlightReview.__table__.columns).filter_by(user_id=context.user.id)
    rows = context.session.execute(query)
    return ReviewList(items=[ReviewRecord.model_validate(row._asdict()) for row in rows])


def save_review(context: UserContext, request: ReviewRequest) -> ReviewRecord:
    _require_early_access(context, request.reviewed_at)
    key = {"user_id": context.user.id, "highlight_id": str(request.highlight_id)}
    review = context.session.get(HighlightReview, key)
    if review is None or review.reviewed_at <= request.reviewed_at:
        review = context.session.merge(HighlightReview(**(dict(request) | key)))
    return ReviewRecord.model_validate(review)


def _require_early_access(context: UserContext, action_time: datetime) -> None:
    had_premium = had_premium_access(context.user.entitlement, action_time)
    if not had_premium or FEATURE_ID not in context.settings.early_access_features:
        raise PaymentRequiredError("early_access", "Daily review is in early access.")
