"""Composition and refinement of answers. Nothing here writes to the database."""

from collections.abc import Sequence

from tangent.assistant.evidence import (
    Evidence,
    build_focus,
    find_evidence,
    find_focused_evidence,
)
from tangent.assistant.generator import AnswerGenerator, AnswerRequest, GeneratedClaim
from tangent.assistant.models import Answer, Claim, ClaimSource
from tangent.assistant.passages import Passage
from tangent.assistant.questions import select_specific_terms
from tangent.assistant.selection import select_aspects, select_passages
from tangent.catalog.types import ItemType
from tangent.errors import ConflictError, UnavailableError
from tangent.search.postings import IndexReader

_MAX_PASSAGE_COUNT = 8
_MAX_DEEPENED_CLAIM_COUNT = 13


def compose_answer(
    generator: AnswerGenerator,
    evidence: Evidence,
    question: str,
    earlier: Sequence[Claim] = (),
) -> Answer | None:
    """Return an answer that does not repeat `earlier`, or None when `evidence` has none."""
    passages = select_passages(evidence, earlier, _MAX_PASSAGE_COUNT) if evidence.has_answer else []
    if not passages:
        return None
    focus_item_ids = list(dict.fromkeys(passage.item_id for passage in passages))
    focus = build_focus(evidence, question, focus_item_ids)
    request = AnswerRequest(question, focus.subject, passages, join_claims(earlier))
    claims = _validate_claims(generator.generate_answer(request), passages)
    cited_titles = {s.section_title for claim in (*earlier, *claims) for s in claim.sources}
    deeper_passages = select_passages(evidence, [*earlier, *claims], len(ItemType))
    return Answer(
        question=question,
        question_focus=evidence.focus,
        follow_up_focus=focus,
        claims=claims,
        related_item_ids=_select_related_item_ids(evidence, [*passages, *deeper_passages], claims),
        aspects=select_aspects(evidence, focus_item_ids, cited_titles),
        can_deepen=bool(deeper_passages),
    )


def shorten_answer(answer: Answer) -> Answer:
    """Keep the first half of the claims."""
    if len(answer.claims) < 2:
        raise ConflictError("cannot_shorten", "This answer is already as short as it can be.")
    claims = answer.claims[: len(answer.claims) // 2]
    return answer.model_copy(update={"claims": claims, "can_deepen": True})


def deepen_answer(reader: IndexReader, generator: AnswerGenerator, answer: Answer) -> Answer:
    """Continue `answer` with a paragraph from passages that it does not cite."""
    if answer.question_focus:
        evidence = find_focused_evidence(reader, answer.question, answer.question_focus)
    else:
        evidence = find_evidence(reader, answer.question)
    addition = None
    if len(answer.claims) < _MAX_DEEPENED_CLAIM_COUNT:
        addition = compose_answer(generator, evidence, answer.question, answer.claims)
    if addition is None:
        raise ConflictError("cannot_deepen", "That’s everything in the app on this for now.")
    addition.claims[0].starts_paragraph = bool(answer.claims)
    claims = [*answer.claims, *addition.claims]
    can_deepen = addition.can_deepen and len(claims) < _MAX_DEEPENED_CLAIM_COUNT
    changes = {"claims": claims, "aspects": addition.aspects, "can_deepen": can_deepen}
    return answer.model_copy(update=changes)


def join_claims(claims: Sequence[Claim]) -> str:
    return "".join(("\n\n" if c.starts_paragraph else " ") + c.text for c in claims).lstrip()


def list_item_ids(answer: Answer) -> list[str]:
    cited_ids = [source.item_id for claim in answer.claims for source in claim.sources]
    return list(dict.fromkeys([*cited_ids, *answer.related_item_ids]))


def _validate_claims(generated: list[GeneratedClaim], passages: list[Passage]) -> list[Claim]:
    """Drop citations of unknown passages, and claims that are left without any."""
    passages_by_id = {passage.id: passage for passage in passages}
    has_locked_passage = any(passage.sentence.is_locked for passage in passages)
    unlocked_texts = {passage.text for passage in passages if not passage.sentence.is_locked}
    claims = []
    for claim in generated:
        sources = [
            ClaimSource(
                item_id=passage.item_id, sentence_id=passage.id, **passage.sentence._asdict()
            )
            for passage_id in claim.passage_ids
            if (passage := passages_by_id.get(passage_id))
        ]
        # A generator may draw on any passage, whichever ones it cites.
        is_locked = has_locked_passage and claim.text not in unlocked_texts
        if sources:
            claims.append(Claim(text=claim.text, sources=sources, is_locked=is_locked))
    if not claims:
        raise UnavailableError("answer_failed", "We couldn’t write an answer. Please try again.")
    return claims


def _select_related_item_ids(
    evidence: Evidence, passages: list[Passage], claims: list[Claim]
) -> list[str]:
    """Return the best item of each type, so that the cards mix types whatever the claims cite."""
    cited_ids = {source.item_id for claim in claims for source in claim.sources}
    ids_by_type: dict[str, str] = {}
    for passage in sorted(passages, key=lambda passage: passage.item_id not in cited_ids):
        ids_by_type.setdefault(passage.item_type, passage.item_id)
    # An item named after the subject is relevant even when it has nothing to quote.
    for hit in evidence.hits:
        if evidence.lead_count == 1 and hit.title_terms >= select_specific_terms(evidence.terms):
            ids_by_type.setdefault(hit.item_type, hit.item_id)
    return list(ids_by_type.values())
