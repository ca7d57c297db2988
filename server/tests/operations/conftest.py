import pytest


@pytest.fixture(autouse=True)
def set_environment(monkeypatch, settings, tmp_path):
    # An empty working directory has no `.env`.
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))
