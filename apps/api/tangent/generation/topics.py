"""Classification of an item into the catalog's topics, by keyword evidence."""

import re
from collections import Counter
from collections.abc import Sequence

from tangent.generation.boilerplate import extract_content_sentences
from tangent.generation.topic_vocabulary import CATEGORY_TOPICS, TOPIC_KEYWORDS

MAX_TOPIC_COUNT = 3
# Assigned when nothing indicates a topic, because an item without one matches no interest.
DEFAULT_TOPIC = "culture"
_COMMON_WORD_WEIGHT = 0.35
_TITLE_WORD_WEIGHT = 3
# Counts in a longer text are scaled to this length, so that passing mentions do not add up.
_REFERENCE_WORD_COUNT = 2000
# Shared among the topics that the categories name: a show in many categories says little.
_CATEGORY_SCORE = 1.0
_HOW_TO_SCORE = 0.4
# A full text scores many times more than a description, so the bonus is a share of its best score.
_HOW_TO_FULL_TEXT_RATIO = 0.6
# A further topic needs this score, and this share of the best topic's score.
_MIN_FURTHER_SCORE = 0.6
_MIN_FURTHER_RATIO = 0.55

_WORD = re.compile(r"[a-z]+")
# "The art of war" and "state of the art" are not about art.
_IDIOM = re.compile(r"\bart of\b|\bstate.of.the.art\b")
_PLURAL_ENDING = re.compile(r"(?<=\w\w)(?:ies|s)$")


def _count_words(text: str) -> Counter[str]:
    """Count the words of `text`, with a plural and its singular under one key."""
    counts: Counter[str] = Counter()
    for word, count in Counter(_WORD.findall(_IDIOM.sub(" ", text.lower()))).items():
        counts[_PLURAL_ENDING.sub(lambda match: "" if match[0] == "s" else "y", word)] += count
    return counts


_KEYWORD_WEIGHTS = {
    topic: dict.fromkeys(_count_words(common), _COMMON_WORD_WEIGHT)
    | dict.fromkeys(_count_words(specific), 1.0)
    for topic, (specific, common) in TOPIC_KEYWORDS.items()
}


def classify_topics(
    title: str, text: str, categories: Sequence[str] = (), full_text: str = ""
) -> list[str]:
    """Return 1 to `MAX_TOPIC_COUNT` topic ids, best first.

    `text` is a description, which may contain boilerplate. `full_text` is the content itself.
    """
    scores = _score_texts(title, [" ".join(extract_content_sentences(text)), full_text])
    category_topics = _find_category_topics(categories)
    for topic in category_topics:
        scores[topic] += _CATEGORY_SCORE / len(category_topics)
    if title.lower().startswith("how to "):
        full_text_bonus = _HOW_TO_FULL_TEXT_RATIO * max(scores.values()) if full_text else 0
        scores["self-improvement"] += max(_HOW_TO_SCORE, full_text_bonus)
    best_topic, *further_topics = sorted(scores, key=lambda topic: -scores[topic])[:MAX_TOPIC_COUNT]
    if scores[best_topic] == 0:
        return [DEFAULT_TOPIC]
    min_score = max(_MIN_FURTHER_SCORE, _MIN_FURTHER_RATIO * scores[best_topic])
    return [best_topic, *(topic for topic in further_topics if scores[topic] >= min_score)]


def _score_texts(title: str, texts: Sequence[str]) -> dict[str, float]:
    weighted_counts: list[tuple[float, Counter[str]]] = [(_TITLE_WORD_WEIGHT, _count_words(title))]
    for counts in map(_count_words, texts):
        weighted_counts.append((min(1, _REFERENCE_WORD_COUNT / max(1, counts.total())), counts))

    def score_word(word: str) -> float:
        count = sum(weight * counts[word] for weight, counts in weighted_counts)
        return 2 * count / (count + 1)

    return {
        topic: sum(weight * score_word(word) for word, weight in weights.items())
        for topic, weights in _KEYWORD_WEIGHTS.items()
    }


def _find_category_topics(categories: Sequence[str]) -> set[str]:
    # A library subject lists subdivisions after its heading: "Natural history--Massachusetts".
    names = {category.partition("--")[0].strip().lower() for category in categories}
    words = _count_words(" ".join(names - CATEGORY_TOPICS.keys()))
    return {
        topic
        for topic, weights in _KEYWORD_WEIGHTS.items()
        if any(weights.get(word) == 1 for word in words)
    } | {topic for name, topic in CATEGORY_TOPICS.items() if name in names}
