import datetime as dt
from typing import Annotated, Self

from pydantic import Field, model_validator

from tangent.http.schemas import EARLIEST_ACTION_TIME, ActionTime, Identifier, Schema

# A span lies within one local date, and a date has at most 25 hours.
MAX_SPAN_DURATION = dt.timedelta(hours=25)
MAX_GOAL_MINUTES = 24 * 60

# A calendar date in the device's time zone.
LocalDate = Annotated[dt.date, Field(ge=EARLIEST_ACTION_TIME.date())]


class ActivitySpanRequest(Schema):
    item_id: Identifier
    date: LocalDate
    started_at: ActionTime
    ended_at: ActionTime

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if not dt.timedelta(0) <= self.ended_at - self.started_at <= MAX_SPAN_DURATION:
            raise ValueError("endedAt must be 0 to 25 hours after startedAt")
        return self


class ActivitySpanRecord(Schema):
    item_id: str
    date: dt.date
    started_at: dt.datetime
    ended_at: dt.datetime


class DailyGoalRequest(Schema):
    minutes: Annotated[int, Field(ge=1, le=MAX_GOAL_MINUTES)] | None = Field(
        description="Null turns the goal off."
    )
    updated_at: ActionTime


class DailyGoalRecord(Schema):
    minutes: int | None
    updated_at: dt.datetime


class ActivityQuery(Schema):
    since: LocalDate


class RecentActivity(Schema):
    since: dt.date
    spans: list[ActivitySpanRecord] = Field(description="The spans dated `since` or later.")
    earlier_streak_days: int = Field(
        description="The number of consecutive active days that end on the day before `since`."
    )
    goal: DailyGoalRecord | None = Field(description="Null until the user chooses a goal.")
