from datetime import timedelta

from tangent.activity import goals, spans
from tangent.activity.schemas import (
    ActivityQuery,
    ActivitySpanRequest,
    DailyGoalRecord,
    DailyGoalRequest,
    RecentActivity,
)
from tangent.http.context import UserContext
from tangent.http.router import Router

router = Router("activity")


@router.get("/activity")
def get_recent_activity(context: UserContext, query: ActivityQuery) -> RecentActivity:
    """Return the learning time from all of the user's devices, and the daily goal."""
    session, user_id, since = context.session, context.user.id, query.since
    return RecentActivity(
        since=since,
        spans=spans.list_spans(session, user_id, since),
        earlier_streak_days=spans.count_streak_days(session, user_id, since - timedelta(days=1)),
        goal=goals.find_goal(session, user_id),
    )


@router.post("/activity/spans")
def record_activity_span(context: UserContext, body: ActivitySpanRequest) -> None:
    """Add an interval of learning. Time that is already recorded is not added again."""
    spans.record_span(context.session, context.user.id, body)


@router.put("/activity/goal")
def save_daily_goal(context: UserContext, body: DailyGoalRequest) -> DailyGoalRecord:
    """Set the daily goal, and return the record that won by action time."""
    return goals.save_goal(context.session, context.user.id, body)
