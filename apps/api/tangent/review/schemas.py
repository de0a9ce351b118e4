from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from tangent.activity.schemas import LocalDate
from tangent.http.schemas import ActionTime, Schema

MAX_RECALL_COUNT = 10_000


class ReviewRequest(Schema):
    highlight_id: UUID
    recall_count: int = Field(ge=0, le=MAX_RECALL_COUNT)
    reviewed_on: LocalDate
    reviewed_at: ActionTime


class ReviewRecord(Schema):
    highlight_id: str
    recall_count: int = Field(description='The number of consecutive "Got it" answers.')
    reviewed_on: date
    reviewed_at: datetime


class ReviewList(Schema):
    items: list[ReviewRecord]
