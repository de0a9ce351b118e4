"""Classification of an item into the catalog's topics, by keyword evidence."""

import math
from collections import Counter
from collections.abc import Sequence

from tangent.generation.boilerplate import extract_content_sentences
from tangent.generation.topic_vocabulary import CATEGORY_TOPICS, TOPIC_KEYWORDS
from tangent.text.terms import extract_terms

MAX_TOPIC_COUNT = 3
# Assigned when nothing indicates a topic, because an item without one matches no interest.
DEFAULT_TOPIC = "culture"
_TITLE_WEIGHT = 3
_CATEGORY_SCORE = 1.5
# A further topic needs this share of the best topic's score.
_MIN_SCORE_RATIO = 0.55

_TOPIC_TERMS = {topic: set(extract_terms(words)) for topic, words in TOPIC_KEYWORDS.items()}


def classify_topics(title: str, text: str, categories: Sequence[str] = ()) -> list[str]:
    """Return 1 to `MAX_TOPIC_COUNT` topic ids, best first."""
    term_counts = Counter(extract_terms(" ".join(extract_content_sentences(text))))
    term_counts.update(extract_terms(title) * _TITLE_WEIGHT)
    category_topics = _find_category_topics(categories)
    scores = {
        topic: sum(math.sqrt(term_counts[term]) for term in terms)
        + _CATEGORY_SCORE * (topic in category_topics)
        for topic, terms in _TOPIC_TERMS.items()
    }
    ranked_topics = sorted(scores, key=lambda topic: -scores[topic])[:MAX_TOPIC_COUNT]
    best_score = scores[ranked_topics[0]]
    if best_score == 0:
        return [DEFAULT_TOPIC]
    return [topic for topic in ranked_topics if scores[topic] >= _MIN_SCORE_RATIO * best_score]


def _find_category_topics(categories: Sequence[str]) -> set[str]:
    terms = set(extract_terms(" ".join(categories)))
    names = {category.lower() for category in categories}
    return {topic for topic, keywords in _TOPIC_TERMS.items() if keywords & terms} | {
        topic for name, topic in CATEGORY_TOPICS.items() if name in names
    }
