"""The `AnswerGenerator` interface and its built-in implementation."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from tangent.assistant.passages import Passage
from tangent.text.sentences import count_words

MAX_CLAIM_COUNT = 4

_MIN_CLAIM_COUNT = 2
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
        claims: list[GeneratedClaim] = []
        word_count = 0
        for passage in request.passages[:MAX_CLAIM_COUNT]:
            word_count += count_words(passage.text)
            if word_count > _MAX_WORD_COUNT and len(claims) >= _MIN_CLAIM_COUNT:
                break
            claims.append(GeneratedClaim(passage.text, [passage.id]))
        return claims
