"""Writes to the search index, inside the caller's transaction.

An item has hundreds of distinct terms, so the statements here are SQLite text run through the
driver's `executemany`, which avoids SQLAlchemy's per-row parameter processing.
"""

import json
from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import chain

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import Connection, delete, insert, select
from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem, Segment
from tangent.search.documents import Document, build_document
from tangent.search.models import (
    ITEM_TYPE_CODES,
    ITEMS_PER_BLOCK,
    LAYOUT_DTYPE,
    POSTING_DTYPE,
    SENTENCE_ID_STRIDE,
    SIGNATURE_DTYPE,
    TERM_ID_DTYPE,
    SearchDocument,
    SearchSentence,
)
from tangent.search.start_times import assign_start_times
from tangent.text.terms import extract_terms

_TITLE_WEIGHT = 3
_SIGNATURE_SIZE = 100
_MAX_COUNT = np.iinfo(np.uint16).max

_SELECT_TERMS = "SELECT text, id FROM search_terms WHERE text IN (SELECT value FROM json_each(?))"
_INSERT_TERMS = "INSERT INTO search_terms (text) SELECT value FROM json_each(?) RETURNING text, id"
_APPEND_POSTINGS = """
    INSERT INTO search_posting_lists (block, term_id, postings) VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET postings = CAST(postings || excluded.postings AS BLOB)"""
_SELECT_POSTINGS = """
    SELECT term_id, postings FROM search_posting_lists
    WHERE block = ? AND term_id IN (SELECT value FROM json_each(?))"""
_REPLACE_POSTINGS = "UPDATE search_posting_lists SET postings = ? WHERE block = ? AND term_id = ?"
_ADD_TO_BLOCK = """
    INSERT INTO search_blocks (block, item_count, free_length, full_length) VALUES (?, ?, ?, ?)
    ON CONFLICT DO UPDATE SET item_count = item_count + excluded.item_count,
        free_length = free_length + excluded.free_length,
        full_length = full_length + excluded.full_length"""
_INSERT_SENTENCE = """
    INSERT INTO search_sentences (id, text, is_locked, is_heading, is_key, segment_id,
        segment_kind, start_sec, chapter_number, section_title)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)"""


def index_item(session: Session, item: ContentItem, segments: Sequence[Segment]) -> None:
    """Add `item` to the index, replacing any earlier version of it."""
    remove_item(session, item)
    add_documents(session, [build_document(item, segments)])


def add_documents(session: Session, documents: Iterable[Document]) -> None:
    """Add items that are not in the index. A batch writes each posting list only once."""
    connection = session.connection()
    posting_lists: dict[tuple[int, int], bytearray] = defaultdict(bytearray)
    size = POSTING_DTYPE.itemsize
    for document in documents:
        block = document.item_number // ITEMS_PER_BLOCK
        term_ids, postings = _store_document(connection, document)
        data = postings.tobytes()
        for offset, term_id in zip(range(0, len(data), size), term_ids, strict=True):
            posting_lists[block, term_id] += data[offset : offset + size]
    if posting_lists:
        rows = [(*key, data) for key, data in sorted(posting_lists.items())]
        connection.exec_driver_sql(_APPEND_POSTINGS, rows)


def remove_item(session: Session, item: ContentItem) -> None:
    """Remove `item` from the index, if it is there."""
    connection = session.connection()
    is_item = SearchDocument.item_number == item.number
    stored = connection.execute(select(SearchDocument).where(is_item)).one_or_none()
    if stored is None:
        return
    block = item.number // ITEMS_PER_BLOCK
    term_ids = np.frombuffer(stored.metadata_term_ids + stored.sentence_term_ids, TERM_ID_DTYPE)
    parameters = (block, json.dumps(np.unique(term_ids).tolist()))
    rows = []
    for term_id, data in connection.exec_driver_sql(_SELECT_POSTINGS, parameters):
        postings = np.frombuffer(data, POSTING_DTYPE)
        rows.append((postings[postings["item_number"] != item.number].tobytes(), block, term_id))
    if rows:
        connection.exec_driver_sql(_REPLACE_POSTINGS, rows)
    free_length, full_length = _compute_lengths(
        np.frombuffer(stored.layout, LAYOUT_DTYPE), len(term_ids)
    )
    connection.exec_driver_sql(_ADD_TO_BLOCK, (block, -1, -free_length, -full_length))
    connection.execute(delete(SearchDocument).where(is_item))
    first_id = item.number * SENTENCE_ID_STRIDE
    last_id = first_id + SENTENCE_ID_STRIDE - 1
    connection.execute(delete(SearchSentence).where(SearchSentence.id.between(first_id, last_id)))


