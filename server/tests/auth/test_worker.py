import pytest

from dev.processes import run_module
from dev.smtp_sink import run_smtp_sink
from harness.servers import wait_until
from tests.support.constants import EMAIL
from tests.support.mailbox import Mailbox


@pytest.fixture(scope="module")
def worker_log_path(environment, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("worker") / "worker.log"
    arguments = ["celery", "--app=errata.worker", "worker", "--pool=solo", "--loglevel=DEBUG"]
    with (
        log_path.open("ab") as log_file,
        run_module([*arguments, "--without-mingle"], environment, log_file),
    ):
        wait_until(lambda: " ready." in log_path.read_text())
        yield log_path


@pytest.fixture
def read_worker_log(worker_log_path):
    worker_log_path.write_text("")
    return worker_log_path.read_text


@pytest.fixture
def start_smtp_server(environment, exit_stack):
    def start_server():
        mailbox = Mailbox()
        port = int(environment["MAIL_PORT"])
        exit_stack.enter_context(run_smtp_sink(port, mailbox.messages.append))
        return mailbox

    return start_server


@pytest.fixture
def retried_code(client, read_worker_log, start_smtp_server):
    """A code that was requested while the SMTP server was down."""
    client.send_code(EMAIL)
    wait_until(lambda: "retry: Retry in" in read_worker_log())
    mailbox = start_smtp_server()
    wait_until(lambda: "succeeded" in read_worker_log())
    return mailbox.get_last_code()


def test_sends_a_valid_code(client, read_worker_log, start_smtp_server):
    mailbox = start_smtp_server()

    client.send_code(EMAIL)
    wait_until(lambda: "succeeded" in read_worker_log())

    assert client.verify_code(EMAIL, mailbox.get_last_code()).status_code == 200


def test_retries_until_the_smtp_server_is_up(client, retried_code):
    assert client.verify_code(EMAIL, retried_code).status_code == 200


def test_does_not_log_the_code(read_worker_log, retried_code):
    assert f"'{retried_code}'" not in read_worker_log()
