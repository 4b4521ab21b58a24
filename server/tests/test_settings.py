import pytest

from errata.app import create_production_app
from errata.settings import Settings, load_settings

pytestmark = pytest.mark.usefixtures("process_environment")


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "REDIS_URL",
        "SECRET_KEY",
        "MAIL_SERVER",
        "MAIL_PORT",
        "MAIL_USE_TLS",
        "MAIL_DEFAULT_SENDER",
        "LLM_BASE_URL",
        "LLM_MODEL",
        "APP_STORE_ROOT_CERTIFICATE_PATH",
    ],
)
def test_exits_with_the_name_of_a_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_production_app("threading")


def test_rejects_a_short_secret_key_without_printing_it(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "k" * 31)

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32") as exit_info:
        create_production_app("threading")

    assert "kkk" not in str(exit_info.value)


def test_rejects_a_root_certificate_that_is_not_der(monkeypatch):
    monkeypatch.setenv("APP_STORE_ROOT_CERTIFICATE_PATH", __file__)

    with pytest.raises(SystemExit, match="APP_STORE_ROOT_CERTIFICATE_PATH is not a DER"):
        create_production_app("threading")


def test_limits_a_model_call_to_25_seconds_by_default(monkeypatch):
    monkeypatch.delenv("LLM_TIMEOUT_SECONDS", raising=False)

    assert load_settings(Settings).llm_timeout_seconds == 25