def _store_document(
    connection: Connection, document: Document
) -> tuple[list[int], NDArray[np.void]]:
    """Store everything but the postings, and return the distinct term ids with their postings."""
    metadata_terms = document.title_terms * _TITLE_WEIGHT + document.keyword_terms
    sentence_terms = [extract_terms(sentence.text) for sentence in document.sentences]
    term_ids = _convert_terms_to_ids(connection, [*metadata_terms, *chain(*sentence_terms)])
    layout = _build_layout(document, sentence_terms)
    is_free = np.ones(len(term_ids), dtype=bool)
    is_free[len(metadata_terms) :] = ~np.repeat(layout["is_locked"], layout["term_count"])

    distinct_ids, first_indexes, inverse, frequencies = np.unique(
        term_ids, return_index=True, return_inverse=True, return_counts=True
    )
    lengths = _compute_lengths(layout, len(term_ids))
    postings = np.empty(len(distinct_ids), POSTING_DTYPE)
    postings["item_number"] = document.item_number
    postings["type_code"] = ITEM_TYPE_CODES[document.item_type]
    postings["free_frequency"] = np.minimum(np.bincount(inverse, is_free), _MAX_COUNT)
    postings["full_frequency"] = np.minimum(frequencies, _MAX_COUNT)
    postings["free_length"], postings["full_length"] = lengths

    most_frequent = np.lexsort((first_indexes, -frequencies))[:_SIGNATURE_SIZE]
    signature = np.empty(len(most_frequent), SIGNATURE_DTYPE)
    signature["term_id"] = distinct_ids[most_frequent]
    signature["frequency"] = postings["full_frequency"][most_frequent]

    connection.execute(
        insert(SearchDocument),
        {
            "item_number": document.item_number,
            "item_id": document.item_id,
            "item_type": document.item_type,
            "title": document.title,
            "metadata_term_ids": term_ids[: len(metadata_terms)].tobytes(),
            "signature": signature.tobytes(),
            "layout": layout.tobytes(),
            "sentence_term_ids": term_ids[len(metadata_terms) :].tobytes(),
        },
    )
    block = document.item_number // ITEMS_PER_BLOCK
    connection.exec_driver_sql(_ADD_TO_BLOCK, (block, 1, *lengths))
    if document.sentences:
        sentences = assign_start_times(document.sentences, sentence_terms)
        numbered = enumerate(sentences, document.item_number * SENTENCE_ID_STRIDE)
        connection.exec_driver_sql(_INSERT_SENTENCE, [(id_, *row) for id_, row in numbered])
    return distinct_ids.tolist(), postings


def _convert_terms_to_ids(connection: Connection, terms: list[str]) -> NDArray[np.uint32]:
    distinct_terms = list(dict.fromkeys(terms))
    ids = _query_term_ids(connection, _SELECT_TERMS, distinct_terms)
    if new_terms := [term for term in distinct_terms if term not in ids]:
        ids |= _query_term_ids(connection, _INSERT_TERMS, new_terms)
    return np.array([ids[term] for term in terms], TERM_ID_DTYPE)


def _query_term_ids(connection: Connection, statement: str, terms: list[str]) -> dict[str, int]:
    return {
        row[0]: row[1] for row in connection.exec_driver_sql(statement, (json.dumps(terms),)).all()
    }


def _build_layout(document: Document, sentence_terms: list[list[str]]) -> NDArray[np.void]:
    records = [
        (len(terms), sentence.is_locked, sentence.is_heading, sentence.is_key)
        for sentence, terms in zip(document.sentences, sentence_terms, strict=True)
    ]
    return np.array(records, LAYOUT_DTYPE)


def _compute_lengths(layout: NDArray[np.void], term_count: int) -> tuple[int, int]:
    """Return the number of unlocked terms and of all terms, capped to fit a posting."""
    locked_count = int(layout["term_count"][layout["is_locked"]].sum())
    return min(term_count - locked_count, _MAX_COUNT), min(term_count, _MAX_COUNT)
