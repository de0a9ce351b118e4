"""Database set-up: the model base class, the engine and the write lock."""

import enum
import secrets
import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from threading import Lock
from typing import Any, cast

from sqlalchemy import (
    Connection,
    DateTime,
    Dialect,
    Engine,
    Enum,
    MetaData,
    QueuePool,
    TypeDecorator,
    create_engine,
    event,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, sessionmaker

from tangent.errors import UnavailableError

BUSY_TIMEOUT_SEC = 20
BUSY_MESSAGE = "Tangent is busy right now. Try again in a moment."


class UtcDateTime(TypeDecorator[datetime]):
    """Stores timezone-aware times as UTC and reads them back timezone-aware."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        datetime: UtcDateTime,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def generate_id() -> str:
    return secrets.token_hex(8)


def create_database_engine(database_url: str) -> Engine:
    """Create the engine.

    Reads run outside a transaction and see the latest commit. The first write starts an
    IMMEDIATE transaction, which waits for other writers; SQLite fails without waiting when a
    read transaction is upgraded.
    """
    url = make_url(database_url)
    if url.database and "uri" not in url.query:
        Path(url.database).parent.mkdir(parents=True, exist_ok=True)
    engine = create_engine(
        url,
        connect_args={
            "isolation_level": "IMMEDIATE",
            "timeout": BUSY_TIMEOUT_SEC,
            "check_same_thread": False,
        },
        poolclass=QueuePool,
        pool_size=16,
        max_overflow=-1,
        pool_use_lifo=True,
        hide_parameters=True,
    )
    event.listen(engine, "connect", _configure_connection)
    return engine


def _configure_connection(connection: sqlite3.Connection, _record: Any) -> None:
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA foreign_keys = ON")
    # Overwrites deleted rows, so that a purged account is not readable in the file's free pages.
    connection.execute("PRAGMA secure_delete = ON")


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    factory = sessionmaker(engine, expire_on_commit=False, info={"writer_lock": Lock()})
    event.listen(factory, "after_transaction_end", _release_writer_lock)
    return factory


@contextmanager
def open_migration_connection(engine: Engine) -> Iterator[Connection]:
    """Yield a connection whose schema changes commit together or not at all."""
    with engine.connect() as connection:
        # SQLite alters a table by dropping and copying it, which would cascade to its children.
        connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
        try:
            connection.exec_driver_sql("BEGIN IMMEDIATE")
            yield connection
            connection.commit()
        finally:
            connection.rollback()
            connection.exec_driver_sql("PRAGMA foreign_keys = ON")


def begin_write(session: Session) -> None:
    """Hold the write lock until the next commit, which makes read-then-write atomic."""
    session.flush()
    connection = session.connection()
    if _is_in_transaction(connection):
        return
    # SQLite's waiting writers poll, so among many of them some never get a turn. A process's
    # threads queue here instead, and only the first competes with the other processes.
    writer_lock: Lock = session.info["writer_lock"]
    if not writer_lock.acquire(timeout=BUSY_TIMEOUT_SEC):
        raise UnavailableError("database_unavailable", BUSY_MESSAGE)
    session.info["holds_writer_lock"] = True
    connection.exec_driver_sql("BEGIN IMMEDIATE")
    session.expire_all()


def _is_in_transaction(connection: Connection) -> bool:
    return cast(sqlite3.Connection, connection.connection.driver_connection).in_transaction


def _release_writer_lock(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None and session.info.pop("holds_writer_lock", False):
        session.info["writer_lock"].release()


def is_storage_full(error: BaseException | None) -> bool:
    """Return whether a driver error reports a full or unwritable disk."""
    if not isinstance(error, sqlite3.OperationalError):
        return False
    primary_code = error.sqlite_errorcode & 0xFF
    return primary_code in (sqlite3.SQLITE_FULL, sqlite3.SQLITE_IOERR)


def copy_database(engine: Engine, output_path: Path) -> None:
    """Write a consistent copy of the database without blocking writers."""
    with engine.connect() as connection:
        connection.exec_driver_sql("VACUUM INTO ?", (str(output_path),))
