import pytest


@pytest.fixture
def settings(settings, tmp_path):
    return settings.model_copy(update={"database_url": f"sqlite:///{tmp_path}/new.sqlite3"})


def test_command_on_a_new_database_names_the_fix(run_command):
    result = run_command("users", "set-role", "chief@example.com", "editor")

    assert "database upgrade" in result.output


def test_upgrade_creates_the_database(run_command, anonymous):
    assert anonymous.get("/health").status_code == 503

    run_command("database", "upgrade")

    assert anonymous.get("/health").status_code == 200
