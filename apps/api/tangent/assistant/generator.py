"""The `AnswerGenerator` interface and its built-in implementation."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from tangent.assistant.passages import Passage
from tangent.text.sentences import count_words

MAX_CLAIM_COUNT = 4

_MAX_WORD_COUNT = 105


@dataclass(frozen=True, slots=True)
class AnswerRequest:
    question: str
    # The subject of the conversation, which a follow-up may refer to as "it".
    subject: str
    # At least one, in the order of a good answer. The user's tier may read all of them.
    passages: Sequence[Passage]
    # For a deeper answer, the text that the new claims continue.
    earlier_text: str


@dataclass(frozen=True, slots=True)
class GeneratedClaim:
    text: str
    passage_ids: Sequence[int]


class AnswerGenerator(Protocol):
    def generate_answer(self, request: AnswerRequest) -> list[GeneratedClaim]:
        """Return ordered claims. One that cites no passage of `request` is dropped."""


class ExtractiveAnswerGenerator:
    """Quotes the leading passages, and needs no model."""

    def generate_answer(self, request: AnswerRequest) -> list[GeneratedClaim]:
        lead, *points = request.passages[:MAX_CLAIM_COUNT]
        while (
            len(points) > 1
            and sum(count_words(passage.text) for passage in (lead, *points)) > _MAX_WORD_COUNT
        ):
            points.pop()
        # Points from one item read best in the order that their author gave them.
        item_ids = [point.item_id for point in points]
        points.sort(key=lambda point: (item_ids.index(point.item_id), point.id))
        return [GeneratedClaim(passage.text, [passage.id]) for passage in (lead, *points)]
