import asyncio
from functools import partial

import pytest
from sqlalchemy import make_url

from dev.postgresql import connect_to_server
from tests.support.constants import EMAIL, FILE_NAME
from tests.support.helpers import get_error
from tests.support.tcp_proxy import TcpProxy

DEFAULT_REDIS_PORT = 6379
SEND_REQUEST_BY_NAME = {
    "health": lambda client: client.get("/health"),
    "account": lambda client: client.get("/account"),
    "code": lambda client: client.send_code(EMAIL),
    "analysis": lambda client: client.post_analysis(),
}


def get_postgresql_connector(database_url):
    with connect_to_server(database_url) as connection:
        info = connection.connection.driver_connection.info
        if info.host.startswith("/"):
            return partial(asyncio.open_unix_connection, f"{info.host}/.s.PGSQL.{info.port}")
        return partial(asyncio.open_connection, info.host, info.port)


@pytest.fixture
def proxy(environment, variable):
    """A proxy in front of the service whose address is in `variable`."""
    if variable == "DATABASE_URL":
        open_upstream = get_postgresql_connector(environment[variable])
    else:
        url = make_url(environment[variable])
        open_upstream = partial(asyncio.open_connection, url.host, url.port or DEFAULT_REDIS_PORT)
    with TcpProxy(open_upstream) as proxy:
        yield proxy


@pytest.fixture
def environment_overrides(environment, proxy, variable):
    url = make_url(environment[variable]).set(host="127.0.0.1", port=proxy.port, query={})
    return {variable: url.render_as_string(hide_password=False)}


@pytest.fixture(params=SEND_REQUEST_BY_NAME)
def send_request(request, subscriber):
    return partial(SEND_REQUEST_BY_NAME[request.param], subscriber)


@pytest.mark.parametrize("variable", ["DATABASE_URL", "REDIS_URL"])
def test_responds_503_during_an_outage(proxy, send_request):
    send_request()

    with proxy.simulate_outage():
        assert get_error(send_request()) == (503, "service_unavailable")


@pytest.mark.parametrize("variable", ["DATABASE_URL", "REDIS_URL"])
def test_recovers_after_a_failed_request(proxy, send_request):
    with proxy.simulate_outage():
        send_request()

    assert send_request().is_success


@pytest.mark.parametrize("variable", ["DATABASE_URL", "REDIS_URL"])
def test_replaces_connections_that_closed_while_idle(proxy, send_request):
    send_request()

    with proxy.simulate_outage():
        pass

    assert send_request().is_success


@pytest.mark.parametrize("variable", ["REDIS_URL"])
def test_stores_an_upload_while_redis_is_down(proxy, subscriber):
    with proxy.simulate_outage():
        assert subscriber.upload_file(FILE_NAME).status_code == 204


@pytest.mark.parametrize("variable", ["LLM_BASE_URL"])
def test_responds_502_while_the_model_server_is_down(proxy, subscriber):
    with proxy.simulate_outage():
        assert get_error(subscriber.post_analysis()) == (502, "model_failed")


@pytest.mark.parametrize("variable", ["LLM_BASE_URL"])
def test_recovers_when_the_model_server_returns(proxy, subscriber):
    with proxy.simulate_outage():
        subscriber.post_analysis()

    assert subscriber.post_analysis().status_code == 200
