from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from tangent.assistant.models import MessageRole, Refinement
from tangent.assistant.quota import QuotaStatus
from tangent.catalog.schemas import Card
from tangent.http.schemas import Identifier, Schema
from tangent.search.schemas import Position

MAX_QUESTION_LENGTH = 2000

QuestionText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_QUESTION_LENGTH)
]


class AskRequest(Schema):
    text: QuestionText | None = Field(
        default=None, description="The question, the aspect for `specific`, or a roadmap's topic."
    )
    thread_id: Identifier | None = None
    message_id: Identifier | None = Field(
        default=None, description="The answer to build on. The default is the thread's last answer."
    )
    item_id: Identifier | None = Field(default=None, description="The item to answer from first.")
    refine: Refinement | None = None
    roadmap: bool | None = None
    request_id: Identifier | None = Field(
        default=None, description="A repeated value returns the stored reply at no cost."
    )

    @property
    def refinement(self) -> Refinement:
        return self.refine or Refinement.NONE

    @model_validator(mode="after")
    def validate_combination(self) -> Self:
        has_earlier_answer = bool(self.thread_id or self.message_id)
        if self.refinement is not Refinement.NONE:
            if self.roadmap:
                raise ValueError("refine and roadmap cannot be combined")
            if not has_earlier_answer:
                raise ValueError("refine requires threadId or messageId")
        elif not (self.text or self.item_id or (self.roadmap and has_earlier_answer)):
            raise ValueError("text is required")
        return self


class Citation(Position):
    number: int = Field(description="From 1. Citations of the same position share a number.")
    item_id: str


class AnswerClaim(Schema):
    text: str
    citation_numbers: list[int]
    starts_paragraph: bool = Field(description="True for the first claim that Deeper added.")


class StoredRoadmapStep(Schema):
    step: int
    title: str
    item_ids: list[str]


class RoadmapStep(StoredRoadmapStep):
    duration_sec: int
    completed: bool


class Message(Schema):
    id: str
    role: MessageRole
    refine: Refinement
    created_at: datetime
    text: str
    item_ids: list[str] = Field(default=[], description="Cited items, then other relevant ones.")
    claims: list[AnswerClaim] = Field(default=[], description="`text` by claim; the first leads.")
    citations: list[Citation] = Field(default=[])
    can_shorten: bool = False
    can_deepen: bool = False
    aspects: list[str] = Field(default=[], description="Choices for the `specific` refinement.")
    note: str | None = Field(default=None, description="A heading for a reply without an answer.")
    suggestions: list[str] = Field(default=[], description="Prompts to offer with `note`.")
    roadmap: list[RoadmapStep] | None = None
    roadmap_title: str | None = None


class AskResponse(Schema):
    thread_id: str
    question: Message
    message: Message
    cards: list[Card]
    quota: QuotaStatus


class PageQuery(Schema):
    cursor: str = Field(default="0", pattern=r"^[0-9]{1,9}$")


class ThreadSummary(Schema):
    id: str
    title: str
    created_at: datetime
    updated_at: datetime


class ThreadList(Schema):
    items: list[ThreadSummary]
    next_cursor: str | None


class Thread(ThreadSummary):
    messages: list[Message]
    cards: list[Card]


class Roadmap(Schema):
    id: str = Field(description="The id of the message that holds the roadmap.")
    thread_id: str
    title: str
    created_at: datetime
    steps: list[RoadmapStep]
    completed_step_count: int
    total_duration_sec: int
    cards: list[Card]


class RoadmapList(Schema):
    items: list[Roadmap]
    next_cursor: str | None


class SuggestionQuery(Schema):
    item_id: Identifier | None = Field(default=None, description="Suggest prompts about one item.")


class Suggestion(Schema):
    text: str
    card: Card = Field(description="The item that the prompt comes from.")


class SuggestionList(Schema):
    items: list[Suggestion]
    roadmap_topics: list[str] = Field(description="Topics with enough items for a roadmap.")
