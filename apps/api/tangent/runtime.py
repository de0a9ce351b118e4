"""What requests, jobs and commands share: settings, injected services and the database."""

from __future__ import annotations

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import TYPE_CHECKING, TypeVar, cast

from sqlalchemy.orm import Session

from tangent.database import begin_write, create_database_engine, create_session_factory
from tangent.settings import Settings

if TYPE_CHECKING:
    from tangent.assistant.generator import AnswerGenerator
    from tangent.auth.mailer import Mailer
    from tangent.billing.verifier import ReceiptVerifier
    from tangent.generation.speech import SpeechSynthesizer
    from tangent.generation.types import ContentGenerator
    from tangent.sources.fetching import SourceFetcher

InstanceT = TypeVar("InstanceT")


@dataclass(frozen=True)
class Services:
    """The implementations that an entry point chooses."""

    mailer: Mailer
    receipt_verifier: ReceiptVerifier
    source_fetcher: SourceFetcher
    answer_generator: AnswerGenerator
    content_generator: ContentGenerator
    speech_synthesizer: SpeechSynthesizer


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.engine = create_database_engine(settings.database_url)
        self._session_factory = create_session_factory(self.engine)
        self._instances: dict[Callable[[], object], object] = {}

    def open_session(self) -> Session:
        """Return a session that the caller closes, and commits if it writes."""
        return self._session_factory()

    @contextmanager
    def open_transaction(self) -> Iterator[Session]:
        """Yield a session that holds the write lock and commits unless the block raises."""
        with self.open_session() as session:
            begin_write(session)
            yield session
            session.commit()

    def get_instance(self, factory: Callable[[], InstanceT]) -> InstanceT:
        """Return this runtime's one result of `factory`, for in-process caches and counters."""
        if factory not in self._instances:
            self._instances.setdefault(factory, factory())
        return cast(InstanceT, self._instances[factory])
