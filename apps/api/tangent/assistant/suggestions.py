"""Suggested prompts, built from the titles of items and checked against the index."""

import random
import re
from collections import Counter
from collections.abc import Iterator
from itertools import islice
from typing import Any

from sqlalchemy import Row, String, cast, false, or_
from sqlalchemy.orm import Session

from tangent.assistant.evidence import find_focused_evidence, find_lead_evidence
from tangent.assistant.models import Focus
from tangent.assistant.roadmaps import plan_roadmap
from tangent.assistant.schemas import Suggestion, SuggestionList
from tangent.assistant.selection import select_aspects
from tangent.catalog.cards import CARD_QUERY, build_card
from tangent.catalog.models import ContentItem
from tangent.catalog.service import get_catalog_revision, get_published_item
from tangent.catalog.topics import TOPIC_NAMES
from tangent.catalog.types import ItemType
from tangent.http.context import UserContext
from tangent.search.models import SENTENCE_ID_STRIDE
from tangent.search.postings import IndexReader
from tangent.search.ranking import load_sentences

CardRow = Row[*tuple[Any, ...]]

ITEM_OVERVIEW_PROMPT = "What are the main ideas?"

_PROMPT_COUNT = 4
_ROADMAP_TOPIC_COUNT = 3
_CANDIDATE_COUNT = 40
_OPENING_SENTENCE_COUNT = 20
_MAX_ATTEMPT_COUNT = 12
_PREFERRED_TITLE_LENGTH = 40
_QUESTION_TITLE_PATTERN = re.compile(r"(?:How|Why|What|Where|When|Who) ")


class PromptCache:
    """The checked prompt of each item and tier, until the catalog changes."""

    def __init__(self) -> None:
        self._state: tuple[int, dict[tuple[int, bool], str | None]] = (0, {})

    def get_prompts(self, session: Session) -> dict[tuple[int, bool], str | None]:
        revision, state = get_catalog_revision(session), self._state
        if state[0] != revision:
            state = self._state = (revision, {})
        return state[1]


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
    prompts = context.runtime.get_instance(PromptCache).get_prompts(context.session)
    suggestions: dict[str, Suggestion] = {}
    for item in islice(_generate_candidates(context), _MAX_ATTEMPT_COUNT):
        key = (item.number, reader.include_locked)
        if key not in prompts:
            prompts[key] = _build_answerable_prompt(reader, item)
        if (text := prompts[key]) and text not in suggestions:
            suggestions[text] = Suggestion(text=text, card=build_card(context, item))
        if len(suggestions) == count:
            break
    return list(suggestions.values())


def _suggest_item_prompts(
    context: UserContext, reader: IndexReader, item_id: str
) -> list[Suggestion]:
    item = get_published_item(context.session, item_id)
    focus = Focus(subject=item.title, item_numbers=[item.number])
    evidence = find_focused_evidence(reader, ITEM_OVERVIEW_PROMPT, focus)
    if not evidence.has_answer:
        return []
    aspects = select_aspects(evidence, {item.id}, excluded_titles=())
    prompts = [ITEM_OVERVIEW_PROMPT, *(f"Explain “{aspect}”" for aspect in aspects)]
    card = build_card(context, item)
    return [Suggestion(text=text, card=card) for text in prompts[:_PROMPT_COUNT]]


def _generate_candidates(context: UserContext) -> Iterator[CardRow]:
    """Yield recent items in the user's interests, then the others."""
    recent = (
        CARD_QUERY.where(ContentItem.revision > 0, ContentItem.withdrawn_at.is_(None))
        .order_by(ContentItem.revision.desc())
        .limit(_CANDIDATE_COUNT)
    )
    topics = cast(ContentItem.topics, String)
    has_interest = or_(false(), *(topics.contains(f'"{t}"') for t in context.user.interests))
    for query in (recent.where(has_interest), recent.where(~has_interest)):
        items = list(context.session.execute(query))
        # The selection is stable for a day, and differs between users.
        random.Random(f"{context.user.id}{context.now.date()}").shuffle(items)
        yield from _alternate_types(items)


def _alternate_types(items: list[CardRow]) -> list[CardRow]:
    """Put short titles first, and among them one of each type before a second of any."""
    type_counts: Counter[ItemType] = Counter()
    ranks = {}
    for item in sorted(items, key=lambda item: not _QUESTION_TITLE_PATTERN.match(item.title)):
        ranks[item.id] = (len(item.title) > _PREFERRED_TITLE_LENGTH, type_counts[item.type])
        type_counts[item.type] += 1
    return sorted(items, key=lambda item: ranks[item.id])


def _build_answerable_prompt(reader: IndexReader, item: CardRow) -> str | None:
    text = _build_prompt(reader, item)
    return text if find_lead_evidence(reader, text).has_answer else None


def _build_prompt(reader: IndexReader, item: CardRow) -> str:
    title: str = item.title
    if item.type is ItemType.BOOK:
        return f"What are the key ideas of {title}?"
    if title.endswith("?"):
        return title
    if title.startswith("How to "):
        return f"Teach me {title[0].lower()}{title[1:]}"
    if _QUESTION_TITLE_PATTERN.match(title):
        return f"Explain {title[0].lower()}{title[1:]}"
    if item.type is ItemType.WIKI and (question := _build_definition_question(reader, item)):
        return question
    return f"Explain “{title}”"


def _build_definition_question(reader: IndexReader, item: CardRow) -> str | None:
    """Turn an article's opening, "A black hole is ...", into "What is a black hole?"."""
    first_id = item.number * SENTENCE_ID_STRIDE
    sentences = load_sentences(reader, range(first_id, first_id + _OPENING_SENTENCE_COUNT))
    text = " ".join(sentence.text for _, sentence in sorted(sentences.items()))
    pattern = rf"((?:an? |the )?{re.escape(item.title)})(?: \(.*?\)|,[^,]*,)? (is|are|was|were) "
    match = re.match(pattern, text, re.IGNORECASE)
    if match is None:
        return None
    subject, verb = match.groups()
    first_word = subject.split()[0].lower()
    # Only a use in the middle of a sentence tells "spaced repetition" from "Roman concrete".
    if f" {first_word} " in text:
        return f"What {verb} {subject[0].lower()}{subject[1:]}?"
    return f"Tell me about {subject}"
