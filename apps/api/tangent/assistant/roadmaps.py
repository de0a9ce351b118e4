"""Planning of roadmaps: relevant items, ordered from overview to depth."""

from collections.abc import Sequence
from itertools import cycle
from typing import NamedTuple

from tangent.assistant.evidence import (
    MAX_SUBJECT_WORD_COUNT,
    Evidence,
    find_lead_evidence,
    name_subject,
)
from tangent.assistant.relevance import select_sources
from tangent.assistant.schemas import StoredRoadmapStep
from tangent.catalog.cards import load_cards
from tangent.catalog.schemas import Card
from tangent.catalog.service import get_item, list_related_cards
from tangent.catalog.types import ItemType
from tangent.http.context import UserContext
from tangent.search.postings import IndexReader
from tangent.search.ranking import Hit, rank_items
from tangent.text.sentences import count_words

MIN_STEP_COUNT = 3

_MIN_BM25_RATIO = 0.6
_MIN_MENTION_COVERAGE = 0.85
_DEPTH_BY_TYPE = {ItemType.WIKI: 0, ItemType.VIDEO: 1, ItemType.PODCAST: 2, ItemType.BOOK: 3}
_OVERVIEW_LABEL = "Start here"
# The steps of one type take these labels in turn.
_LABELS_BY_TYPE = {
    ItemType.WIKI: ("Key idea", "Next idea", "Related idea"),
    ItemType.VIDEO: ("See it explained", "Another angle", "Keep watching"),
    ItemType.PODCAST: ("Listen in", "Hear more", "Keep listening"),
    ItemType.BOOK: ("Go deeper", "Go further", "Read on", "Round it off"),
}


class RoadmapPlan(NamedTuple):
    title: str
    steps: list[StoredRoadmapStep]


def plan_roadmap(context: UserContext, reader: IndexReader, topic: str) -> RoadmapPlan | None:
    """Return a roadmap for `topic`, or None when the catalog has too few items about it."""
    evidence = find_lead_evidence(reader, topic)
    if not evidence.has_answer:
        return None
    hits = select_sources(_select_substantial_hits(reader, evidence))
    cards_by_id = load_cards(context, [hit.item_id for hit in hits])
    overview = cards_by_id[_select_overview(hits).item_id]
    cards = [overview, *(cards_by_id[hit.item_id] for hit in hits if hit.item_id != overview.id)]
    if len(cards) < MIN_STEP_COUNT:
        connected = list_related_cards(context, get_item(context.session, hits[0].item_id))
        cards = [*cards, *(card for card in connected if card not in cards)][:MIN_STEP_COUNT]
    if len(cards) < MIN_STEP_COUNT:
        return None
    cards[1:] = sorted(cards[1:], key=lambda card: _DEPTH_BY_TYPE[card.type])
    steps = [
        StoredRoadmapStep(step=number, title=f"{label}: {card.title}", item_ids=[card.id])
        for number, (label, card) in enumerate(zip(_list_labels(cards), cards, strict=True), 1)
    ]
    return RoadmapPlan(_build_title(name_subject(evidence, topic)), steps)


def get_duration_sec(card: Card) -> int:
    """Return the reading time of a book or an article, and the playing time of anything else."""
    is_text = card.type in (ItemType.BOOK, ItemType.WIKI)
    read_sec = (card.read_minutes or 0) * 60
    return (read_sec if is_text else card.duration_sec) or card.duration_sec or read_sec


def _select_substantial_hits(reader: IndexReader, evidence: Evidence) -> list[Hit]:
    """Return the hits worth a step. Lesser mentions only fill a roadmap up to its minimum."""
    best = evidence.hits[0]
    substantial = [
        hit
        for hit in evidence.hits
        if not evidence.terms or hit.bm25_score >= _MIN_BM25_RATIO * best.bm25_score
    ]
    if len(substantial) >= MIN_STEP_COUNT:
        return substantial
    mentions = [
        hit
        for hit in rank_items(reader, evidence.terms)
        if hit.sentence_coverage.max(initial=0) >= _MIN_MENTION_COVERAGE
    ]
    hits_by_id = {hit.item_id: hit for hit in (*substantial, *mentions)}
    return list(hits_by_id.values())[:MIN_STEP_COUNT]


def _select_overview(hits: Sequence[Hit]) -> Hit:
    """Prefer a short item that is named after the subject, and then the lightest format."""
    return min(
        hits,
        key=lambda hit: (
            hit.item_type is ItemType.BOOK,
            hit.title_coverage == 0,
            _DEPTH_BY_TYPE[hit.item_type],
        ),
    )


def _list_labels(cards: Sequence[Card]) -> list[str]:
    labels_by_type = {item_type: cycle(labels) for item_type, labels in _LABELS_BY_TYPE.items()}
    return [_OVERVIEW_LABEL, *(next(labels_by_type[card.type]) for card in cards[1:])]


def _build_title(subject: str) -> str:
    title = subject[:1].upper() + subject[1:]
    return f"{title} from scratch" if count_words(subject) <= MAX_SUBJECT_WORD_COUNT else title
