import pytest

from dev.settings import SERVER_DIRECTORY
from scrapline.config import Settings, load_settings

EXAMPLE_TEXT = (SERVER_DIRECTORY / ".env.example").read_text()


def test_example_file_is_valid_with_another_secret_key(tmp_path):
    (tmp_path / ".env").write_text(EXAMPLE_TEXT)

    assert load_settings(Settings).smtp_host is None


def test_secret_key_of_the_example_file_is_rejected(monkeypatch, tmp_path, capsys):
    (tmp_path / ".env").write_text(EXAMPLE_TEXT)
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit):
        load_settings(Settings)

    assert "SECRET_KEY: is the placeholder" in capsys.readouterr().err


@pytest.mark.parametrize("field_name", Settings.model_fields)
def test_example_file_lists_every_setting(field_name):
    assert f"{field_name.upper()}=" in EXAMPLE_TEXT


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "private-value"),
        ("SECRET_KEY", "x" * 64),
        ("DATABASE_URL", "private-value"),
        ("DATABASE_URL", "mysql://user:private-value@/scrapline"),
        ("BUSINESS_TIMEZONE", "India"),
        ("PHONE_REGION", "India"),
        ("SMTP_HOST", "smtp.example.com"),
        ("SMTP_PASSWORD", "private-value"),
    ],
)
def test_invalid_setting_exits_with_one_line_that_names_it(monkeypatch, capsys, variable, value):
    monkeypatch.setenv(variable, value)

    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings)

    [line] = capsys.readouterr().err.splitlines()
    assert exit_info.value.code == 3
    assert variable in line
    assert "private-value" not in line
