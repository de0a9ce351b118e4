import shutil
import smtplib
from contextlib import contextmanager
from dataclasses import replace

import pytest
from click.testing import CliRunner
from sqlalchemy import event

from dev.configuration import build_dev_services
from tangent.app import create_app, get_runtime
from tangent.billing.models import Tier
from tangent.cli import LazyGroup
from tangent.database import create_database_engine
from tangent.migrations import upgrade_database
from tangent.settings import Settings
from tangent.users.models import Role
from tests.support import RecordingMailer, store_item, store_user


@pytest.fixture(autouse=True)
def block_smtp(request, monkeypatch):
    """Fail a test that opens SMTP, unless it is marked `smtp`."""
    if request.node.get_closest_marker("smtp") is None:
        monkeypatch.setattr(smtplib.SMTP, "connect", lambda *_: pytest.fail("SMTP was opened"))


@pytest.fixture(scope="session")
def migrated_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "tangent.sqlite3"
    engine = create_database_engine(f"sqlite:///{path}")
    upgrade_database(engine)
    engine.dispose()
    return path


@pytest.fixture
def settings(tmp_path, migrated_database_path):
    shutil.copy(migrated_database_path, tmp_path / "tangent.sqlite3")
    (tmp_path / "media").mkdir()
    return Settings(
        _env_file=None,
        secret_key="test-secret-key-of-at-least-32-characters",
        database_url=f"sqlite:///{tmp_path}/tangent.sqlite3",
        media_directory=tmp_path / "media",
        terms_url="https://example.com/terms",
        privacy_url="https://example.com/privacy",
        llm_base_url=None,
    )


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def services(settings, mailer):
    return replace(build_dev_services(settings), mailer=mailer)


@pytest.fixture
def app(settings, services):
    app = create_app(settings, services)
    yield app
    get_runtime(app).engine.dispose()


@pytest.fixture
def runtime(app):
    return get_runtime(app)


@pytest.fixture
def anonymous(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    """Return a function that signs in a user; see `store_user` for its options."""

    def create(**options):
        user_id, token = store_user(get_runtime(app), **options)
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        client.user_id = user_id
        return client

    return create


@pytest.fixture
def learner(create_client):
    return create_client()


@pytest.fixture
def premium(create_client):
    return create_client(tier=Tier.PREMIUM)


@pytest.fixture
def editor(create_client):
    return create_client(role=Role.EDITOR)


@pytest.fixture
def add_item(runtime):
    """Return a function that stores a published item and returns its id."""
    return lambda **options: store_item(runtime, **options)


@pytest.fixture
def run_command(runtime):
    return lambda *arguments: CliRunner().invoke(LazyGroup(), arguments, obj=lambda: runtime)


@pytest.fixture
def record_queries(runtime):
    """Return a context manager that yields the list of SQL statements run inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(runtime.engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(runtime.engine, "before_cursor_execute", append_statement)

    return record
