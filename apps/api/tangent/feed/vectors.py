"""Computes an item's stored features from its text and topics."""

import math
import zlib
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence

import numpy as np
from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem, Segment
from tangent.catalog.topics import TOPIC_NAMES
from tangent.catalog.types import SegmentKind
from tangent.feed.models import ItemVector
from tangent.text.terms import extract_terms

# These three constants and the order of `TOPIC_NAMES` define the stored format.
TERMS_PER_ITEM = 64
TERM_BUCKET_COUNT = 2**16
TERM_DTYPE = np.dtype([("bucket", "<u2"), ("weight", "<f2")])

TITLE_WEIGHT = 4
SUMMARY_WEIGHT = 2
# Speech is long and repetitive, so a transcript word counts for less than a written one.
TRANSCRIPT_WEIGHT = 0.25

TOPIC_BITS = {topic_id: 1 << index for index, topic_id in enumerate(TOPIC_NAMES)}


def build_topic_mask(topic_ids: Iterable[str]) -> int:
    return sum(TOPIC_BITS[topic_id] for topic_id in set(topic_ids))


def encode_terms(item: ContentItem, segments: Sequence[Segment]) -> bytes:
    """Return the item's most frequent terms, hashed to buckets and padded with zero weights."""
    transcript_texts: list[str] = []
    written_texts: list[str] = []
    for segment in segments:
        is_transcript = segment.kind is SegmentKind.TRANSCRIPT_LINE
        texts = transcript_texts if is_transcript else written_texts
        texts.append(f"{segment.title or ''} {segment.body}")

    bucket_frequencies: defaultdict[int, float] = defaultdict(float)
    for text, weight in (
        (item.title, TITLE_WEIGHT),
        (f"{item.teaser_text} {item.summary}", SUMMARY_WEIGHT),
        (" ".join(written_texts), 1),
        (" ".join(transcript_texts), TRANSCRIPT_WEIGHT),
    ):
        for term, count in Counter(extract_terms(text)).items():
            # Bucket 0 is reserved for padding.
            bucket = 1 + zlib.crc32(term.encode()) % (TERM_BUCKET_COUNT - 1)
            bucket_frequencies[bucket] += count * weight

    most_frequent = sorted(bucket_frequencies.items(), key=lambda pair: -pair[1])[:TERMS_PER_ITEM]
    terms = np.zeros(TERMS_PER_ITEM, TERM_DTYPE)
    terms[: len(most_frequent)] = [
        (bucket, math.sqrt(frequency)) for bucket, frequency in most_frequent
    ]
    return terms.tobytes()


def store_item_vector(session: Session, item: ContentItem, segments: Sequence[Segment]) -> None:
    session.merge(
        ItemVector(
            item_number=item.number,
            topic_mask=build_topic_mask(item.topics),
            terms=encode_terms(item, segments),
            has_stale_relations=True,
        )
    )
