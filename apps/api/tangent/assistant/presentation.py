"""Stored messages as the user may see them now: tiers, items and progress change over time."""

from collections.abc import Sequence

from sqlalchemy import select

from tangent.assistant.answers import join_claims, list_item_ids
from tangent.assistant.models import AiMessage, Answer, MessageRole
from tangent.assistant.roadmaps import get_duration_sec
from tangent.assistant.schemas import (
    AnswerClaim,
    Citation,
    Message,
    Roadmap,
    RoadmapStep,
    StoredRoadmapStep,
)
from tangent.catalog.cards import load_cards
from tangent.catalog.models import Segment
from tangent.catalog.schemas import Card
from tangent.http.context import UserContext
from tangent.library.models import Interaction, InteractionKind

NO_MATCH_NOTE = "Nothing in the app yet"
UNAVAILABLE_NOTE = "No longer available"
INTRODUCTION_NOTE = "What are you curious about?"
INTRODUCTION_TEXT = (
    "Ask a question or name a topic. Answers come from the podcasts, books, videos and articles "
    "in the app, and show you where to find each point."
)

_UNAVAILABLE_TEXT = "This answer came from sources that were removed or are part of Premium."


class MessagePresenter:
    """Loads what `messages` refer to in a fixed number of queries."""

    def __init__(self, context: UserContext, messages: Sequence[AiMessage]) -> None:
        self._has_premium = context.has_premium
        self._locked_segment_ids = _load_locked_segment_ids(context, messages)
        cards = load_cards(context, {id_ for message in messages for id_ in message.item_ids})
        self._cards = {item_id: card for item_id, card in cards.items() if card.available}
        step_item_ids = {id_ for m in messages if m.roadmap for id_ in m.item_ids}
        self._completed_ids = (
            _load_completed_ids(context, step_item_ids) if step_item_ids else set()
        )

    def list_cards(self, messages: Sequence[Message]) -> list[Card]:
        item_ids = dict.fromkeys(item_id for message in messages for item_id in message.item_ids)
        return [self._cards[item_id] for item_id in item_ids]

    def get_visible_answer(self, stored: AiMessage) -> Answer | None:
        """Return the answer without withdrawn sources and locked claims, if any claim is left."""
        if stored.answer is None:
            return None
        answer = Answer.model_validate(stored.answer)
        answer.related_item_ids = [id_ for id_ in answer.related_item_ids if id_ in self._cards]
        answer.claims = [
            claim
            for claim in answer.claims
            if (self._has_premium or not claim.is_locked)
            and all(
                source.item_id in self._cards and source.segment_id not in self._locked_segment_ids
                for source in claim.sources
            )
        ]
        return answer if answer.claims else None

    def build_message(self, stored: AiMessage) -> Message:
        message = Message(
            id=stored.id,
            role=stored.role,
            refine=stored.refine,
            created_at=stored.created_at,
            text=stored.text,
            suggestions=stored.suggestions,
            roadmap_title=stored.roadmap_title,
        )
        if stored.roadmap:
            message.roadmap = self._build_steps(stored)
            message.item_ids = [item_id for step in message.roadmap for item_id in step.item_ids]
        elif answer := self.get_visible_answer(stored):
            _fill_answer(message, answer)
        elif stored.answer:
            message.note, message.text = UNAVAILABLE_NOTE, _UNAVAILABLE_TEXT
        elif stored.role is MessageRole.ASSISTANT:
            message.note = INTRODUCTION_NOTE if stored.text == INTRODUCTION_TEXT else NO_MATCH_NOTE
        return message

    def build_roadmap(self, stored: AiMessage) -> Roadmap:
        steps = self._build_steps(stored)
        return Roadmap(
            id=stored.id,
            thread_id=stored.thread_id,
            title=stored.roadmap_title or "",
            created_at=stored.created_at,
            steps=steps,
            completed_step_count=sum(step.completed for step in steps),
            total_duration_sec=sum(step.duration_sec for step in steps),
            cards=[self._cards[item_id] for step in steps for item_id in step.item_ids],
        )

    def _build_steps(self, stored: AiMessage) -> list[RoadmapStep]:
        """Return the steps whose items are still published, numbered again."""
        steps: list[RoadmapStep] = []
        for step in map(StoredRoadmapStep.model_validate, stored.roadmap or []):
            if item_ids := [item_id for item_id in step.item_ids if item_id in self._cards]:
                steps.append(
                    RoadmapStep(
                        step=len(steps) + 1,
                        title=step.title,
                        item_ids=item_ids,
                        duration_sec=sum(get_duration_sec(self._cards[id_]) for id_ in item_ids),
                        completed=self._completed_ids.issuperset(item_ids),
                    )
                )
        return steps


def _fill_answer(message: Message, answer: Answer) -> None:
    citations: dict[tuple[str, str | None, float | None], Citation] = {}
    for claim in answer.claims:
        numbers = set()
        for source in claim.sources:
            citation = Citation(number=len(citations) + 1, **dict(source))
            position = (source.item_id, source.segment_id, source.start_sec)
            numbers.add(citations.setdefault(position, citation).number)
        message.claims.append(
            AnswerClaim(
                text=claim.text,
                citation_numbers=sorted(numbers),
                starts_paragraph=claim.starts_paragraph,
            )
        )
    message.text = join_claims(answer.claims)
    message.item_ids = list_item_ids(answer)
    message.citations = list(citations.values())
    message.can_shorten = len(answer.claims) > 1
    message.can_deepen = answer.can_deepen
    message.aspects = answer.aspects


def _load_locked_segment_ids(context: UserContext, messages: Sequence[AiMessage]) -> set[str]:
    """Return the cited segments that the user may not read now, such as newly Premium ones."""
    if context.has_premium:
        return set()
    answers = [Answer.model_validate(message.answer) for message in messages if message.answer]
    cited_ids = {s.segment_id for answer in answers for c in answer.claims for s in c.sources}
    query = select(Segment.id).where(Segment.id.in_(cited_ids), Segment.locked)
    return set(context.session.scalars(query)) if cited_ids else set()


def _load_completed_ids(context: UserContext, item_ids: set[str]) -> set[str]:
    query = select(Interaction.item_id).where(
        Interaction.user_id == context.user.id,
        Interaction.item_id.in_(item_ids),
        Interaction.kind == InteractionKind.COMPLETE,
        Interaction.active,
    )
    return set(context.session.scalars(query))
