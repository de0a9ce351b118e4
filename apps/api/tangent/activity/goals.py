"""The daily goal. The last write wins by the time of the action."""

from sqlalchemy.orm import Session

from tangent.activity.models import DailyGoal
from tangent.activity.schemas import DailyGoalRecord, DailyGoalRequest


def find_goal(session: Session, user_id: str) -> DailyGoalRecord | None:
    goal = session.get(DailyGoal, user_id)
    return DailyGoalRecord.model_validate(goal) if goal else None


def save_goal(session: Session, user_id: str, request: DailyGoalRequest) -> DailyGoalRecord:
    goal = session.get(DailyGoal, user_id)
    if goal is None or goal.updated_at <= request.updated_at:
        goal = session.merge(DailyGoal(user_id=user_id, **dict(request)))
    return DailyGoalRecord.model_validate(goal)
