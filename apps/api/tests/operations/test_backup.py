import pytest
from click.testing import CliRunner

from tangent.catalog.service import get_published_item
from tangent.cli import LazyGroup
from tangent.runtime import Runtime


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backups" / "latest"


def test_backup_restores_rows_and_media(
    tmp_path, settings, services, add_item, run_command, backup_directory
):
    item_id = add_item(title="Walden")
    (settings.media_directory / "audio.m4a").write_bytes(b"audio")
    run_command("backup", "create", str(backup_directory))
    locations = {
        "database_url": f"sqlite:///{tmp_path}/restored/tangent.sqlite3",
        "media_directory": tmp_path / "restored" / "media",
    }
    restored = Runtime(settings.model_copy(update=locations), services)

    CliRunner().invoke(
        LazyGroup(), ["backup", "restore", str(backup_directory)], obj=lambda: restored
    )

    with restored.open_session() as session:
        assert get_published_item(session, item_id).title == "Walden"
    assert (restored.settings.media_directory / "audio.m4a").read_bytes() == b"audio"


def test_restore_never_overwrites_a_database(learner, add_item, run_command, backup_directory):
    run_command("backup", "create", str(backup_directory))
    item_id = add_item()

    result = run_command("backup", "restore", str(backup_directory))

    assert "already exists" in result.output
    assert learner.get(f"/items/{item_id}").status_code == 200


def test_failed_backup_leaves_nothing(run_command, backup_directory, monkeypatch):
    def fail_copy(*_arguments):
        raise OSError("No space left on device")

    monkeypatch.setattr("shutil.copytree", fail_copy)

    result = run_command("backup", "create", str(backup_directory))

    assert "No space left on device" in result.output
    assert list(backup_directory.parent.iterdir()) == []
