"""Reads the evaluation data, and loads a data set into a temporary search index."""

import gzip
import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from sqlalchemy.orm import Session

from tangent.catalog.types import ItemType, SegmentKind
from tangent.database import create_database_engine
from tangent.migrations import upgrade_database
from tangent.search.documents import Document, Sentence, extract_title_terms
from tangent.search.index import add_documents
from tangent.search.postings import IndexReader
from tangent.text.sentences import split_sentences

Record = dict[str, Any]


def read_records(path: Path) -> list[Record]:
    """Read a JSON Lines file, which is compressed if its name ends in ".gz"."""
    open_file = gzip.open if path.suffix == ".gz" else open
    with open_file(path, "rt", encoding="utf-8") as file:
        return [json.loads(line) for line in file]


@contextmanager
def open_index(data_set_directory: Path) -> Iterator[IndexReader]:
    """Yield an index in which each document is an article whose item id is the document's id."""
    [path] = data_set_directory.glob("documents.jsonl*")
    records = enumerate(read_records(path), start=1)
    with TemporaryDirectory() as directory:
        engine = create_database_engine(f"sqlite:///{directory}/index.sqlite3")
        upgrade_database(engine)
        with Session(engine) as session:
            add_documents(session, (_build_document(number, record) for number, record in records))
            session.commit()
            yield IndexReader(session, include_locked=False)
        engine.dispose()


def _build_document(number: int, record: Record) -> Document:
    # The given sentence boundaries are kept, because the answer labels refer to them.
    texts = record["sentences"] if "sentences" in record else split_sentences(record["text"])
    return Document(
        item_number=number,
        item_id=record["id"],
        item_type=ItemType.WIKI,
        title=record["title"],
        title_terms=extract_title_terms(record["title"]),
        keyword_terms=[],
        sentences=[Sentence(text, segment_kind=SegmentKind.SECTION) for text in texts],
    )
