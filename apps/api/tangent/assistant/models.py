import datetime as dt
from enum import StrEnum
from typing import Any

from pydantic import BaseModel
from sqlalchemy import JSON, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base, generate_id
from tangent.search.schemas import Position
from tangent.users.models import UserId


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class Refinement(StrEnum):
    NONE = "none"
    SHORTER = "shorter"
    DEEPER = "deeper"
    SPECIFIC = "specific"


class Allowance(StrEnum):
    QUESTION = "question"
    ROADMAP = "roadmap"


class Focus(BaseModel):
    """What a conversation is about. Its items are read first, in order."""

    # The subject in the user's words, or an item's title.
    subject: str
    item_numbers: list[int]


class ClaimSource(Position):
    item_id: str
    sentence_id: int


class Claim(BaseModel):
    text: str
    sources: list[ClaimSource]
    # Whether `text` may contain locked text. Such a claim is hidden once Premium ends.
    is_locked: bool
    starts_paragraph: bool = False


class Answer(BaseModel):
    """The claims of an answer, and what its refinements and follow-ups start from."""

    question: str
    # The focus that `question` was answered with, if any.
    question_focus: Focus | None
    follow_up_focus: Focus
    claims: list[Claim]
    # Relevant items that get a card even when no claim cites them.
    related_item_ids: list[str]
    aspects: list[str]
    can_deepen: bool


class AiThread(Base):
    __tablename__ = "ai_threads"
    __table_args__ = (Index(None, "user_id", "updated_at", "id"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[UserId]
    title: Mapped[str]
    created_at: Mapped[dt.datetime]
    updated_at: Mapped[dt.datetime]


class AiMessage(Base):
    __tablename__ = "ai_messages"
    __table_args__ = (
        UniqueConstraint("user_id", "request_id"),
        Index(None, "user_id", "roadmap_title"),
    )

    # The order of messages.
    number: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(unique=True, default=generate_id)
    thread_id: Mapped[str] = mapped_column(
        ForeignKey("ai_threads.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UserId]
    # The client's idempotency key, on the assistant's message.
    request_id: Mapped[str | None]
    role: Mapped[MessageRole]
    refine: Mapped[Refinement] = mapped_column(default=Refinement.NONE)
    created_at: Mapped[dt.datetime]
    text: Mapped[str]
    item_ids: Mapped[list[str]] = mapped_column(JSON, default=list)
    # An `Answer`. Null for a user's message, a roadmap and a reply without a match.
    answer: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    # The roadmap's steps: {step, title, itemIds}.
    roadmap: Mapped[list[dict[str, Any]] | None] = mapped_column(JSON(none_as_null=True))
    roadmap_title: Mapped[str | None]
    # Answerable questions, offered when nothing matched.
    suggestions: Mapped[list[str]] = mapped_column(JSON, default=list)


class Quota(Base):
    """What a free user has spent on one UTC day."""

    __tablename__ = "quotas"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    ai_questions: Mapped[int] = mapped_column(default=0)
    roadmaps: Mapped[int] = mapped_column(default=0)


class QuotaReservation(Base):
    """One unit held while a reply is generated. It expires, so a killed worker costs nothing."""

    __tablename__ = "quota_reservations"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    request_id: Mapped[str] = mapped_column(primary_key=True)
    allowance: Mapped[Allowance]
    expires_at: Mapped[dt.datetime]
