"""Suggested prompts, built from the titles of items and checked against the index."""

import random
from collections import Counter
from collections.abc import Iterator
from itertools import islice

from sqlalchemy import String, cast, false, or_

from tangent.assistant.evidence import find_evidence, find_focused_evidence
from tangent.assistant.models import Focus
from tangent.assistant.roadmaps import plan_roadmap
from tangent.assistant.schemas import Suggestion, SuggestionList
from tangent.assistant.selection import select_aspects
from tangent.catalog.cards import CARD_QUERY, build_card
from tangent.catalog.models import ContentItem
from tangent.catalog.schemas import Card
from tangent.catalog.service import get_published_item
from tangent.catalog.topics import TOPIC_NAMES
from tangent.catalog.types import ItemType
from tangent.http.context import UserContext
from tangent.search.postings import IndexReader

ITEM_OVERVIEW_PROMPT = "What are the main ideas?"

_PROMPT_COUNT = 4
_ROADMAP_TOPIC_COUNT = 3
_CANDIDATE_COUNT = 40
_MAX_ATTEMPT_COUNT = 12
_PREFERRED_PROMPT_LENGTH = 48


def list_suggestions(context: UserContext, item_id: str | None) -> SuggestionList:
    reader = IndexReader(context.session, include_locked=context.has_premium)
    if item_id:
        return SuggestionList(
            items=_suggest_item_prompts(context, reader, item_id), roadmap_topics=[]
        )
    topics = [TOPIC_NAMES[topic] for topic in context.user.interests[:_ROADMAP_TOPIC_COUNT]]
    return SuggestionList(
        items=suggest_prompts(context, reader, _PROMPT_COUNT),
        roadmap_topics=[topic for topic in topics if plan_roadmap(context, reader, topic)],
    )


def suggest_prompts(context: UserContext, reader: IndexReader, count: int) -> list[Suggestion]:
    """Return up to `count` prompts that have an answer, from the user's interests if possible."""
    candidates = islice(_generate_candidates(context), _MAX_ATTEMPT_COUNT)
    answerable = (entry for entry in candidates if find_evidence(reader, entry.text).has_answer)
    return list(islice(answerable, count))


def _suggest_item_prompts(
    context: UserContext, reader: IndexReader, item_id: str
) -> list[Suggestion]:
    item = get_published_item(context.session, item_id)
    focus = Focus(subject=item.title, item_numbers=[item.number])
    evidence = find_focused_evidence(reader, ITEM_OVERVIEW_PROMPT, focus)
    if not evidence.has_answer:
        return []
    aspects = select_aspects(evidence, {item.id}, seen_titles=set())
    prompts = [ITEM_OVERVIEW_PROMPT, *(f"Explain “{aspect}”" for aspect in aspects)]
    card = build_card(context, item)
    return [Suggestion(text=text, card=card) for text in prompts[:_PROMPT_COUNT]]


def _generate_candidates(context: UserContext) -> Iterator[Suggestion]:
    """Yield prompts about the user's interests, then about anything."""
    recent = (
        CARD_QUERY.where(ContentItem.revision > 0, ContentItem.withdrawn_at.is_(None))
        .order_by(ContentItem.revision.desc())
        .limit(_CANDIDATE_COUNT)
    )
    topics = cast(ContentItem.topics, String)
    has_interest = or_(false(), *(topics.contains(f'"{t}"') for t in context.user.interests))
    for query in (recent.where(has_interest), recent.where(~has_interest)):
        cards = [build_card(context, row) for row in context.session.execute(query)]
        # The selection is stable for a day, and differs between users.
        random.Random(f"{context.user.id}{context.now.date()}").shuffle(cards)
        prompts = {_build_prompt(card): card for card in cards}
        yield from _alternate_topics([Suggestion(text=t, card=c) for t, c in prompts.items()])


def _alternate_topics(suggestions: list[Suggestion]) -> list[Suggestion]:
    """Put short prompts first, and among them one of each topic before a second of any."""
    topic_counts: Counter[str] = Counter()
    ranks = {}
    for suggestion in suggestions:
        topic = next(iter(suggestion.card.topics), "")
        ranks[suggestion.text] = (
            len(suggestion.text) > _PREFERRED_PROMPT_LENGTH,
            topic_counts[topic],
        )
        topic_counts[topic] += 1
    return sorted(suggestions, key=lambda suggestion: ranks[suggestion.text])


def _build_prompt(card: Card) -> str:
    title = card.title
    if title.endswith("?"):
        return title
    if title.startswith("How to "):
        return f"{title}?"
    if card.type is ItemType.BOOK:
        return f"What are the key ideas of {title}?"
    if card.type is ItemType.WIKI:
        return f"Tell me about {title}"
    return f"Explain “{title}”"
