"""Synthetic sources whose subjects use disjoint vocabulary."""

from itertools import islice, permutations

from tangent.catalog.types import ItemType
from tangent.generation.types import SourceContent, TextSection, TranscriptLine

LINE_DURATION_SEC = 5
SUBJECT_NOUNS = {
    "astronomy": ["telescope", "galaxy", "comet", "orbit", "nebula", "planet"],
    "baking": ["dough", "oven", "crust", "flour", "yeast", "loaf"],
    "sailing": ["harbor", "anchor", "mast", "rudder", "keel", "tide"],
}


def build_sentences(subject, count=40):
    """Return distinct, self-contained sentences of 13 words; `count` is at most 120."""
    return [
        f"A {first} is more than a {second} when the {third} is near enough."
        for first, second, third in islice(permutations(SUBJECT_NOUNS[subject], 3), count)
    ]


def build_recording(texts=None, **fields):
    texts = [s for name in SUBJECT_NOUNS for s in build_sentences(name)] if texts is None else texts
    transcript = [
        TranscriptLine(start_sec=index * LINE_DURATION_SEC, text=text)
        for index, text in enumerate(texts)
    ]
    defaults = {"type": ItemType.PODCAST, "title": "Three subjects", "transcript": transcript}
    return SourceContent(**{**defaults, **fields})


def build_book(sentence_count=100):
    sections = [
        TextSection(title=name.title(), body=" ".join(build_sentences(name, sentence_count)))
        for name in SUBJECT_NOUNS
    ]
    return SourceContent(type=ItemType.BOOK, title="Three subjects", sections=sections)


def build_article():
    introduction = (
        "A **comet** (from the Greek for long hair) is an icy body in orbit around the Sun. "
        "Astronomers track each one by telescope."
    )
    sections = [
        TextSection(title=None, body=introduction, level=1),
        TextSection(title="Tail", body="The tail points away from the Sun."),
    ]
    return SourceContent(type=ItemType.WIKI, title="Comet", sections=sections)


def filter_kind(content, kind):
    return [segment for segment in content.segments if segment.kind == kind]
