"""The dev entry's settings and stand-ins."""

import os
import secrets
from pathlib import Path

from pydantic import SecretStr

from dev.billing import FakeReceiptVerifier
from dev.canned_answers import CannedAnswerGenerator
from dev.fixture_fetcher import FixtureSourceFetcher
from tangent.assistant.llm_generator import create_answer_generator
from tangent.generation.factory import create_content_generator
from tangent.generation.speech import FliteSynthesizer
from tangent.runtime import Services
from tangent.settings import Settings
from tangent.sources.http_fetcher import HttpSourceFetcher

DATA_DIRECTORY = Path(os.environ.get("DEV_DATA_DIRECTORY", Path(__file__).parent / "data"))
IN_MEMORY_DATABASE_URL = "sqlite:///file:/tangent?vfs=memdb&uri=true"


class ConsoleMailer:
    def send_sign_in_code(self, email: str, code: str, lifetime_minutes: int) -> None:
        print(f"Sign-in code for {email}: {code}\n", end="", flush=True)


def build_dev_settings(data_directory: Path, *, is_in_memory: bool = False) -> Settings:
    """Settings not passed here, such as `LLM_BASE_URL`, come from the environment."""
    database_path = data_directory.resolve() / "tangent.sqlite3"
    return Settings(
        secret_key=_load_secret_key(data_directory),
        database_url=IN_MEMORY_DATABASE_URL if is_in_memory else f"sqlite:///{database_path}",
        media_directory=data_directory / "media",
        terms_url="/dev/terms",
        privacy_url="/dev/privacy",
        public_url=None,
        trusted_proxy_count=0,
    )


def build_dev_services(settings: Settings) -> Services:
    has_canned_answers = bool(os.environ.get("DEV_CANNED_ANSWERS"))
    return Services(
        mailer=ConsoleMailer(),
        receipt_verifier=FakeReceiptVerifier(),
        source_fetcher=FixtureSourceFetcher(
            HttpSourceFetcher(settings.operator_contact or "development server")
        ),
        answer_generator=CannedAnswerGenerator()
        if has_canned_answers
        else create_answer_generator(settings),
        content_generator=create_content_generator(settings),
        speech_synthesizer=FliteSynthesizer(),
    )


def _load_secret_key(data_directory: Path) -> SecretStr:
    """The dev server is open to the local network, so each checkout has its own random key."""
    path = data_directory / "secret_key"
    if not path.exists():
        data_directory.mkdir(parents=True, exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())
