"""Tables of the inverted index. `tangent.search.index` can rebuild all of them from the catalog."""

import numpy as np
from sqlalchemy import BigInteger, Integer
from sqlalchemy.orm import Mapped, mapped_column

from tangent.catalog.types import ItemType
from tangent.database import Base

# Postings are partitioned by item number, so that indexing an item rewrites only a few pages.
ITEMS_PER_BLOCK = 256
# A sentence's id is its item's number times this value, plus its index in the item.
SENTENCE_ID_STRIDE = 2**32
ITEM_TYPE_CODES = {item_type: code for code, item_type in enumerate(ItemType)}

# Frequencies and lengths are stored twice: over unlocked text and over all text.
POSTING_DTYPE = np.dtype(
    [
        ("item_number", "<u4"),
        ("type_code", "u1"),
        ("free_frequency", "<u2"),
        ("full_frequency", "<u2"),
        ("free_length", "<u2"),
        ("full_length", "<u2"),
    ]
)
TERM_ID_DTYPE = np.dtype("<u4")
SIGNATURE_DTYPE = np.dtype([("term_id", "<u4"), ("frequency", "<u2")])
LAYOUT_DTYPE = np.dtype(
    [("term_count", "<u4"), ("is_locked", "?"), ("is_heading", "?"), ("is_key", "?")]
)


class SearchTerm(Base):
    __tablename__ = "search_terms"

    id: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str] = mapped_column(unique=True)


class SearchPostingList(Base):
    """The POSTING_DTYPE records of one term within one block of items."""

    __tablename__ = "search_posting_lists"
    __table_args__ = ({"sqlite_with_rowid": False},)

    block: Mapped[int] = mapped_column(primary_key=True)
    term_id: Mapped[int] = mapped_column(primary_key=True)
    postings: Mapped[bytes]


class SearchBlock(Base):
    """Totals of one block of items, from which the corpus statistics are summed."""

    __tablename__ = "search_blocks"

    block: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    item_count: Mapped[int]
    free_length: Mapped[int]
    full_length: Mapped[int]


class SearchDocument(Base):
    """The forward index of one item, which reranking and sentence selection read."""

    __tablename__ = "search_documents"

    item_number: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    item_id: Mapped[str]
    item_type: Mapped[ItemType]
    title: Mapped[str]
    # TERM_ID_DTYPE: the terms of the title, the creator and the topics.
    metadata_term_ids: Mapped[bytes]
    # SIGNATURE_DTYPE: the most frequent terms.
    signature: Mapped[bytes]
    # LAYOUT_DTYPE: one record per sentence.
    layout: Mapped[bytes]
    # TERM_ID_DTYPE: the terms of all sentences, concatenated.
    sentence_term_ids: Mapped[bytes]


class SearchSentence(Base):
    """One plain-text sentence with the position that a citation of it opens."""

    __tablename__ = "search_sentences"

    id: Mapped[int] = mapped_column(
        BigInteger().with_variant(Integer, "sqlite"), primary_key=True, autoincrement=False
    )
    text: Mapped[str]
    is_locked: Mapped[bool]
    is_heading: Mapped[bool]
    # Whether the sentence is the item's summary, or a highlight, insight or takeaway.
    is_key: Mapped[bool]
    segment_id: Mapped[str | None]
    segment_kind: Mapped[str | None]
    start_sec: Mapped[float | None]
    chapter_number: Mapped[int | None]
    section_title: Mapped[str | None]
