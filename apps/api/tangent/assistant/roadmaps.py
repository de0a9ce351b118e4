"""Planning of roadmaps: relevant items, ordered from overview to depth."""

from collections.abc import Sequence
from typing import NamedTuple

from tangent.assistant.evidence import MAX_SUBJECT_WORD_COUNT, find_evidence, name_subject
from tangent.assistant.relevance import select_sources
from tangent.assistant.schemas import StoredRoadmapStep
from tangent.catalog.cards import load_cards
from tangent.catalog.schemas import Card
from tangent.catalog.service import get_item, list_related_cards
from tangent.catalog.types import ItemType
from tangent.http.context import UserContext
from tangent.search.postings import IndexReader
from tangent.text.sentences import count_words

MIN_STEP_COUNT = 3

_DEPTH_BY_TYPE = {ItemType.WIKI: 0, ItemType.VIDEO: 1, ItemType.PODCAST: 2, ItemType.BOOK: 3}
_MIDDLE_STAGES = ("Build the basics", "See another angle", "Connect the ideas", "Branch out")


class RoadmapPlan(NamedTuple):
    title: str
    steps: list[StoredRoadmapStep]


def plan_roadmap(context: UserContext, reader: IndexReader, topic: str) -> RoadmapPlan | None:
    """Return a roadmap for `topic`, or None when the catalog has too few items about it."""
    evidence = find_evidence(reader, topic)
    if not evidence.is_confident:
        return None
    item_ids = [hit.item_id for hit in select_sources(evidence.hits)]
    cards_by_id = load_cards(context, item_ids)
    cards = _order_by_depth([cards_by_id[item_id] for item_id in item_ids])
    if len(cards) < MIN_STEP_COUNT:
        related = list_related_cards(context, get_item(context.session, item_ids[0]))
        cards = [*cards, *(card for card in related if card.id not in item_ids)][:MIN_STEP_COUNT]
    if len(cards) < MIN_STEP_COUNT:
        return None
    stages = ["Start here", *_MIDDLE_STAGES[: len(cards) - 2], "Go deeper", "Go further"]
    steps = [
        StoredRoadmapStep(step=number, title=f"{stage}: {card.title}", item_ids=[card.id])
        for number, (stage, card) in enumerate(zip(stages, cards, strict=False), start=1)
    ]
    return RoadmapPlan(_build_title(name_subject(evidence, topic)), steps)


def get_duration_sec(card: Card) -> int:
    """Return the reading time of a book or an article, and the playing time of anything else."""
    is_text = card.type in (ItemType.BOOK, ItemType.WIKI)
    read_sec = (card.read_minutes or 0) * 60
    return (read_sec if is_text else card.duration_sec) or card.duration_sec or read_sec


def _order_by_depth(cards: Sequence[Card]) -> list[Card]:
    """Order `cards`, which arrive best first: the lighter half of them opens the roadmap."""
    overview = min(cards[:2], key=lambda card: _DEPTH_BY_TYPE[card.type])
    others = [card for card in cards if card is not overview]
    core, periphery = others[:MIN_STEP_COUNT], others[MIN_STEP_COUNT:]
    return [overview, *sorted(core, key=_get_depth), *sorted(periphery, key=_get_depth)]


def _get_depth(card: Card) -> tuple[int, int]:
    return _DEPTH_BY_TYPE[card.type], get_duration_sec(card)


def _build_title(subject: str) -> str:
    title = subject[:1].upper() + subject[1:]
    return f"{title} from scratch" if count_words(subject) <= MAX_SUBJECT_WORD_COUNT else title
